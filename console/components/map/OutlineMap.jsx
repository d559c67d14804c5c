import { ActionIcon } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { kmBetween } from '@sekka/core/rules/geo.js';
import { geoMercator, geoPath, geoTransform } from 'd3-geo';
import { pointer, select } from 'd3-selection';
import { zoom, zoomIdentity } from 'd3-zoom';
import { createContext, useEffect, useMemo, useRef, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoRemove } from 'react-icons/io5';
import { useFormat } from '../../hooks/useFormat.js';
import classes from './map.module.css';

// About 300 m, so that a single point does not zoom in without end.
const LEAST_SPAN = 0.003;
const SCALE_KM = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];
const SCALE_PIXELS = 140;

export const MapContext = createContext(null);

function projectionOf([west, south, east, north], width, height, margin) {
  // prettier-ignore
  const projection = geoMercator().fitExtent([[margin, margin], [width - margin, height - margin]], {
    type: 'MultiPoint',
    coordinates: [[west - LEAST_SPAN, south - LEAST_SPAN], [east + LEAST_SPAN, north + LEAST_SPAN]],
  });
  // Point by point, since on a sphere a ring that winds the other way would fill the rest of the world.
  const flat = geoTransform({
    point(lng, lat) {
      this.stream.point(...projection([lng, lat]));
    },
  });
  return { projection, draw: geoPath(flat) };
}

function ScaleBar({ placeAt }) {
  const { km } = useFormat();
  const longestKm = kmBetween(placeAt([0, 0]), placeAt([SCALE_PIXELS, 0]));
  const length = SCALE_KM.find((each) => each <= longestKm);
  return (
    length && (
      <div className={classes.scale} style={{ width: (length / longestKm) * SCALE_PIXELS }}>
        {km(length)}
      </div>
    )
  );
}

/**
 * A map with no tiles, fitted to `shapes` (GeoJSON) and `points` (`{ lat, lng }`). It can be dragged and zoomed, its
 * children are the layers of Layers.jsx, and `onPick` gets the place that was clicked.
 */
export function OutlineMap({ label, shapes = [], points = [], height, margin = 40, onPick, children }) {
  const { t } = useTranslation();
  const { ref: frame, width } = useElementSize();
  const canvas = useRef(null);
  const [view, setView] = useState(zoomIdentity);
  // The wheel alone scrolls the page; with Ctrl, as a pinch sends it, it zooms.
  const [zooming] = useState(() =>
    zoom()
      .scaleExtent([0.25, 500])
      .clickDistance(4)
      .filter((event) => (event.type === 'wheel' ? event.ctrlKey : !event.button))
      .on('zoom', ({ transform }) => setView(transform)),
  );

  const geometries = [...shapes, { type: 'MultiPoint', coordinates: points.map(({ lat, lng }) => [lng, lat]) }];
  const [[west, south], [east, north]] = geoPath().bounds({ type: 'GeometryCollection', geometries });
  const fitted = useMemo(
    () => width > 0 && west <= east && projectionOf([west, south, east, north], width, height, margin),
    [west, south, east, north, width, height, margin],
  );
  useEffect(() => void select(canvas.current).call(zooming).call(zooming.transform, zoomIdentity), [zooming, fitted]);

  const pixelOf = ({ lat, lng }) => view.apply(fitted.projection([lng, lat]));
  function placeAt(pixel) {
    const [lng, lat] = fitted.projection.invert(view.invert(pixel)).map((degrees) => Number(degrees.toFixed(5)));
    return { lat, lng };
  }
  const zoomBy = (factor) => select(canvas.current).call(zooming.scaleBy, factor);

  return (
    <div ref={frame} className={classes.frame} style={{ height }}>
      <svg
        ref={canvas}
        role="img"
        aria-label={label}
        width={width}
        height={height}
        cursor={onPick ? 'crosshair' : 'grab'}
        onClick={(event) => fitted && onPick?.(placeAt(pointer(event, canvas.current)))}
      >
        {fitted && <MapContext value={{ view, pixelOf, draw: fitted.draw }}>{children}</MapContext>}
      </svg>
      {fitted && <ScaleBar placeAt={placeAt} />}
      <ActionIcon.Group orientation="vertical" className={classes.zoom}>
        <ActionIcon variant="default" aria-label={t('map.zoomIn')} onClick={() => zoomBy(2)}>
          <IoAdd size={20} />
        </ActionIcon>
        <ActionIcon variant="default" aria-label={t('map.zoomOut')} onClick={() => zoomBy(0.5)}>
          <IoRemove size={20} />
        </ActionIcon>
      </ActionIcon.Group>
    </div>
  );
}

import { ActionIcon } from '@mantine/core';
import { useElementSize } from '@mantine/hooks';
import { polygonsOf } from '@sekka/core/rules/places/outlines.js';
import L from 'leaflet';
import 'leaflet/dist/leaflet.css';
import { useCallback, useEffect, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { IoAdd, IoRemove } from 'react-icons/io5';
import { useFormat } from '../../hooks/useFormat.js';
import classes from './map.module.css';
import { MapContext, useMap } from './mapContext.js';
import { Streets } from './Streets.jsx';
import { useLeafletEvent } from './useLeafletEvent.js';

const CAIRO = { center: [30.05, 31.25], zoom: 11 };
// Leaflet throws if a map is removed in the middle of an animated zoom.
const OPTIONS = {
  ...CAIRO,
  minZoom: 4,
  maxZoom: 19,
  zoomSnap: 0.25,
  zoomAnimation: false,
  zoomControl: false,
  attributionControl: false,
};
const CLOSEST_FIT = 16;
const SCALE_KM = [500, 200, 100, 50, 20, 10, 5, 2, 1, 0.5, 0.2, 0.1];
const SCALE_PIXELS = 140;

export const cornersOf = (shape) => polygonsOf(shape).flatMap(([outer]) => L.GeoJSON.coordsToLatLngs(outer));

/** Leaflet's own scale has no Arabic. */
function ScaleBar() {
  const { km } = useFormat();
  const map = useMap();
  const measure = () =>
    map.containerPointToLatLng([0, 0]).distanceTo(map.containerPointToLatLng([SCALE_PIXELS, 0])) / 1000;
  const [longestKm, setLongestKm] = useState(measure);
  useLeafletEvent(map, 'moveend', () => setLongestKm(measure()));
  const length = SCALE_KM.find((each) => each <= longestKm);
  return (
    length && (
      <div className={classes.scale} style={{ width: (length / longestKm) * SCALE_PIXELS }}>
        {km(length)}
      </div>
    )
  );
}

/** Gives the map, once it exists, and the ref of the element that it is drawn in. */
function useLeafletMap() {
  const [map, setMap] = useState(null);
  const canvas = useCallback((element) => {
    const created = L.map(element, { ...OPTIONS, scrollWheelZoom: false });
    // The wheel scrolls the page until the map has been clicked.
    created.on({ focus: () => created.scrollWheelZoom.enable(), blur: () => created.scrollWheelZoom.disable() });
    setMap(created);
    return () => void created.remove();
  }, []);
  return [map, canvas];
}

/**
 * A map fitted to `shapes` (GeoJSON) and `points` (`{ lat, lng }`), with streets if the settings name a source of tiles.
 * Its children are the layers of Layers.jsx, and `onPick` gets the place that was clicked.
 */
export function OutlineMap({ label, shapes = [], points = [], height, margin = 40, onPick, children }) {
  const { t } = useTranslation();
  const { ref: frame, ...size } = useElementSize();
  const [map, canvas] = useLeafletMap();
  const [isFitted, setFitted] = useState(false);

  const bounds = L.latLngBounds([
    ...shapes.filter(Boolean).flatMap(cornersOf),
    ...points.map(({ lat, lng }) => [lat, lng]),
  ]);
  const box = bounds.isValid() && bounds.toBBoxString();
  const isShown = size.width > 0;
  useEffect(() => void map?.invalidateSize(), [map, size.width, size.height]);
  useLeafletEvent(map, 'moveend', () => setFitted(true));
  useEffect(() => {
    if (!map || !box || !isShown) return;
    const [west, south, east, north] = box.split(',').map(Number);
    const fitted = L.latLngBounds([south, west], [north, east]);
    map.fitBounds(fitted, { padding: [margin, margin], maxZoom: CLOSEST_FIT, animate: false });
  }, [map, box, margin, isShown]);
  useLeafletEvent(map, 'click', ({ latlng }) =>
    onPick?.({ lat: L.Util.formatNum(latlng.lat, 5), lng: L.Util.formatNum(latlng.lng, 5) }),
  );

  // Tiles may be paid for one by one, so none are fetched for a view that is about to be replaced.
  const hasItsView = isFitted || shapes.length + points.length === 0;
  return (
    <div ref={frame} className={classes.frame} style={{ height }} data-picking={onPick && true}>
      <div ref={canvas} className={classes.canvas} role="img" aria-label={label} dir="ltr" />
      {map && (
        <MapContext value={map}>
          {hasItsView && <Streets />}
          {children}
          <ScaleBar />
        </MapContext>
      )}
      <ActionIcon.Group orientation="vertical" className={classes.zoom}>
        <ActionIcon variant="default" aria-label={t('map.zoomIn')} onClick={() => map.zoomIn()}>
          <IoAdd size={20} />
        </ActionIcon>
        <ActionIcon variant="default" aria-label={t('map.zoomOut')} onClick={() => map.zoomOut()}>
          <IoRemove size={20} />
        </ActionIcon>
      </ActionIcon.Group>
    </div>
  );
}

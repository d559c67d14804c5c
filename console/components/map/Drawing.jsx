import L from 'leaflet';
// Geoman adds itself to Leaflet, so it has to be loaded second.
import '@geoman-io/leaflet-geoman-free';
import '@geoman-io/leaflet-geoman-free/dist/leaflet-geoman.css';
import { useLayoutEffect, useMemo } from 'react';
import classes from './map.module.css';
import { useMap } from './mapContext.js';
import { useLeafletEvent } from './useLeafletEvent.js';

const STROKE = { color: 'var(--accent)', weight: 2 };
/** A real border can have thousands of corners, so only those nearest to the pointer get a handle. */
const MOST_HANDLES = 80;

// A handle can only be dragged, so it is no stop for the Tab key. A circle can be entered with the keyboard alone.
L.Marker.mergeOptions({ keyboard: false });

/** Lets the user click the corners of a new outline. Corners snap to the other outlines on the map. */
export function NewOutline({ onDrawn }) {
  const map = useMap();
  // A layout effect is undone before the map is removed, which Geoman needs.
  useLayoutEffect(() => {
    map.pm.enableDraw('Polygon', {
      tooltips: false,
      templineStyle: STROKE,
      hintlineStyle: { ...STROKE, dashArray: '4 6' },
    });
    return () => map.pm.disableDraw();
  }, [map]);
  useLeafletEvent(map, 'pm:create', ({ layer }) => {
    layer.remove();
    onDrawn(layer.toGeoJSON().geometry);
  });
  return null;
}

/** An outline whose corners can be moved, added and removed. It starts again whenever `from` changes. */
export function EditableOutline({ from, onChange }) {
  const map = useMap();
  const layer = useMemo(
    () => L.GeoJSON.geometryToLayer(from, { className: `${classes.outline} ${classes.chosen}`, interactive: false }),
    [from],
  );
  useLayoutEffect(() => {
    layer.addTo(map).pm.enable({ limitMarkersToCount: MOST_HANDLES, removeLayerBelowMinVertexCount: false });
    return () => void layer.remove();
  }, [map, layer]);
  useLeafletEvent(layer, 'pm:edit', () => onChange(layer.toGeoJSON().geometry));
  return null;
}

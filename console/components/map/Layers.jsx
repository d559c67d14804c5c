import clsx from 'clsx';
import L from 'leaflet';
import { useEffect, useMemo, useState } from 'react';
import { createPortal } from 'react-dom';
import classes from './map.module.css';
import { useLayer, useMap } from './mapContext.js';
import { useLeafletEvent } from './useLeafletEvent.js';

/** Leaflet reads a string as HTML, so a name is handed to it inside an element. */
const asText = (textContent) => Object.assign(document.createElement('bdi'), { textContent });

export function Outline({ shape, name, chosen = true, onClick }) {
  const isPressable = Boolean(onClick);
  const layer = useMemo(() => {
    if (!shape) return null;
    const className = clsx(classes.outline, chosen && classes.chosen);
    const outline = L.geoJSON(shape, { className, interactive: isPressable });
    return name ? outline.bindTooltip(asText(name), { sticky: true }) : outline;
  }, [shape, name, chosen, isPressable]);
  useLayer(layer);
  useLeafletEvent(layer, 'click', onClick);
  return null;
}

const NARROWEST_NAMED_PIXELS = 48;

/** Names an outline in its middle, under any pins, while it is large enough on screen to carry a name. */
export function OutlineName({ shape, children }) {
  const map = useMap();
  const [element] = useState(() => document.createElement('div'));
  const [zoom, setZoom] = useState(() => map.getZoom());
  useLeafletEvent(map, 'zoomend', () => setZoom(map.getZoom()));
  const bounds = useMemo(() => L.geoJSON(shape).getBounds(), [shape]);
  const marker = useMemo(() => {
    const icon = L.divIcon({ html: element, className: '', iconSize: [0, 0] });
    return L.marker(bounds.getCenter(), { icon, interactive: false, keyboard: false });
  }, [bounds, element]);
  useLayer(marker);

  const pixels = map.project(bounds.getNorthEast(), zoom).x - map.project(bounds.getNorthWest(), zoom).x;
  return (
    pixels >= NARROWEST_NAMED_PIXELS &&
    createPortal(
      <bdi className={classes.outlineName} style={{ width: pixels }}>
        {children}
      </bdi>,
      element,
    )
  );
}

export function Line({ through, dashed }) {
  const layer = useMemo(
    () => L.polyline([], { className: clsx(classes.line, dashed && classes.dashed), interactive: false }),
    [dashed],
  );
  useLayer(layer);
  useEffect(() => void layer.setLatLngs(through.map(({ lat, lng }) => [lat, lng])), [layer, through]);
  return null;
}

/** `color` is a token's name. `name` shows on hover, and always when it is `named`. Larger pins lie over smaller ones. */
export function Pin({ at: { lat, lng }, icon: Icon, color, name, named, square, pulse, size = 28, onClick }) {
  const [element] = useState(() => document.createElement('div'));
  const [marker] = useState(() =>
    L.marker([lat, lng], {
      icon: L.divIcon({ html: element, className: '', iconSize: [0, 0] }),
      keyboard: false,
      bubblingMouseEvents: true,
    }),
  );
  useLayer(marker);
  useLeafletEvent(marker, 'click', onClick);
  useEffect(() => void marker.setLatLng([lat, lng]), [marker, lat, lng]);
  useEffect(() => void marker.setZIndexOffset(size * (named ? 100 : 10)), [marker, size, named]);

  return createPortal(
    <div
      className={classes.pin}
      title={name}
      data-square={square || undefined}
      data-pulse={pulse || undefined}
      style={{ width: size, height: size, background: `var(--${color})`, cursor: onClick ? 'pointer' : 'default' }}
    >
      {Icon && <Icon size={16} color={color === 'accent' ? 'var(--on-accent)' : 'var(--card)'} />}
      {named && <bdi className={classes.caption}>{name}</bdi>}
    </div>,
    element,
  );
}

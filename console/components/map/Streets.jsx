import { Anchor, useComputedColorScheme } from '@mantine/core';
import { useWindowEvent } from '@mantine/hooks';
import { tileSourceOf } from '@sekka/core/rules/places/mapTiles.js';
import L from 'leaflet';
import { useMemo, useState } from 'react';
import { useTranslation } from 'react-i18next';
import { useApiQuery } from '../../hooks/useApiQuery.js';
import classes from './map.module.css';
import { useLayer } from './mapContext.js';
import { useLeafletEvent } from './useLeafletEvent.js';

const MAPBOX_GRID = { tileSize: 512, zoomOffset: -1 };
const MAPBOX_CREDITS = {
  '© Mapbox': 'https://www.mapbox.com/about/maps/',
  '© OpenStreetMap': 'https://www.openstreetmap.org/copyright',
  'Improve this map': 'https://www.mapbox.com/map-feedback/',
};

function Tiles({ url, isMapbox, credit }) {
  const { t } = useTranslation();
  const [hasLoaded, setLoaded] = useState(false);
  const [hasFailed, setFailed] = useState(false);
  const [isBlocked, setBlocked] = useState(false);
  // A Mapbox token that is restricted to the company's site is checked against the referrer.
  const layer = useMemo(
    () =>
      L.tileLayer(url, {
        maxZoom: 19,
        referrerPolicy: 'strict-origin',
        ...(isMapbox ? MAPBOX_GRID : { className: classes.ownTiles }),
      }),
    [url, isMapbox],
  );
  useLeafletEvent(layer, 'tileload', () => setLoaded(true));
  useLeafletEvent(layer, 'tileerror', () => setFailed(true));
  useLayer(layer);
  // A page may load tiles only from the host that was set when it was opened.
  useWindowEvent(
    'securitypolicyviolation',
    ({ blockedURI }) => blockedURI.startsWith(new URL(url).origin) && setBlocked(true),
  );

  if (hasFailed && !hasLoaded)
    return <div className={classes.note}>{t(isBlocked ? 'map.reload' : 'map.noStreets')}</div>;
  if (!isMapbox)
    return (
      credit && (
        <div className={classes.note} dir="auto">
          {credit}
        </div>
      )
    );
  return (
    <div className={classes.note} dir="ltr">
      {Object.entries(MAPBOX_CREDITS).map(([name, href]) => (
        <Anchor key={name} href={href} target="_blank" rel="noreferrer" inherit>
          {name}
        </Anchor>
      ))}
    </div>
  );
}

/** The tiles under a map, with their credit. Outlines and pins do not depend on them. */
export function Streets() {
  const { data: settings = {} } = useApiQuery('opsGetSettings', {}, { refetchInterval: false });
  const source = tileSourceOf(settings, useComputedColorScheme('light', { getInitialValueInEffect: false }));
  return source && <Tiles key={source.url} {...source} credit={settings.mapTilesCredit} />;
}

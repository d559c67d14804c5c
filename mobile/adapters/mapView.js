import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled, StyleURL } from '@rnmapbox/maps';
import { useEffect, useEffectEvent, useRef, useState } from 'react';
import { StyleSheet } from 'react-native';

const MAX_ZOOM = 16;
/** Mapbox's logo and attribution must stay in view, above the controls that overlap the map's foot. */
const CREDITS_BOTTOM = 26;

function boundsOf(pins) {
  const lngs = pins.map((pin) => pin.lng);
  const lats = pins.map((pin) => pin.lat);
  return { ne: [Math.max(...lngs), Math.max(...lats)], sw: [Math.min(...lngs), Math.min(...lats)] };
}

function paddingOf(padding) {
  const at = (side) => (typeof padding === 'number' ? padding : (padding[side] ?? 0));
  return { paddingTop: at('top'), paddingRight: at('right'), paddingBottom: at('bottom'), paddingLeft: at('left') };
}

/** The map that frames its pins, or null with no token. `padding` is a number or `{ top, right, bottom, left }`. */
export function createMapView({ mapboxToken }) {
  if (!mapboxToken) return null;

  // On Android, switching telemetry off builds a map view: that needs the token first, and is too slow for app launch.
  let setUp;
  const setUpOnce = () => (setUp ??= setAccessToken(mapboxToken).then(() => setTelemetryEnabled(false)));

  return function MapboxView({ pins, dark, padding = 48, onReady, onFail }) {
    const [isSetUp, setIsSetUp] = useState(false);
    const hasLoaded = useRef(false);
    const onSetUpFailed = useEffectEvent(() => onFail?.());
    useEffect(() => {
      setUpOnce().then(
        () => setIsSetUp(true),
        () => onSetUpFailed(),
      );
    }, []);
    if (!isSetUp) return null;

    const frame = { bounds: boundsOf(pins), padding: paddingOf(padding) };
    return (
      <MapView
        style={styles.map}
        styleURL={dark ? StyleURL.Dark : StyleURL.Street}
        logoPosition={{ bottom: CREDITS_BOTTOM, left: 8 }}
        attributionPosition={{ bottom: CREDITS_BOTTOM, right: 8 }}
        scaleBarEnabled={false}
        rotateEnabled={false}
        pitchEnabled={false}
        // A SurfaceView ignores the opacity and the transitions of the views around it.
        surfaceView={false}
        onDidFinishLoadingMap={() => {
          hasLoaded.current = true;
          onReady?.();
        }}
        // This also fires for any single tile that fails, which is no reason to take a loaded map away.
        onMapLoadingError={() => hasLoaded.current || onFail?.()}
      >
        <Camera {...frame} defaultSettings={frame} maxZoomLevel={MAX_ZOOM} animationDuration={400} />
        {pins.map(({ id, lat, lng, element }) => (
          <MarkerView key={id} coordinate={[lng, lat]} allowOverlap>
            {element}
          </MarkerView>
        ))}
      </MapView>
    );
  };
}

const styles = StyleSheet.create({ map: { flex: 1, direction: 'ltr' } });

import '@rnmapbox/maps/setup-jest';
import { Camera, MapView, MarkerView, setAccessToken, setTelemetryEnabled } from '@rnmapbox/maps';
import { act, render, screen } from '@testing-library/react-native';
import { NativeModules, Text } from 'react-native';
import { createMapView } from './mapView.js';

// The native module has this event on both platforms, but the library's mock of it does not.
NativeModules.RNMBXModule.EventTypes.MapLoadingError = 'maploadingerror';

const pins = [
  { id: 'store', lat: 30.05, lng: 31.36, element: <Text>Store</Text> },
  { id: 'customer', lat: 30.07, lng: 31.34, element: <Text>Customer</Text> },
];

async function showMap(props) {
  const View = createMapView({ mapboxToken: 'pk.test' });
  render(<View pins={pins} {...props} />);
  await act(() => jest.advanceTimersByTimeAsync(0));
}

test('there is no map without a token', () => {
  expect(createMapView({ mapboxToken: '' })).toBeNull();
});

test('frames every pin, longitude first, with telemetry off', async () => {
  setAccessToken.mockResolvedValue('pk.test');
  await showMap({ padding: { top: 60, bottom: 90 } });
  const map = screen.UNSAFE_getByType(MapView);
  act(() => screen.root.props.onLayout({ nativeEvent: { layout: { width: 390, height: 340 } } }));

  expect(setTelemetryEnabled).toHaveBeenCalledWith(false);
  expect(map.findAllByType(MarkerView).map(({ props }) => props.coordinate)).toEqual([
    [31.36, 30.05],
    [31.34, 30.07],
  ]);
  expect(map.findByType(Camera.type).props).toMatchObject({
    bounds: { ne: [31.36, 30.07], sw: [31.34, 30.05] },
    padding: { paddingTop: 60, paddingBottom: 90, paddingLeft: 0, paddingRight: 0 },
  });
});

test('a failure counts before the first load, and a failed tile after it does not', async () => {
  setAccessToken.mockResolvedValue('pk.test');
  const heard = [];
  await showMap({ onReady: () => heard.push('ready'), onFail: () => heard.push('failed') });
  const { onDidFinishLoadingMap, onMapLoadingError } = screen.UNSAFE_getByType(MapView).props;
  for (const event of [onMapLoadingError, onDidFinishLoadingMap, onMapLoadingError]) event();
  expect(heard).toEqual(['failed', 'ready']);
});

test('says so when Mapbox cannot be set up', async () => {
  setAccessToken.mockRejectedValue(new Error('No GL'));
  const onFail = jest.fn();
  await showMap({ onFail });
  expect(onFail).toHaveBeenCalledTimes(1);
});

import { registerRootComponent } from 'expo';
import { appState } from './adapters/appState.js';
import { createCamera } from './adapters/camera.js';
import { direction } from './adapters/direction.js';
import { deleteFile, files, findCapture } from './adapters/files.js';
import { createGps } from './adapters/gps.js';
import { keepAwake } from './adapters/keepAwake.js';
import { links } from './adapters/links.js';
import { createMapView } from './adapters/mapView.js';
import { createNetwork } from './adapters/network.js';
import { newId } from './adapters/newId.js';
import { createOfferSound } from './adapters/offerSound.js';
import { openSocket } from './adapters/openSocket.js';
import { permissions } from './adapters/permissions.js';
import { power } from './adapters/power.js';
import { createPush } from './adapters/push.js';
import { reload } from './adapters/reload.js';
import { secureStore } from './adapters/secureStore.js';
import { readSettings } from './adapters/settings.js';
import { share } from './adapters/share.js';
import { storage } from './adapters/storage.js';
import { App } from './App.js';
import { createServices } from './services/createServices.js';

const settings = readSettings();

const services = createServices({
  settings,
  secureStore,
  storage,
  // Expo's fetch rejects the `{ uri }` form parts that photos are uploaded as.
  http: 'xhr',
  openSocket,
  network: createNetwork(settings),
  appState,
  newId,
  direction,
  permissions,
  gps: createGps(),
  camera: createCamera({ discard: deleteFile, findCapture }),
  files,
  push: createPush(),
  offerSound: createOfferSound(),
  keepAwake,
  power,
  reload,
  links,
  share,
  MapView: createMapView(settings),
});

registerRootComponent(() => <App services={services} />);

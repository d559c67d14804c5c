import './standIns/sleep.js';
import { newId } from '@sekka/mobile/adapters/newId.js';
import { storage } from '@sekka/mobile/adapters/storage.js';
import { App } from '@sekka/mobile/App.js';
import { createServices } from '@sekka/mobile/services/createServices.js';
import { registerRootComponent } from 'expo';
import { useStore } from 'zustand';
import { phone } from './phone.js';
import { camera } from './standIns/camera.js';
import { http, network, openSocket } from './standIns/connection.js';
import { files } from './standIns/files.js';
import { gps } from './standIns/gps.js';
import { offerSound } from './standIns/offerSound.js';
import { push } from './standIns/push.js';
import {
  appState,
  direction,
  keepAwake,
  links,
  permissions,
  power,
  readSettings,
  reload,
  secureStore,
  share,
} from './standIns/system.js';

const services = createServices({
  settings: readSettings(),
  secureStore,
  storage,
  http,
  openSocket,
  network,
  appState,
  newId,
  direction,
  permissions,
  gps,
  camera,
  files,
  push,
  offerSound,
  keepAwake,
  power,
  reload,
  links,
  share,
  MapView: null,
});

/** Android's activity, which the system may destroy while the app is off screen. */
const Activity = () => useStore(phone.store, (state) => state.hasActivity) && <App services={services} />;

window.simulatedPhone = phone;
registerRootComponent(Activity);

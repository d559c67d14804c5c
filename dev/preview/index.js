import { newId } from '@sekka/mobile/adapters/newId.js';
import { storage } from '@sekka/mobile/adapters/storage.js';
import { App } from '@sekka/mobile/App.js';
import { registerRootComponent } from 'expo';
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
  readSettings,
  secureStore,
  share,
} from './standIns/system.js';

const adapters = {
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
  links,
  share,
  MapView: null,
};

window.simulatedPhone = phone;
registerRootComponent(() => <App adapters={adapters} />);

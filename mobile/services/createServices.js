import { createI18n } from '../locales/i18n.js';
import * as factories from './registry.js';

/** Everything the app does apart from drawing. It needs neither React nor a phone, so it also runs under Node. */
export function createServices(adapters) {
  const services = {};
  const built = new Map();
  let turn = Promise.resolve();

  // Each is built when another first asks for it, so the registry needs no order.
  for (const [name, create] of Object.entries(factories)) {
    const get = () => (built.has(name) ? built : built.set(name, create(services))).get(name);
    Object.defineProperty(services, name, { get, enumerable: true });
  }

  async function launch() {
    await services.lifecycle.startAll();
    await services.session.restore();
  }

  async function shutDown() {
    const { lifecycle, session } = services;
    if (session.store.getState().status === 'signedIn') await lifecycle.closeAll({ signedOut: false });
    await lifecycle.stopAll();
  }

  return Object.defineProperties(services, {
    adapters: { value: adapters },
    i18n: { value: createI18n(adapters.settings.deviceLanguage === 'en' ? 'en' : 'ar') },
    /** Ends when what is saved has been read. It waits for no network. */
    start: { value: () => (turn = turn.then(launch)) },
    /** As when the app is closed: timers and the socket stop, and what is saved stays. */
    stop: { value: () => (turn = turn.then(shutDown)) },
  });
}

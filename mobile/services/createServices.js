import { wire } from '@sekka/core/runtime/wire.js';
import pLimit from 'p-limit';
import { createI18n } from '../locales/i18n.js';
import * as factories from './registry.js';

/** Everything the app does apart from drawing. It needs neither React nor a phone, so it also runs under Node. */
export function createServices(adapters) {
  const i18n = createI18n(adapters.settings.deviceLanguage === 'en' ? 'en' : 'ar');
  const services = wire(factories, { adapters, i18n });
  const { lifecycle, session } = services;
  const inTurn = pLimit(1);
  let launched = null;

  async function launch() {
    await lifecycle.startAll();
    await session.restore();
  }

  async function shutDown() {
    if (session.store.getState().status === 'signedIn') await lifecycle.closeAll({ signedOut: false });
    await lifecycle.stopAll();
  }

  return {
    ...services,
    /** Ends when what is saved has been read. It waits for no network, and a second call does nothing. */
    start: () => (launched ??= inTurn(launch)),
    /** As when the app is closed: timers and the socket stop, and what is saved stays. */
    stop: () => inTurn(shutDown),
  };
}

import pLimit from 'p-limit';
import { ignore } from '../../utils/ignore.js';

/**
 * Brings the account's language and theme to the phone, and sends it what the captain chooses, since the server writes
 * notifications in that language. A choice made with no signal is sent on the next connection.
 */
export function createPreferenceSync({ api, live, preferences, realtime }) {
  const inTurn = pLimit(1);

  async function exchange() {
    const { captain } = live.store.getState();
    if (!captain) return;
    await preferences.takeFrom(captain);
    const body = preferences.unsentOf(captain.id);
    if (!body) return;
    await api.updateMe({ body });
    await preferences.markSent(captain.id, body);
  }

  let isRunning = false;
  const sync = () => void (isRunning && inTurn(exchange).catch(ignore));

  preferences.store.subscribe(sync);
  realtime.onCatchUp(sync);
  // A sign-in can outlive the saved captain, because the keychain survives a reinstall.
  live.store.subscribe(({ captain }, before) => captain && !before.captain && sync());

  return {
    run() {
      isRunning = true;
      sync();
    },
    close() {
      isRunning = false;
    },
  };
}

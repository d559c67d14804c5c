import { ignore } from '../../utils/ignore.js';

/**
 * Keeps the account's language and theme the same as this phone's, since the server writes notifications in that
 * language. A change made with no signal is sent on the next connection.
 */
export function createPreferenceSync({ api, live, preferences, realtime }) {
  let sending = Promise.resolve();

  async function sendIfChanged() {
    // A sign-in can outlive the saved captain: the keychain survives a reinstall.
    if (!live.store.getState().captain) await live.refresh();
    const { captain } = live.store.getState();
    if (!captain) return;
    if (!preferences.hasChosen('theme') && captain.theme !== 'system')
      await preferences.choose({ theme: captain.theme });
    const { language, theme } = preferences.store.getState();
    if (captain.language !== language || captain.theme !== theme) await api.updateMe({ body: { language, theme } });
  }

  function sync() {
    sending = sending.then(sendIfChanged).catch(ignore);
  }

  preferences.store.subscribe(sync);
  realtime.onCatchUp(sync);

  return { run: sync };
}

import { ignore } from '../../utils/ignore.js';

const NOTICE_ID = 'interrupted';

/**
 * Tells a working captain that Android has killed the app. The system then runs the app for a moment, with no view and
 * no service started, to hand it a position. Sharing cannot begin again until the app is on screen.
 */
export function createInterruption({ adapters: { gps, push }, availability, i18n, storage }) {
  /** The captain's language while they are working, and otherwise nothing. */
  const workingIn = storage.cache('workingIn', 1);
  let lastWritten;

  function note() {
    const language = availability.store.getState().availability === 'offline' ? null : i18n.language;
    if (language !== lastWritten) workingIn.write(language);
    lastWritten = language;
  }

  availability.store.subscribe(note);
  i18n.on('languageChanged', note);

  gps.onInterrupted(async () => {
    const lng = await workingIn.read();
    const say = (part) => i18n.t(`closedApp:interrupted.${part}`, { lng });
    if (lng) await push.show({ id: NOTICE_ID, title: say('title'), body: say('body') }).catch(ignore);
  });

  return { start: () => push.dismiss(NOTICE_ID) };
}

import { PHOTO_TARGET_BYTES } from '@sekka/core/rules/limits.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { createAlarm } from '../../utils/retry.js';

/** Time enough for a slow phone to compress a photo. One that takes longer is still recovered after the reload. */
const RESULT_MS = 8 * SECOND;

const targetFor = (purpose) => PHOTO_TARGET_BYTES[purpose.startsWith('document:') ? 'document' : 'other'];

/**
 * The camera. Android may kill the app behind it, so what a photo is for is saved before it opens, and the photo is then
 * a draft under that `purpose` until its taker has used it.
 */
export function createPhotos({ adapters, lifecycle, permissions, storage }) {
  const { camera, files, settings } = adapters;
  const store = createStore(() => ({
    /** The photos that were taken and not yet used, as `{ name, uri }` by purpose. */
    drafts: {},
    /** The purpose for which the camera was open when the app was killed. With no draft, its photo was lost. */
    interrupted: null,
  }));
  const resultOverdue = createAlarm();
  let saved = null;
  /** The purpose for which the camera is open, and when it was opened by the phone's own clock. */
  let awaited = null;
  let openedAt = null;

  const draftOf = async (name) => ({ name, uri: await files.uriOf(name) });

  function save() {
    const names = Object.entries(store.getState().drafts).map(([purpose, { name }]) => [purpose, name]);
    return saved?.write({ awaited, openedAt, names });
  }

  async function setDraft(purpose, draft) {
    const { [purpose]: old, ...others } = store.getState().drafts;
    store.setState({ drafts: draft ? { ...others, [purpose]: draft } : others });
    await save();
    if (old) await files.remove(old.name).catch(ignore);
  }

  async function keep(purpose, taking) {
    try {
      const photo = await taking;
      const draft = photo && (await draftOf(await files.keep(photo.uri)));
      if (draft) await setDraft(purpose, draft);
      return draft;
    } finally {
      awaited = null;
      resultOverdue.clear();
      await save();
    }
  }

  // Once Android has made the activity anew, the picker either refuses to open or never answers, and it stays that way.
  // A reload mends it, and comes back to the same step with the photo.
  const reload = () => adapters.reload('The camera is stuck');

  async function reloadIfStuck(error) {
    if (error.isStuck) await reload();
    throw error;
  }

  async function obtain(purpose, launch) {
    awaited = purpose;
    openedAt = Date.now();
    store.setState({ interrupted: null });
    await save();
    return keep(purpose, launch({ targetBytes: targetFor(purpose) }).catch(reloadIfStuck));
  }

  // On iOS the camera is part of the app, so there a return to the app does not mean that it has closed.
  lifecycle.onResume(() => awaited && settings.platform === 'android' && resultOverdue.set(RESULT_MS, reload));
  lifecycle.onHide(resultOverdue.clear);

  return {
    store,

    /** Asks for the permission, and gives `{ uri }`, or null if the captain turned back. It rejects if the camera failed. */
    async take(purpose, { facing } = {}) {
      if (!(await permissions.ask('camera'))) return null;
      return obtain(purpose, (options) => camera.capture({ facing, ...options }));
    },

    /** As `take`, from the phone's own pictures. Proof of a step and documents always come from the camera. */
    choose: (purpose) => obtain(purpose, camera.choose),

    /** Deletes a draft that has been used, or is no longer wanted. */
    discard: (purpose) => setDraft(purpose, null),

    async open(captainId) {
      saved = storage.cache(`photos:${captainId}`, 1);
      const { awaited: interrupted = null, names = [], ...earlier } = (await saved.read()) ?? {};
      const drafts = await Promise.all(
        names.map(async ([purpose, name]) => [purpose, await draftOf(name).catch(ignore)]),
      );
      store.setState({ interrupted, drafts: Object.fromEntries(drafts.filter(([, draft]) => draft)) });
      if (!interrupted) return;
      const recovering = camera.recover({ targetBytes: targetFor(interrupted), openedAt: earlier.openedAt });
      await keep(interrupted, recovering).catch(ignore);
    },

    close() {
      saved = awaited = null;
      resultOverdue.clear();
      store.setState(store.getInitialState());
    },
  };
}

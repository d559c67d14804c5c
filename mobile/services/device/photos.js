import { PHOTO_TARGET_BYTES } from '@sekka/core/rules/limits.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';

const targetFor = (purpose) => PHOTO_TARGET_BYTES[purpose.startsWith('document:') ? 'document' : 'other'];

/**
 * The camera. Android may kill the app behind it, so what a photo is for is saved before it opens, and the photo is then
 * a draft under that `purpose` until its taker has used it.
 */
export function createPhotos({ adapters: { camera, files }, permissions, storage }) {
  const store = createStore(() => ({
    /** `{ name, uri }` by purpose. */
    drafts: {},
    /** The purpose for which the camera was open when the app was killed. With no draft, its photo was lost. */
    interrupted: null,
  }));
  let saved = null;
  let awaited = null;

  const draftOf = async (name) => ({ name, uri: await files.uriOf(name) });

  function save() {
    const names = Object.entries(store.getState().drafts).map(([purpose, { name }]) => [purpose, name]);
    return saved?.write({ awaited, names });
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
      await save();
    }
  }

  return {
    store,

    /** Asks for the permission, and gives `{ uri }`, or null if the captain turned back. It rejects if the camera failed. */
    async take(purpose, { facing } = {}) {
      if (!(await permissions.ask('camera'))) return null;
      awaited = purpose;
      store.setState({ interrupted: null });
      await save();
      return keep(purpose, camera.capture({ facing, targetBytes: targetFor(purpose) }));
    },

    /** Deletes a draft that has been used, or is no longer wanted. */
    discard: (purpose) => setDraft(purpose, null),

    async open(captainId) {
      saved = storage.cache(`photos:${captainId}`, 1);
      const { awaited: interrupted = null, names = [] } = (await saved.read()) ?? {};
      const drafts = await Promise.all(
        names.map(async ([purpose, name]) => [purpose, await draftOf(name).catch(ignore)]),
      );
      store.setState({ interrupted, drafts: Object.fromEntries(drafts.filter(([, draft]) => draft)) });
      if (interrupted) await keep(interrupted, camera.recover({ targetBytes: targetFor(interrupted) })).catch(ignore);
    },

    close() {
      saved = null;
      store.setState(store.getInitialState());
    },
  };
}

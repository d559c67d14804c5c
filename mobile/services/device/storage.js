import { createTurns } from '@sekka/core/runtime/turns.js';

/** JSON values on the phone's storage, each saved with the version of its format. */
export function createStorage({ adapters: { storage } }) {
  const turns = createTurns();
  const inTurn = (key, work) => turns(key, work).catch(() => null);

  /** A saved value that the app can do without. A failure or another format reads as null, and no call rejects. */
  const cache = (key, version) => ({
    read: () =>
      inTurn(key, async () => {
        const saved = JSON.parse((await storage.getItem(key)) ?? 'null');
        return saved?.version === version ? saved.value : null;
      }),
    write: (value) => inTurn(key, () => storage.setItem(key, JSON.stringify({ version, value }))),
    remove: () => inTurn(key, () => storage.removeItem(key)),
  });

  return { cache };
}

import { ignore } from '../utils/ignore.js';

/** JSON values on the phone's storage, each saved with the version of its format. */
export function createStorage({ adapters: { storage } }) {
  const turns = new Map();

  function inTurn(key, work) {
    const result = (turns.get(key) ?? Promise.resolve()).then(work);
    turns.set(key, result.catch(ignore));
    return result;
  }

  /** What must not be lost: a failure rejects. `upgrade(value, version)` reads an older format. */
  const record = (key, version, upgrade = () => null) => ({
    read: () =>
      inTurn(key, async () => {
        const saved = JSON.parse((await storage.getItem(key)) ?? 'null');
        if (!saved) return null;
        return saved.version === version ? saved.value : upgrade(saved.value, saved.version);
      }),
    write: (value) => inTurn(key, () => storage.setItem(key, JSON.stringify({ version, value }))),
    remove: () => inTurn(key, () => storage.removeItem(key)),
  });

  /** What the app can carry on without: a failure reads as null and never rejects. */
  function cache(key, version) {
    const { read, write, remove } = record(key, version);
    return {
      read: () => read().catch(() => null),
      write: (value) => write(value).catch(ignore),
      remove: () => remove().catch(ignore),
    };
  }

  return { record, cache };
}

import { RESYNC } from './bus.js';

/**
 * Remembers, in each process, that a sign-in or a key is valid, so that it is not read with every request. A revocation
 * is sent by the commit that makes it. A process that is not listening remembers nothing and reads every time.
 */
export function rememberUntilRevoked(bus, topic) {
  const valid = new Map();
  let revocations = 0;

  bus.subscribe(topic, (key) => {
    revocations += 1;
    valid.delete(key);
  });
  bus.subscribe(RESYNC, () => {
    revocations += 1;
    valid.clear();
  });

  return {
    known: (key) => (bus.isListening() ? valid.get(key) : undefined),

    /** Gives what `read` gives, and keeps it unless something was revoked meanwhile. `read` throws if it is not valid. */
    async learn(key, read) {
      const before = revocations;
      const value = await read();
      if (revocations === before) valid.set(key, value);
      return value;
    },

    revoke: (key) => bus.publishWithCommit(topic, key),
  };
}

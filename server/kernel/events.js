/**
 * How a feature tells those that are built on it. Listeners run one after another inside the caller's transaction, so
 * what they write commits with it, and one that throws refuses the whole change.
 */
export function createEvents() {
  const listeners = new Map();
  return {
    on: (name, listener) => listeners.set(name, [...(listeners.get(name) ?? []), listener]),
    async emit(name, payload) {
      for (const listener of listeners.get(name) ?? []) await listener(payload);
    },
  };
}

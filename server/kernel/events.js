/**
 * How a feature tells those that are built on it. Listeners run one after another inside the caller's transaction, so
 * what they write commits with it, and one that throws refuses the whole change.
 */
export function createEvents(names) {
  const listeners = new Map();
  for (const name of names) {
    if (listeners.has(name)) throw new Error(`Two features emit "${name}"`);
    listeners.set(name, []);
  }

  function on(name, listener) {
    if (!listeners.has(name)) throw new Error(`No feature emits "${name}"`);
    listeners.get(name).push(listener);
  }

  /** For one feature, which may listen to any event but emit only its `own`. */
  const emitting = (own) => ({
    on,
    async emit(name, payload) {
      if (!own.includes(name)) throw new Error(`"${name}" is not among this feature's events`);
      for (const listener of listeners.get(name)) await listener(payload);
    },
  });

  return { ...emitting(names), emitting };
}

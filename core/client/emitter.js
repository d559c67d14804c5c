/** An emitter for one kind of event. `on` gives a function that removes the listener. */
export function createEmitter() {
  const listeners = new Set();
  return {
    on(listener) {
      listeners.add(listener);
      return () => void listeners.delete(listener);
    },
    emit: (...values) => [...listeners].forEach((listener) => listener(...values)),
  };
}

/** One kind of event. `on` gives its own unsubscribe. */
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

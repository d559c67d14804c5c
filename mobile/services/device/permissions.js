import { createStore } from 'zustand/vanilla';

/** The one way in which the app asks for a permission: its own explanation first, then the system's prompt. */
export function createPermissions({ adapters, lifecycle, storage }) {
  /** `asking` is `{ kind, status, optional, wasPrompted }` while the explanation is on screen. */
  const store = createStore(() => ({ asking: null }));
  const suggestions = storage.cache('permissionsOffered', 1);
  let settle = null;

  const statusOf = (kind) => adapters.permissions.status(kind).catch(() => 'undetermined');

  function finish(granted) {
    store.setState({ asking: null });
    settle?.(granted);
    settle = null;
  }

  function explain(asking) {
    finish(false);
    store.setState({ asking });
    return new Promise((resolve) => (settle = resolve));
  }

  function advance(kind, changes) {
    const { asking } = store.getState();
    if (asking?.kind !== kind) return;
    const granted = changes.status === 'granted';
    if (granted || (asking.optional && changes.wasPrompted)) finish(granted);
    else store.setState({ asking: { ...asking, ...changes } });
  }

  // The captain is back from the phone's settings.
  lifecycle.onResume(async () => {
    const kind = store.getState().asking?.kind;
    if (kind) advance(kind, { status: await statusOf(kind) });
  });

  return {
    store,

    /** Resolves to true once the permission is held, or to false when the captain turns back. */
    async ask(kind) {
      const status = await statusOf(kind);
      return status === 'granted' || explain({ kind, status });
    },

    /** For a permission that work can go on without: it is asked for once, and a refusal is taken at its word. */
    async suggest(kind) {
      const [status, suggested] = await Promise.all([statusOf(kind), suggestions.read()]);
      if (status === 'granted' || suggested?.[kind]) return status === 'granted';
      await suggestions.write({ ...suggested, [kind]: true });
      return explain({ kind, status, optional: true });
    },

    wasSuggested: async (kind) => Boolean((await suggestions.read())?.[kind]),

    async prompt() {
      const { kind } = store.getState().asking;
      advance(kind, { status: await adapters.permissions.request(kind).catch(() => 'denied'), wasPrompted: true });
    },

    decline: () => finish(false),
    close: () => finish(false),
  };
}

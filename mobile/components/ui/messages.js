import { createStore } from 'zustand/vanilla';

/** The waiting dialogs, the current toast and cover, and the open modals, of which the last one draws them. */
export function createMessages() {
  const store = createStore(() => ({ dialogs: [], toast: null, cover: null, layers: [] }));
  let toastCount = 0;

  function add(list, item) {
    store.setState((state) => ({ [list]: [...state[list], item] }));
    return () => store.setState((state) => ({ [list]: state[list].filter((other) => other !== item) }));
  }

  const ask = (options) =>
    new Promise((resolve) => {
      const remove = add('dialogs', {
        ...options,
        onAnswer(confirmed) {
          remove();
          resolve(confirmed);
        },
      });
    });

  return {
    store,
    addLayer: (layer) => add('layers', layer),
    toast: (text, { tone = 'success' } = {}) => store.setState({ toast: { id: ++toastCount, text, tone } }),
    hideToast: () => store.setState({ toast: null }),
    /** Each takes `{ title, text, tone, icon, confirmLabel }`. */
    dialog: {
      alert: ask,
      /** Also takes `cancelLabel`, and resolves to true or false. */
      confirm: (options) => ask({ ...options, cancellable: true }),
    },
  };
}

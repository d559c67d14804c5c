import { createStore } from 'zustand/vanilla';

/** Keeps the profile form and the quiz as far as they are filled in, so that closing the app loses neither. */
export function createSignUp({ live, queries, storage }) {
  const store = createStore(() => ({ profile: null, quiz: null }));
  let saved = null;

  queries.refreshOn('terms', ['getTermsVersion', 'getTerms']);

  // The vehicle decides which documents there are, a decision brings their verdicts, and a new name undoes them.
  live.store.subscribe(({ captain }, { captain: before }) => {
    const hasChanged = (field) => captain && before && captain[field] !== before[field];
    if (['status', 'name', 'vehicleType', 'pendingVehicleType'].some(hasChanged)) queries.refresh(['listDocuments']);
  });

  return {
    store,

    /** `keep({ profile })` or `keep({ quiz })`; null forgets one. */
    keep(drafts) {
      store.setState(drafts);
      saved?.write(store.getState());
    },

    async open(captainId) {
      saved = storage.cache(`signUp:${captainId}`, 1);
      store.setState({ ...(await saved.read()) });
    },

    async close({ signedOut }) {
      const closing = saved;
      saved = null;
      store.setState(store.getInitialState());
      if (signedOut) await closing?.remove();
    },
  };
}

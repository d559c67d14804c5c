import { persist } from 'zustand/middleware';
import { createStore } from 'zustand/vanilla';
import { NEW_PHONE, PHONE_KEY, patched } from './phoneState.js';

const store = createStore(
  persist(() => NEW_PHONE, {
    name: PHONE_KEY,
    // What the running app was doing ends with it.
    partialize: ({ onScreen, locked, hasActivity, sharingLocation, sounding, awake, ...lasting }) => lasting,
    merge: (saved, fresh) => patched(fresh, saved ?? {}),
  }),
);

/** The simulated phone: the stand-ins read it and record in it, and the dev panel and the journeys drive it. */
export const phone = {
  store,
  get: store.getState,
  set: (changes) => void store.setState((state) => patched(state, changes)),
  subscribe: store.subscribe,

  record: (list, entry) => phone.set({ [list]: [...phone.get()[list].slice(-99), entry] }),

  /** Calls `listener` whenever what `select` picks from the state changes. */
  watch: (select, listener) =>
    store.subscribe((state, previous) => {
      if (select(state) !== select(previous)) listener(select(state));
    }),
};

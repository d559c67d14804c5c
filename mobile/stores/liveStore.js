import { createStore } from 'zustand/vanilla';

/** The captain's state as the server last told it. */
export const createLiveStore = () =>
  createStore(() => ({
    captain: null,
    offer: null,
    /** The active order, without the steps that still wait on this phone. */
    order: null,
    break: null,
    /** Server time of the last whole state, in milliseconds. */
    updatedAt: null,
    /** Why the state could not be read, until it is. */
    error: null,
  }));

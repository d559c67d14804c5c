import { createStore } from 'zustand/vanilla';

export const createSessionStore = () =>
  createStore(() => ({
    /** 'starting', 'signedOut' or 'signedIn'. It turns to 'signedIn' once every service has loaded the captain's data. */
    status: 'starting',
    captainId: null,
    /** Why the server ended the last sign-in: 'signed_in_elsewhere' or 'token_expired'. */
    endedBecause: null,
  }));

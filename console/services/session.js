import { createEmitter } from '@sekka/core/client/emitter.js';
import { TOKEN_KEY } from './storageKeys.js';

const changed = createEmitter();
let endedByServer = false;

window.addEventListener('storage', ({ key }) => key === TOKEN_KEY && changed.emit());

/** The sign-in, which all tabs share, so that a link in an alert mail opens signed in. */
export const session = {
  token: () => localStorage.getItem(TOKEN_KEY),
  onChange: changed.on,
  wasEndedByServer: () => endedByServer,

  begin(token) {
    localStorage.setItem(TOKEN_KEY, token);
    changed.emit();
  },

  end({ byServer = false } = {}) {
    endedByServer = byServer;
    localStorage.removeItem(TOKEN_KEY);
    changed.emit();
  },
};

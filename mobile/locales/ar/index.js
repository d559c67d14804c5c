export { auth } from './auth.js';
export { common } from './common.js';
export { home } from './home.js';
export { outbox } from './outbox.js';
export { outside } from './outside.js';
export { permissions } from './permissions.js';
export { shell } from './shell.js';

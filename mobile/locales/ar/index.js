export { common } from './common.js';
export { auth } from './auth.js';
export { home } from './home.js';
export { permissions } from './permissions.js';
export { shell } from './shell.js';

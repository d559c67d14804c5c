export { common } from './common.js';
export { shell } from './shell.js';
export { staff } from './staff.js';
export { shifts } from './shifts.js';

export { common } from './common.js';
export { offers } from './offers.js';
export { shell } from './shell.js';
export { staff } from './staff.js';
export { shifts } from './shifts.js';
export { support } from './support.js';

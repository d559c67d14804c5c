// One line a feature. docs/change/app.md says what its file may export.
export * as auth from './features/auth.js';
export * as delivery from './features/delivery.js';
export * as home from './features/home.js';
export * as shifts from './features/shifts.js';
export * as inbox from './features/inbox.js';
export * as support from './features/support.js';
export * as account from './features/account.js';
export * as signup from './features/signup.js';
export * as training from './features/training.js';
export * as money from './features/money.js';
export * as phoneCheck from './features/phoneCheck.js';

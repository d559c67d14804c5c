// What staff and the delivery platform speak. The phone bundles none of it.
export * as alerts from './ops/alerts.js';
export * as areas from './ops/areas.js';
export * as board from './ops/board.js';
export * as captains from './ops/captains.js';
export * as health from './ops/health.js';
export * as media from './ops/media.js';
export * as orders from './ops/orders.js';
export * as partners from './ops/partners.js';
export * as payouts from './ops/payouts.js';
export * as platformOrders from './ops/platformOrders.js';
export * as settings from './ops/settings.js';
export * as staff from './ops/staff.js';
export * as terms from './ops/terms.js';
export * as training from './ops/training.js';
export * as wallet from './ops/wallet.js';
export * as shifts from './ops/shifts.js';

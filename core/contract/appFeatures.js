// What the phone speaks. Each module may export routes, framesToServer, framesToApp and errors.
export * as areas from './areas.js';
export * as auth from './auth.js';
export * as breaks from './breaks.js';
export * as config from './config.js';
export * as deletion from './deletion.js';
export * as documents from './documents.js';
export * as general from './general.js';
export * as me from './me.js';
export * as media from './media.js';
export * as notifications from './notifications.js';
export * as offers from './offers.js';
export * as orders from './orders.js';
export * as terms from './terms.js';
export * as training from './training.js';
export * as referrals from './referrals.js';
export * as transfers from './transfers.js';
export * as wallet from './wallet.js';

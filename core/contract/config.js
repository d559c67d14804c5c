import * as z from 'zod';
import { egp, instant } from './fields.js';

export const AppConfig = z.object({
  minVersion: z.string(),
  latestVersion: z.string(),
  maintenance: z.boolean(),
  maintenanceUntil: instant.nullable(),
  androidStoreUrl: z.string().nullable(),
  iosStoreUrl: z.string().nullable(),
  nextDayFeeEgp: egp,
  commissionPct: z.number(),
  cashLimitEgp: egp,
  /** Where a captain can pay cash in. */
  payInInstapay: z.string().nullable(),
  payInWallet: z.string().nullable(),
  payInOffice: z.string().nullable(),
  captainRewardEgp: egp,
  partnerRewardEgp: egp,
  storeCancelPayPct: z.number(),
  offerSeconds: z.int(),
  bicycleKmh: z.number(),
  motorbikeKmh: z.number(),
  carKmh: z.number(),
  bicycleReachKm: z.number(),
  motorReachKm: z.number(),
  shiftMinFrontEgp: egp,
  waitPayEgpPerMinute: egp,
  storeWaitFreeMinutes: z.int(),
  storeWaitPaidMinutes: z.int(),
  longWaitMinutes: z.int(),
  shiftReminderMinutes: z.int(),
  waitMinutes: z.int(),
  minCalls: z.int(),
  serverTime: instant,
  /** Cairo's offset from UTC and its changes, oldest first. */
  cairoOffsets: z.array(z.object({ from: instant, offsetMinutes: z.int() })).min(1),
});

export const routes = {
  getConfig: { method: 'get', path: '/config', auth: 'open', summary: "The app's settings", response: AppConfig },
};

export const framesToApp = { config: AppConfig };

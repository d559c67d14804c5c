import { isAtCashLimit } from '../dispatch/candidates.js';
import { toEgp, toPiastres } from '../money.js';
import { shiftDate, weekdayOf } from '../time.js';

/** A pay week runs from Sunday to Saturday. */
export const sundayOf = (date) => shiftDate(date, -weekdayOf(date));

/** The latest Sunday whose weekly run has fallen due. */
export function lastPayoutSunday(now, hour, calendar) {
  const sunday = sundayOf(calendar.dateOf(now));
  return calendar.instantAt(sunday, hour) <= now ? sunday : shiftDate(sunday, -7);
}

export const nextPayoutAt = (now, hour, calendar) =>
  calendar.instantAt(shiftDate(lastPayoutSunday(now, hour, calendar), 7), hour);

const NEAR_LIMIT = 0.75;

/** How far a debt has gone toward the cash limit. `level` is 'clear', 'owing', 'near' or 'reached'. */
export function debtAgainstLimit({ balanceEgp, cashLimitEgp }) {
  const owed = Math.max(0, -toPiastres(balanceEgp));
  const limit = toPiastres(cashLimitEgp);
  const share = owed && Math.min(1, owed / limit);
  const debt = { share, owedEgp: toEgp(owed), roomEgp: toEgp(Math.max(0, limit - owed)) };
  if (owed === 0) return { ...debt, level: 'clear' };
  if (isAtCashLimit(-owed, { cashLimitEgp })) return { ...debt, level: 'reached' };
  return { ...debt, level: share >= NEAR_LIMIT ? 'near' : 'owing' };
}

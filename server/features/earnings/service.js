import { EARNING_TYPES } from '@sekka/core/contract/enums.js';
import { inEgp, sumOf } from '@sekka/core/rules/money.js';
import { sundayOf } from '@sekka/core/rules/wallet/payouts.js';
import { MINUTE, shiftDate } from '@sekka/core/rules/time.js';
import { min } from 'date-fns/min';
import { cairo } from '../../kernel/cairo.js';

function figuresOf(rows, trips, onlineMinutes) {
  const earningsPiastres = sumOf(rows, 'amountPiastres');
  const parts = EARNING_TYPES.flatMap((type) => {
    const ofType = rows.filter((row) => row.type === type);
    return ofType.length ? inEgp({ type, amountPiastres: sumOf(ofType, 'amountPiastres') }) : [];
  });
  const perHourPiastres = onlineMinutes < 60 ? null : Math.round((earningsPiastres * 60) / onlineMinutes);
  return inEgp({ earningsPiastres, parts, trips: trips.length, onlineMinutes, perHourPiastres });
}

/** The wallet read together with the orders and the hours behind it. */
export function createEarningsService({ clock, captains, orders, presence, wallet }) {
  return {
    async week(captainId, weeksAgo) {
      const now = clock.now();
      const sunday = shiftDate(sundayOf(cairo.dateOf(now)), -7 * weeksAgo);
      const range = cairo.rangeOf(sunday, 7);
      const dates = Array.from({ length: 7 }, (_, index) => shiftDate(sunday, index));
      const soFar = ([from, to]) => ({ captainId, from, to: min([to, now]) });

      const rows = await wallet.earnedBetween(captainId, range);
      const trips = await orders.finishedBetween(captainId, range);
      const onlineMs = await presence.onlineMs(dates.map((date) => soFar(cairo.rangeOf(date))));
      const days = dates.map((date, index) => {
        const [from, to] = cairo.rangeOf(date);
        const thatDay = (records, time) => records.filter((record) => record[time] >= from && record[time] < to);
        const minutes = Math.round(onlineMs[index] / MINUTE);
        return { date, ...figuresOf(thatDay(rows, 'createdAt'), thatDay(trips, 'closedAt'), minutes) };
      });
      const hasEarlier = (await captains.get(captainId)).createdAt < range[0];
      return { ...figuresOf(rows, trips, sumOf(days, 'onlineMinutes')), days, hasEarlier };
    },
  };
}

import { demandLevel } from '@sekka/core/rules/dispatch/demand.js';
import { MINUTE, daysBetween, shiftDate, weekdayOf } from '@sekka/core/rules/time.js';
import { cairo } from '../../kernel/cairo.js';
import { demandQueries } from './queries.js';

const HISTORY_DAYS = 28;
const ENOUGH = { days: 7, orders: 50, ordersOfWeekday: 20 };

const total = (rows) => rows.reduce((sum, { orders }) => sum + orders, 0);
const isEnough = (orders, days) => days >= ENOUGH.days && orders >= ENOUGH.orders;

/** How busy areas and hours have been, over the whole Cairo days since an area's first order in the last four weeks. */
export function createDemandService({ db, clock, orders }) {
  const queries = demandQueries(db);

  function history() {
    const today = cairo.dateOf(clock.now());
    return [shiftDate(today, -HISTORY_DAYS), today];
  }

  return {
    /**
     * Orders are counted here so that posting one stays quick. It runs a minute behind, so every earlier order has
     * committed.
     */
    count: (now) => queries.count(orders.view, new Date(now - MINUTE)),

    async ofAreas() {
      const dates = history();
      const known = (await queries.byArea(dates))
        .map((area) => ({ ...area, days: daysBetween(area.firstDate, dates[1]) }))
        .filter((area) => isEnough(area.orders, area.days));
      const rates = known.map((area) => area.orders / area.days);
      const entryOf = ({ areaId }, at) => [
        areaId,
        { ordersPerDay: Math.round(rates[at]), level: demandLevel(rates[at], rates) },
      ];
      return { areas: Object.fromEntries(known.map(entryOf)) };
    },

    async ofArea(areaId) {
      const dates = history();
      const rows = await queries.ofArea(areaId, dates);
      const days = rows.length && daysBetween(rows[0].cairoDate, dates[1]);

      function hoursOf(weekday) {
        const ofWeekday = rows.filter(({ cairoDate }) => weekdayOf(cairoDate) === weekday);
        if (!isEnough(total(rows), days) || total(ofWeekday) < ENOUGH.ordersOfWeekday) return null;
        const timesSeen = Math.ceil((days - ((weekday - weekdayOf(rows[0].cairoDate) + 7) % 7)) / 7);
        const rateAt = (hour) => total(ofWeekday.filter((row) => row.hour === hour)) / timesSeen;
        return Array.from({ length: 24 }, (_, hour) => Math.round(10 * rateAt(hour)) / 10);
      }
      return { weekdays: Array.from({ length: 7 }, (_, weekday) => hoursOf(weekday)) };
    },
  };
}

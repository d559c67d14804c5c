import { shiftDate, weekdayOf } from '@sekka/core/rules/time.js';
import { cairo } from '../../kernel/cairo.js';
import { gridQueries } from './queries.js';

const SECONDS_AN_HOUR = 3600;
const byWeekdayAndHour = (cell) =>
  Array.from({ length: 7 }, (_, weekday) => Array.from({ length: 24 }, (_, hour) => cell(weekday, hour)));

/** How many times each hour of each weekday occurs from the date `from` up to `until`, which is `{ date, hour }`. */
function timesSeen(from, until) {
  const times = byWeekdayAndHour(() => 0);
  for (let date = from; date <= until.date; date = shiftDate(date, 1)) {
    const hours = times[weekdayOf(date)];
    for (let hour = 0; hour < (date < until.date ? 24 : until.hour); hour++) hours[hour] += 1;
  }
  return times;
}

/**
 * A function that gives the mean orders and captains online in each Cairo hour of each weekday. The time before the first
 * order and the hours that have not ended are left out, because they would pull the means down.
 */
export function createGrid(services) {
  const { clock, settings } = services;
  const queries = gridQueries(services);

  return async ({ areaId, from, to }) => {
    const now = clock.now();
    const today = cairo.dateOf(now);
    const first = (await queries.firstOrderDate(areaId)) ?? shiftDate(today, 1);
    const until = to < today ? { date: to, hour: 24 } : { date: today, hour: cairo.timeOf(now).hour };
    const range = { areaId, from: from > first ? from : first, until };

    const times = timesSeen(range.from, until);
    const weekdays = byWeekdayAndHour((weekday, hour) => (times[weekday][hour] ? { orders: 0, captains: 0 } : null));
    function fill(field, rows, unit) {
      for (const { weekday, hour, sum } of rows) {
        weekdays[weekday][hour][field] = Math.round((10 * sum) / unit / times[weekday][hour]) / 10;
      }
    }
    fill('orders', await queries.orders(range), 1);
    fill('captains', await queries.onlineSeconds(range), SECONDS_AN_HOUR);
    return { weekdays, ordersPerCaptainHour: settings.current().ordersPerCaptainHour };
  };
}

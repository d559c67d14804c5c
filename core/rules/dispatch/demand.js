import { HOUR, weekdayOf } from '../time.js';

export const DEMAND_LEVELS = ['quiet', 'steady', 'busy'];

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Whether a rate of orders is 'busy', 'steady' or 'quiet', compared with the mean of `rates`. */
export function demandLevel(rate, rates) {
  const share = rate / mean(rates);
  if (share >= 1.25) return 'busy';
  return share >= 0.75 ? 'steady' : 'quiet';
}

/** What a grid of weekdays and hours holds for each Cairo hour that a shift touches. */
function cellsOf(weekdays, shift, calendar) {
  const cells = [];
  const start = Date.parse(shift.start);
  for (let at = start - (start % HOUR); at < Date.parse(shift.end); at += HOUR) {
    cells.push(weekdays[weekdayOf(calendar.dateOf(at))]?.[calendar.timeOf(at).hour]);
  }
  return cells;
}

/** How many captains an hour's orders keep busy. */
const captainsNeeded = (orders, { ordersPerCaptainHour }) => Math.ceil(orders / ordersPerCaptainHour);

/** Enough spots for a shift's busiest hour, or null if none of its hours has any history. */
export function suggestedSpots(grid, shift, calendar) {
  const known = cellsOf(grid.weekdays, shift, calendar).filter(Boolean);
  return known.length ? captainsNeeded(Math.max(...known.map(({ orders }) => orders)), grid) : null;
}

/**
 * How busy a shift's hours have been, among the hours in which its area has orders. `weekdays` holds each weekday's 24
 * hourly rates, or null where there is too little history; so does the answer.
 */
export function shiftDemand(weekdays, shift, calendar) {
  const rates = cellsOf(weekdays, shift, calendar);
  return rates.includes(undefined) ? null : demandLevel(mean(rates), weekdays.flat().filter(Boolean));
}

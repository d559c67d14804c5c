import { HOUR, weekdayOf } from './time.js';

export const DEMAND_LEVELS = ['quiet', 'steady', 'busy'];

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** How a rate of orders stands among others. */
export function demandLevel(rate, rates) {
  const share = rate / mean(rates);
  if (share >= 1.25) return 'busy';
  return share >= 0.75 ? 'steady' : 'quiet';
}

/**
 * How busy a shift's hours have been, among the hours in which its area has orders. `weekdays` holds each weekday's 24
 * hourly rates, or null where there is too little history; so does the answer.
 */
export function shiftDemand(weekdays, shift, calendar) {
  const rates = [];
  for (let at = Date.parse(shift.start); at < Date.parse(shift.end); at += HOUR) {
    rates.push(weekdays[weekdayOf(calendar.dateOf(at))]?.[calendar.timeOf(at).hour]);
  }
  return rates.includes(undefined) ? null : demandLevel(mean(rates), weekdays.flat().filter(Boolean));
}

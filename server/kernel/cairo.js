import { tzOffset } from '@date-fns/tz';
import { DAY, HOUR, cairoCalendar } from '@sekka/core/rules/time.js';

const offsetAt = (ms) => tzOffset('Africa/Cairo', new Date(ms));

export const cairo = cairoCalendar(offsetAt);

/** Cairo's offset at the start of last year, and each change from then to the end of next year. */
export function offsetChangesAround(year) {
  const start = Date.UTC(year - 1, 0);
  const changes = [{ from: new Date(start), offsetMinutes: offsetAt(start) }];
  for (let day = start; day < Date.UTC(year + 2, 0); day += DAY) {
    const offsetMinutes = offsetAt(day + DAY);
    if (offsetMinutes === changes.at(-1).offsetMinutes) continue;
    let hour = day;
    while (offsetAt(hour) !== offsetMinutes) hour += HOUR;
    changes.push({ from: new Date(hour), offsetMinutes });
  }
  return changes;
}

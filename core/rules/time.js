import { addDays } from 'date-fns/addDays';
import { addMinutes } from 'date-fns/addMinutes';
import { formatISO } from 'date-fns/formatISO';
import { parseISO } from 'date-fns/parseISO';

export const SECOND = 1000;
export const MINUTE = 60 * SECOND;
export const HOUR = 60 * MINUTE;
export const DAY = 24 * HOUR;

/** An instant in milliseconds, whether it is a Date, as on the server, or an ISO string, as on the phone. */
export const msOf = (instant) => new Date(instant).getTime();

/** A calendar date is a 'YYYY-MM-DD' string, which belongs to no zone. */
export const shiftDate = (date, days) => formatISO(addDays(parseISO(date), days), { representation: 'date' });

export const daysBetween = (from, to) => (Date.parse(to) - Date.parse(from)) / DAY;

/** 0 is Sunday. */
export const weekdayOf = (date) => new Date(date).getUTCDay();

/**
 * Cairo's calendar, whatever zone the device is in. An instant is a Date, an ISO string or milliseconds.
 * `offsetAt(ms)` gives Cairo's offset from UTC in minutes.
 */
export function cairoCalendar(offsetAt) {
  const wallClock = (instant) => addMinutes(instant, offsetAt(msOf(instant)));

  /** A time that the clocks skip moves forward with them; one that comes twice is its first coming. */
  function instantAt(date, hour = 0, minute = 0) {
    const wall = Date.parse(date) + hour * HOUR + minute * MINUTE;
    const offsets = [offsetAt(wall - DAY), offsetAt(wall + DAY)];
    const offset = offsets.find((minutes) => offsetAt(wall - minutes * MINUTE) === minutes) ?? offsets[0];
    return addMinutes(wall, -offset);
  }

  return {
    instantAt,
    dateOf: (instant) => wallClock(instant).toISOString().slice(0, 10),
    /** As a spreadsheet reads it: 2027-03-01 14:05:09. */
    dateTimeOf: (instant) => wallClock(instant).toISOString().slice(0, 19).replace('T', ' '),
    timeOf(instant) {
      const wall = wallClock(instant);
      return { hour: wall.getUTCHours(), minute: wall.getUTCMinutes() };
    },
    /** `[from, to)` of a date, or of several from that date on. */
    rangeOf: (date, days = 1) => [instantAt(date), instantAt(shiftDate(date, days))],
  };
}

/** The calendar from the `cairoOffsets` of /config, for devices whose own zone data may be stale. */
export const calendarFromOffsets = (changes) =>
  cairoCalendar((ms) => changes.reduce((found, next) => (Date.parse(next.from) <= ms ? next : found)).offsetMinutes);

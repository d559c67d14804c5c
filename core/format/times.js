import { SECOND, shiftDate } from '../rules/time.js';
import { withUnit } from './numbers.js';
import { words } from './words.js';

const CALENDAR_DATE = /^\d{4}-\d\d-\d\d$/;
const NEAR_DAYS = { yesterday: -1, today: 0, tomorrow: 1 };

const twoDigits = (value) => String(value).padStart(2, '0');

/** Intl gives only the names. It is asked in UTC, so the device's zone and zone data play no part. */
function namer(language, part) {
  const names = new Intl.DateTimeFormat(language, { ...part, calendar: 'gregory', timeZone: 'UTC' });
  return (date) => names.format(new Date(date));
}

/** 9:05, or 1:09:05 past an hour. It rounds up, so 0:00 shows only when the time is over. */
function countdown(ms) {
  const seconds = Math.max(0, Math.ceil(ms / SECOND));
  const minutes = Math.floor(seconds / 60);
  const lead = minutes > 60 ? `${Math.floor(minutes / 60)}:${twoDigits(minutes % 60)}` : minutes;
  return `${lead}:${twoDigits(seconds % 60)}`;
}

/** Each `when` is an instant or a calendar date. */
export function timeFormats(language, calendar) {
  const say = words[language];
  const plurals = new Intl.PluralRules(language);
  const monthName = namer(language, { month: 'short' });
  const weekdayName = namer(language, { weekday: 'long' });
  const shortWeekdayName = namer(language, { weekday: 'short' });

  const dateOf = (when) => (CALENDAR_DATE.test(when) ? when : calendar.dateOf(when));
  const dayOfMonth = (when) => String(Number(dateOf(when).slice(8)));
  const date = (when) => withUnit(dayOfMonth(when), monthName(dateOf(when)));
  const weekdayShort = (when) => shortWeekdayName(dateOf(when));
  const counted = (count, forms) => (forms[plurals.select(count)] ?? forms.other).replace('#', count);
  const onClock = (hour, rest = '') => withUnit(`${hour % 12 || 12}${rest}`, hour % 24 < 12 ? say.am : say.pm);

  function time(instant) {
    const { hour, minute } = calendar.timeOf(instant);
    return onClock(hour, `:${twoDigits(minute)}`);
  }

  /** "Sun, 10 Jan". Given `now`, the days around it go by their names: "Today". */
  function day(when, now) {
    const near = now && Object.keys(NEAR_DAYS).find((name) => shiftDate(dateOf(now), NEAR_DAYS[name]) === dateOf(when));
    return near ? say[near] : weekdayShort(when) + say.comma + date(when);
  }

  function duration(totalMinutes) {
    const rounded = Math.max(0, Math.round(totalMinutes));
    const hours = counted(Math.floor(rounded / 60), say.hours);
    const minutes = counted(rounded % 60, say.minutes);
    if (rounded < 60) return rounded ? minutes : say.underAMinute;
    return rounded % 60 ? hours + say.and + minutes : hours;
  }

  return {
    time,
    date,
    day,
    dayOfMonth,
    weekdayShort,
    duration,
    countdown,
    minutes: (count) => counted(count, say.minutes),
    hour: (hour) => onClock(hour),
    weekday: (when) => weekdayName(dateOf(when)),
    fullDate: (when) => `${date(when)} ${dateOf(when).slice(0, 4)}`,
    dateTime: (instant, now) => day(instant, now) + say.comma + time(instant),
    timeRange: (from, to) => `${time(from)} – ${time(to)}`,
    dateRange: (from, to) => `${date(from)} – ${date(to)}`,
  };
}

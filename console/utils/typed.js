import { HOUR } from '@sekka/core/rules/time.js';
import { searchKey, tidy } from '@sekka/core/rules/typing.js';

/** Readers of what staff type or paste. Each gives the clean value, or null. */

export function parseNumber(text) {
  const typed = tidy(text)
    .replace(/٫/g, '.')
    .replace(/[٬،]/g, ',')
    .replace(/\s*[%٪]\s*/, '');
  if (/^[1-9]\d{0,2}([,\s]\d{3})+(\.\d*)?$/.test(typed)) return Number(typed.replace(/[,\s]/g, ''));
  return /^(\d+[.,]?\d*|[.,]\d+)$/.test(typed) ? Number(typed.replace(',', '.')) : null;
}

const twoDigits = (value) => String(value).padStart(2, '0');

const MONTHS = ['en', 'ar-EG'].flatMap((language) => {
  const { format } = new Intl.DateTimeFormat(language, { month: 'long', timeZone: 'UTC' });
  return Array.from({ length: 12 }, (_, month) => searchKey(format(Date.UTC(2027, month))));
});

/** 1 to 12 from a month's name or its beginning, and 0 from any other word. */
const monthNamed = (word) => (MONTHS.findIndex((name) => name.startsWith(word)) % 12) + 1;

/** 'YYYY-MM-DD' from that, from day/month/year as Egypt writes it, or from a date with its month in words. */
export function parseDate(text) {
  const inFigures = searchKey(text)
    .replace(/[\s/\\.,،٫]+/g, ' ')
    .replace(/^(\p{L}+) (\d+)/u, '$2 $1')
    .replace(/(?<= )\p{L}{3,}(?= )/u, monthNamed);
  const parts = /^(\d{4}|\d\d?) (\d\d?) (\d{4}|\d\d?)$/.exec(inFigures)?.slice(1);
  if (!parts) return null;
  const [year, month, day] = parts[0].length === 4 ? parts : parts.toReversed();
  const date = `${year.length === 2 ? `20${year}` : year}-${twoDigits(month)}-${twoDigits(day)}`;
  return new Date(date).toJSON()?.startsWith(date) ? date : null;
}

/** 'HH:MM' from 14:30, 1430, 9, 2.30 pm or ٢:٣٠ م. */
export function parseTime(text) {
  const match = /^(\d\d?)(?:[:.٫]?(\d\d))?\s*(?:(a\.?m?\.?|ص\S*)|(p\.?m?\.?|م\S*))?$/i.exec(tidy(text));
  if (!match) return null;
  const [, hour, minute = 0, am, pm] = match;
  if (minute > 59 || hour > (am || pm ? 12 : 23)) return null;
  return `${twoDigits(am || pm ? (hour % 12) + (pm ? 12 : 0) : hour)}:${twoDigits(minute)}`;
}

/**
 * An ISO instant from a date and a time on Cairo's clock. A time alone is today's. One that is long past is refused,
 * since 2:30 typed at noon may mean this afternoon or tonight.
 */
export function parseDateTime(text, calendar, now) {
  const instantOf = (date, time) => date && time && calendar.instantAt(date, ...time.split(':').map(Number));
  const today = instantOf(calendar.dateOf(now), parseTime(text));
  if (today) return today > now - HOUR ? today.toISOString() : null;
  const [, day = '', clock = ''] = /^(.+\d)[\sT,،]+([\d:.٫]+\D*)$/.exec(tidy(text)) ?? [];
  return instantOf(parseDate(day), parseTime(clock))?.toISOString() ?? null;
}

export const writeDate = (date) => date.split('-').toReversed().join('/');

export function writeDateTime(instant, calendar) {
  const { hour, minute } = calendar.timeOf(instant);
  return `${writeDate(calendar.dateOf(instant))} ${twoDigits(hour)}:${twoDigits(minute)}`;
}

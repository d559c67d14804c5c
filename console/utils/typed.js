import { tidy } from '@sekka/core/rules/typing.js';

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

/** 'YYYY-MM-DD' from that, or from day/month/year as Egypt writes it. */
export function parseDate(text) {
  const parts = /^(\d{4}|\d\d?) ?[-/.] ?(\d\d?) ?[-/.] ?(\d{4}|\d\d?)$/.exec(tidy(text))?.slice(1);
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

/** An ISO instant from a date and a time on Cairo's clock. */
export function parseDateTime(text, calendar) {
  const [, day = '', clock = ''] = /^([\d/.-]+)[\sT,،]+(.+)$/.exec(tidy(text)) ?? [];
  const [date, time] = [parseDate(day), parseTime(clock)];
  return date && time && calendar.instantAt(date, ...time.split(':').map(Number)).toISOString();
}

export const writeDate = (date) => date.split('-').toReversed().join('/');

export function writeDateTime(instant, calendar) {
  const { hour, minute } = calendar.timeOf(instant);
  return `${writeDate(calendar.dateOf(instant))} ${twoDigits(hour)}:${twoDigits(minute)}`;
}

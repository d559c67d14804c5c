import { tidy } from './typing.js';

/** Money is counted in whole piastres. Pounds appear only in the API and on screen. */
export const toPiastres = (egp) => Math.round(egp * 100) + 0;
export const toEgp = (piastres) => piastres / 100 + 0;

/** A percentage (two decimals at most) of an amount that is not negative, rounded half up. */
export const percentOf = (piastres, percent) => Math.floor((piastres * Math.round(percent * 100) + 5000) / 10000);

export const sumOf = (records, field) => records.reduce((sum, record) => sum + record[field], 0);

/** Adds pounds as piastres, so that 0.1 + 0.2 is 0.3. */
export const sumEgp = (amounts) => toEgp(amounts.reduce((sum, egp) => sum + toPiastres(egp), 0));

function convertFields(record, from, to, convert) {
  const converted = {};
  for (const key in record) {
    const value = record[key];
    if (key.endsWith(from)) converted[key.slice(0, -from.length) + to] = value == null ? value : convert(value);
    else converted[key] = value;
  }
  return converted;
}

/** A stored row as the API gives it: each `xPiastres` becomes `xEgp`. */
export const inEgp = (row) => convertFields(row, 'Piastres', 'Egp', toEgp);

/** A request as it is stored: each `xEgp` becomes `xPiastres`. */
export const inPiastres = (body) => convertFields(body, 'Egp', 'Piastres', toPiastres);

const CURRENCY = /egp|l\.?e\.?|e£|جنيه(?:ات|اً|ا)?|ج\.?\s?م\.?|ج/gi;
const AMOUNT_SPELLINGS = [
  /^(\d*)(?:[.,](\d{0,2}))?$/, // 1250.5 and 1250,5
  /^([1-9]\d{0,2}(?:,\d{3})+)(?:\.(\d{0,2}))?$/, // 1,250.50
  /^([1-9]\d{0,2}(?:\.\d{3})+),(\d{1,2})$/, // 1.250,50
  /^([1-9]\d{0,2}(?:[\s']\d{3})+)(?:[.,](\d{0,2}))?$/, // 1 250,50
];

/** Reads a typed amount of pounds. Gives `{ piastres }`, or `{ error }` with the code of the cause. */
export function parseAmount(text) {
  const typed = tidy(text).replace(CURRENCY, '').replace(/٫/g, '.').replace(/[٬،]/g, ',').trim();
  if (/^[1-9]\d{0,2}\.\d{3}$/.test(typed)) return { error: 'ambiguous_amount' };
  const match = /\d/.test(typed) && AMOUNT_SPELLINGS.map((spelling) => spelling.exec(typed)).find(Boolean);
  if (!match) return { error: 'invalid_amount' };
  const piastres = Number(match[1].replace(/\D/g, '') + (match[2] ?? '').padEnd(2, '0'));
  return Number.isSafeInteger(piastres) ? { piastres } : { error: 'invalid_amount' };
}

import { compact, searchKey } from '../typing.js';

// The century of birth, the date of birth, the governorate of birth (88 is abroad), and five more digits.
const NATIONAL_ID = /^[23]\d{6}(?:0[1-4]|1[1-9]|2[1-9]|3[1-5]|88)\d{5}$/;

/** The date of birth that a national ID number holds, as 'YYYY-MM-DD'. */
export const birthDateOf = (number) =>
  number.replace(
    /^(\d)(\d\d)(\d\d)(\d\d).*/,
    (_, century, year, month, day) => `${17 + Number(century)}${year}-${month}-${day}`,
  );

/** The 14 digits of an Egyptian national ID number, or null. The check digit's formula is not public, so it is not checked. */
export function parseNationalId(text) {
  const number = compact(text);
  if (!NATIONAL_ID.test(number)) return null;
  const born = birthDateOf(number);
  return new Date(born).toJSON()?.startsWith(born) ? number : null;
}

/**
 * A plate as its Arabic letters and then its digits, such as "س ص ع 1234", or null. People type the two parts in either
 * order, so each plate has this one spelling and two records of it are equal.
 */
export function parsePlate(text) {
  const typed = compact(searchKey(text)).replace(/[|/_.,،]/g, '');
  const [, before, digits, after] = /^([ء-ي]{0,12})(\d{1,7})([ء-ي]{0,12})$/.exec(typed) ?? [];
  return digits && !(before && after) ? [...before, ...after, digits].join(' ') : null;
}

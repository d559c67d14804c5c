/** Reads text as Egyptians type or paste it. */

const EASTERN_DIGITS = /[\u0660-\u0669\u06f0-\u06f9]/g;
const INVISIBLE_MARKS = /[\u061c\u200b-\u200f\u202a-\u202e\u2060-\u2069\ufeff]/g;
const SEPARATORS = /[\s\-\u2010-\u2015\u2212\u0640()[\]]/g;

/** Arabic-Indic and Persian digits become 0-9; both blocks start on a multiple of 16. */
const latinDigits = (text) => text.replace(EASTERN_DIGITS, (digit) => digit.charCodeAt(0) % 16);

/** Latin digits, no invisible direction marks, no space around. */
export const tidy = (text) => latinDigits(text).replace(INVISIBLE_MARKS, '').trim();

/** For codes and numbers, in which spaces, dashes and brackets mean nothing. */
export const compact = (text) => tidy(text).replace(SEPARATORS, '');

const nationalNumber = (text) =>
  compact(text)
    .replace(/\./g, '')
    .replace(/^(?:(?:\+|00)20|20(?=0?1\d{9}$))?0?/, '');

/** An Egyptian mobile number in E.164, or null. */
export function parseMobile(text) {
  const national = nationalNumber(text);
  return /^1[0125]\d{8}$/.test(national) ? `+20${national}` : null;
}

/** Any Egyptian number that can be dialled: a mobile or a landline in E.164, or a five-digit hotline. Else null. */
export function parsePhone(text) {
  if (/^1[5-9]\d{3}$/.test(compact(text))) return compact(text);
  const national = nationalNumber(text);
  return parseMobile(text) ?? (/^(?:[2-9]\d{7,8}|1[35]\d{6,7})$/.test(national) ? `+20${national}` : null);
}

/** The same, or a number of another country with its + or 00, as a visitor has. */
export function parseAnyPhone(text) {
  const abroad = /^(?:\+|00)(?!20)([1-9]\d{7,14})$/.exec(compact(text));
  return abroad ? `+${abroad[1]}` : parsePhone(text);
}

/** +201012345678 as people write it: 010 1234 5678. */
export const formatMobile = (e164) => e164.replace(/^\+20(1\d)(\d{4})(\d{4})$/, '0$1 $2 $3');

/** The form in which two spellings of one name compare equal: case, vowel marks, hamza and final letters aside. */
export const searchKey = (text) =>
  tidy(text)
    .toLowerCase()
    .replace(/[\u064b-\u0652\u0640]/g, '')
    .replace(/[أإآ]/g, 'ا')
    .replace(/ة/g, 'ه')
    .replace(/ى/g, 'ي')
    .replace(/[\s-]+/g, ' ');

/** The words of a text as search compares them: letters and digits only. */
export const wordsOf = (text) => searchKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];

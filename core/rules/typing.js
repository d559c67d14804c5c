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

/** +201012345678 as people write it: 010 1234 5678. */
export const formatMobile = (e164) => e164.replace(/^\+20(1\d)(\d{4})(\d{4})$/, '0$1 $2 $3');

/**
 * The form in which two spellings of one name compare equal. It ignores case, vowel marks, hamza, final letters, the
 * letters of a Persian keyboard, and the ligatures and joined forms that text copied from a PDF has.
 */
export const searchKey = (text) =>
  tidy(text.normalize('NFKC'))
    .toLowerCase()
    .replace(/[\u064b-\u0652\u0640]/g, '')
    .replace(/[أإآٱ]/g, 'ا')
    .replace(/[ةہھ]/g, 'ه')
    .replace(/[ىی]/g, 'ي')
    .replace(/ک/g, 'ك')
    .replace(/[\s-]+/g, ' ');

/** The words of a text as search compares them: letters and digits only. */
export const wordsOf = (text) => searchKey(text).match(/[\p{L}\p{N}]+/gu) ?? [];

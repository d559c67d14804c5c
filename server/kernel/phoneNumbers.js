import { compact, parseMobile, tidy } from '@sekka/core/rules/typing.js';
import { findPhoneNumbersInText, parsePhoneNumberFromString } from 'libphonenumber-js/max';
import { Refusal } from './refusal.js';

// The library knows no short numbers, and Egypt's chains answer on five digits.
const HOTLINE = /(?<!\d[ .-]?)1[5-9]\d{3}(?![ .-]?\d)/;
// The library reads two numbers as one if only a comma or a dash comes between them.
const BETWEEN_NUMBERS = /,|(?<=\d{5})-(?=0\d{8})|(?<=\d{8})-(?=\d{5})/g;
const LOCAL_LANDLINE = /^[2-9]\d{6,7}$/;

/** A text that is one number and nothing else, in E.164 or as a hotline. Otherwise null. */
export function parsePhone(text) {
  const digits = compact(text);
  if (HOTLINE.exec(digits)?.[0] === digits) return digits;
  const mobile = parseMobile(text);
  if (mobile) return mobile;
  const number = parsePhoneNumberFromString(tidy(text), 'EG');
  // A visitor's number may be from a range newer than the library's data, so abroad only the length is checked.
  const canBeDialled = number?.countryCallingCode === '20' ? number.isValid() : number?.isPossible();
  return canBeDialled && !LOCAL_LANDLINE.test(digits) ? number.number : null;
}

/** The first number that can be dialled in a text which may also hold other numbers and words. Otherwise null. */
export function firstPhoneIn(typed) {
  const whole = parsePhone(typed);
  if (whole) return whole;
  const text = tidy(typed).replace(BETWEEN_NUMBERS, ' or ');
  const hotline = HOTLINE.exec(text);
  const first = findPhoneNumbersInText(text, 'EG').find(({ startsAt, endsAt }) =>
    parsePhone(text.slice(startsAt, endsAt)),
  );
  if (hotline && !(first?.startsAt < hotline.index)) return hotline[0];
  return first?.number.number ?? null;
}

function causeOf(digits) {
  if (LOCAL_LANDLINE.test(digits)) return 'phone_without_area_code';
  if (/^(\+|00)(?!20)\d/.test(digits)) return 'invalid_foreign_phone';
  return /^(\+20|0020|20)?0?1[0125]\d+$/.test(digits) ? 'invalid_phone' : 'unreadable_phone';
}

/** The number in a field that must have one. The refusal says why the text cannot be dialled. */
export function dialable(text, field) {
  const number = firstPhoneIn(text);
  if (!number) throw new Refusal(causeOf(compact(text)), {}, { fields: [field] });
  return number;
}

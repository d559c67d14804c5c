const PHONE = /(?<![\w-])(?:\+?20|0)?1[0125]\d{8}(?!\w)/g;
const URL_PASSWORD = /(?<=:\/\/[^\s:/@]*:)[^\s@]+(?=@)/g;

/** The text without the phone numbers and passwords that an error's message may hold. */
export const scrub = (text) => text?.replace(PHONE, '[phone]').replace(URL_PASSWORD, '[password]');

/** One short line that says what went wrong, fit to be stored and shown to an admin. */
export const summaryOf = ({ message, code, name }) =>
  scrub(String(message || code || name))
    .replace(/\p{Cc}+/gu, ' ')
    .slice(-300)
    .toWellFormed();

import pino from 'pino';

const PHONE = /(?<![\w-])(?:\+?20|0)?1[0125]\d{8}(?!\w)/g;
const URL_PASSWORD = /(?<=:\/\/[^\s:/@]*:)[^\s@]+(?=@)/g;

const scrub = (text) => text?.replace(PHONE, '[phone]').replace(URL_PASSWORD, '[password]');

/** Only these fields of an error are logged: the driver's others hold the values of the row. */
const err = (error) => ({
  type: error.name,
  code: error.code,
  message: scrub(error.message),
  stack: scrub(error.stack),
});

export const createLogger = (level, destination) => pino({ level, serializers: { err } }, destination);

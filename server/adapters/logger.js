import pino from 'pino';
import { scrub } from '../kernel/scrub.js';

/** Only these fields of an error are logged: the driver's others hold the values of the row. */
const err = (error) => ({
  type: error.name,
  code: error.code,
  message: scrub(error.message),
  stack: scrub(error.stack),
});

export const createLogger = (level, destination) => pino({ level, serializers: { err } }, destination);

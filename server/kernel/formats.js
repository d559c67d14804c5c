import { LANGUAGES } from '@sekka/core/contract/enums.js';
import { createFormat } from '@sekka/core/format/index.js';
import { cairo } from './cairo.js';

/** Money and Cairo times for notifications, by language: `formats.ar.money(40)`. */
export const formats = Object.fromEntries(
  LANGUAGES.map((language) => [language, createFormat({ language, calendar: cairo })]),
);

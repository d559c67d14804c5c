// Hermes has no Intl.PluralRules, and without it every Arabic plural comes out as "other".
import 'intl-pluralrules';
import { i18nOptions } from '@sekka/core/format/i18nOptions.js';
import { createInstance } from 'i18next';
import * as ar from './ar/index.js';
import * as en from './en/index.js';

/** Ready at once, since both languages are in the bundle. Screens get it through `I18nextProvider`. */
export function createI18n(language) {
  const i18n = createInstance();
  i18n.init(i18nOptions(i18n, language, { ar, en }));
  return i18n;
}

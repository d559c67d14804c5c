import { i18nOptions } from '@sekka/core/format/i18nOptions.js';
import { createInstance } from 'i18next';
import * as ar from './ar/index.js';
import * as en from './en/index.js';

export function createI18n(language) {
  const i18n = createInstance();
  i18n.init(i18nOptions(i18n, language, { ar, en }));
  return i18n;
}

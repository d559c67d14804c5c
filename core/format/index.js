import { numberFormats } from './numbers.js';
import { reasonInWords } from './reasons.js';
import { timeFormats } from './times.js';

/** Figures and times as people read them: Latin digits in both languages, and Cairo's clock by the given calendar. */
export const createFormat = ({ language, calendar }) => ({
  ...numberFormats(language),
  ...timeFormats(language, calendar),
  calendar,
  reason: (text) => text && reasonInWords(text, language),
  /** A record's text in this language: `nameAr` or `nameEn`. */
  localized: (record, field = 'name') => record[field + (language === 'ar' ? 'Ar' : 'En')],
});

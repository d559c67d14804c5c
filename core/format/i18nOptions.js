import { isUnknown } from '../client/tolerant.js';

const NEUTRAL_WORDS = {
  ar: { name: 'أخرى', text: 'حدّث التطبيق عشان تشوف التفاصيل.' },
  en: { name: 'Other', text: 'Update the app to see the details.' },
};
const NAMING_KEYS = ['title', 'name', 'label'];

/** Words for a key that was built from an enum value of a newer server: a neutral name, or else advice to update. */
function neutralWords(key, language) {
  const parts = key.split(/[.:]/);
  if (!parts.some(isUnknown)) return key;
  const { name, text } = NEUTRAL_WORDS[language];
  return isUnknown(parts.at(-1)) || NAMING_KEYS.includes(parts.at(-1)) ? name : text;
}

/** The options of an i18next instance, for two modules of namespaces. The keys of `common` work from any namespace. */
export const i18nOptions = (i18n, language, { ar, en }) => ({
  lng: language,
  fallbackLng: 'ar',
  resources: { ar: { ...ar }, en: { ...en } },
  ns: Object.keys(ar),
  defaultNS: 'common',
  fallbackNS: 'common',
  parseMissingKeyHandler: (key, fallback) => fallback ?? neutralWords(key, i18n.language),
  initAsync: false,
  interpolation: { escapeValue: false },
});

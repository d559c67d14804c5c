import { createI18n } from '../locales/i18n.js';
import { LANGUAGE_KEY } from './storageKeys.js';

export const i18n = createI18n(localStorage.getItem(LANGUAGE_KEY) ?? (/^en\b/.test(navigator.language) ? 'en' : 'ar'));

const markPage = () => Object.assign(document.documentElement, { lang: i18n.language, dir: i18n.dir() });
markPage();

export async function switchLanguage() {
  await i18n.changeLanguage(i18n.language === 'ar' ? 'en' : 'ar');
  localStorage.setItem(LANGUAGE_KEY, i18n.language);
  markPage();
}

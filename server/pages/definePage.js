import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mark } from '@sekka/core/design/mark.js';
import { palettes } from '@sekka/core/design/tokens.js';
import { isRtlLanguage } from '@sekka/core/format/direction.js';
import Mustache from 'mustache';

const readText = (file, folder = import.meta.url) => readFileSync(new URL(file, folder), 'utf8');
const readFont = (file) => readFileSync(new URL(import.meta.resolve(`@fontsource-variable/${file}`)));
const variablesOf = (theme) =>
  `:root{${Object.entries(palettes[theme])
    .map(([name, value]) => `--${name}:${value};`)
    .join('')}}`;

const FRAME = readText('frame.mustache');
const FRAME_STYLE = `${variablesOf('light')}@media(prefers-color-scheme:dark){${variablesOf('dark')}}${readText('frame.css')}`;
const FRAME_WORDS = {
  ar: { brand: 'سِكّة', otherLanguage: { code: 'en', name: 'English' } },
  en: { brand: 'Sekka', otherLanguage: { code: 'ar', name: 'العربية' } },
};

const FONTS = {
  arabic: readFont('alexandria/files/alexandria-arabic-wght-normal.woff2'),
  latin: readFont('montserrat/files/montserrat-latin-wght-normal.woff2'),
};

const only = (source) => `'sha256-${hash('sha256', source, 'base64')}'`;

/**
 * A public web page: the `page.mustache` and `page.css` of `folder`, under the shared header and in both themes. The style
 * and the script are inline, so that a slow line shows the whole page after one request.
 * Gives `render(language, view)`, whose result a route can return. The view needs a `pageTitle`.
 */
export function definePage(folder, { scriptFile, headers } = {}) {
  const body = readText('page.mustache', folder);
  const style = FRAME_STYLE + readText('page.css', folder);
  const script = scriptFile ? readText(scriptFile, folder) : '';
  const policy = [
    "default-src 'none'",
    `style-src ${only(style)}`,
    `script-src ${only(script)}`,
    "font-src 'self'",
    "connect-src 'self'",
    'img-src data:',
    "frame-ancestors 'none'",
  ];

  return function render(language, view) {
    const direction = isRtlLanguage(language) ? 'rtl' : 'ltr';
    return {
      headers: { 'Content-Security-Policy': policy.join('; '), ...headers },
      content: Mustache.render(
        FRAME,
        { ...FRAME_WORDS[language], ...view, language, direction, mark, style, script },
        { body },
      ),
    };
  };
}

export const fontFile = (script) => ({
  content: FONTS[script],
  headers: { 'Cache-Control': 'public, max-age=2592000' },
});

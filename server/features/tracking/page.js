import { hash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import { mark } from '@sekka/core/design/mark.js';
import { palettes } from '@sekka/core/design/tokens.js';
import { isRtlLanguage } from '@sekka/core/format/direction.js';
import Mustache from 'mustache';
import { WORDS } from './words.js';

const read = (file, encoding) => readFileSync(new URL(import.meta.resolve(file)), encoding);
const variablesOf = (theme) =>
  `:root{${Object.entries(palettes[theme])
    .map(([name, value]) => `--${name}:${value};`)
    .join('')}}`;

// The style and the script are inline, so that a slow line shows the whole page after one request.
const TEMPLATE = read('./page/page.mustache', 'utf8');
const SCRIPT = read('./page/refresh.js', 'utf8');
const STYLE = `${variablesOf('light')}@media(prefers-color-scheme:dark){${variablesOf('dark')}}${read('./page/page.css', 'utf8')}`;

const FONTS = {
  arabic: read('@fontsource-variable/alexandria/files/alexandria-arabic-wght-normal.woff2'),
  latin: read('@fontsource-variable/montserrat/files/montserrat-latin-wght-normal.woff2'),
};

const only = (source) => `'sha256-${hash('sha256', source, 'base64')}'`;
const HEADERS = {
  'Content-Security-Policy': [
    "default-src 'none'",
    `style-src ${only(STYLE)}`,
    `script-src ${only(SCRIPT)}`,
    "font-src 'self'",
    "connect-src 'self'",
    'img-src data:',
    "frame-ancestors 'none'",
  ].join('; '),
  // The address is the secret, so it goes to no map site and into no search engine.
  'Referrer-Policy': 'no-referrer',
  'X-Robots-Tag': 'noindex',
};

/** `order` is what `viewOf` gives. Without one, the page says that the link does not work. */
export function renderPage(language, order) {
  const direction = isRtlLanguage(language) ? 'rtl' : 'ltr';
  const view = { ...WORDS[language], language, direction, mark, order, style: STYLE, script: SCRIPT };
  return { status: order ? 200 : 404, headers: HEADERS, content: Mustache.render(TEMPLATE, view) };
}

export const fontFile = (script) => ({
  content: FONTS[script],
  headers: { 'Cache-Control': 'public, max-age=2592000' },
});

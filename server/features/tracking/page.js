import { definePage } from '../../pages/definePage.js';
import { WORDS } from './words.js';

const render = definePage(new URL('page/', import.meta.url), {
  scriptFile: 'refresh.js',
  // The address is the secret, so it goes to no map site and into no search engine.
  headers: { 'Referrer-Policy': 'no-referrer', 'X-Robots-Tag': 'noindex' },
});

/** `order` is what `viewOf` gives. Without one, the page says that the link does not work. */
export const renderPage = (language, order) => ({
  ...render(language, { ...WORDS[language], order }),
  status: order ? 200 : 404,
});

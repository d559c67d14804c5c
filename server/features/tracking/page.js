import { definePage } from '../../pages/definePage.js';
import { WORDS } from './words.js';

const render = definePage(new URL('page/', import.meta.url), {
  scriptFile: 'refresh.js',
  // The address is the only secret, so it is not sent to other sites as a referrer, and search engines may not index
  // it.
  headers: { 'Referrer-Policy': 'no-referrer', 'X-Robots-Tag': 'noindex' },
});

/** `order` is what `viewOf` gives. Without one, the page says that the link does not work. */
export const renderPage = (language, order) => ({
  ...render(language, { ...WORDS[language], order }),
  status: order ? 200 : 404,
});

import { LEGAL_PAGES } from '@sekka/core/contract/ops/legal.js';
import { blocksOf } from '@sekka/core/format/prose.js';
import { formats } from '../../kernel/formats.js';
import { definePage } from '../../pages/definePage.js';
import { ar } from './ar.js';
import { en } from './en.js';

const WORDS = { ar, en };
const render = definePage(new URL('page/', import.meta.url));

export const needs = ['settings', 'terms'];

/** The pages that the app stores ask for. They show the published terms and the periods that are set now. */
export function create({ settings, terms }) {
  async function publishedTerms(language, { edition }) {
    const current = await terms.current();
    const { fullDate, localized } = formats[language];
    return {
      lead: edition(current.version, fullDate(current.publishedAt)),
      blocks: blocksOf(localized(current, 'text')),
    };
  }

  async function getLegalPage({ params: { page }, query, language: accepted }) {
    const language = query.lang ?? accepted;
    const words = WORDS[language](settings.current());
    const content = { ...words.pages[page], ...(page === 'terms' && (await publishedTerms(language, words))) };
    return render(language, {
      ...content,
      pageTitle: content.title,
      links: LEGAL_PAGES.map((name) => ({ name, label: words.pages[name].label, isCurrent: name === page })),
      contact: { ...words.contact, email: settings.current().privacyEmail },
    });
  }

  return { routes: { getLegalPage } };
}

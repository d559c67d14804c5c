import * as z from 'zod';
import { Captain } from './captain.js';
import { instant } from './fields.js';

/** In a text each line is a paragraph, and one that starts with # is a heading. */
export const Terms = z.object({ version: z.int(), textAr: z.string(), textEn: z.string(), publishedAt: instant });

const TermsVersion = Terms.pick({ version: true });

export const routes = {
  getTerms: { method: 'get', path: '/terms', auth: 'open', summary: 'The current terms', response: Terms },
  getTermsVersion: {
    method: 'get',
    path: '/terms/version',
    auth: 'captain',
    summary: 'The number of the current terms, without their text',
    response: TermsVersion,
  },
  acceptTerms: {
    method: 'post',
    path: '/me/terms',
    auth: 'captain',
    summary: 'Accept the current terms. `version` makes sure that they are the ones that were read',
    body: TermsVersion.partial(),
    response: Captain,
  },
};

export const framesToApp = { terms: TermsVersion };

export const errors = {
  terms_changed: {
    status: 409,
    en: 'The terms changed a moment ago. Read the new version.',
    ar: 'الشروط لسه متغيّرة حالًا. اقرا النسخة الجديدة.',
  },
};

import * as z from 'zod';
import { pageOf, pageQuery, text } from '../fields.js';
import { Terms } from '../terms.js';

export const TermsInput = z.object({ textAr: text(20_000), textEn: text(20_000) });

const terms = { path: '/ops/terms', auth: 'staff', roles: [] };

export const routes = {
  opsListTerms: {
    ...terms,
    method: 'get',
    summary: 'Every version of the terms, newest first',
    query: pageQuery,
    response: pageOf(Terms),
  },
  opsPublishTerms: {
    ...terms,
    method: 'post',
    summary: 'Publish a new version, which every captain is then asked to accept',
    status: 201,
    body: TermsInput,
    response: Terms,
  },
};

export const errors = {
  terms_unchanged: {
    status: 409,
    en: 'That is the same text as the current version.',
    ar: 'النص ده هو نفسه نص النسخة الحالية.',
  },
};

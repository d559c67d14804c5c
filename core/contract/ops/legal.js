import * as z from 'zod';
import { LANGUAGES } from '../enums.js';

export const LEGAL_PAGES = ['terms', 'privacy', 'delete-account'];

export const routes = {
  getLegalPage: {
    method: 'get',
    path: '/legal/:page',
    auth: 'open',
    summary: "A public page for the app stores' listings. Without `lang` it follows Accept-Language",
    params: z.object({ page: z.enum(LEGAL_PAGES) }),
    query: z.object({ lang: z.enum(LANGUAGES).optional() }),
    produces: 'text/html',
  },
};

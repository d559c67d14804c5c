import * as z from 'zod';
import { LANGUAGES } from '../enums.js';

export const routes = {
  getTrackingPage: {
    method: 'get',
    path: '/track/:token',
    auth: 'open',
    summary:
      "The page at an order's `trackingUrl`, in Arabic unless `lang` is `en`. It ends a day after the order does",
    params: z.object({ token: z.string() }),
    query: z.object({ lang: z.enum(LANGUAGES).default('ar') }),
    produces: 'text/html',
  },
  getTrackingFont: {
    method: 'get',
    path: '/track/fonts/:script',
    auth: 'open',
    summary: 'A font of the tracking page',
    params: z.object({ script: z.enum(['arabic', 'latin']) }),
    produces: 'font/woff2',
  },
};

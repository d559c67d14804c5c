import * as z from 'zod';
import { AppConfig } from './config.js';
import { egp } from './fields.js';
import { State } from './me.js';
import { Unread } from './notifications.js';

/** `newestSeq` is 0 for an empty list. */
const FeedSummary = Unread.extend({ newestSeq: z.int() });

export const routes = {
  catchUp: {
    method: 'get',
    path: '/me/catch-up',
    auth: 'captain',
    summary: 'After frames may have been missed: the state, the settings, and enough to tell what else to read again',
    response: z.object({
      state: State,
      config: AppConfig,
      notifications: FeedSummary,
      chat: FeedSummary,
      balanceEgp: egp,
    }),
  },
};

import * as z from 'zod';
import { EARNING_TYPES } from './enums.js';
import { egp } from './fields.js';

const Figures = z.object({
  earningsEgp: egp,
  parts: z.array(z.object({ type: z.enum(EARNING_TYPES), amountEgp: egp })),
  /** Orders delivered or returned. */
  trips: z.int(),
  onlineMinutes: z.int(),
  /** Null under an hour online, which is too little to tell. */
  perHourEgp: egp.nullable(),
});

export const routes = {
  getEarnings: {
    method: 'get',
    path: '/earnings',
    auth: 'captain',
    summary: 'Earnings, trips and time online for a week from Sunday, in all and by Cairo day',
    query: z.object({ weeksAgo: z.coerce.number().int().min(0).max(1000).default(0) }),
    response: Figures.extend({ days: z.array(Figures.extend({ date: z.iso.date() })), hasEarlier: z.boolean() }),
  },
};

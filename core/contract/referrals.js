import * as z from 'zod';
import { egp, id, instant, pageOf, pageQuery } from './fields.js';

export const Referral = z.object({
  id,
  inviterId: id,
  inviteeType: z.enum(['captain', 'partner']),
  /** Null once that account has been erased. */
  inviteePhone: z.string().nullable(),
  rewardEgp: egp,
  status: z.enum(['pending', 'rewarded']),
  createdAt: instant,
});

export const routes = {
  listReferrals: {
    method: 'get',
    path: '/referrals',
    auth: 'captain',
    summary: 'Whom the captain has invited, newest first, with the totals',
    query: pageQuery,
    response: pageOf(Referral).extend({ captainsCount: z.int(), partnersCount: z.int(), earnedEgp: egp }),
  },
};

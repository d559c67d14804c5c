import { page } from '../../db/paging.js';

const NO_TOTALS = { captainsCount: 0, partnersCount: 0, earnedPiastres: 0 };

export function referralQueries(db) {
  const involving = (id) => db('referrals').whereRaw('(inviter_id = ? or invitee_id = ?)', [id, id]);
  return {
    find: (where) => db('referrals').where(where).first(),
    pendingFor: (inviteeId) => db('referrals').where({ inviteeId, status: 'pending' }).first().prepared(),
    list: (inviterId, paging, present) => page(db('referrals').where({ inviterId }), paging, { present }),

    /** Gives nothing where that phone has been invited before. */
    insert: async (referral) => (await db('referrals').insert(referral, '*').onConflict().ignore())[0],

    markRewarded: async (id) =>
      (await db('referrals').where({ id, status: 'pending' }).update({ status: 'rewarded' }, '*'))[0],

    totals: async (inviterId) => (await db('referralTotals').where({ inviterId }).first()) ?? NO_TOTALS,

    /** An unpaid invite is deleted. A paid one keeps only the hash of its phone, so that it is never rewarded twice. */
    async erase(captainId) {
      await involving(captainId).where({ status: 'pending' }).delete();
      await involving(captainId).update({ inviteePhone: null, inviteeId: null });
    },
  };
}

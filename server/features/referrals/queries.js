import { page } from '../../db/paging.js';

export function referralQueries(db) {
  const involving = (id) => db('referrals').whereRaw('(inviter_id = ? or invitee_id = ?)', [id, id]);
  return {
    find: (where) => db('referrals').where(where).first(),
    list: (inviterId, paging, present) => page(db('referrals').where({ inviterId }), paging, { present }),

    /** Gives nothing where that phone has been invited before. */
    insert: async (referral) => (await db('referrals').insert(referral, '*').onConflict().ignore())[0],

    markRewarded: async (id) =>
      (await db('referrals').where({ id, status: 'pending' }).update({ status: 'rewarded' }, '*'))[0],

    totals: (inviterId) =>
      db('referrals')
        .where({ inviterId })
        .first(
          db.raw(`count(*) filter (where invitee_type = 'captain') as captains_count,
            count(*) filter (where invitee_type = 'partner') as partners_count,
            coalesce(sum(reward_piastres) filter (where status = 'rewarded'), 0) as earned_piastres`),
        ),

    /** An unpaid invite goes whole. A paid one keeps the hash of its phone. */
    async erase(captainId) {
      await involving(captainId).where({ status: 'pending' }).delete();
      await involving(captainId).update({ inviteePhone: null, inviteeId: null });
    },
  };
}

import { page } from '../../db/paging.js';

export const staffQueries = (db) => ({
  find: (where) => db('staff').where(where).first(),
  emailsOf: (roles) => db('staff').where({ active: true }).whereIn('role', roles).pluck('email'),
  insert: async (member) => (await db('staff').insert(member, '*').onConflict('email').ignore())[0],
  list: (paging) => page(db('staff'), paging, { direction: 'asc' }),
  names: () => db('staff').select('id', 'name'),

  async update(id, changes, { signsOut }) {
    const session = db.raw('session + ?', [signsOut ? 1 : 0]);
    const [member] = await db('staff')
      .where({ id })
      .update({ ...changes, session }, '*');
    return member;
  },

  async countTry(email, now, resetsAt) {
    const [{ tries }] = await db.rows(
      `insert into staff_sign_in_tries as old values (:email, 1, :resetsAt)
       on conflict (email) do update set
         tries = case when old.resets_at <= :now then 1 else old.tries + 1 end,
         resets_at = case when old.resets_at <= :now then excluded.resets_at else old.resets_at end
       returning tries`,
      { email, now, resetsAt },
    );
    return tries;
  },
  clearTries: (email) => db('staffSignInTries').where({ email }).delete(),
  deleteOldTries: (now) => db('staffSignInTries').where('resetsAt', '<=', now).delete(),
});

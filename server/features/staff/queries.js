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

  /** Gives this source's `tries` on the account, and `otherTries`: on how many other accounts it has guessed. */
  async countTry(values) {
    const [counts] = await db.rows(
      `insert into staff_sign_in_tries as old (source, email, tries, resets_at) values (:source, :email, 1, :resetsAt)
       on conflict (source, email) do update set
         tries = case when old.resets_at <= :now then 1 else old.tries + 1 end,
         resets_at = case when old.resets_at <= :now then excluded.resets_at else old.resets_at end
       returning tries,
         (select count(*) from staff_sign_in_tries where source = :source and email <> :email and resets_at > :now) as other_tries`,
      values,
    );
    return counts;
  },
  clearTries: (where) => db('staffSignInTries').where(where).delete(),
  deleteOldTries: (now) => db('staffSignInTries').where('resetsAt', '<=', now).delete(),
});

import { page } from '../../db/paging.js';

export function payInQueries({ db, wallet }) {
  /** Rows of the same captain and amount as the pay-in, from three days before it on. */
  const alike = (query) =>
    db(query.as('other')).whereRaw(`other.captain_id = pay_ins.captain_id and other.id <> pay_ins.id
      and other.amount_piastres = pay_ins.amount_piastres and other.created_at > pay_ins.created_at - interval '3 days'`);

  return {
    find: (where) => db('payIns').where(where).first(),
    insert: async (payIn) => (await db('payIns').insert(payIn, '*'))[0],
    update: async (id, changes) => (await db('payIns').where({ id }).update(changes, '*'))[0],
    deleteAll: (captainId) => db('payIns').where({ captainId }).delete(),
    countWaiting: async (captainId) => (await db('payIns').where({ captainId, status: 'waiting' }).count())[0].count,
    listOf: (captainId, paging, present) => page(db('payIns').where({ captainId }), paging, { present }),

    queue(status, paging, present) {
      const balance = wallet.view().whereRaw('captain_id = pay_ins.captain_id').select('balancePiastres');
      const repeats = [wallet.depositsView(), db('payIns').where({ status: 'waiting' })].map(alike);
      const query = db('payIns')
        .where({ status })
        .select('*', db.raw('coalesce(?, 0) as balance_piastres', [balance]))
        .select(db.raw(`status = 'waiting' and (exists ? or exists ?) as may_be_repeat`, repeats));
      return page(query, paging, { present, direction: status === 'waiting' ? 'asc' : 'desc' });
    },
  };
}

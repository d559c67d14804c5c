import { CLOSED_ORDER_STATUSES } from '@sekka/core/contract/enums.js';
import { page } from '../../db/paging.js';
import { wordSearch } from '../../db/wordSearch.js';

export function orderQueries(db) {
  const search = wordSearch(db, 'orderSearch');
  const open = () => db('orders').whereNull('closedAt');
  const searching = () => open().whereNull('captainId').whereRaw('not goods_elsewhere');
  const active = () => open().whereNotNull('captainId');

  async function list({ status, id, words, areaId, captainId }, paging, present) {
    const query = db('orders');
    if (CLOSED_ORDER_STATUSES.includes(status)) query.where({ outcome: status });
    else if (status) query.where({ status, closedAt: null });
    if (areaId) query.where({ areaId });
    if (captainId) query.where({ captainId });
    if (id) query.where((either) => either.where({ id }).orWhere({ externalId: id }));
    else if (words !== undefined) query.where(await search.condition('orders.seq', words));
    return page(query, paging, { by: captainId ? ['acceptedAt', 'seq'] : ['seq'], present });
  }

  return {
    open,
    searching,
    list,
    index: search.index,
    all: () => db('orders'),
    find: db.prepare((where) => db('orders').where(where).first()),
    many: db.prepare((ids) => db('orders').whereRaw('id = any(?)', [ids])),
    insert: async (order) => (await db('orders').insert(order, '*').onConflict('externalId').ignore().prepared())[0],
    update: async (id, changes) => (await db('orders').where({ id }).update(changes, '*').prepared())[0],

    /** Searches that have run out, and those that are late and not yet marked as stuck. */
    overdue: ({ alertBefore, cancelBefore }, limit) =>
      searching()
        .whereRaw('(status_at <= ? or (status_at <= ? and stuck_at is null))', [cancelBefore, alertBefore])
        .limit(limit)
        .pluck('id'),

    /** Active orders whose captain has fallen silent, or has been heard from again. */
    silenceChanged: (positions, cutoff, limit) =>
      db(active().as('order'))
        .join(positions.as('position'), 'position.captainId', 'order.captainId')
        .whereRaw('(greatest(heard_at, seen_at) <= ?) = (stuck_at is null)', [cutoff])
        .select('order.id', 'statusCount', 'stuckAt')
        .limit(limit),

    /** Raises a flag on those of the orders that lack it, and gives them. One that is locked is left for the next time. */
    flag: (ids, flag, details) =>
      db('orders')
        .whereIn(
          'id',
          db('orders')
            .select('id')
            .whereIn('id', ids)
            .whereRaw('? <> all(flags)', [flag])
            .forNoKeyUpdate()
            .skipLocked(),
        )
        .update(
          {
            flags: db.raw('array_append(flags, ?)', [flag]),
            flagDetails: db.raw('flag_details || ?', [JSON.stringify({ [flag]: details })]),
          },
          ['id', 'areaId', 'status'],
        ),
  };
}

export function eventQueries(db) {
  const ordersAcceptedBy = (captainId) => db('orderEvents').where({ captainId, status: 'accepted' }).select('orderId');
  return {
    ordersAcceptedBy,
    insert: db.prepareWrite((event) => db('orderEvents').insert(event)),
    list: (where) => db('orderEvents').where(where).orderBy('id').prepared(),
    erase: (captainId) =>
      db('orderEvents')
        .where({ captainId })
        .whereIn('orderId', ordersAcceptedBy(captainId))
        .update({ note: null, photoKey: null, metersAway: null }),
  };
}

export function cashQueries(db) {
  const withOrders = () =>
    db('cashDifferences as difference')
      .join('orders', 'orders.id', 'difference.id')
      .select('difference.*', 'externalId', 'storeName');
  return {
    insert: (difference) => db('cashDifferences').insert(difference),
    find: (id) => withOrders().where('difference.id', id).first(),
    update: (where, changes) => db('cashDifferences').where(where).update(changes),
    list({ status, captainId, ...paging }, present) {
      const query = withOrders();
      if (status) query.where('difference.status', status);
      if (captainId) query.where('difference.captainId', captainId);
      return page(query, paging, { by: ['difference.seq'], present });
    },
  };
}

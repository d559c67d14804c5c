import { page } from '../../db/paging.js';

/** What other features may join to. It leaves out the customer's name and phone, the delivery code, photos, notes and a trip's accounts. */
const VIEW_COLUMNS = [
  ...['id', 'seq', 'externalId', 'areaId', 'captainId', 'revision', 'flags'],
  ...['status', 'statusAt', 'statusCount', 'paidAs', 'cancelReason', 'stuckAt', 'lateAt'],
  ...['storeName', 'storeLat', 'storeLng', 'dropAddress', 'dropLat', 'dropLng'],
  ...['distanceKm', 'weightKg', 'cashToStorePiastres', 'cashToCollectPiastres'],
  ...['createdAt', 'readyAt', 'deliverBy', 'acceptedAt', 'arrivedAt', 'notReadyAt', 'pickedUpAt', 'stepAt', 'closedAt'],
];

export function orderQueries(db) {
  const open = () => db('orders').whereNull('closedAt');
  const searching = () => open().whereNull('captainId').whereRaw('not goods_elsewhere');
  const viewOf = (orders) => () => db(orders().select(VIEW_COLUMNS).as('orders'));

  return {
    open,
    searching,
    views: { view: viewOf(() => db('orders')), openView: viewOf(open), searchingView: viewOf(searching) },
    rowAt: (idColumn) => db.rowAt('orders', idColumn),
    find: db.prepare((where) => db('orders').where(where).first()),
    many: db.prepare((ids) => db('orders').whereRaw('id = any(?)', [ids])),
    update: async (id, changes) => (await db('orders').where({ id }).update(changes, '*').prepared())[0],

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

const PASSED = "(missed or response = 'declined')";

export function offerQueries({ db, captains, orders }) {
  const pending = () => db('offers').whereRaw("response = 'pending'");
  const areaOfOrder = () => db.raw('(select area_id from ? o where id = offers.order_id) as area_id', [orders.view()]);
  const withOrders = (offers) =>
    db(offers.as('offer'))
      .joinRaw('cross join ? o', [orders.rowAt('offer.orderId')])
      .select(db.raw('offer.*, true as "/order", o.*'));

  return {
    sent: () => db('offers').select('orderId', 'sentAt'),
    passed: () => db('offers').whereRaw(PASSED).select('captainId', 'sentAt as at'),
    accepted: () => db('offers').whereRaw("response = 'accepted'").select('orderId', 'captainId', 'kmToStore'),
    ofOrder: (orderId) => db('offers').where({ orderId }).orderBy('sentAt'),
    find: (where) => db('offers').where(where).first(),
    lock: (id) => db('offers').where({ id }).forNoKeyUpdate(),
    update: (ids, changes) => db('offers').whereIn('id', ids).update(changes),

    /** These two give each offer with the row of its `order`. */
    allPending: (now) => withOrders(pending().where('expiresAt', '>', now)).prepared(),
    pendingFor: db.prepare((captainId) => withOrders(pending().where({ captainId })).first()),

    /** One row of `{ offer, order, captain, version }`, where the version is the order's. */
    withParties: db.prepare((id, captainId) =>
      db.raw(
        `select o.version, true as "/offer", offers.*, true as "/captain", c.*, true as "/order", o.*
         from offers, :captain c, :order o
         where offers.id = :id and offers.captain_id = :captainId`,
        { id, captainId, captain: captains.rowAt('offers.captainId'), order: orders.rowAt('offers.orderId') },
      ),
    ),

    answer: db.prepareWrite((id, response) => pending().where({ id }).update({ response }), { expectsRow: true }),
    withdraw: db.prepare((where) => pending().where(where).update({ response: 'expired' }, ['*', areaOfOrder()])),

    runOut: db.prepare((now) => pending().where('expiresAt', '<=', now).select('id', 'sentAt', 'expiresAt')),

    /** An offer that is locked is left for the next run. */
    expire: (ids, excusedIds) =>
      db('offers')
        .whereIn('id', pending().whereRaw('id = any(?)', [ids]).select('id').forNoKeyUpdate().skipLocked())
        .update(
          {
            response: 'expired',
            excused: db.raw('id = any(?)', [excusedIds]),
            missed: db.raw('id <> all(?)', [excusedIds]),
          },
          ['*', areaOfOrder()],
        ),

    /**
     * Those of the captains who have let their last `count` offers pass with no answer at all, each with these
     * `offerIds`. Withdrawn offers are left out. Going online, a break and a delivery each start the count again.
     */
    absentAmong: (captainIds, count) =>
      db.rows(
        `select c.id, array_agg(last.id) as offer_ids
         from :captains c, lateral (
           select id, missed and not answered_late as unanswered from offers
           where captain_id = c.id and sent_at >= c.availability_since and ${PASSED}
           order by sent_at desc limit :count
         ) last
         where c.id = any(:captainIds) and c.availability = 'online' and last.unanswered
         group by c.id having count(*) = :count`,
        { captainIds, count, captains: captains.view() },
      ),
  };
}

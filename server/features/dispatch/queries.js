export function offerQueries(db) {
  const pending = () => db('offers').whereRaw("response = 'pending'");
  return {
    pending,
    passed: () => db('offers').whereRaw("(missed or response = 'declined')").select('captainId', 'sentAt as at'),
    find: (where) => db('offers').where(where).first().prepared(),
    pendingFor: (captainId) => pending().where({ captainId }).first().prepared(),
    ofOrder: (orderId) => db('offers').where({ orderId }).orderBy('sentAt'),
    runOut: (now, limit) => pending().where('expiresAt', '<=', now).limit(limit).prepared(),
    answer: (id, response, now) => pending().where({ id }).where('expiresAt', '>', now).update({ response }).prepared(),
    expire: async (where, missed) =>
      (await pending().where(where).update({ response: 'expired', missed }, '*').prepared())[0],

    /** Whether each of the captain's last offers was missed, newest first. Withdrawn ones are left out. */
    lastOutcomes: (captainId, since, limit) =>
      db('offers')
        .where({ captainId })
        .where('sentAt', '>=', since)
        .whereRaw("(missed or response = 'declined')")
        .orderBy('sentAt', 'desc')
        .limit(limit)
        .pluck('missed'),
  };
}

/** Each reads one area, through indexes that hold only what is live. */
export function matchQueries({ db, captains, orders, presence, wallet }) {
  const unoffered = (since) =>
    db(orders.searchingView().as('waiting'))
      .where('statusAt', '>', since)
      .whereRaw("not exists (select from offers where order_id = waiting.id and response = 'pending')");

  return {
    searchingCount: async () => (await db(orders.searchingView().as('searching')).count().first()).count,
    areasWaiting: async (since) => (await unoffered(since).distinct('areaId').prepared()).map(({ areaId }) => areaId),

    waitingOrders: ({ areaId, since, missedSince }) =>
      unoffered(since)
        .where({ areaId })
        .select('id', 'storeLat', 'storeLng', 'weightKg', 'distanceKm', 'createdAt')
        .select('cashToStorePiastres', 'cashToCollectPiastres')
        .select(
          db.raw('exists (select from offers where order_id = waiting.id offset 0) as offered_before'),
          db.raw(
            `array(
               select captain_id::text from offers
               where order_id = waiting.id and (response <> 'expired' or (missed and expires_at > ?))
             ) as passed_by`,
            [missedSince],
          ),
        )
        .prepared(),

    /**
     * Up to `limit` free captains (all if null), checked-in ones first and then the nearest to a point. The narrow
     * positions are sorted first, and `offset 0` keeps the planner from looking up any captain beyond the limit.
     */
    freeCaptains: ({ areaId, now, seenSince, near, limit }) =>
      db.prepared(
        `select captain.*, place.lat, place.lng, place.checked_in
         from (
           select captain_id, lat, lng,
             captain_id in (select id from :captains c where area_id = :areaId and priority_until > :now) as checked_in
           from :positions p
           where area_id = :areaId and seen_at > :seenSince and lat is not null and order_id is null
           order by checked_in desc, point(lng * cosd(:lat), lat) <-> point(:lng * cosd(:lat), :lat)
           offset 0
         ) place, lateral (
           select id, vehicle_type,
             coalesce((select balance_piastres from :wallets w where w.captain_id = c.id), 0) as balance_piastres
           from :captains c
           where id = place.captain_id and availability = 'online' and status = 'approved'
             and not exists (select from offers where captain_id = c.id and response = 'pending')
           offset 0
         ) captain
         limit :limit`,
        {
          ...near,
          areaId,
          now,
          seenSince,
          limit,
          captains: captains.view(),
          positions: presence.positions.view(),
          wallets: wallet.view(),
        },
      ),

    /**
     * Locks only the chosen pairs, for this one statement, and waits for nobody. A pair is left out if its captain or
     * its order is busy, has changed since it was read, or has been given another offer.
     */
    insertOffers: (matches, terms) =>
      db.prepared(
        `insert into offers (order_id, captain_id, commission_pct, sent_at, expires_at)
         select waiting.id, waiting.captain_id, :commissionPct, :sentAt, :expiresAt
         from unnest(cast(:orderIds as uuid[]), cast(:captainIds as uuid[])) pair (order_id, captain_id),
           lateral (
             select id from :captains c where id = pair.captain_id and availability = 'online' and area_id = :areaId
             for no key update skip locked
           ) free,
           lateral (
             select id, free.id as captain_id from :orders o where id = pair.order_id and status = 'offered'
             for no key update skip locked
           ) waiting
         on conflict do nothing
         returning *`,
        {
          ...terms,
          orderIds: matches.map(({ order }) => order.id),
          captainIds: matches.map(({ captain }) => captain.id),
          captains: captains.view(),
          orders: orders.view(),
        },
      ),
  };
}

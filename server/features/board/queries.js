import { EMERGENCY_KINDS } from '@sekka/core/contract/ops/alerts.js';

const ORDER_COLUMNS = [
  ...['id', 'areaId', 'externalId', 'status', 'statusAt', 'statusCount', 'stuckAt', 'lateAt', 'flags', 'captainId'],
  ...['storeName', 'storeLat', 'storeLng', 'dropAddress', 'dropLat', 'dropLng', 'distanceKm'],
  ...['createdAt', 'readyAt', 'deliverBy'],
].map((column) => `o.${column}`);

/** Each query here that takes an `areaId` covers all areas when it is given none. */
export function boardQueries({ db, alerts, captains, dispatch, orders, presence }) {
  const within = (areaId, query) => (areaId ? query.where({ areaId }) : query);
  const emergencies = () => alerts.view().whereIn('kind', EMERGENCY_KINDS);
  const emergencyOf = (captainId) =>
    db.raw('coalesce(?? in ?, false) as emergency', [captainId, emergencies().select('captainId')]);

  const working = (areaId) =>
    db(within(areaId, presence.positions.view()).as('p')).join(captains.view().as('c'), 'c.id', 'p.captainId');
  const open = (areaId) => db(within(areaId, orders.openView()).as('o'));
  const untaken = (areaId) => open(areaId).whereNull('captainId').select(ORDER_COLUMNS);

  const inHand = (areaId) =>
    open(areaId)
      .join(captains.view().as('c'), 'c.id', 'o.captainId')
      .leftJoin(presence.positions.view().as('p'), 'p.captainId', 'o.captainId')
      .leftJoin(dispatch.acceptedView().as('offer'), { 'offer.orderId': 'o.id', 'offer.captainId': 'o.captainId' })
      .select(...ORDER_COLUMNS, 'c.name as captainName', 'c.vehicleType', 'p.lat', 'p.lng', 'offer.kmToStore');

  const counts = (conditions, values) =>
    Object.entries(conditions).map(([name, condition]) =>
      db.raw(`count(*) filter (where ${condition}) as :name:`, { ...values, name }),
    );

  return {
    captains: (areaId, limit) =>
      working(areaId)
        .select(
          'c.id',
          'p.areaId',
          'name',
          'vehicleType',
          'availability',
          'priorityUntil',
          'lat',
          'lng',
          'seenAt',
          'mocked',
        )
        .select(emergencyOf('c.id'))
        .orderByRaw('emergency desc, mocked desc, c.seq')
        .limit(limit),
    ordersInHand: (areaId, limit) =>
      inHand(areaId)
        .select(emergencyOf('c.id'))
        .orderByRaw('emergency desc, least(o.stuck_at, o.late_at), o.status_at')
        .limit(limit),
    searching: (areaId, now, limit) =>
      untaken(areaId)
        .whereRaw('coalesce(ready_at <= ?, true)', [now])
        .orderByRaw('greatest(status_at, ready_at)')
        .limit(limit),
    scheduled: (areaId, now, limit) => untaken(areaId).where('readyAt', '>', now).orderBy('readyAt').limit(limit),
    alerts: (areaId, limit) => within(areaId, alerts.view()).orderBy(['urgency', 'seq']).limit(limit),

    /** The orders in hand that are not marked as late, but are past their promise or have not moved since `before`. */
    perhapsLate: (now, before) =>
      inHand().whereNull('o.lateAt').whereRaw('(o.deliver_by <= ? or o.status_at <= ?)', [now, before]),

    captainCounts: (areaId, seenSince) =>
      working(areaId)
        .groupBy('p.areaId')
        .select('p.areaId')
        .select(
          counts(
            {
              online: "availability = 'online'",
              free: "availability = 'online' and lat is not null and seen_at > :seenSince and not mocked",
              onBreak: "availability = 'on_break'",
              onDelivery: "availability = 'on_delivery'",
            },
            { seenSince },
          ),
        ),
    orderCounts: (areaId, now) =>
      open(areaId)
        .groupBy('areaId')
        .select('areaId')
        .select(
          counts(
            {
              scheduled: 'captain_id is null and ready_at > :now',
              searching: 'captain_id is null and coalesce(ready_at <= :now, true)',
              active: 'captain_id is not null',
              stuck: 'stuck_at is not null or late_at is not null or (captain_id is null and deliver_by <= :now)',
            },
            { now },
          ),
        ),
    emergencyCounts: (areaId) =>
      db(within(areaId, emergencies()).as('a'))
        .whereNotNull('areaId')
        .groupBy('areaId')
        .select('areaId')
        .count({ emergencies: '*' }),
  };
}

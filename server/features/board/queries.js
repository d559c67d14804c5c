import { EMERGENCY_KINDS } from '@sekka/core/contract/ops/alerts.js';

export function boardQueries({ db, alerts, captains, orders, presence }) {
  const working = () =>
    db(presence.positions.view().as('position')).join(captains.view().as('captain'), 'captain.id', 'captainId');
  const counts = (conditions) =>
    Object.entries(conditions).map(([name, condition]) => db.raw(`count(*) filter (where ${condition}) as ??`, [name]));

  return {
    captainsIn: (areaId) =>
      working()
        .where('position.areaId', areaId)
        .select('id', 'name', 'vehicleType', 'availability', 'priorityUntil', 'lat', 'lng', 'seenAt')
        .orderBy('seq'),
    ordersIn: (areaId) => orders.openView().where({ areaId }).orderBy('createdAt'),
    alertsIn: (areaId) => alerts.view().where({ areaId }).orderBy(['urgency', 'seq']),

    captainCounts: () =>
      working()
        .groupBy('position.areaId')
        .select('position.areaId')
        .select(
          counts({
            online: "availability = 'online'",
            onBreak: "availability = 'on_break'",
            onDelivery: "availability = 'on_delivery'",
          }),
        ),
    orderCounts: () =>
      orders
        .openView()
        .groupBy('areaId')
        .select('areaId')
        .select(
          counts({ searching: 'captain_id is null', active: 'captain_id is not null', stuck: 'stuck_at is not null' }),
        ),
    emergencyCounts: () =>
      alerts
        .view()
        .whereIn('kind', EMERGENCY_KINDS)
        .whereNotNull('areaId')
        .groupBy('areaId')
        .select('areaId')
        .count({ emergencies: '*' }),
  };
}

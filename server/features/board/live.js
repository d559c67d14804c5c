import { addSeconds } from 'date-fns/addSeconds';

/** A board lists this many of each kind, the worst first. Its counts cover them all. */
const MOST = { captains: 400, inHand: 250, searching: 50, scheduled: 50, alerts: 50 };

/** Sorts by each measure in turn, greatest first, and otherwise keeps the order. */
const worstFirst = (records, ...measures) =>
  records.sort((a, b) => measures.map((of) => Number(of(b) ?? 0) - Number(of(a) ?? 0)).find(Boolean) ?? 0);

function totalOf(rows) {
  const total = {};
  for (const { areaId: _areaId, ...counts } of rows) {
    for (const [name, count] of Object.entries(counts)) total[name] = (total[name] ?? 0) + count;
  }
  return total;
}

export function createLiveBoard({ clock, settings, areas }, queries, lateness) {
  const seenSince = (now) => addSeconds(now, -settings.current().positionMaxAgeSeconds);

  async function countsByArea(areaId, now) {
    const counts = await Promise.all([
      queries.captainCounts(areaId, seenSince(now)),
      queries.orderCounts(areaId, now),
      queries.emergencyCounts(areaId),
    ]);
    const byArea = new Map();
    for (const row of counts.flat()) byArea.set(row.areaId, { ...byArea.get(row.areaId), ...row });
    return [...byArea.keys()].sort().map((id) => byArea.get(id));
  }

  async function captainsIn(areaId, now) {
    return (await queries.captains(areaId, MOST.captains)).map((captain) => ({
      ...captain,
      silent: captain.lat === null || captain.seenAt <= seenSince(now),
      checkedIn: captain.priorityUntil > now,
    }));
  }

  async function ordersIn(areaId, now) {
    const searching = await queries.searching(areaId, now, MOST.searching);
    const inHand = await queries.ordersInHand(areaId, MOST.inHand);
    return worstFirst(
      [...searching, ...inHand].map((order) => ({ ...order, lateness: lateness.of(order, now) })),
      (order) => order.emergency,
      (order) => order.stuckAt !== null || order.lateness === 'late',
      (order) => order.lateness === 'soon',
      (order) => -order.createdAt,
    );
  }

  return {
    async summary() {
      const measures = ['emergencies', 'stuck', 'searching', 'active'].map((name) => (row) => row[name]);
      return { items: worstFirst(await countsByArea(null, clock.now()), ...measures), nextCursor: null };
    },

    /** The board of one area, or of them all if `areaId` is null. */
    async of(areaId) {
      if (areaId) await areas.get(areaId);
      const at = clock.now();
      return {
        areaId,
        at,
        counts: totalOf(await countsByArea(areaId, at)),
        alerts: await queries.alerts(areaId, MOST.alerts),
        captains: await captainsIn(areaId, at),
        orders: await ordersIn(areaId, at),
        scheduled: await queries.scheduled(areaId, at, MOST.scheduled),
      };
    },
  };
}

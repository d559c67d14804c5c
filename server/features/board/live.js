import { EMERGENCY_KINDS } from '@sekka/core/contract/ops/alerts.js';
import { addSeconds } from 'date-fns/addSeconds';
import { withCaptainNames } from './names.js';
import { boardQueries } from './queries.js';

/** Sorts by each measure in turn, greatest first, and otherwise keeps the order. */
const worstFirst = (records, ...measures) =>
  records.sort((a, b) => measures.map((of) => Number(of(b) ?? 0) - Number(of(a) ?? 0)).find(Boolean) ?? 0);

export function createLiveBoard(services) {
  const { clock, settings, areas, captains, orders } = services;
  const queries = boardQueries(services);

  return {
    async summary() {
      const counts = await Promise.all([queries.captainCounts(), queries.orderCounts(), queries.emergencyCounts()]);
      const byArea = new Map();
      for (const row of counts.flat()) byArea.set(row.areaId, { ...byArea.get(row.areaId), ...row });
      const rows = [...byArea.keys()].sort().map((areaId) => byArea.get(areaId));
      const measures = ['emergencies', 'stuck', 'searching', 'active'].map((name) => (row) => row[name]);
      return { items: worstFirst(rows, ...measures), nextCursor: null };
    },

    async ofArea(areaId) {
      await areas.get(areaId);
      const at = clock.now();
      const silentBefore = addSeconds(at, -settings.current().positionMaxAgeSeconds);
      const [alerts, working, open] = await Promise.all([
        queries.alertsIn(areaId),
        queries.captainsIn(areaId),
        queries.ordersIn(areaId).then((rows) => withCaptainNames(captains, rows)),
      ]);
      const emergencies = alerts.filter(({ kind }) => EMERGENCY_KINDS.includes(kind));
      const inTrouble = new Set(emergencies.map(({ captainId }) => captainId).filter(Boolean));

      const captainRows = working.map((captain) => ({
        ...captain,
        silent: captain.lat === null || captain.seenAt <= silentBefore,
        checkedIn: captain.priorityUntil > at,
        emergency: inTrouble.has(captain.id),
      }));
      const orderRows = open.map((order) => ({
        ...orders.present.inFull(order),
        emergency: inTrouble.has(order.captainId),
      }));
      const emergency = (row) => row.emergency;
      return {
        areaId,
        at,
        alerts,
        captains: worstFirst(captainRows, emergency),
        orders: worstFirst(orderRows, emergency, (order) => order.stuckAt !== null),
      };
    },
  };
}

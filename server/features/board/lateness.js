import { latenessOf } from '@sekka/core/rules/orders/orderTimes.js';
import { addMinutes } from 'date-fns/addMinutes';

/** After an outage, phones have this long to send the steps that they were holding. */
const CATCH_UP_MINUTES = 2;

/** Judges open orders, each read with its captain's vehicle and position. One with no captain gets a motorbike's pace. */
export function createLateness({ eachApart, settings, orders, uptime }, queries) {
  function of(order, now) {
    const { vehicleType = 'motorbike', kmToStore, lat = null, lng } = order;
    const captain = { vehicleType, kmToStore: kmToStore ?? 0, position: lat === null ? null : { lat, lng } };
    return order.lateAt ? 'late' : latenessOf(order, captain, settings.current(), now);
  }

  async function watch(now) {
    if (uptime.wasDown(addMinutes(now, -CATCH_UP_MINUTES), now)) return 0;
    const suspects = await queries.perhapsLate(now, uptime.cutoff(now, settings.current().lateAfterMinutes));
    const late = suspects.filter((order) => of(order, now) === 'late');
    return (await eachApart(late, (order) => orders.deadlines.markLate(order, now))).length;
  }

  return { of, watch };
}

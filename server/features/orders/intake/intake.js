import { randomInt } from 'node:crypto';
import { inPiastres } from '@sekka/core/rules/money.js';
import { storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { dialable, firstPhoneIn } from '../../../kernel/phoneNumbers.js';
import { Refusal } from '../../../kernel/refusal.js';
import { fingerprint } from '../../../kernel/secrets.js';
import { checkDrop, checkTimes, swapped } from './plausibility.js';
import { orderQueries } from '../queries.js';
import { createInsertion } from '../search.js';

/** Orders from before these four fields existed were hashed without them, so they count only where they are set. */
function hashOf({ customerName, readyAt, deliverBy, deliveryCode, ...fields }) {
  const extras = Object.entries({ customerName, readyAt, deliverBy, deliveryCode }).filter(([, value]) => value);
  return fingerprint(JSON.stringify({ ...fields, ...Object.fromEntries(extras) }));
}

export function createIntake({ db, clock, settings, areas }, lifecycle) {
  const queries = orderQueries(db);
  const insertRow = createInsertion(db);

  async function unusedNumber() {
    const externalId = `OPS-${randomInt(10 ** 7, 10 ** 8)}`;
    return (await queries.find({ externalId })) ? unusedNumber() : externalId;
  }

  async function areaOf(store) {
    const areaAt = (point) =>
      areas.locate(point).catch((error) => (error.code === 'outside_service_area' ? null : Promise.reject(error)));
    const areaId = await areaAt(store);
    if (areaId) return areaId;
    const looksSwapped = Math.abs(store.lng) <= 90 && (await areaAt(swapped(store)));
    throw new Refusal(
      looksSwapped ? 'store_swapped' : 'outside_service_area',
      {},
      { fields: ['storeLat', 'storeLng'] },
    );
  }

  /** Gives nothing if an order has that number already. */
  async function insert(body, requestHash, actor) {
    const now = clock.now();
    const areaId = await areaOf(storeOf(body));
    checkDrop(body);
    checkTimes(body, now);
    const row = {
      ...inPiastres(body),
      requestHash,
      items: JSON.stringify(body.items),
      areaId,
      commissionPct: settings.current().commissionPct,
      status: 'offered',
      statusAt: now,
      createdAt: now,
    };
    return db.transaction(async () => {
      const order = await insertRow(row);
      if (!order) return null;
      await lifecycle.publish(order, null, { actor });
      return order;
    });
  }

  /**
   * A platform that repeats itself gets the first order, even if its area has closed since. Staff are refused instead,
   * because someone who types an order again expects a new one.
   */
  return async function create(fields, actor) {
    const externalId = fields.externalId || (await unusedNumber());
    const body = {
      ...fields,
      externalId,
      storePhone: fields.storePhone && firstPhoneIn(fields.storePhone),
      customerPhone: dialable(fields.customerPhone, 'customerPhone'),
    };
    const requestHash = hashOf(body);
    const outcome = await insert(body, requestHash, actor).catch((error) =>
      error instanceof Refusal ? error : Promise.reject(error),
    );
    if (outcome?.id) return outcome;
    const first = await queries.find({ externalId });
    if (!first) throw outcome;

    const blame = { fields: ['externalId'] };
    if (actor === 'staff') throw new Refusal(first.cancelledAt ? 'order_was_cancelled' : 'order_exists', {}, blame);
    if (first.requestHash !== requestHash) throw new Refusal('external_id_taken', {}, blame);
    return first;
  };
}

import { randomInt } from 'node:crypto';
import { inPiastres } from '@sekka/core/rules/money.js';
import { storeOf } from '@sekka/core/rules/orderSteps.js';
import { Refusal } from '../../kernel/refusal.js';
import { fingerprint } from '../../kernel/secrets.js';
import { checkPlausible } from './plausibility.js';
import { orderQueries } from './queries.js';
import { searchWordsOf } from './search.js';

/** Orders from before these four fields existed were hashed without them, so they count only where they are set. */
function hashOf({ customerName, readyAt, deliverBy, deliveryCode, ...fields }) {
  const extras = Object.entries({ customerName, readyAt, deliverBy, deliveryCode }).filter(([, value]) => value);
  return fingerprint(JSON.stringify({ ...fields, ...Object.fromEntries(extras) }));
}

export function createIntake({ db, clock, settings, areas }, lifecycle) {
  const queries = orderQueries(db);

  async function unusedNumber() {
    const externalId = `OPS-${randomInt(10 ** 7, 10 ** 8)}`;
    return (await queries.find({ externalId })) ? unusedNumber() : externalId;
  }

  /** Gives nothing if a simultaneous request got there first. */
  async function insert(body, requestHash, actor) {
    const now = clock.now();
    checkPlausible(body, now);
    const row = {
      ...inPiastres(body),
      requestHash,
      items: JSON.stringify(body.items),
      areaId: await areas.locate(storeOf(body)),
      commissionPct: settings.current().commissionPct,
      status: 'offered',
      statusAt: now,
      createdAt: now,
    };
    return db.transaction(async () => {
      const order = await queries.insert(row);
      if (!order) return null;
      await queries.index(order, searchWordsOf(order));
      await lifecycle.publish(order, null, { actor });
      return order;
    });
  }

  /** A repeat gives the first order, even if its area has closed since. */
  return async function create(fields, actor) {
    const externalId = fields.externalId || (await unusedNumber());
    const body = { ...fields, externalId };
    const requestHash = hashOf(body);
    const existing = () => queries.find({ externalId });
    const order = (await existing()) ?? (await insert(body, requestHash, actor)) ?? (await existing());
    if (order.requestHash !== requestHash) throw new Refusal('external_id_taken');
    return order;
  };
}

import { isDeepStrictEqual } from 'node:util';
import { inPiastres, toEgp } from '@sekka/core/rules/money.js';
import { isBeforePickup } from '@sekka/core/rules/orders/orderSteps.js';
import { dialable, firstPhoneIn } from '../../../kernel/phoneNumbers.js';
import { Refusal } from '../../../kernel/refusal.js';
import { checkDrop, checkTimes } from './plausibility.js';
import { searchQueries } from '../search.js';
import { tripQueries } from '../tripQueries.js';

const FIXED_FIELD = /^(externalId|store)/;

/** It names nothing that changed, because a notification shows on a locked screen and outlasts the customer's details. */
const changedNotice = ({ storeName }) => ({
  ar: { title: 'الطلب اتغيّر', body: `فيه تعديل في طلب ${storeName}. افتحه وشوف إيه اللي اتغيّر قبل ما تكمّل.` },
  en: {
    title: 'The order has changed',
    body: `Open the order from ${storeName} and see what changed before you go on.`,
  },
});

/** The fields of a request whose values are not the order's, under the names of the order's row. */
function differencesOf(order, body) {
  const wanted = inPiastres(body);
  if (wanted.customerPhone) wanted.customerPhone = dialable(wanted.customerPhone, 'customerPhone');
  if (wanted.storePhone) wanted.storePhone = firstPhoneIn(wanted.storePhone);
  return Object.fromEntries(Object.entries(wanted).filter(([name, value]) => !isDeepStrictEqual(value, order[name])));
}

function checkAllowed(order, changes, now) {
  const touches = (...names) => names.some((name) => name in changes);
  const fixed = Object.keys(changes).filter((name) => FIXED_FIELD.test(name));
  if (fixed.length) throw new Refusal('field_is_fixed', {}, { fields: fixed });

  const isTaken = order.status !== 'offered';
  if (isTaken && changes.earningPiastres < order.earningPiastres) {
    throw new Refusal('pay_cannot_fall', { earningEgp: toEgp(order.earningPiastres) }, { fields: ['earningEgp'] });
  }
  if (isTaken && !isBeforePickup(order) && touches('cashToStorePiastres')) {
    throw new Refusal('store_already_paid', {}, { fields: ['cashToStoreEgp'] });
  }
  if (touches('dropLat', 'dropLng', 'distanceKm')) checkDrop({ ...order, ...changes });
  // A store can run late past what the customer was promised, so only a new promise is held against the ready time.
  if (touches('readyAt', 'deliverBy')) checkTimes({ readyAt: order.readyAt, ...changes }, now);
}

/** The named values as a revision keeps them. Of the delivery code it keeps only whether there is one. */
const valuesOf = (order, names) =>
  Object.fromEntries(
    names.map((name) => (name === 'deliveryCode' ? ['hasCode', Boolean(order[name])] : [name, order[name]])),
  );

/** Changes the details of an open order. Gives the `order`, and the `change` unless the values were the same already. */
export function createRevising({ db, clock, events, captains }, lifecycle) {
  const search = searchQueries(db);
  const trips = tripQueries(db);

  /** The order's holder, and an earlier captain who is taking its goods to the customer. */
  async function captainsToTell(order) {
    const former = order.goodsElsewhere ? await trips.formerOf(order.id) : [];
    const carrier = former.find((trip) => trip.strayGoodsAt && !trip.returnDue);
    return [order.captainId, carrier?.captainId].filter(Boolean);
  }

  return (id, body, actor) =>
    lifecycle.withOrder(id, async ({ order: before }) => {
      if (before.closedAt) throw new Refusal('order_closed');
      const changes = differencesOf(before, body);
      const names = Object.keys(changes);
      if (!names.length) return { order: before };
      const at = clock.now();
      checkAllowed(before, changes, at);

      const revision = before.revision + 1;
      const change = { revision, at, actor, from: valuesOf(before, names), to: valuesOf(changes, names) };
      const order = await lifecycle.amend(before, {
        ...changes,
        ...('items' in changes && { items: JSON.stringify(changes.items) }),
        ...('deliveryCode' in changes && { codeTries: 0, codeResult: null }),
        revision,
        revisions: JSON.stringify([...before.revisions, change]),
      });
      await lifecycle.record(order, { kind: 'changed', actor });
      await search.reindex([order]);
      await events.emit('order.revised', { order, before, change });
      for (const captainId of await captainsToTell(order)) {
        await lifecycle.notify(captainId, order, changedNotice(order), 'delivery');
        captains.announce(captainId);
      }
      return { order, change };
    });
}

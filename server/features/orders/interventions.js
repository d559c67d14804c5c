import { inEgp, toPiastres } from '@sekka/core/rules/money.js';
import { earnedAt, settlementRows } from '@sekka/core/rules/orderMoney.js';
import * as rules from '@sekka/core/rules/orderSteps.js';
import { Refusal } from '../../kernel/refusal.js';
import * as messages from './messages.js';
import { UNTAKEN } from './present.js';
import { eventQueries } from './queries.js';
import { standingOf } from './standing.js';

/** What the platform, operations and the server's own deadlines do to an order. */
export function createInterventions({ db, clock, settings, captains, presence }, lifecycle) {
  const timeline = eventQueries(db);

  async function turnBack(before, changes, entry) {
    const order = await lifecycle.advance(before, { ...changes, status: 'returning' }, entry);
    await lifecycle.notify(order.captainId, order, messages.takeBack(order), 'delivery');
    return order;
  }

  function cancel(held, entry) {
    const { order } = held;
    if (order.cancelledAt) return order;
    if (order.closedAt) throw new Refusal('order_closed');
    const changes = { cancelledAt: clock.now(), cancelReason: entry.note };
    if (order.status === 'returning') return lifecycle.amend(order, changes);
    if (rules.isBoundForCustomer(order)) return turnBack(order, changes, entry);
    return lifecycle.close(held, { ...changes, status: 'cancelled', closedAt: changes.cancelledAt }, entry);
  }

  function sendBack({ order }, entry) {
    if (order.status === 'returning') return order;
    if (order.closedAt) throw new Refusal('order_closed');
    if (!rules.isBoundForCustomer(order)) throw new Refusal('order_not_picked_up');
    return turnBack(order, {}, entry);
  }

  function release({ order, captain }, entry) {
    if (!rules.isBeforePickup(order)) throw new Refusal('order_not_releasable');
    return lifecycle.advance(order, UNTAKEN, entry, async () => {
      await lifecycle.notify(captain.id, order, messages.released(order));
      await presence.finishDelivery(captain);
    });
  }

  /** Operations has judged the amount, so nothing is held against the captain. */
  function closeForCaptain(held, entries, { status, ...entry }) {
    if (!rules.isCompletion(status)) throw new Refusal('order_still_open');
    const changes = {
      status,
      closedAt: clock.now(),
      cashConfirmedPiastres: entry.cashPiastres,
      [rules.PHOTO_FIELDS[status]]: entries.find((late) => late.status === status)?.photoKey ?? null,
    };
    const cash = { expectedPiastres: entry.cashPiastres, confirmedPiastres: entry.cashPiastres };
    return lifecycle.close(held, changes, entry, cash);
  }

  async function payForLostOrder({ order, captain }, standing, entry) {
    const paidPiastres = standing.earnedPiastres;
    const earnedPiastres = Math.max(paidPiastres, earnedAt(entry.status, order, settings.current()));
    const terms = { ...order, commissionPct: standing.acceptance.commissionPct };
    const rows = settlementRows(terms, { paidPiastres, earnedPiastres, cashPiastres: entry.cashPiastres });
    await lifecycle.pay(captain.id, order, rows, `settled:${captain.id}:${entry.status}:${earnedPiastres}`);
    await lifecycle.record(order, { ...entry, kind: 'settled', captainId: captain.id, earnedPiastres });
    await lifecycle.notify(captain.id, order, messages.settled(order, rows));
    if (order.captainId !== captain.id) return order;
    return lifecycle.amend(order, { earnedPiastres, cashConfirmedPiastres: entry.cashPiastres, underReview: false });
  }

  const settle = (id, { captainId, stage: status, cashEgp, reason }) =>
    captains.withAccount(captainId, async (captain) => {
      const order = await lifecycle.lock(id);
      const entries = await timeline.list({ orderId: id, captainId });
      const standing = standingOf(entries);
      if (!standing.acceptance || standing.paidInFull) throw new Refusal('nothing_to_settle');

      const cash = rules.confirmedCashEgp(inEgp(order), { status, cashEgp });
      const entry = { actor: 'staff', status, note: reason, cashPiastres: cash === null ? null : toPiastres(cash) };
      return order.captainId === captainId && rules.isActive(order)
        ? closeForCaptain({ order, captain }, entries, entry)
        : payForLostOrder({ order, captain }, standing, entry);
    });

  const byId = (act) => (id, actor, note) => lifecycle.withOrder(id, (held) => act(held, { actor, note }));

  return { cancel: byId(cancel), sendBack: byId(sendBack), release: byId(release), settle };
}

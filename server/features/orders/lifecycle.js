import { closingRows, earnedAt } from '@sekka/core/rules/orderMoney.js';
import { found } from '../../kernel/refusal.js';
import { closingNotice } from './messages.js';
import { eventQueries, orderQueries } from './queries.js';

const STUCK_ALERTS = ['order_unassigned', 'order_silent'];

export const flagged = (order, flag) => ({ flags: [...new Set([...order.flags, flag])] });

/**
 * Every change to an order passes through here. A function that takes an `order` expects the locked row, and an
 * `entry` is what the timeline keeps of the change: its `actor`, and any of its time, note, photo and cash.
 */
export function createLifecycle(services) {
  const { db, clock, events, hub, settings, alerts, captains, notifications, presence, wallet } = services;
  const queries = orderQueries(db);
  const timeline = eventQueries(db);

  const tellStaff = (order) => hub.toStaff(['support'], 'order_changed', order);
  const clearAlerts = (order) => alerts.resolve(STUCK_ALERTS, { orderId: order.id });
  const notify = (captainId, order, text, to = 'trip') =>
    notifications.send({ captainId, kind: 'order', text, link: { to, id: order.id } });

  function record(order, entry) {
    const now = clock.now();
    return timeline.insert({ orderId: order.id, occurredAt: now, recordedAt: now, ...entry });
  }

  async function amend(before, changes) {
    const order = await queries.update(before.id, changes);
    tellStaff(order);
    return order;
  }

  async function publish(order, from, entry) {
    const { status, sequence, statusAt } = order;
    await record(order, { ...entry, kind: 'status', status, sequence, occurredAt: statusAt });
    await events.emit('order.status_changed', { order, from, sequence });
    tellStaff(order);
  }

  /** `alongside(order)` runs before the listeners, so that they see all that the change brought with it. */
  async function advance(before, changes, entry, alongside) {
    const now = clock.now();
    const order = await queries.update(before.id, {
      ...changes,
      sequence: before.sequence + 1,
      statusAt: entry.occurredAt ?? now,
      heardAt: now,
      stuckAt: null,
    });
    if (before.stuckAt) await clearAlerts(order);
    await alongside?.(order);
    const captainId = order.captainId ?? before.captainId;
    await publish(order, before.status, { ...entry, captainId });
    if (captainId) captains.announce(captainId);
    return order;
  }

  /** Closes an order, and pays and frees its captain. `cash` is as `closingRows` takes it. */
  function close({ order: before, captain }, changes, entry, cash) {
    const stage = changes.status === 'cancelled' ? before.status : changes.status;
    const earnedPiastres = earnedAt(stage, before, settings.current());
    const closing = { ...entry, earnedPiastres, occurredAt: changes.closedAt };
    return advance(before, { ...changes, earnedPiastres, underReview: false }, closing, async (order) => {
      if (!captain) return;
      await pay(captain.id, order, closingRows(order, cash), 'closed');
      await notify(captain.id, order, closingNotice(order, cash));
      await presence.finishDelivery(captain);
    });
  }

  /** The rows of one `occasion` are posted once. */
  const pay = (captainId, { id: orderId, storeName }, rows, occasion) =>
    wallet.post(
      rows.map((row) => ({
        ...row,
        captainId,
        orderId,
        storeName,
        sourceKey: `order:${orderId}:${occasion}:${row.type}:${row.reason}`,
      })),
    );

  const lock = async (id) => found(await queries.lock(id));

  /** Runs `work({ order, captain })` with the order and its captain, if it has one, both locked. */
  const withOrder = (id, work) =>
    db.transaction(async () => {
      const lockCaptain = ({ captainId }) => captainId && captains.withLock(captainId, (captain) => captain);
      const seen = await lockCaptain(found(await queries.find({ id })));
      const order = await lock(id);
      // A captain who accepted in between is locked out of turn. If that deadlocks, the transaction is run again.
      return work({ order, captain: seen?.id === order.captainId ? seen : await lockCaptain(order) });
    });

  async function assign(order, captain, commissionPct) {
    const acceptedAt = clock.now();
    const changes = { status: 'accepted', captainId: captain.id, commissionPct, acceptedAt };
    const entry = { actor: 'captain', commissionPct, occurredAt: acceptedAt };
    await advance(order, changes, entry, () => presence.startDelivery(captain, order.id));
  }

  return { advance, amend, assign, clearAlerts, close, lock, notify, pay, publish, record, withOrder };
}

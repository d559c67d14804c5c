import { shortfallRows } from '@sekka/core/rules/orders/orderMoney.js';
import { isActive, isCompletion } from '@sekka/core/rules/orders/orderSteps.js';
import * as messages from '../messages.js';
import { cashQueries } from '../queries.js';

/** What a change to an order does to one of its captains: their ledger, their tickets, their phone and their day. */
export function createCaptainEffects({ db, clock, events, hub, captains, notifications, presence, wallet }) {
  const differences = cashQueries(db);

  const notify = (captainId, order, text, to = 'trip') =>
    notifications.send({ captainId, kind: 'order', text, link: { to, id: order.id } });

  /** Posts ledger rows. Their source keys include the `occasion`, so the same occasion is never paid twice. */
  const pay = (captainId, { id: orderId, storeName }, rows, occasion) =>
    wallet.postWithCommit(
      rows.map((row) => ({
        ...row,
        captainId,
        orderId,
        storeName,
        sourceKey: `order:${orderId}:${occasion}:${row.type}:${row.reason}`,
      })),
    );

  const askForReview = (cause, order, { status, note, photoKey } = {}, cash) =>
    events.emit('order.needs_review', { order, captainId: order.captainId, cause, status, note, photoKey, ...cash });

  async function openCashDifference(seen, cash, event) {
    const { id, captainId } = seen;
    await pay(captainId, seen, shortfallRows(cash), 'closed');
    await differences.insert({ ...cash, id, captainId, note: event?.note, createdAt: clock.now() });
    await askForReview('cash_difference', seen, event, cash);
    hub.toStaff(['support', 'finance'], 'changed', {});
  }

  async function followReview({ wasSeen, seen }, event) {
    if (seen.underReview === Boolean(wasSeen?.underReview)) return;
    if (seen.underReview) await askForReview('late_step', seen, event);
    else await events.emit('order.reviewed', { orderId: seen.id, captainId: seen.captainId, cause: 'late_step' });
  }

  /**
   * A captain is on a delivery for as long as any order is in their hands, and one who had stopped work stops again
   * afterwards. Gives the captain's row.
   */
  async function followAvailability({ wasSeen, seen }, { captain, openOrderId, strayOrderId }) {
    if (isActive(seen) === Boolean(wasSeen && isActive(wasSeen))) return captain;
    const orderId = openOrderId ?? (isActive(seen) ? seen.id : strayOrderId);
    if (!orderId) return presence.finishDelivery(captain);
    const wasOffline = captain.availability === 'offline';
    const working = wasOffline ? await presence.move(captain, 'on_delivery') : captain;
    const started = await presence.startDelivery(working, orderId);
    const meantToStop = wasOffline || (captain.availability === 'on_delivery' && captain.offlineAfterOrder);
    return meantToStop ? captains.update(captain.id, { offlineAfterOrder: true }) : started;
  }

  async function follow(outcome, { parties, loadedAt }, event) {
    const { wasSeen, seen, news, rows } = outcome;
    const { captainId } = seen;
    const ownEvent = event?.captainId === captainId ? event : undefined;
    const hasFinished = isCompletion(seen.paidAs) && seen.paidAs !== wasSeen.paidAs && !seen.settledAs;
    const confirmedPiastres = seen.cashConfirmedPiastres;
    const cash = { expectedPiastres: seen.cashExpectedPiastres ?? confirmedPiastres, confirmedPiastres };

    if (rows.length) await pay(captainId, seen, rows, `${captainId}:${seen.payments}`);
    if (hasFinished && cash.expectedPiastres !== confirmedPiastres) await openCashDifference(seen, cash, ownEvent);
    await followReview(outcome, ownEvent);

    if (news) await notify(captainId, seen, messages.ofNews(seen, rows), isActive(seen) ? 'delivery' : 'trip');
    else if (hasFinished) await notify(captainId, seen, messages.finished(seen, cash));
    else if (rows.length) await notify(captainId, seen, messages.paidForWaiting(seen, rows));

    const party = parties.get(captainId);
    const captain = await followAvailability(outcome, party);
    const hasOtherWork = party.openOrderId || party.strayOrderId;
    captains.announce(captainId, !hasOtherWork && { captain, order: outcome.answer, loadedAt });
  }

  return { follow, notify, pay };
}

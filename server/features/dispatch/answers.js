import { doorAsAt } from '@sekka/core/rules/orders/orderRevisions.js';
import { Refusal, found } from '../../kernel/refusal.js';

/** Gives the function that takes a captain's answer to an offer. */
export function createAnswers({ db, clock, captains, orders }, parts) {
  const { queries, absences, congestion, tellOfEnd, wake, withdraw } = parts;
  /** The rows of the captains whose acceptance is being written. */
  const accepting = new WeakSet();

  async function readLocked(id, captainId) {
    const { orderId } = found(await queries.find({ id, captainId }));
    await captains.withLock(captainId, () => orders.lock(orderId));
    await queries.lock(id);
    return { ...(await queries.withParties(id, captainId))[0], version: null };
  }

  const isOpen = (offer, now) => offer.response === 'pending' && offer.expiresAt > now;

  /** An open offer is answered without locks, by writes that fail if anything has changed since it was read. */
  async function read(id, captainId, now) {
    const [unlocked] = (await db.readAhead(() => queries.withParties(id, captainId))) ?? [];
    return unlocked && isOpen(unlocked.offer, now) ? unlocked : readLocked(id, captainId);
  }

  /** A late answer shows that the captain is there. A late decline also keeps the order from coming back to them. */
  async function keepLateAnswer({ offer, order, captain }, response) {
    const { id, orderId, captainId } = offer;
    const wasWithdrawn = offer.response === 'expired' && !offer.missed && !offer.excused;
    if (wasWithdrawn || offer.answeredLate) return;

    await queries.update([id], { response: 'expired', missed: !offer.excused, answeredLate: true });
    if (offer.response === 'pending') {
      tellOfEnd({ ...offer, missed: true });
      wake(order.areaId);
    }
    if (response === 'declined') {
      await withdraw({ orderId, captainId });
      const isAnswered = (other) => other.captainId === captainId && other.response !== 'expired';
      if (!(await queries.ofOrder(orderId)).some(isAnswered)) await queries.update([id], { response, missed: false });
    }
    await absences.pardon(captain, offer);
    congestion.answeredLate();
  }

  function moveOn({ order, captain }) {
    captains.announce(captain.id);
    for (const areaId of new Set([order.areaId, captain.areaId])) wake(areaId);
  }

  async function takeAnswer(captainId, id, response, now) {
    const parties = await read(id, captainId, now);
    const { offer, order, captain, version } = parties;
    const asOffered = () =>
      orders.present.asOffered({ ...order, ...doorAsAt(order, offer.sentAt) }, offer.commissionPct);
    const replyWith = (seen = asOffered()) => ({ ...offer, response, order: seen });

    if (isOpen(offer, now)) {
      congestion.answeredInTime();
      let taken;
      if (response === 'accepted') {
        accepting.add(captain);
        taken = await orders.assign(order, captain, offer.commissionPct, version);
      } else moveOn(parties);
      await queries.answer(id, response);
      return replyWith(taken);
    }

    if (offer.answeredLate || offer.response === 'pending' || offer.response === 'expired') {
      await keepLateAnswer(parties, response);
      throw new Refusal('offer_expired', {}, { keepsWrites: true });
    }

    if (offer.response !== response) throw new Refusal('offer_answered');
    return response === 'accepted' ? replyWith(await orders.getOwn(captainId, order.id)) : replyWith();
  }

  return {
    /** The time at which the answer arrived decides whether it is late. A repeat changes nothing. */
    answer: (captainId, id, response, now = clock.now()) =>
      db.transaction(() => takeAnswer(captainId, id, response, now)),
    isAccepting: (captain) => accepting.has(captain),
  };
}

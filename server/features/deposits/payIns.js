import { randomUUID } from 'node:crypto';
import { inEgp, toEgp, toPiastres } from '@sekka/core/rules/money.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { payInRejected } from './messages.js';
import { payInQueries } from './queries.js';

const MOST_WAITING = 5;

/** A captain sends an amount and a photo of the receipt, and finance turns that into a deposit. */
export function createPayIns({ db, clock, events, hub, captains, media, notifications, wallet }, deposits) {
  const queries = payInQueries({ db, wallet });

  function announce(payIn) {
    hub.toStaff(['finance'], 'pay_in', {});
    hub.toCaptain(payIn.captainId, 'pay_in', {});
    return inEgp(payIn);
  }

  /** `decision` gets the waiting pay-in and gives the changes to it. */
  async function decide(id, decision) {
    const { captainId } = found(await queries.find({ id }));
    return captains.withAccount(captainId, async () => {
      const payIn = await queries.find({ id });
      if (payIn.status !== 'waiting') throw new Refusal('pay_in_decided');
      return announce(await queries.update(id, { ...(await decision(payIn)), decidedAt: clock.now() }));
    });
  }

  events.on('captain.erasure_checking', async ({ captain }) => {
    if (await queries.countWaiting(captain.id)) throw new Refusal('pay_in_waiting');
  });
  events.on('captain.erasing', ({ captain }) => queries.deleteAll(captain.id));

  return {
    listOf: (captainId, paging) => queries.listOf(captainId, paging, inEgp),

    send: (captainId, { amountEgp, photoKey }) =>
      captains.withAccount(captainId, async () => {
        const isFull = (await queries.countWaiting(captainId)) >= MOST_WAITING;
        if (isFull) throw new Refusal('too_many_pay_ins', { limit: MOST_WAITING });
        const id = randomUUID();
        await media.claim({ key: photoKey, captainId, usedFor: `pay_in:${id}` });
        const amountPiastres = toPiastres(amountEgp);
        return announce(await queries.insert({ id, captainId, photoKey, amountPiastres, createdAt: clock.now() }));
      }),

    async queue({ status, ...paging }) {
      const { items, nextCursor } = await queries.queue(status, paging, inEgp);
      const captainIds = items.map(({ captainId }) => captainId);
      const senders = await captains.byIds(captainIds, ['name', 'inviteCode']);
      const withSender = (payIn) => {
        const { name, inviteCode } = senders.get(payIn.captainId);
        return { ...payIn, captainName: name, reference: inviteCode };
      };
      return { nextCursor, items: items.map(withSender) };
    },

    async photoOf(id) {
      const { captainId, photoKey } = found(await queries.find({ id }));
      return media.readOwn(captainId, photoKey);
    },

    confirm: (id, { amountEgp, receipt }) =>
      decide(id, async (payIn) => {
        const { amountPiastres } = await deposits.record(payIn.captainId, {
          amountEgp: amountEgp ?? toEgp(payIn.amountPiastres),
          receipt: receipt ?? `APP-${payIn.seq}`,
        });
        return { status: 'confirmed', amountPiastres };
      }),

    reject: (id, reason) =>
      decide(id, async (payIn) => {
        const text = payInRejected(payIn, reason);
        await notifications.send({ captainId: payIn.captainId, kind: 'wallet', link: { to: 'pay_in' }, text });
        return { status: 'rejected', reason };
      }),
  };
}

import { randomUUID } from 'node:crypto';
import { inEgp, toEgp, toPiastres } from '@sekka/core/rules/money.js';
import { Refusal } from '../../kernel/refusal.js';
import { corrected, tipped } from './messages.js';

export function createCorrections({ captains, notifications, orders, shifts, wallet }) {
  async function postAndTell(row, wordsOf) {
    const [posted] = await wallet.post([row]);
    const link = row.orderId ? { to: 'trip', id: row.orderId } : { to: 'wallet' };
    await notifications.send({ captainId: row.captainId, kind: 'wallet', link, text: wordsOf(posted) });
    return inEgp(posted);
  }

  return {
    correct: (captainId, { amountEgp, ...about }) =>
      captains.withAccount(captainId, async () => {
        const order = about.orderId ? await orders.getOwn(captainId, about.orderId) : null;
        if (about.bookingId) await shifts.bookingOf(captainId, about.bookingId);
        const row = { ...about, captainId, amountPiastres: toPiastres(amountEgp), storeName: order?.storeName };
        return postAndTell({ ...row, reason: 'correction', sourceKey: `correction:${randomUUID()}` }, corrected);
      }),

    async tip(orderId, amountEgp) {
      const { status, captainId, storeName } = await orders.get(orderId);
      if (status !== 'delivered') throw new Refusal('tip_before_delivery');
      const row = { captainId, orderId, storeName, sourceKey: `tip:${orderId}`, amountPiastres: toPiastres(amountEgp) };
      return captains.withLock(captainId, async ({ erasedAt }) => {
        const earlier = await wallet.findRow({ sourceKey: row.sourceKey });
        if (earlier?.amountPiastres === row.amountPiastres) return inEgp(earlier);
        if (earlier) throw new Refusal('already_tipped', { amountEgp: toEgp(earlier.amountPiastres) });
        if (erasedAt) throw new Refusal('tip_has_no_captain');
        return postAndTell({ ...row, type: 'bonus', reason: 'tip' }, tipped);
      });
    },
  };
}

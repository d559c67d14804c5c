import { inEgp } from '@sekka/core/rules/money.js';
import { releaseRows, shortfallOf } from '@sekka/core/rules/orders/orderMoney.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { shortfallDecided } from './messages.js';
import { cashQueries } from './queries.js';

const present = (difference) => inEgp({ ...difference, shortfallPiastres: shortfallOf(difference) });

/** Orders that closed on another amount than expected. A difference has its order's id. */
export function createCashDifferences({ db, clock, events, captains }, lifecycle) {
  const queries = cashQueries(db);

  return {
    list: (query) => queries.list(query, present),
    find: (id) => queries.find(id).then((difference) => difference && present(difference)),

    /** `status` is 'released' or 'upheld'. */
    async decide(id, status) {
      const { captainId } = found(await queries.find(id));
      const holding = status === 'released' ? captains.withAccount : captains.withLock;
      return holding(captainId, async () => {
        const before = await queries.find(id);
        if (before.status === status) return present(before);
        if (before.status === 'released') throw new Refusal('shortfall_released');

        const decision = { status, decidedAt: clock.now() };
        const difference = { ...before, ...decision };
        await queries.update({ id }, decision);
        if (status === 'released') await lifecycle.pay(captainId, difference, releaseRows(difference), 'reviewed');
        if (shortfallOf(difference)) await lifecycle.notify(captainId, { id }, shortfallDecided(difference));
        await events.emit('order.reviewed', { orderId: id, captainId, cause: 'cash_difference' });
        return present(difference);
      });
    },
  };
}

import { inEgp, sumOf, toPiastres } from '@sekka/core/rules/money.js';
import { nextPayoutAt } from '@sekka/core/rules/payouts.js';
import { compact } from '@sekka/core/rules/typing.js';
import { cairo } from '../../kernel/cairo.js';
import { Refusal } from '../../kernel/refusal.js';

export function createWalletService({ clock, settings, captains }, ledger) {
  const nextPayout = (now) => nextPayoutAt(now, settings.current().weeklyPayoutHour, cairo);

  return {
    nextPayout,

    async summary(captainId) {
      const now = clock.now();
      const today = cairo.dateOf(now);
      return inEgp({
        today,
        nextPayoutAt: nextPayout(now),
        balancePiastres: await ledger.balanceOf(captainId),
        todayEarningsPiastres: sumOf(await ledger.earnedBetween(captainId, cairo.rangeOf(today)), 'amountPiastres'),
      });
    },

    recordDeposit: (captainId, { amountEgp, receipt }) =>
      captains.withLock(captainId, async ({ erasedAt }) => {
        if (erasedAt) throw new Refusal('not_found');
        const [deposit] = await ledger.post([
          {
            captainId,
            receipt,
            type: 'cash_adjust',
            reason: 'deposit',
            amountPiastres: toPiastres(amountEgp),
            sourceKey: `deposit:${compact(receipt).toUpperCase()}`,
          },
        ]);
        if (!deposit) throw new Refusal('receipt_used');
        return inEgp(deposit);
      }),
  };
}

import { inEgp, sumOf } from '@sekka/core/rules/money.js';
import { nextPayoutAt } from '@sekka/core/rules/wallet/payouts.js';
import { cairo } from '../../kernel/cairo.js';

export function createWalletService({ clock, settings }, ledger) {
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
  };
}

import { toPiastres } from '@sekka/core/rules/money.js';
import { compareReceipts, receiptKey } from '@sekka/core/rules/wallet/receipts.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { depositRecorded, depositReversed } from './messages.js';

const REFUSALS = { same: 'receipt_used', unclear: 'receipt_unclear' };

export function createDeposits({ db, captains, notifications, transfers, wallet }) {
  async function tell(row, wordsOf) {
    const text = wordsOf(row, await wallet.balanceOf(row.captainId));
    await notifications.send({ captainId: row.captainId, kind: 'wallet', link: { to: 'wallet' }, text });
    return row;
  }

  /** Receipts that share a key are numbered in the order in which they came. A reversed one may be used again. */
  async function freeSourceKey(receipt) {
    const key = receiptKey(receipt);
    await db.lock(`receipt:${key}`);
    for (let count = 0; ; count++) {
      const sourceKey = `deposit${count || ''}:${key}`;
      const earlier = await wallet.findRow({ sourceKey });
      if (!earlier) return sourceKey;
      const refusal = REFUSALS[compareReceipts(earlier.receipt, receipt)];
      if (refusal && !(await wallet.findRow({ sourceKey: wallet.reversalKeyOf(earlier) }))) {
        throw new Refusal(refusal, { receipt: earlier.receipt });
      }
    }
  }

  return {
    record: (captainId, { amountEgp, receipt }) =>
      captains.withAccount(captainId, async () => {
        const row = {
          captainId,
          receipt,
          type: 'cash_adjust',
          reason: 'deposit',
          amountPiastres: toPiastres(amountEgp),
        };
        const [deposit] = await wallet.post([{ ...row, sourceKey: await freeSourceKey(receipt) }]);
        return tell(deposit, depositRecorded);
      }),

    /** Reversing a deposit a second time changes nothing, and gives the first reversal. */
    async reverse(id, note) {
      const deposit = found(await wallet.findRow({ id, reason: 'deposit' }));
      const { captainId, receipt, type, amountPiastres } = deposit;
      const sourceKey = wallet.reversalKeyOf(deposit);
      return captains.withAccount(captainId, async () => {
        const earlier = await wallet.findRow({ sourceKey });
        if (earlier) return earlier;
        await transfers.keepBack(deposit);
        const row = { captainId, receipt, type, sourceKey, reason: 'deposit_reversal', note: note || null };
        const [reversal] = await wallet.post([{ ...row, amountPiastres: -amountPiastres }]);
        return tell(reversal, depositReversed);
      });
    },
  };
}

import { randomUUID } from 'node:crypto';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { inEgp, sumOf } from '@sekka/core/rules/money.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { writePayoutFile } from './payoutFile.js';
import { batchQueries } from './queries.js';

const present = (batch, pendingCount) => ({ ...inEgp(batch), number: batch.seq, pendingCount });

/** What finance takes to the bank. A transfer joins one batch, ever, and leaves its file once it has a result. */
export function createBatches({ db, clock, audit, captains, wallet }, transfers) {
  const queries = batchQueries(db);
  return {
    overview: async () => ({
      requested: inEgp(await queries.tally('requested')),
      processing: inEgp(await queries.tally('processing')),
      nextPayoutAt: wallet.nextPayout(clock.now()),
    }),

    create: (member) =>
      db.transaction(async () => {
        await db.lock('payouts');
        const id = randomUUID();
        const claimed = await queries.claimRequested(id, LIMITS.batchTransfers);
        if (!claimed.length) throw new Refusal('nothing_to_export');
        const batch = await queries.insert({
          id,
          transfersCount: claimed.length,
          totalPiastres: sumOf(claimed, 'amountPiastres'),
          exportedBy: member.name,
          createdAt: clock.now(),
        });
        wallet.announce(claimed);
        transfers.tellFinance();
        return present(batch, claimed.length);
      }),

    async list(paging) {
      const pending = new Map((await queries.pendingCounts()).map(({ batchId, count }) => [batchId, count]));
      return queries.list(paging, (batch) => present(batch, pending.get(batch.id) ?? 0));
    },

    async file(member, id) {
      const batch = found(await queries.find(id));
      const pending = await queries.pendingIn(id);
      if (!pending.length) throw new Refusal('batch_settled');
      const captainIds = pending.map(({ captainId }) => captainId);
      const payees = await captains.byIds(captainIds, ['name', 'phone']);
      const details = inEgp({
        number: batch.seq,
        transfersCount: pending.length,
        totalPiastres: sumOf(pending, 'amountPiastres'),
      });
      await audit.record({ staffId: member.id, action: 'opsGetPayoutFile', subjectId: id, details });
      return {
        filename: `sekka-payouts-${batch.seq}.csv`,
        headers: { 'cache-control': 'no-store' },
        content: writePayoutFile(pending, payees),
      };
    },
  };
}

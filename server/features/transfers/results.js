import { id as uuid } from '@sekka/core/contract/fields.js';
import { errorMessage } from '@sekka/core/contract/index.js';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { sumOf, toEgp } from '@sekka/core/rules/money.js';
import { blamesAccount } from '@sekka/core/rules/wallet/payoutAccounts.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { reversalsOf } from './ledgerRows.js';
import { noticeOf } from './messages.js';
import { presentTransfer } from './present.js';
import { methodQueries, transferQueries } from './queries.js';
import { readResultsFile } from './resultsFile.js';
import { reviewResults } from './reviewResults.js';

// Each failed transfer raises an alert that names its captain. When a bank turns a whole batch down, one more alert
// stands for all that come after these.
const MOST_NAMED = 20;

const resultsOf = (rows) => rows.flatMap(({ result }) => result ?? []);

function reportOn(reviewed, language) {
  const having = (outcome) => reviewed.filter((row) => row.outcome === outcome);
  const tally = (rows) => ({ count: rows.length, totalEgp: toEgp(sumOf(resultsOf(rows), 'amountPiastres')) });
  const problems = having('problem');
  return {
    paid: tally(having('paid')),
    failed: tally(having('failed')),
    unchangedCount: having('unchanged').length,
    blankCount: having('blank').length,
    problemsCount: problems.length,
    problems: problems
      .slice(0, LIMITS.pageRows)
      .map(({ row, code, details }) => ({ row, code, message: errorMessage(code, language, details) })),
  };
}

/** What the bank made of each transfer, told one at a time or by file. */
export function createResults({ db, clock, alerts, notifications, wallet }, transfers) {
  const methods = methodQueries(db);
  const queries = transferQueries(db);

  /** Finance changes transfers one request at a time, so what a request read is still so when it writes. */
  const inTurn = (work) => db.transaction(() => db.lock('payouts').then(work));

  async function record(results) {
    const settled = await queries.settle(results, clock.now());
    const failed = settled.filter(({ status }) => status === 'failed');
    // Nothing more is sent to an account that cannot take it. The money waits in the wallet for a new method.
    const withoutMethod = await methods.deleteUsedBy(failed.filter((each) => blamesAccount(each.failureReason)));
    const newsOf = ({ status, captainId }) =>
      status === 'failed' && withoutMethod.includes(captainId) ? 'accountUnusable' : status;
    await notifications.send(settled.map((transfer) => noticeOf(transfer, newsOf(transfer))));
    await wallet.post(failed.flatMap(reversalsOf));
    wallet.announce(settled.filter(({ status }) => status === 'paid'));
    transfers.tellFinance();
    for (const [index, { id, captainId }] of failed.slice(0, MOST_NAMED + 1).entries()) {
      await alerts.raise({
        kind: 'payout_failed',
        key: `payout_failed:${id}`,
        captainId: index < MOST_NAMED ? captainId : null,
      });
    }
  }

  async function review(file) {
    const rows = readResultsFile(file).map((row) => ({ ...row, id: row.id.toLowerCase() }));
    const known = await queries.many(rows.map(({ id }) => id).filter((id) => uuid.safeParse(id).success));
    return reviewResults(rows, new Map(known.map((transfer) => [transfer.id, transfer])));
  }

  return {
    recordOne: (id, result) =>
      inTurn(async () => {
        await record([{ id, ...result }]);
        const transfer = found(await queries.find({ id }));
        if (transfer.status !== result.status) throw new Refusal('transfer_settled');
        return presentTransfer(transfer);
      }),

    previewFile: async (file, language) => reportOn(await review(file), language),

    importFile: (file, language) =>
      inTurn(async () => {
        const reviewed = await review(file);
        await record(resultsOf(reviewed));
        return reportOn(reviewed, language);
      }),
  };
}

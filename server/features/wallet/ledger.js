import { inEgp } from '@sekka/core/rules/money.js';
import { found } from '../../kernel/refusal.js';
import { ledgerQueries, reversalKeyOf } from './queries.js';

export function createLedger({ db, clock, bus, events, hub }) {
  const queries = ledgerQueries(db);

  /** Sends a `wallet` frame to the captain of each of these records. One message serves a whole payout run. */
  function announce(records) {
    if (records.length) bus.publishSoon('wallet.changed', [...new Set(records.map(({ captainId }) => captainId))]);
  }
  bus.subscribe('wallet.changed', (captainIds) => {
    for (const id of captainIds.filter(hub.local.hasCaptain)) hub.local.toCaptain(id, 'wallet', {});
  });

  events.on('captain.erasing', ({ captain }) => queries.eraseNotes(captain.id));

  return {
    announce,

    /** The stored row with these values, if there is one. */
    findRow: queries.find,

    /** The source key of the row that reverses a deposit. The ledger finds reversed deposits by it. */
    reversalKeyOf,

    /** A captain's balance in piastres. */
    balanceOf: queries.balanceOf,

    /** Gives the balance too, and no row can be posted to that wallet until the transaction ends. */
    lockBalance: queries.lockBalance,

    /** Locks the wallets in credit among these captains', and gives each one's `captainId` and `balancePiastres`. */
    lockCredits: queries.lockCredits,

    /** A subquery of `captainId` and `balancePiastres` for another feature to join. An empty wallet has no row. */
    view: queries.balances,

    /** A subquery of each deposit's `id`, `captainId`, `amountPiastres` and `createdAt`. */
    depositsView: queries.deposits,

    /** A subquery of the rows that count as earnings. */
    payView: queries.pay,

    /** Pages of stored rows, for exports: of the whole ledger, of all balances, and of the debts with their age. */
    rowsBetween: queries.rowsBetween,
    balances: queries.pageOfBalances,
    debts: queries.pageOfDebts,

    /** The `type`, `amountPiastres` and `createdAt` of the rows in `[from, to)` that count as earnings. */
    earnedBetween: queries.earnedBetween,

    /**
     * Appends `{ captainId, type, amountPiastres, sourceKey }` rows, leaving out zero amounts and source keys that were
     * posted before. A row may have a `reason`, a `receipt`, a `note` for the captain, an `orderId` with its
     * `storeName`, and a `bookingId`, `transferId` or `referralId`. Gives the rows that it wrote.
     */
    async post(rows) {
      const moving = rows.filter(({ amountPiastres }) => amountPiastres !== 0);
      const written = moving.length ? await queries.insert(clock.now(), JSON.stringify(moving)) : [];
      announce(written);
      return written;
    },

    /** `post` for rows that are not zero, where the caller needs no answer. They go out with the transaction's other writes. */
    async postWithCommit(rows) {
      if (!rows.length) return;
      await queries.insertWithCommit(clock.now(), JSON.stringify(rows));
      announce(rows);
    },

    /** These two give rows as the API does. */
    list: (captainId, { cursor, limit, ...filters }) =>
      queries.list({ ...filters, captainId }, { cursor, limit }, inEgp),
    transactionOf: async (captainId, id) => inEgp(found(await queries.find({ captainId, id }))),
  };
}

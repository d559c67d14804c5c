import { ledgerQueries } from './queries.js';

export function createLedger({ db, clock }) {
  const queries = ledgerQueries(db);
  return {
    /** In piastres. */
    balanceOf: queries.balanceOf,

    /** A subquery of `captainId` and `balancePiastres` for another feature to join. An empty wallet has no row. */
    view: queries.balances,

    /**
     * Appends `{ captainId, type, amountPiastres, sourceKey, reason?, orderId? }` rows, leaving out zero amounts and
     * source keys that were posted before. Gives the rows that it wrote.
     */
    async post(rows) {
      const moving = rows.filter(({ amountPiastres }) => amountPiastres !== 0);
      return moving.length ? queries.insert(moving, clock.now()) : [];
    },
  };
}

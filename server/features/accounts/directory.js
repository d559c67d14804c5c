import { inEgp } from '@sekka/core/rules/money.js';
import { page } from '../../db/paging.js';
import { found } from '../../kernel/refusal.js';

/** Captains as staff look them up, each with a balance. */
export function createDirectory({ db, captains, documents, reports, wallet }) {
  function files() {
    const balance = wallet.view().whereRaw('captain_id = captain.id').select('balancePiastres');
    return db(captains.accountsView().as('captain')).select(
      '*',
      db.raw('coalesce(?, 0) as balance_piastres', [balance]),
    );
  }

  const withDocuments = (subquery, oldest, paging) =>
    page(files().join(subquery.as('documents'), 'captainId', 'captain.id'), paging, {
      by: [oldest, 'seq'],
      direction: 'asc',
      present: inEgp,
    });

  /** Only captains who have the figure are listed. Shares start with the lowest, and the rest with the highest. */
  async function sortedBy(sort, query, paging) {
    const [figures, column] =
      sort === 'debt'
        ? [wallet.view().whereRaw('balance_piastres < 0'), 'balancePiastres']
        : [(await reports.recordsView()).records, sort];
    const ranks = db(figures.as('figures')).whereNotNull(column).select('captainId', `${column} as rank`);
    const direction = sort === 'debt' || sort.endsWith('Pct') ? 'asc' : 'desc';
    query.join(ranks.as('ranks'), 'ranks.captainId', 'captain.id');
    return page(query, paging, { by: ['rank', 'captainId'], direction });
  }

  return {
    withRetakes: (paging) => withDocuments(documents.retakes.waiting(), 'uploadedAt', paging),
    withLapsedDocuments: (paging) => withDocuments(documents.retakes.lapsed(), 'expiresOn', paging),

    get: async (id) => inEgp(found(await files().where({ id }).first())),

    async list({ search, status, areaId, deletionRequested, sort, ...paging }) {
      const query = files().whereNull('erasedAt');
      if (search) query.where(await captains.matching('captain.seq', search));
      if (status) query.where({ status });
      if (areaId) query.where({ areaId });
      if (deletionRequested) query.whereNotNull('deletionRequestedAt');
      const { items, nextCursor } = await (sort ? sortedBy(sort, query, paging) : page(query, paging));
      const records = await reports.recordsOf(items.map(({ id }) => id));
      return { nextCursor, items: items.map((captain, index) => ({ ...inEgp(captain), record: records[index] })) };
    },

    underReview: (paging) =>
      page(files().where({ status: 'under_review', erasedAt: null }), paging, {
        by: ['submittedAt', 'seq'],
        direction: 'asc',
        present: inEgp,
      }),
  };
}

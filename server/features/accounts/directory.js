import { inEgp } from '@sekka/core/rules/money.js';
import { page } from '../../db/paging.js';
import { found } from '../../kernel/refusal.js';

/** Captains as staff look them up, each with a balance. */
export function createDirectory({ db, captains, documents, wallet }) {
  function files() {
    const balance = wallet.view().whereRaw('captain_id = captain.id').select('balancePiastres');
    return db(captains.view().as('captain')).select('*', db.raw('coalesce(?, 0) as balance_piastres', [balance]));
  }

  const withDocuments = (subquery, oldest, paging) =>
    page(files().join(subquery.as('documents'), 'captainId', 'captain.id'), paging, {
      by: [oldest, 'seq'],
      direction: 'asc',
      present: inEgp,
    });

  return {
    withRetakes: (paging) => withDocuments(documents.retakes.waiting(), 'uploadedAt', paging),
    withLapsedDocuments: (paging) => withDocuments(documents.retakes.lapsed(), 'expiresOn', paging),

    get: async (id) => inEgp(found(await files().where({ id }).first())),

    async list({ search, status, areaId, deletionRequested, ...paging }) {
      const query = files().whereNull('erasedAt');
      if (search) query.where(await captains.matching('captain.seq', search));
      if (status) query.where({ status });
      if (areaId) query.where({ areaId });
      if (deletionRequested) query.whereNotNull('deletionRequestedAt');
      return page(query, paging, { present: inEgp });
    },

    underReview: (paging) =>
      page(files().where({ status: 'under_review', erasedAt: null }), paging, {
        by: ['submittedAt', 'seq'],
        direction: 'asc',
        present: inEgp,
      }),
  };
}

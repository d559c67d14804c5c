import { PENDING_TRANSFER_STATUSES } from '@sekka/core/contract/transfers.js';
import { page } from '../../db/paging.js';

export const methodQueries = (db) => ({
  find: (captainId) => db('payoutMethods').where({ captainId }).first(),
  accounts: () => db('payoutAccounts'),
  async save(method) {
    await db('payoutMethods').insert(method).onConflict('captainId').merge();
    await db('payoutAccounts').insert({ captainId: method.captainId, account: method.account }).onConflict().ignore();
  },
  forgetAccounts: (captainId) => db('payoutAccounts').where({ captainId }).delete(),
  delete: (captainId) => db('payoutMethods').where({ captainId }).delete(),
  /** Deletes the methods that still name these transfers' accounts, and gives their captains' ids. */
  deleteUsedBy: async (transfers) => {
    const pairs = transfers.map(({ captainId, account }) => [captainId, account]);
    const deleted = await db('payoutMethods').whereIn(['captainId', 'account'], pairs).delete(['captainId']);
    return deleted.map(({ captainId }) => captainId);
  },
  after: (captainId, limit) =>
    db('payoutMethods')
      .modify((query) => captainId && query.where('captainId', '>', captainId))
      .orderBy('captainId')
      .limit(limit),
});

export const transferQueries = (db) => ({
  find: (where) => db('transfers').where(where).first(),
  many: (ids) => db('transfers').whereRaw('id = any(?)', [ids]).select('id', 'status', 'amountPiastres'),
  pendingOf: (captainId) =>
    db('transfers').where({ captainId }).whereIn('status', PENDING_TRANSFER_STATUSES).orderBy('seq'),

  list(where, paging, present) {
    const batchNumber = db.raw('(select seq from payout_batches where id = batch_id) as batch_number');
    const failedLastTime = db.raw(`coalesce((
      select earlier.status = 'failed' from transfers as earlier
      where earlier.captain_id = transfers.captain_id and earlier.account = transfers.account
        and earlier.seq < transfers.seq and earlier.settled_at is not null and not earlier.called_off
      order by earlier.seq desc limit 1), false) as failed_last_time`);
    return page(db('transfers').where(where).select('*', batchNumber, failedLastTime), paging, { present });
  },

  insert: (transfers, now) =>
    db.rows(
      `insert into transfers (captain_id, kind, amount_piastres, fee_piastres, method_kind, account, bank_name, sunday,
         arrives_on, requested_at)
       select opened.*, ?
       from jsonb_to_recordset(?::jsonb) as opened ("captainId" uuid, kind text, "amountPiastres" bigint,
         "feePiastres" bigint, "methodKind" text, account text, "bankName" text, sunday date, "arrivesOn" date)
       returning *`,
      [now, JSON.stringify(transfers)],
    ),

  /** Gives the transfers that were still pending. */
  settle: (results, now) =>
    db.rows(
      `update transfers
       set status = result.status, settled_at = ?, reference = nullif(result.reference, ''),
         failure_reason = case when result.status = 'failed' then nullif(result.reason, '') end
       from jsonb_to_recordset(?::jsonb) as result (id uuid, status text, reference text, reason text)
       where transfers.id = result.id and settled_at is null
       returning transfers.*`,
      [now, JSON.stringify(results)],
    ),

  callOffRequested: (where, now) =>
    db('transfers')
      .where({ ...where, status: 'requested' })
      .update({ status: 'failed', calledOff: true, settledAt: now }, '*'),

  /** The captain's latest transfer that the bank has paid or failed. */
  lastSettled: (captainId) =>
    db('transfers').where({ captainId, calledOff: false }).whereNotNull('settledAt').orderBy('seq', 'desc').first(),

  erasePersonal: (captainId) =>
    db('transfers').where({ captainId }).update({ account: null, bankName: null, failureReason: null }),
});

export const runQueries = (db) => ({
  latest: () => db('weeklyRuns').orderBy('sunday', 'desc').first(),
  save: (run) => db('weeklyRuns').insert(run).onConflict('sunday').merge(),
});

export function batchQueries(db) {
  const withStatus = (status) => db('transfers').where({ status });
  return {
    find: (id) => db('payoutBatches').where({ id }).first(),
    insert: async (batch) => (await db('payoutBatches').insert(batch, '*'))[0],
    list: (paging, present) => page(db('payoutBatches'), paging, { present }),
    pendingIn: (batchId) => withStatus('processing').where({ batchId }).orderBy(['methodKind', 'seq']),
    pendingCounts: () => withStatus('processing').groupBy('batchId').select('batchId').count(),
    tally: (status) =>
      withStatus(status).first(db.raw('count(*), coalesce(sum(amount_piastres), 0) as total_piastres')),

    claimRequested: (batchId, limit) =>
      withStatus('requested')
        .whereRaw('id = any(array ?)', [withStatus('requested').select('id').orderBy('seq').limit(limit)])
        .update({ batchId, status: 'processing' }, ['captainId', 'amountPiastres']),
  };
}

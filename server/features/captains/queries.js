const SHARED_COLUMNS = [
  ...['id', 'seq', 'name', 'phone', 'language', 'status', 'statusReason', 'createdAt', 'erasedAt'],
  ...['areaId', 'vehicleType', 'pendingVehicleType', 'maxFrontPiastres'],
  ...['availability', 'availabilitySince', 'offlineAfterOrder', 'priorityUntil', 'checkedInTo'],
];
const ACCOUNT_COLUMNS = [
  ...['governorateId', 'submittedAt', 'trainingPassed', 'termsVersion'],
  ...['inviteCode', 'invitedBy', 'deletionRequestedAt'],
];

export const captainQueries = (db) => ({
  shared: () => db('captains').select(SHARED_COLUMNS),
  accounts: () => db('captains').select(...SHARED_COLUMNS, ...ACCOUNT_COLUMNS),
  find: db.prepare((where) => db('captains').where(where).first()),
  lock: db.prepare((id) => db('captains').where({ id }).forNoKeyUpdate().first()),
  rowAt: (idColumn) => db.rowAt('captains', idColumn),
  lockUnchanged: db.prepareWrite(
    (id, version) => db('captains').select('id').where({ id }).whereRaw('xmin = ?::xid', [version]).forNoKeyUpdate(),
    { expectsRow: true },
  ),
  updateWithCommit: db.prepareWrite((id, changes) => db('captains').where({ id }).update(changes)),
  many: (ids, columns) => db('captains').whereRaw('id = any(?)', [ids]).select(columns).prepared(),
  setGovernorate: (areaId, governorateId) => db('captains').where({ areaId }).update({ governorateId }),
  insert: async (captain) => (await db('captains').insert(captain, '*').onConflict('inviteCode').ignore())[0],
  update: async (id, changes) =>
    (
      await db('captains')
        .where({ id })
        .update({ id, ...changes }, '*')
        .prepared()
    )[0],
});

import { JOINED_STATUSES } from '@sekka/core/rules/accounts/documents.js';

export function documentQueries(db, captains) {
  const ofCaptains = (statuses) =>
    db('documents as d').join(captains.view().as('c'), 'c.id', 'd.captainId').whereIn('c.status', statuses);

  // This leaves out the licence of a vehicle that the captain no longer uses, which stays on file and may expire.
  const inUse = () => ofCaptains(['approved']).whereRaw('(d.vehicle_type is null or d.vehicle_type = c.vehicle_type)');

  const unreviewed = () =>
    ofCaptains(JOINED_STATUSES)
      .where('d.status', 'uploaded')
      .whereRaw('(d.vehicle_type is null or d.vehicle_type = coalesce(c.pending_vehicle_type, c.vehicle_type))');

  const byCaptain = (query) =>
    query.groupBy('d.captainId').select('d.captainId', db.raw('array_agg(d.kind order by d.kind) as kinds'));

  return {
    of: (captainId) => db('documents').where({ captainId }),
    save: async (document) => (await db('documents').insert(document, '*').onConflict('id').merge())[0],
    update: (where, changes) => db('documents').where(where).update(changes, '*'),
    delete: (id) => db('documents').where({ id }).delete(),

    plates: () => db('documents').whereNotNull('plate').select('captainId', 'plate'),
    retakes: () => byCaptain(unreviewed()).min('d.uploadedAt as uploadedAt'),
    lapsed: (today) => byCaptain(inUse().where('d.expiresOn', '<', today)).min('d.expiresOn as expiresOn'),

    /** Marks and gives the documents that have come within `horizon`, or have expired, since their captain was told. */
    takeDueReminders(today, horizon) {
      const due = inUse().whereNot('d.status', 'uploaded').where('d.expiresOn', '<=', horizon).select('d.id');
      const untold = db('documents')
        .whereIn('id', due)
        .whereRaw('(reminded_on is null or (reminded_on <= expires_on and expires_on < ?))', [today]);
      return db('documents')
        .whereIn('id', untold.select('id').forUpdate().skipLocked())
        .update({ remindedOn: today }, '*');
    },
  };
}

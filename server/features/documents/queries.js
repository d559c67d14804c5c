export const documentQueries = (db) => ({
  of: (captainId) => db('documents').where({ captainId }),
  save: async (document) => (await db('documents').insert(document, '*').onConflict(['captainId', 'kind']).merge())[0],
  update: (where, changes) => db('documents').where(where).update(changes, '*'),
  deleteAllBut: (captainId, kinds) => db('documents').where({ captainId }).whereNotIn('kind', kinds).delete('fileKey'),
});

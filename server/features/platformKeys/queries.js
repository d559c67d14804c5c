export const platformKeyQueries = (db) => ({
  findLive: (keyHash) => db('platformKeys').where({ keyHash, revokedAt: null }).first('id'),
  insert: async (row) => (await db('platformKeys').insert(row, '*'))[0],
});

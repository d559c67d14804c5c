import { page } from '../../db/paging.js';

export const platformKeyQueries = (db) => ({
  findLive: (keyHash) => db('platformKeys').where({ keyHash, revokedAt: null }).first('id').prepared(),
  insert: async (row) => (await db('platformKeys').insert(row, '*'))[0],
  list: (paging) => page(db('platformKeys'), paging),

  async revoke(id, now) {
    const revokedAt = db.raw('coalesce(revoked_at, ?)', [now]);
    return (await db('platformKeys').where({ id }).update({ revokedAt }, '*'))[0];
  },
});

export const photoQueries = (db) => ({
  find: (where) => db('photos').where(where).first(),
  lock: (key, captainId) => db('photos').where({ key, captainId }).forNoKeyUpdate().first(),
  insert: (photo) => db('photos').insert(photo).onConflict('key').ignore(),
  update: (where, changes) => db('photos').where(where).update(changes),
  expiredKeys: (now, limit) => db('photos').where('deleteAfter', '<=', now).limit(limit).pluck('key'),
  delete: (keys) => db('photos').whereIn('key', keys).delete(),
});

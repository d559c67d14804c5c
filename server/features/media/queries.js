export const photoQueries = (db) => ({
  find: (where) => db('photos').where(where).first(),
  claim: (where, { usedFor, deleteAfter }) =>
    db('photos')
      .where(where)
      .whereRaw('(used_for is null or used_for = ?)', [usedFor])
      .update({ usedFor, deleteAfter })
      .prepared(),
  insert: (photo) => db('photos').insert(photo).onConflict('key').ignore().prepared(),
  update: (where, changes) => db('photos').where(where).update(changes),
  expiredKeys: (now, limit) => db('photos').where('deleteAfter', '<=', now).limit(limit).pluck('key'),
  delete: (keys) => db('photos').whereIn('key', keys).delete(),
});

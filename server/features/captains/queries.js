export const captainQueries = (db) => ({
  all: () => db('captains'),
  find: (where) => db('captains').where(where).first().prepared(),
  lock: (id) => db('captains').where({ id }).forNoKeyUpdate().first().prepared(),
  many: (ids, columns) => db('captains').whereRaw('id = any(?)', [ids]).select(columns),
  insert: async (captain) => (await db('captains').insert(captain, '*').onConflict('inviteCode').ignore())[0],
  update: async (id, changes) =>
    (
      await db('captains')
        .where({ id })
        .update({ id, ...changes }, '*')
        .prepared()
    )[0],

  index: ({ id, seq }, words) =>
    db('captainSearch')
      .insert({ captainId: id, seq, words: db.raw('array_to_tsvector(?::text[])', [words]) })
      .onConflict('captainId')
      .merge(),
  matching: (tsquery) =>
    db('captains').whereIn('seq', db('captainSearch').whereRaw('words @@ ?::tsquery', [tsquery]).select('seq')),
});

export const captainQueries = (db) => ({
  all: () => db('captains'),
  find: (where) => db('captains').where(where).first().prepared(),
  lock: (id) => db('captains').where({ id }).forNoKeyUpdate().first().prepared(),
  many: (ids, columns) => db('captains').whereRaw('id = any(?)', [ids]).select(columns).prepared(),
  insert: async (captain) => (await db('captains').insert(captain, '*').onConflict('inviteCode').ignore())[0],
  update: async (id, changes) =>
    (
      await db('captains')
        .where({ id })
        .update({ id, ...changes }, '*')
        .prepared()
    )[0],
});

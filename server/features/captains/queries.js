export const captainQueries = (db) => ({
  all: () => db('captains'),
  find: (where) => db('captains').where(where).first(),
  lock: (id) => db('captains').where({ id }).forNoKeyUpdate().first(),
  many: (ids, columns) => db('captains').whereRaw('id = any(?)', [ids]).select(columns),
  insert: async (captain) => (await db('captains').insert(captain, '*').onConflict('inviteCode').ignore())[0],
  update: async (id, changes) =>
    (
      await db('captains')
        .where({ id })
        .update({ id, ...changes }, '*')
    )[0],
});

export const codeQueries = (db) => ({
  sentSince: (phoneHash, since) =>
    db('signInCodes').where({ phoneHash }).where('createdAt', '>', since).orderBy('id', 'desc'),
  countFromAddress: async (addressHash, since) =>
    (await db('signInCodes').where({ addressHash }).where('createdAt', '>', since).count().first()).count,
  lockNewest: (phoneHash) => db('signInCodes').where({ phoneHash }).orderBy('id', 'desc').forUpdate().first(),
  insert: async (row) => (await db('signInCodes').insert(row, '*'))[0],
  update: (id, changes) => db('signInCodes').where({ id }).update(changes),
  delete: (id) => db('signInCodes').where({ id }).delete(),
  deleteBefore: (time) => db('signInCodes').where('createdAt', '<', time).delete(),
});

export const sessionQueries = (db) => ({
  find: (id) => db('sessions').where({ id }).first().prepared(),
  lock: (id) => db('sessions').where({ id }).forNoKeyUpdate().first(),
  endedAmong: (ids) => db('sessions').whereRaw('id = any(?)', [ids]).whereNotNull('endedAt'),
  insert: async (session) => (await db('sessions').insert(session, '*'))[0],
  end: (where, ending) =>
    db('sessions')
      .where({ ...where, endedAt: null })
      .update(ending),
  deleteEndedBefore: (time) => db('sessions').where('endedAt', '<', time).delete(),

  findToken: (hash, now) => db('refreshTokens').where({ hash }).where('expiresAt', '>', now).first(),
  insertToken: (token) => db('refreshTokens').insert(token),
  keepOnlyTokenAndSuccessors: ({ sessionId, hash }) =>
    db('refreshTokens')
      .where({ sessionId })
      .whereNot({ hash })
      .whereRaw('parent_hash is distinct from ?', [hash])
      .delete(),
});

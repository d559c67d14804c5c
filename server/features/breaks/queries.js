export const breakQueries = (db) => ({
  onDate: (captainId, cairoDate) => db('breaks').where({ captainId, cairoDate }).prepared(),
  running: (captainId) => db('breaks').where({ captainId, endedAt: null }).first(),
  runOut: (now, limit) => db('breaks').where({ endedAt: null }).where('endsAt', '<=', now).limit(limit).prepared(),
  insert: async (row) => (await db('breaks').insert(row, '*'))[0],

  async end(captainId, now) {
    const endedAt = db.raw('greatest(started_at, least(ends_at, ?))', [now]);
    return (await db('breaks').where({ captainId, endedAt: null }).update({ endedAt }, '*'))[0];
  },
});

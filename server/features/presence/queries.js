export const positionQueries = (db) => ({
  all: () => db('positions'),
  find: (captainId) => db('positions').where({ captainId }).whereNotNull('lat').first(),
  insert: (row) => db('positions').insert(row),
  setArea: (captainId, areaId) => db('positions').where({ captainId }).update({ areaId }),
  delete: (captainId) => db('positions').where({ captainId }).delete(),

  /** An offline captain has no row, and a position from before going online is older than the row: both are dropped. */
  save: ({ ids, lats, lngs, times }) =>
    db.driverQuery(
      `update positions set lat = sent.lat, lng = sent.lng, seen_at = to_timestamp(sent.ms / 1000)
       from unnest($1::uuid[], $2::float8[], $3::float8[], $4::float8[]) sent (id, lat, lng, ms)
       where captain_id = sent.id and seen_at <= to_timestamp(sent.ms / 1000)`,
      [ids, lats, lngs, times],
    ),

  idle: (captains, cutoff, limit) =>
    db('positions')
      .join(captains.as('captain'), 'captain.id', 'captainId')
      .where('captain.availability', 'online')
      .where('captain.availabilitySince', '<=', cutoff)
      .where('seenAt', '<=', cutoff)
      .select('captainId', db.raw('greatest(seen_at, captain.availability_since) as idle_since'))
      .limit(limit),
});

export const spanQueries = (db) => ({
  open: (captainId, startedAt) => db('onlineSpans').insert({ captainId, startedAt }),
  close: (captainId, at) =>
    db('onlineSpans')
      .where({ captainId, endedAt: null })
      .update({ endedAt: db.raw('greatest(started_at, ?)', [at]) }),

  async onlineMs(windows) {
    const rows = await db.rows(
      `select (
         select coalesce(sum(extract(epoch from least(ended_at, w.until) - greatest(started_at, w.since))), 0) * 1000
         from online_spans
         where captain_id = w.id and coalesce(ended_at, 'infinity') > w.since and started_at < w.until
           and w.since < w.until
       ) as ms
       from unnest(?::uuid[], ?::timestamptz[], ?::timestamptz[]) with ordinality w (id, since, until, place)
       order by place`,
      ['captainId', 'from', 'to'].map((field) => windows.map((window) => window[field])),
    );
    return rows.map(({ ms }) => ms);
  },
});

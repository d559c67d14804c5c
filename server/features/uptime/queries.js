export const uptimeQueries = (db) => ({
  beat: (now) => db.prepared('update heartbeat set beat_at = greatest(beat_at, ?)', [now]),

  /** Records an outage up to `now` if no server has beaten since `silentSince`. */
  recordOutage: (silentSince, now) =>
    db.raw('insert into outages select beat_at, ? from heartbeat where beat_at < ? on conflict do nothing', [
      now,
      silentSince,
    ]),

  outagesSince: (time) => db('outages').where('endedAt', '>', time).orderBy('startedAt', 'desc'),
});

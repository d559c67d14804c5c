export const uptimeQueries = (db) => ({
  beat: (now) => db.prepared('update heartbeat set beat_at = greatest(beat_at, ?)', [now]),

  /**
   * Writes the heartbeat. If no process has written one since `silentSince`, it also records an outage, which starts no
   * earlier than `awaySince`.
   */
  beatAfterAbsence: (times) =>
    db.raw(
      `with beaten as (
         update heartbeat set beat_at = greatest(last.beat_at, :now)
         from (select beat_at from heartbeat for update) last returning last.beat_at
       )
       insert into outages select greatest(beat_at, :awaySince), :now from beaten where beat_at < :silentSince`,
      times,
    ),

  outagesSince: (time) => db('outages').where('endedAt', '>', time).orderBy('startedAt', 'desc'),
});

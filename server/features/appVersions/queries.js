export const appVersionQueries = (db) => ({
  /** A request that names no version, such as one for a picture, does not erase what the same phone said before. */
  save: (sightings, now) =>
    db.raw(
      `insert into app_versions as saved (captain_id, session_id, version, seen_at)
       select id, session, version, ? from jsonb_to_recordset(?::jsonb) as seen (id uuid, session uuid, version text)
       order by id
       on conflict (captain_id) do update set
         session_id = excluded.session_id,
         seen_at = excluded.seen_at,
         version = coalesce(excluded.version, case when saved.session_id = excluded.session_id then saved.version end)`,
      [now, JSON.stringify(sightings)],
    ),

  countSince: (time) =>
    db('appVersions').where('seenAt', '>', time).groupBy('version').select('version').count({ captains: '*' }),

  delete: (captainId) => db('appVersions').where({ captainId }).delete(),
});

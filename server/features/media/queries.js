import { PHOTO_QUOTA } from '@sekka/core/rules/limits.js';

const RESERVE = `
  insert into photos (key, captain_id, bytes, created_at, delete_after)
  select :key, :captainId, :bytes, :createdAt, :deleteAfter from photos
  where captain_id = :captainId and created_at > :since and (used_for is null or used_for like 'report%')
    and bytes > 0 and key <> :key
  having count(*) < ${PHOTO_QUOTA.photos} and coalesce(sum(bytes), 0) < ${PHOTO_QUOTA.bytes}
  on conflict (key) do update set bytes = excluded.bytes`;

export const photoQueries = (db) => ({
  find: (where) => db('photos').where(where).first(),
  claim: db.prepareWrite(
    (where, { usedFor, deleteAfter }) =>
      db('photos')
        .where(where)
        .whereRaw('(used_for is null or used_for = ?)', [usedFor])
        .update({ usedFor, deleteAfter }),
    { expectsRow: true },
  ),
  /** Adds the photo's row, and gives 0 if the captain has used up the quota `since` then. */
  reserve: db.prepare((photo) => db.raw(RESERVE, photo)),
  knownKeys: (keys) => db('photos').whereIn('key', keys).pluck('key'),
  update: (where, changes) => db('photos').where(where).update(changes),
  expiredKeys: (now, limit) => db('photos').where('deleteAfter', '<=', now).limit(limit).pluck('key'),
  delete: (keys) => db('photos').whereIn('key', keys).delete(),
});

export const sweepQueries = (db) => ({
  /** Gives whether this is the day's first sweep. */
  begin: async (day) => (await db('fileSweeps').insert({ day }, 'day').onConflict().ignore()).length > 0,
  databaseMadeAt: async () => (await db('knexMigrations').min('migrationTime').first()).min,
});

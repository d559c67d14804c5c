const BATCH = 50_000;

/** Deletes one batch of the rows whose indexed `column` is before `time`, and gives how many there were. */
export function deleteBefore(db, table, column, time) {
  const batch = db(table).select('ctid').where(column, '<', time).limit(BATCH);
  return db(table).whereRaw('ctid = any(array ?)', [batch]).delete();
}

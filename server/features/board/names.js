/** Adds `captainName` to records that have a `captainId`. */
export async function withCaptainNames(captains, records) {
  const ids = records.map(({ captainId }) => captainId).filter(Boolean);
  const known = await captains.byIds(ids, ['name']);
  return records.map((record) => ({ ...record, captainName: known.get(record.captainId)?.name ?? null }));
}

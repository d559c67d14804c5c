/** Records, newest first, as list rows under a title for each Cairo day. A row knows whether it opens or closes its day. */
export function byDay(records, dayOf) {
  const days = records.map(dayOf);
  return records.flatMap((record, index) => {
    const day = days[index];
    const row = { id: record.id, record, isFirst: day !== days[index - 1], isLast: day !== days[index + 1] };
    return row.isFirst ? [{ id: `day:${record.id}`, day }, row] : row;
  });
}

export const rowTypeOf = (row) => (row.day ? 'day' : 'record');

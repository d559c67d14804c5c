import { randomUUID } from 'node:crypto';

const ifSet = (column, value) => `case when original.${column} is not null then ${value} end`;

/** What a copy holds in place of its original's value. */
const CHANGES = {
  id: 'gen_random_uuid()',
  order_id: 'copy.id',
  external_id: 'copy.number',
  source_key: 'replace(source_key, copy.of::text, copy.id::text)',
  shift_booking_id: 'copy."bookingId"',
  captain_id: ifSet('captain_id', 'copy."captainId"'),
  pickup_photo_key: ifSet('pickup_photo_key', 'copy."photoKey"'),
  drop_photo_key: ifSet('drop_photo_key', 'copy."photoKey"'),
  return_photo_key: ifSet('return_photo_key', 'copy."photoKey"'),
};

const DECLINED = { captain_id: 'copy."declinedBy"', response: "'declined'" };

/**
 * Gives a function that repeats stored orders at other times and for other captains, with their timelines, offers,
 * trails and ledger rows. That is some thirty times quicker than playing them, and every figure is still the server's own.
 * A copy is `{ original, startsAt, captainId?, photoKey?, bookingId?, declinedBy? }`.
 */
export async function createCopier(db) {
  const columns = await db.rows(`
    select table_name as table, column_name as name, data_type like 'timestamp%' as is_time from information_schema.columns
    where table_schema = 'public' and is_generated = 'NEVER' and is_identity = 'NO'`);
  let lastNumber = 100_000;

  return async function copyOrders(copies) {
    const rows = copies.map(({ original, startsAt, ...copy }) => ({
      ...copy,
      id: randomUUID(),
      of: original.id,
      number: `SK-${++lastNumber}`,
      later: `${startsAt - original.createdAt} ms`,
    }));
    const source = db.raw(
      `jsonb_to_recordset(?) copy (id uuid, of uuid, number text, later interval, "captainId" uuid, "photoKey" text,
         "bookingId" uuid, "declinedBy" uuid)`,
      [JSON.stringify(rows)],
    );

    function copyRows(table, { key = 'order_id', changes, only = 'true', order = '' } = {}) {
      const own = columns.filter((column) => column.table === table);
      const valueOf = ({ name, isTime }) =>
        changes?.[name] ?? CHANGES[name] ?? `original.${name}${isTime ? ' + later' : ''}`;
      return db.raw(
        `insert into ${table} (${own.map(({ name }) => name)}) select ${own.map(valueOf)}
         from ? join ${table} original on original.${key} = copy.of where ${only} order by copy.number ${order}`,
        [source],
      );
    }

    await copyRows('orders', { key: 'id', changes: { id: 'copy.id' } });
    await Promise.all([
      copyRows('wallet_transactions', { order: ', original.seq' }),
      copyRows('order_events', { order: ', original.id' }),
      copyRows('offers', { changes: DECLINED, only: 'copy."declinedBy" is not null' }),
      copyRows('offers'),
      copyRows('trail_points'),
      db.raw(
        `insert into order_search
         select copied.seq, words || beginnings_of(array[substr(number, 4)])
         from ? join orders copied on copied.id = copy.id join orders original on original.id = copy.of
           join order_search on order_search.seq = original.seq`,
        [source],
      ),
    ]);
  };
}

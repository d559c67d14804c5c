/** Joins the writes of a transaction into as few statements as is safe. A write is `{ statement, values, expectsRow }`. */

// A statement takes at most 65,535 values, and each connection keeps every statement that it has prepared.
const MOST_PARTS = 20;
const TARGET = /^\s*(insert into|update|delete from)\s+"?(\w+)/i;

const ids = new Map();
const facts = new WeakMap();

function factsOf(statement) {
  if (!facts.has(statement)) {
    const { sql } = statement;
    const [, verb, table] = TARGET.exec(sql) ?? [];
    const onlyAdds = verb?.toLowerCase() === 'insert into' && !/do update/i.test(sql);
    facts.set(statement, { id: ids.get(sql) ?? ids.set(sql, ids.size).get(sql), table, onlyAdds });
  }
  return facts.get(statement);
}

/**
 * Whether two writes need separate statements. Parts of one statement cannot see each other's rows in the same table.
 */
function clash(one, other) {
  const [a, b] = [factsOf(one.statement), factsOf(other.statement)];
  return a.table !== undefined && a.table === b.table && !(a.onlyAdds && b.onlyAdds);
}

/**
 * Builds one statement from the writes. Counting each part's rows makes PostgreSQL run and lock them in the order
 * given.
 */
function joinSql(writes) {
  let valuesBefore = 0;
  const parts = writes.map(({ statement, values }, at) => {
    const sql = statement.sql.replace(/\$(\d+)/g, (_, place) => `$${Number(place) + valuesBefore}`);
    valuesBefore += values.length;
    return `part${at} as (${sql}${factsOf(statement).table ? ' returning 1' : ''})`;
  });
  const counts = writes.map(
    ({ expectsRow }, at) => `${expectsRow ? 'expect_row' : ''}((select count(*) from part${at}))`,
  );
  return `with ${parts.join(', ')} select ${counts.join(' + ')} as written`;
}

const joined = new Map();

function join(writes) {
  const key = writes.map(({ statement, expectsRow }) => `${factsOf(statement).id}${expectsRow ? '!' : ''}`).join();
  const statement = joined.get(key) ?? joined.set(key, { sql: joinSql(writes) }).get(key);
  return { statement, values: writes.flatMap(({ values }) => values) };
}

export function inBatches(writes) {
  const batches = [];
  for (const write of writes) {
    const last = batches.at(-1);
    if (!last || last.length === MOST_PARTS || last.some((earlier) => clash(earlier, write))) batches.push([]);
    batches.at(-1).push(write);
  }
  return batches.map(join);
}

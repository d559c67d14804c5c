import { rowReader } from './naming.js';

/** PostgreSQL's answer to a statement whose columns have been changed by a migration since it was prepared. */
export const STALE_STATEMENT = '0A000';

const known = new Map();
let namesGiven = 0;
const preparedAs = (sql) => known.get(sql) ?? known.set(sql, { name: `s${++namesGiven}` }).get(sql);

/**
 * Runs SQL as a statement that each connection parses and plans only once. The plan then serves all values, so use it
 * only where one index suits them all, and write the condition of a partial index into the SQL. `send` takes the
 * driver's form of a query.
 */
export async function runPrepared(send, { sql, method }, values) {
  const prepared = preparedAs(sql);
  try {
    const { rows, rowCount, fields } = await send({ name: prepared.name, text: sql, values, rowMode: 'array' });
    if (!fields.length) return rowCount;
    // A connection that first meets the statement after a migration gives other columns under the same name.
    if (prepared.columns?.length !== fields.length || fields.some(({ name }, at) => name !== prepared.columns[at])) {
      prepared.columns = fields.map(({ name }) => name);
      prepared.readRow = rowReader(prepared.columns);
    }
    return method === 'first' ? rows[0] && prepared.readRow(rows[0]) : rows.map(prepared.readRow);
  } catch (error) {
    if (error.code === STALE_STATEMENT) known.clear();
    error.message = `${sql} - ${error.message}`;
    throw error;
  }
}

/** A Knex query's `sql`, with $1 for its first value, its `method` and its `bindings`. */
export function compile(query) {
  const compiled = query.toSQL();
  return { ...compiled.toNative(), method: compiled.method };
}

const isRecord = (value) => value?.constructor === Object;
const shapeOfValue = (value) => (value == null ? value : '?');

function shapeOf(args) {
  let shape = '';
  for (const arg of args) {
    if (isRecord(arg)) for (const key in arg) shape += `${key}:${shapeOfValue(arg[key])},`;
    else shape += shapeOfValue(arg);
    shape += ';';
  }
  return shape;
}

/** Builds the query with a marker in place of each value, and notes which argument each marker stands for. */
function compileFor(build, args) {
  const readers = new Map();
  function mark(value, read) {
    if (value == null) return value;
    const marker = `\0${readers.size}`;
    readers.set(marker, read);
    return marker;
  }
  const markFields = (record, at) =>
    Object.fromEntries(Object.keys(record).map((key) => [key, mark(record[key], (given) => given[at][key])]));
  const marked = args.map((arg, at) => (isRecord(arg) ? markFields(arg, at) : mark(arg, (given) => given[at])));

  const { bindings, ...statement } = compile(build(...marked));
  const readerOf = (binding) => {
    if (readers.has(binding)) return readers.get(binding);
    if (JSON.stringify(binding).includes('\\u0000')) throw new Error(`A value was altered in: ${statement.sql}`);
    return () => binding;
  };
  return { ...statement, readers: bindings.map(readerOf) };
}

/**
 * Turns `build(...args)`, which gives a Knex query, into a function that gives `{ statement, values }`. Knex compiles
 * the query once for each shape of the arguments: which fields they have, and which of those are null. So `build` may
 * only pass its values on to Knex; it cannot compute with them, compare them or give them to `whereIn` or `limit`.
 */
export function compileOnce(build) {
  const statements = new Map();
  return (args) => {
    const shape = shapeOf(args);
    const statement = statements.get(shape) ?? statements.set(shape, compileFor(build, args)).get(shape);
    return { statement, values: statement.readers.map((read) => read(args)) };
  };
}

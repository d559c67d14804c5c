/**
 * Columns are snake_case in PostgreSQL and camelCase in the code. JSON values are left as they are. Knex's `pluck` reads
 * the row before it is converted, so it alone takes the snake_case name.
 */

function remembering(convert) {
  const known = new Map();
  return (name) => known.get(name) ?? known.set(name, convert(name)).get(name);
}

const snake = remembering((name) => name.replace(/[A-Z]/g, (letter) => `_${letter.toLowerCase()}`));
const camel = remembering((name) => name.replace(/_([a-z])/g, (_, letter) => letter.toUpperCase()));

function camelRow(row) {
  const converted = {};
  for (const column in row) converted[camel(column)] = row[column];
  return converted;
}

const isRow = (value) => value?.constructor === Object;

export const wrapIdentifier = (name, quote) => quote(snake(name));

export function postProcessResponse(result) {
  if (Array.isArray(result)) return isRow(result[0]) ? result.map(camelRow) : result;
  if (isRow(result)) return camelRow(result);
  if (result?.rows) result.rows = result.rows.map(camelRow);
  return result;
}

/**
 * Gives what turns a row, as an array of the given columns, into an object. A true-or-false column named "/part" starts
 * a nested object `part` of the columns that follow it, or null, so that one query can give whole rows of several tables.
 */
export function rowReader(columns) {
  const parts = [{ start: 0, keys: [] }];
  for (const [at, column] of columns.entries()) {
    if (column.startsWith('/')) parts.push({ name: column.slice(1), start: at + 1, keys: [] });
    else parts.at(-1).keys.push(camel(column));
  }
  const [own, ...nested] = parts;
  // V8 keeps an object fast if it is copied from one that JSON.parse made, but not if it is given many keys one by one.
  const blankOf = (keys) => JSON.parse(JSON.stringify(Object.fromEntries(keys.map((key) => [key, null]))));
  own.blank = blankOf([...own.keys, ...nested.map(({ name }) => name)]);
  for (const part of nested) part.blank = blankOf(part.keys);

  function read({ blank, keys, start }, values) {
    const record = { ...blank };
    for (let at = 0; at < keys.length; at++) record[keys[at]] = values[start + at];
    return record;
  }

  return (values) => {
    const row = read(own, values);
    for (const part of nested) row[part.name] = values[part.start - 1] ? read(part, values) : null;
    return row;
  };
}

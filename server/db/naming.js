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

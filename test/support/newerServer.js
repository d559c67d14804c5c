import { randomUUID } from 'node:crypto';

/** These fields decide what the app does next, so outside a list they are given no unknown values. */
const STEERING = ['status', 'availability', 'response', 'news', 'refusal'];
const NOVELTY = 'added_later';

const unwrapped = (schema) => (schema.def.innerType ? unwrapped(schema.def.innerType) : schema);

/** The path of each enum that has a place in this value. */
function enumPaths(wrapped, value) {
  const { def, shape } = unwrapped(wrapped);
  if (def.type === 'enum') return [[]];
  if (!shape || !value) return [];
  return Object.keys(shape).flatMap((name) => enumPaths(shape[name], value[name]).map((path) => [name, ...path]));
}

const withNoveltyAt = (value, [name, ...rest]) =>
  name === undefined ? NOVELTY : { ...value, [name]: withNoveltyAt(value[name], rest) };

/** One more row for each enum of the list's rows, and a row that cannot be read at all. */
function novelRows(schema, rows) {
  const byPath = new Map(rows.flatMap((row) => enumPaths(schema, row).map((path) => [path.join(), [row, path]])));
  const copies = [...byPath.values()].map(([row, path]) => withNoveltyAt(row, path));
  return [...copies.map((row) => (row.id ? { ...row, id: randomUUID() } : row)), { layout: NOVELTY }];
}

/** A reply or a frame as a much newer server might send it: with unknown fields, enum values and rows throughout. */
export function fromNewerServer(wrapped, value, { name, kept = STEERING } = {}) {
  const { def, shape, element } = unwrapped(wrapped);
  if (value == null) return value;
  if (def.type === 'enum') return kept.includes(name) ? value : NOVELTY;
  if (def.type === 'array' && element.def.type !== 'unknown') {
    const rows = value.map((row) => (unwrapped(element).shape ? { ...row, addedLater: true } : row));
    return value.length ? [...novelRows(element, value), ...rows] : [];
  }
  if (!shape && def.type !== 'record') return value;
  const fields = Object.entries(value).map(([key, field]) => [
    key,
    fromNewerServer(shape?.[key] ?? def.valueType ?? def.catchall, field, { name: key, kept }),
  ]);
  return { ...Object.fromEntries(fields), ...(shape && { addedLater: { by: 'a newer server' } }) };
}

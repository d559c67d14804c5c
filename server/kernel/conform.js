import * as z from 'zod';

const compiled = new Map();

/** Gives what the server sends with only the fields that a schema of the contract names. Each is compiled on first use. */
export function conform(schema, value) {
  if (!compiled.has(schema)) compiled.set(schema, z.compile(schema));
  return compiled.get(schema).parse(value);
}

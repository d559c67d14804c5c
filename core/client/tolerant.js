import * as z from 'zod';

const UNKNOWN = 'unknown-';

/** Whether this is an enum value that the server knows and this build does not. */
export const isUnknown = (value) => typeof value === 'string' && value.startsWith(UNKNOWN);

/** An enum value as the server spelt it, for sending it back. */
export const asSent = (value) => (isUnknown(value) ? value.slice(UNKNOWN.length) : value);

const withParts = (schema, parts) => schema.clone({ ...schema.def, ...parts });
const withInnerType = (schema) => withParts(schema, { innerType: tolerant(schema.def.innerType) });

const LOOSENERS = {
  enum: ({ options }) => z.string().transform((value) => (options.includes(value) ? value : UNKNOWN + value)),

  array: ({ element }) =>
    z.array(z.unknown()).transform((rows) =>
      rows
        .map((row) => tolerant(element).safeParse(row))
        .filter(({ success }) => success)
        .map(({ data }) => data),
    ),

  object(schema) {
    const fields = Object.entries(schema.shape).map(([name, field]) => [name, tolerant(field)]);
    return withParts(schema, { shape: Object.fromEntries(fields) });
  },

  record: ({ valueType }) => z.record(z.string(), tolerant(valueType)),
  union: ({ options }) => z.union([...options, ...options.map(tolerant)]),
  optional: withInnerType,
  nullable: withInnerType,
  default: withInnerType,
};

const loosened = new WeakMap();

/**
 * A reply's schema as a client reads it, since the server may be newer than the client. Unknown fields are dropped, an
 * unknown enum value becomes `unknown-VALUE`, and a row that cannot be read is left out of its list.
 */
export function tolerant(schema) {
  if (!loosened.has(schema)) loosened.set(schema, LOOSENERS[schema.def.type]?.(schema) ?? schema);
  return loosened.get(schema);
}

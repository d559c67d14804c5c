import * as z from 'zod';
import { LIMITS } from '../rules/limits.js';
import { toEgp, toPiastres } from '../rules/money.js';
import { parseMobile } from '../rules/typing.js';

/** The fields that schemas are built from. An issue whose message is an error code is shown as that error's text. */

export const id = z.uuid();
export const latitude = z.number().min(-90).max(90);
export const longitude = z.number().min(-180).max(180);

/** A time in a reply: ISO 8601 in UTC. Handlers may give a Date. */
export const instant = z.preprocess((value) => (value instanceof Date ? value.toISOString() : value), z.iso.datetime());

/** A time in a request, rewritten in UTC. An offset can carry a time out of the years that can be stored and sent. */
export const instantText = z.iso
  .datetime({ offset: true, abort: true, error: 'invalid_time' })
  .overwrite((value) => new Date(value).toISOString())
  .refine((utc) => /^(?!0000)\d{4}-/.test(utc), 'invalid_time');

/** The same, for a handler that wants a Date. */
export const instantInput = instantText.transform((value) => new Date(value));

/** A calendar date in a request. */
export const dateInput = z.iso
  .date({ abort: true, error: 'invalid_date' })
  .refine((date) => date >= '1900' && date < '3000', 'invalid_date');

/** Pounds in a reply, signed. */
export const egp = z.number();

/** Pounds in a request. */
export const egpInput = z
  .number()
  .min(0)
  .max(LIMITS.amountEgp)
  .refine((value) => Math.abs(toEgp(toPiastres(value)) - value) < 1e-9, 'invalid_amount');

// PostgreSQL stores neither NUL nor half of a surrogate pair.
const UNSTORABLE = /[\0\ud800-\udfff]/gu;

/** Free text, which may be empty. */
export const optionalText = (max) =>
  z
    .string()
    .overwrite((value) => value.replace(UNSTORABLE, '').trim())
    .max(max);
export const text = (max) => optionalText(max).min(1, 'required');
export const note = optionalText(LIMITS.noteLength);

/** A string that `parse` turns into its clean form, or into null where it is not valid. */
export const typed = (parse, errorCode) =>
  z
    .string()
    .max(200, errorCode)
    .transform((value, context) => {
      const clean = parse(value);
      if (clean === null) context.addIssue({ code: 'custom', message: errorCode });
      return clean;
    });

export const mobile = typed(parseMobile, 'invalid_phone');

/** A mobile, a landline, a hotline or a foreign number. The server reads it, with a library that phones do not carry. */
export const phoneText = text(200);

export const byId = z.object({ id });
export const done = z.object({ ok: z.literal(true) }).default({ ok: true });

export const pageQuery = z.object({
  cursor: z.string().max(500).optional(),
  limit: z.coerce.number().int().min(1).max(LIMITS.pageRows).default(50),
});
export const pageOf = (item) => z.object({ items: z.array(item), nextCursor: z.string().nullable() });

import { routes } from '@sekka/core/contract/app.js';
import * as z from 'zod';

const VERSION = 1;

const Entry = z.object({
  id: z.string(),
  lane: z.string(),
  route: z.enum(Object.keys(routes)),
  request: z.looseObject({}),
  photo: z.object({ name: z.string(), field: z.string(), fileKey: z.string().nullable() }).nullable(),
  meta: z.looseObject({}),
  createdAt: z.string(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
const Saved = z.object({ version: z.literal(VERSION), entries: z.array(Entry) });

function unpack(text) {
  try {
    return Saved.parse(JSON.parse(text)).entries;
  } catch {
    return null;
  }
}

/**
 * Reads one captain's entries. What is damaged, or was written by a newer app, is left as it is, and the queue moves
 * on to the next key. A storage that fails rejects instead, since what it holds may be fine.
 */
export async function openSavedEntries(storage, captainId) {
  for (let slot = 0; ; slot += 1) {
    const key = `outbox:${captainId}:${slot}`;
    const text = await storage.getItem(key);
    const entries = text === null ? [] : unpack(text);
    const write = (next) => storage.setItem(key, JSON.stringify(Saved.parse({ version: VERSION, entries: next })));
    if (entries) return { entries, write, hasUnreadable: slot > 0 };
  }
}

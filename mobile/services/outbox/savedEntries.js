import { routes } from '@sekka/core/contract/app.js';
import * as z from 'zod';

const VERSION = 1;

const QueuedRequest = z.object({
  id: z.string(),
  lane: z.string(),
  route: z.enum(Object.keys(routes)),
  request: z.looseObject({}),
  photo: z.object({ name: z.string(), field: z.string(), fileKey: z.string().nullable() }).nullable(),
  meta: z.looseObject({}),
  createdAt: z.string(),
  refusal: z.object({ code: z.string(), message: z.string() }).nullable(),
});
const Saved = z.object({ version: z.literal(VERSION), entries: z.array(z.unknown()) });

const isReadable = (row) => QueuedRequest.safeParse(row).success;

function rowsIn(text) {
  try {
    return Saved.parse(JSON.parse(text)).entries;
  } catch {
    return null;
  }
}

/**
 * Reads one captain's queued requests, and judges each alone: one that this version cannot read stays in the storage,
 * and the others are sent. A value that is damaged or has another format is left as it is, and the queue moves on to the
 * next key. A storage that fails rejects instead, since what it holds may be fine.
 */
export async function openSavedEntries(storage, captainId) {
  for (let slot = 0; ; slot += 1) {
    const key = `outbox:${captainId}:${slot}`;
    const text = await storage.getItem(key);
    const rows = text === null ? [] : rowsIn(text);
    if (!rows) continue;

    const unreadable = rows.filter((row) => !isReadable(row));
    const pack = (entries) => ({ version: VERSION, entries: [...unreadable, ...QueuedRequest.array().parse(entries)] });
    return {
      entries: rows.filter(isReadable),
      write: (entries) => storage.setItem(key, JSON.stringify(pack(entries))),
      hasUnreadable: slot > 0 || unreadable.length > 0,
    };
  }
}

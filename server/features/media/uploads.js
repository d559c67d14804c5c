import { PHOTO_QUOTA } from '@sekka/core/rules/limits.js';
import { DAY } from '@sekka/core/rules/time.js';
import { createTurns } from '@sekka/core/runtime/turns.js';
import { Refusal, storeFailed } from '../../kernel/refusal.js';
import { fingerprint, randomToken } from '../../kernel/secrets.js';
import { cleanPhoto, inspectPhoto } from './cleanPhoto.js';
import { photoQueries } from './queries.js';

const UNCLAIMED_MS = 7 * DAY;

/** Gives `upload(captainId, bytes, idempotencyKey)`. A captain's uploads take turns, so nobody waits behind a flood. */
export function createUploads({ db, clock, fileStore, secrets }) {
  const queries = photoQueries(db);
  const inTurn = createTurns();
  const underWay = new Map();

  /** The row comes first, so that no file exists which erasure would not find. A repeat writes the same row and file. */
  async function store(captainId, key, bytes) {
    const facts = await inspectPhoto(bytes);
    const now = clock.now().getTime();
    const times = { createdAt: new Date(now), deleteAfter: new Date(now + UNCLAIMED_MS), since: new Date(now - DAY) };
    if (!(await queries.reserve({ key, captainId, bytes: bytes.length, ...times }))) {
      throw new Refusal('too_many_photos', { retryAfterSeconds: 600 });
    }

    const photo = await cleanPhoto(bytes, facts);
    if (photo.length > bytes.length) await queries.update({ key }, { bytes: photo.length });
    await fileStore.put(key, photo, 'image/jpeg').catch(async (error) => {
      // A fault of ours does not count against the captain's quota.
      await queries.update({ key }, { bytes: 0 });
      storeFailed(error);
    });
    return { fileKey: key };
  }

  function count(captainId, change) {
    const total = (underWay.get(captainId) ?? 0) + change;
    if (total) underWay.set(captainId, total);
    else underWay.delete(captainId);
  }

  return async (captainId, bytes, idempotencyKey = randomToken()) => {
    if (underWay.get(captainId) >= PHOTO_QUOTA.atOnce) throw new Refusal('rate_limited', { retryAfterSeconds: 5 });
    const hash = secrets.keyedHash(captainId, idempotencyKey, fingerprint(bytes));
    const key = `${Buffer.from(hash, 'base64url').toString('hex', 0, 16)}.jpg`;
    count(captainId, 1);
    return inTurn(captainId, () => store(captainId, key, bytes)).finally(() => count(captainId, -1));
  };
}

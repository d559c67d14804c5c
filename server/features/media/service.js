import { DAY } from '@sekka/core/rules/time.js';
import { Refusal, found, storeFailed } from '../../kernel/refusal.js';
import { photoQueries } from './queries.js';

const DELETE_BATCH = 200;

export function createMediaService({ db, clock, eachApart, events, fileStore, settings, audit }) {
  const queries = photoQueries(db);
  const usualEnd = () => new Date(clock.now().getTime() + settings.current().photoDays * DAY);
  const contentOf = async ({ key }) => ({ content: await fileStore.read(key).catch(storeFailed) });

  /** A photo is gone from the moment it is due, whenever the sweep gets to its file. */
  async function findKept(where) {
    const photo = found(await queries.find(where));
    return found((!photo.deleteAfter || photo.deleteAfter > clock.now()) && photo);
  }

  async function deleteExpired(now) {
    const keys = await queries.expiredKeys(now, DELETE_BATCH);
    return queries.delete(await eachApart(keys, (key) => fileStore.remove(key)));
  }

  /** If the file store fails now, the next sweep deletes them. */
  async function discard(where) {
    await queries.update(where, { deleteAfter: clock.now() });
    db.afterCommit(async () => {
      while (await deleteExpired(clock.now()));
    });
  }

  events.on('captain.erasing', ({ captain }) => discard({ captainId: captain.id }));

  return {
    deleteExpired,
    discard: (key) => discard({ key }),

    /** Binds a captain's photo to its one use, such as `pickup:<order id>`. A document is kept until it is discarded. */
    async claim({ key, captainId, usedFor, document = false }) {
      if (await queries.claim({ key, captainId }, { usedFor, deleteAfter: document ? null : usualEnd() })) return;
      throw new Refusal((await queries.find({ key, captainId })) ? 'photo_already_used' : 'unknown_photo');
    },

    readOwn: async (captainId, key) => contentOf(await findKept({ key, captainId })),

    async readAsStaff(staffId, key) {
      const photo = await findKept({ key });
      if (!photo.deleteAfter) {
        const details = { document: photo.usedFor };
        await audit.record({
          staffId,
          action: 'viewDocument',
          subjectId: photo.captainId,
          captainId: photo.captainId,
          details,
        });
      }
      return contentOf(photo);
    },
  };
}

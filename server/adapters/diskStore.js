import { randomUUID } from 'node:crypto';
import { mkdir, open, readdir, rename, rm, stat, writeFile } from 'node:fs/promises';
import path from 'node:path';
import pLimit from 'p-limit';
import { within } from '../kernel/within.js';

// Node does file work, name lookups, compression and images on the same four threads, so a stuck disk may hold only two.
const THREADS = 2;
const MOST_WAITING = 500;
const TIMEOUT_MS = 20_000;

const unlessGone = (error) => (error.code === 'ENOENT' ? null : Promise.reject(error));

/** Files under `directory`, spread over folders by the first two characters of their key. */
export function createDiskStore(directory) {
  const pathOf = (key) => path.join(directory, key.slice(0, 2), key);
  const limit = pLimit(THREADS);

  async function onDisk(work) {
    if (limit.pendingCount >= MOST_WAITING) throw new Error('The disk is not keeping up');
    return within(TIMEOUT_MS, 'The disk did not answer', limit(work));
  }

  async function write(file, bytes) {
    const partial = `${file}.${randomUUID()}.partial`;
    await mkdir(path.dirname(file), { recursive: true, mode: 0o700 });
    try {
      await writeFile(partial, bytes, { mode: 0o600, flush: true });
      await rename(partial, file);
    } catch (error) {
      await rm(partial, { force: true });
      throw error;
    }
  }

  return {
    put: (key, bytes) => onDisk(() => write(pathOf(key), bytes)),
    /** A stream of the file, or of bytes `start` to `end` inclusive. */
    read: async (key, range) => (await onDisk(() => open(pathOf(key)))).createReadStream(range),
    remove: (key) => onDisk(() => rm(pathOf(key), { force: true })),
    /** Gives nothing for a file that is gone. */
    writtenAt: async (key) => (await onDisk(() => stat(pathOf(key))).catch(unlessGone))?.mtime,

    /** Every key, with those of files that a crash left half written, which end in `.partial`. */
    async *keys() {
      for (const folder of await onDisk(() => readdir(directory, { withFileTypes: true }))) {
        if (folder.isDirectory() && folder.name.length === 2)
          yield* await onDisk(() => readdir(path.join(directory, folder.name)));
      }
    },
  };
}

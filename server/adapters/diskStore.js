import { randomUUID } from 'node:crypto';
import { mkdir, open, rename, rm, writeFile } from 'node:fs/promises';
import path from 'node:path';

/** Files under `directory`, spread over folders by the first two characters of their key. */
export function createDiskStore(directory) {
  const pathOf = (key) => path.join(directory, key.slice(0, 2), key);

  return {
    async put(key, bytes) {
      const partial = `${pathOf(key)}.${randomUUID()}.partial`;
      await mkdir(path.dirname(partial), { recursive: true, mode: 0o700 });
      await writeFile(partial, bytes, { mode: 0o600, flush: true });
      await rename(partial, pathOf(key));
    },
    /** A stream of the file, or of bytes `start` to `end` inclusive. */
    read: async (key, range) => (await open(pathOf(key))).createReadStream(range),
    remove: (key) => rm(pathOf(key), { force: true }),
  };
}

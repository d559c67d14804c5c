import { randomUUID } from 'node:crypto';
import { createReadStream } from 'node:fs';
import { readdir, stat } from 'node:fs/promises';
import parseRange from 'range-parser';
import { Refusal, found, storeFailed } from '../../kernel/refusal.js';
import { lessonQueries } from './queries.js';

const BUILT_IN = new URL('videos/', import.meta.url);
// A video's address changes with its content.
const CACHED = { 'Cache-Control': 'public, max-age=31536000, immutable', 'Accept-Ranges': 'bytes' };

/** The whole file, or the one range that a player asks for. */
async function answerWith({ bytes, read }, rangeHeader = '') {
  const ranges = parseRange(bytes, rangeHeader, { combine: true });
  if (ranges === -1) return { status: 416, headers: { 'Content-Range': `bytes */${bytes}` } };
  if (ranges.length !== 1) return { content: await read(), headers: { ...CACHED, 'Content-Length': bytes } };
  const [{ start, end }] = ranges;
  const headers = { ...CACHED, 'Content-Length': end - start + 1, 'Content-Range': `bytes ${start}-${end}/${bytes}` };
  return { status: 206, headers, content: await read({ start, end }) };
}

/** The videos that come with the server, named `<lesson>.<language>.mp4`, and those that operations uploads. */
export function createVideos({ db, fileStore }) {
  const lessons = lessonQueries(db);
  const builtIn = new Map();
  const addressOf = (folder, { key, bytes }) => `/training/${folder}/${key}?v=${bytes}`;

  async function uploaded(key) {
    const uploads = (await lessons.all()).flatMap((lesson) => Object.values(lesson.uploads));
    const { bytes } = found(uploads.find((upload) => upload.key === key));
    return { bytes, read: (range) => fileStore.read(key, range).catch(storeFailed) };
  }

  return {
    async findBuiltIn() {
      for (const key of await readdir(BUILT_IN)) {
        const file = new URL(key, BUILT_IN);
        builtIn.set(key, { key, bytes: (await stat(file)).size, read: (range) => createReadStream(file, range) });
      }
    },

    of(lesson, language) {
      const upload = lesson.uploads[language];
      const named = (ending) => builtIn.get(`${lesson.builtIn}.${language}.${ending}`);
      const [video, poster] = upload ? [upload] : [named('mp4'), named('jpg')];
      if (!video) return null;
      const posterUrl = poster ? addressOf('posters', poster) : null;
      return { url: addressOf('videos', video), posterUrl, bytes: video.bytes };
    },

    async store(file) {
      // An MP4 opens with its `ftyp` box. QuickTime and HEIF share the box, and name themselves in it.
      if (!/^ftyp(?!qt|hei|mif|avif|M4A)/.test(file.toString('latin1', 4, 12))) throw new Refusal('not_a_video');
      const key = `${randomUUID()}.mp4`;
      await fileStore.put(key, file, 'video/mp4').catch(storeFailed);
      return { key, bytes: file.length };
    },

    discard: ({ key }) => db.afterCommit(() => fileStore.remove(key)),
    sendVideo: async (key, range) => answerWith(builtIn.get(key) ?? (await uploaded(key)), range),
    sendPoster: (key) => answerWith(found(builtIn.get(key))),
  };
}

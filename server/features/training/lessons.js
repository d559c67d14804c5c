import { Refusal, found } from '../../kernel/refusal.js';
import { lessonQueries, progressQueries, questionQueries } from './queries.js';

const NOT_STARTED = { positionSeconds: 0, watched: false };

export function createLessons({ db, events }, videos) {
  const lessons = lessonQueries(db);
  const questions = questionQueries(db);
  const progress = progressQueries(db);

  const present = (lesson) => ({ ...lesson, videoAr: videos.of(lesson, 'ar'), videoEn: videos.of(lesson, 'en') });
  const all = async () => (await lessons.all()).map(present);
  const withLock = (id, work) => db.transaction(async () => work(found(await lessons.lock(id))));

  events.on('captain.erasing', ({ captain }) => progress.deleteAll(captain.id));

  return {
    all,
    withLock,
    create: async (lesson) => present(await lessons.insert(lesson)),
    update: async (id, changes) => present(found(await lessons.update(id, changes))),
    saveProgress: async (captainId, lessonId, place) => found(await progress.save({ captainId, lessonId, ...place })),

    async withProgressOf(captainId) {
      const places = new Map((await progress.of(captainId)).map((place) => [place.lessonId, place]));
      return (await all()).map((lesson) => ({ ...lesson, ...(places.get(lesson.id) ?? NOT_STARTED) }));
    },

    async setVideo(id, language, file) {
      const upload = await videos.store(file);
      const replace = async ({ uploads }) => {
        if (uploads[language]) videos.discard(uploads[language]);
        return present(await lessons.update(id, { uploads: { ...uploads, [language]: upload } }));
      };
      return withLock(id, replace).catch((error) => {
        if (error instanceof Refusal) videos.discard(upload);
        throw error;
      });
    },

    delete: (id) =>
      withLock(id, async ({ uploads, titleAr }) => {
        if (await questions.anyOn(id)) throw new Refusal('lesson_has_questions');
        await lessons.delete(id);
        Object.values(uploads).forEach(videos.discard);
        return { titleAr };
      }),
  };
}

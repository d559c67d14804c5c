import { createLessons } from './lessons.js';
import { createQuiz } from './quiz.js';
import { createVideos } from './videos.js';

export const needs = ['db', 'events', 'fileStore', 'captains'];

export function create(services) {
  const videos = createVideos(services);
  const lessons = createLessons(services, videos);
  const quiz = createQuiz(services, lessons);

  return {
    start: videos.findBuiltIn,
    routes: {
      getTraining: async ({ caller }) => ({
        lessons: await lessons.withProgressOf(caller.id),
        quiz: await quiz.current(),
      }),
      saveLessonProgress: ({ caller, params, body }) => lessons.saveProgress(caller.id, params.id, body),
      getTrainingVideo: ({ params, headers }) => videos.sendVideo(params.fileKey, headers.range),
      getTrainingPoster: ({ params }) => videos.sendPoster(params.fileKey),
      submitQuiz: ({ caller, body }) => quiz.grade(caller.id, body),

      opsGetTraining: async () => ({ lessons: await lessons.all(), questions: (await quiz.current()).questions }),
      opsCreateLesson: ({ body }) => lessons.create(body),
      opsUpdateLesson: ({ params, body }) => lessons.update(params.id, body),
      async opsDeleteLesson({ params, note }) {
        note({ subjectName: (await lessons.delete(params.id)).titleAr });
      },
      opsUploadLessonVideo: ({ params, file }) => lessons.setVideo(params.id, params.language, file),
      opsUpdateQuestion: ({ params, body }) => quiz.updateQuestion(params.id, body),
    },
  };
}

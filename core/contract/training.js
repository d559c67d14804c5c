import * as z from 'zod';
import { byId, id } from './fields.js';
import { fileKey } from './media.js';

/** The addresses are paths on this server. */
export const Video = z.object({ url: z.string(), posterUrl: z.string().nullable(), bytes: z.int() });

export const Lesson = z.object({
  id,
  titleAr: z.string(),
  titleEn: z.string(),
  /** What the lesson teaches, one point a line. */
  textAr: z.string(),
  textEn: z.string(),
  videoAr: Video.nullable(),
  videoEn: Video.nullable(),
});

const Wording = z.object({ textAr: z.string(), textEn: z.string() });
export const Question = Wording.extend({ id, options: z.array(Wording) });

const Progress = z.object({ positionSeconds: z.int().min(0).max(86_400), watched: z.boolean() });

export const routes = {
  getTraining: {
    method: 'get',
    path: '/training',
    auth: 'captain',
    summary: "The lessons with the captain's progress, and the quiz without its answers",
    response: z.object({
      lessons: z.array(Lesson.extend(Progress.shape)),
      quiz: z.object({ version: z.int(), passMark: z.int(), questions: z.array(Question) }),
    }),
  },
  saveLessonProgress: {
    method: 'put',
    path: '/training/lessons/:id/progress',
    auth: 'captain',
    summary: 'Keep the place in a video. A lesson that was watched stays watched',
    params: byId,
    body: Progress,
    response: Progress,
  },
  submitQuiz: {
    method: 'post',
    path: '/training/quiz',
    auth: 'captain',
    summary: "Grade the quiz. A `choice` is the place of an option, from 0; `version` is the quiz's",
    body: z.object({
      version: z.int().optional(),
      answers: z.array(z.object({ questionId: id, choice: z.int().min(0) })).max(100),
    }),
    response: z.object({
      passed: z.boolean(),
      correct: z.int(),
      total: z.int(),
      rewatch: z.array(z.object({ lessonId: id, missed: z.int() })),
    }),
  },
  getTrainingVideo: {
    method: 'get',
    path: '/training/videos/:fileKey',
    auth: 'open',
    summary: "A lesson's video, or the part that a Range header asks for",
    params: z.object({ fileKey }),
    produces: 'video/mp4',
  },
  getTrainingPoster: {
    method: 'get',
    path: '/training/posters/:fileKey',
    auth: 'open',
    summary: "The still picture of a lesson's video",
    params: z.object({ fileKey }),
    produces: 'image/jpeg',
  },
};

export const errors = {
  quiz_incomplete: { status: 400, en: 'Answer every question.', ar: 'جاوب على كل الأسئلة.' },
  quiz_changed: {
    status: 409,
    en: 'The questions changed a moment ago. Answer the new ones.',
    ar: 'الأسئلة لسه متغيّرة حالًا. جاوب على الجديدة.',
  },
};

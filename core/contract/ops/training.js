import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { LANGUAGES } from '../enums.js';
import { byId, done, id, text } from '../fields.js';
import { Lesson, Question } from '../training.js';

const QuestionWithAnswer = Question.extend({ lessonId: id, answer: z.int() });

export const LessonInput = z.object({ titleAr: text(80), titleEn: text(80), textAr: text(2000), textEn: text(2000) });

export const OPTIONS = { fewest: 2, most: 5 };
const wording = z.object({ textAr: text(300), textEn: text(300) });
export const QuestionInput = wording
  .extend({ lessonId: id, options: z.array(wording).min(OPTIONS.fewest).max(OPTIONS.most), answer: z.int() })
  .refine(({ options, answer }) => answer in options, { message: 'answer_not_an_option', path: ['answer'] });

const admin = { auth: 'staff', roles: [] };
const oneLesson = { ...admin, path: '/ops/lessons/:id', params: byId };

export const routes = {
  opsGetTraining: {
    ...admin,
    method: 'get',
    path: '/ops/training',
    summary: 'The lessons, and the ten questions with their answers',
    response: z.object({ lessons: z.array(Lesson), questions: z.array(QuestionWithAnswer) }),
  },
  opsCreateLesson: {
    ...admin,
    method: 'post',
    path: '/ops/lessons',
    summary: 'Add a lesson at the end of the course',
    status: 201,
    body: LessonInput,
    response: Lesson,
  },
  opsUpdateLesson: { ...oneLesson, method: 'put', summary: 'Reword a lesson', body: LessonInput, response: Lesson },
  opsDeleteLesson: { ...oneLesson, method: 'delete', summary: 'Delete a lesson and its videos', response: done },
  opsUploadLessonVideo: {
    ...admin,
    method: 'put',
    path: '/ops/lessons/:id/videos/:language',
    summary: "Replace a lesson's video in one language with the MP4 in the multipart field `file`",
    params: byId.extend({ language: z.enum(LANGUAGES) }),
    uploadBytes: LIMITS.videoBytes,
    slow: true,
    response: Lesson,
  },
  opsUpdateQuestion: {
    ...admin,
    method: 'put',
    path: '/ops/questions/:id',
    summary: 'Rewrite one of the ten questions',
    params: byId,
    body: QuestionInput,
    response: QuestionWithAnswer,
  },
};

export const errors = {
  answer_not_an_option: { status: 400, en: 'Mark the right answer.', ar: 'علّم على الإجابة الصح.' },
  not_a_video: {
    status: 415,
    en: 'That file is not an MP4 video. Save it as MP4 (H.264).',
    ar: 'الملف ده مش فيديو MP4. احفظه بصيغة MP4 (H.264).',
  },
  lesson_has_questions: {
    status: 409,
    en: 'Quiz questions point to this lesson. Point them to another first.',
    ar: 'فيه أسئلة في الاختبار مربوطة بالدرس ده. اربطها بدرس تاني الأول.',
  },
};

import assert from 'node:assert/strict';
import { randomBytes } from 'node:crypto';
import { after, test } from 'node:test';
import { samplePhoto } from '../../../test/support/photos.js';
import { quizAnswers } from '../../../test/support/quiz.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { ops } = server;

const newTrainee = () => server.newCaptain({ trainingPassed: false });
const score = async (captain, right) => captain.api.submitQuiz({ body: { answers: await quizAnswers(server, right) } });
const download = (url, range) => fetch(server.url + url, { headers: range && { range } });
const anMp4 = () => Buffer.concat([Buffer.from('\0\0\0\x18ftypisom'), randomBytes(988)]);

test('7 of 10 fails and points to a lesson, 8 of 10 passes, and a pass is kept', async () => {
  const captain = await newTrainee();
  const { lessons, quiz } = await captain.api.getTraining();
  assert.deepEqual([lessons.length, quiz.questions.length, quiz.passMark], [3, 10, 8]);

  const failed = await score(captain, 7);
  assert.deepEqual([failed.passed, failed.correct], [false, 7]);
  assert.deepEqual(failed.rewatch, [{ lessonId: lessons[2].id, missed: 3 }]);
  await assert.rejects(captain.goOnline(), { code: 'training_required' });

  assert.equal((await score(captain, 8)).passed, true);
  assert.equal((await score(captain, 0)).passed, false);
  await captain.goOnline();
});

test('the answers never reach the phone, and one answer sent ten times counts once', async () => {
  const captain = await newTrainee();
  const headers = { authorization: `Bearer ${captain.tokens.accessToken}` };
  const { quiz } = await (await fetch(`${server.url}/training`, { headers })).json();
  for (const question of quiz.questions) {
    assert.deepEqual(Object.keys(question).sort(), ['id', 'options', 'textAr', 'textEn']);
  }
  const answers = Array(10).fill((await quizAnswers(server, 10))[0]);
  await assert.rejects(captain.api.submitQuiz({ body: { answers } }), { code: 'quiz_incomplete' });
});

test('answers to questions that were since rewritten are not graded', async () => {
  const captain = await newTrainee();
  const body = { version: (await captain.api.getTraining()).quiz.version, answers: await quizAnswers(server, 10) };
  const [question] = (await ops.opsGetTraining()).questions;
  const rewrite = (changes) => ops.opsUpdateQuestion({ params: question, body: { ...question, ...changes } });
  await assert.rejects(rewrite({ answer: 3 }), { code: 'answer_not_an_option' });
  await rewrite({ options: question.options.toReversed() });
  await assert.rejects(captain.api.submitQuiz({ body }), { code: 'quiz_changed' });
});

test("a captain's place in a video is kept, and a watched lesson stays watched", async () => {
  const [captain, other] = [await newTrainee(), await newTrainee()];
  const firstLesson = async ({ api }) => (await api.getTraining()).lessons[0];
  const params = await firstLesson(captain);
  await captain.api.saveLessonProgress({ params, body: { positionSeconds: 0, watched: true } });
  await captain.api.saveLessonProgress({ params, body: { positionSeconds: 12, watched: false } });
  assert.deepEqual(await firstLesson(captain), { ...params, positionSeconds: 12, watched: true });
  assert.deepEqual(await firstLesson(other), params);
});

test('an uploaded video is served whole and by range, until it is replaced', async () => {
  const body = { titleAr: 'الأمان', titleEn: 'Safety', textAr: 'البس الخوذة', textEn: 'Wear a helmet' };
  const { id } = await ops.opsCreateLesson({ body });
  const upload = (file) => ops.opsUploadLessonVideo({ params: { id, language: 'ar' }, file });
  await assert.rejects(upload(await samplePhoto()), { status: 415, code: 'not_a_video' });
  const file = anMp4();
  const { videoAr, videoEn } = await upload(file);
  assert.deepEqual([videoAr.bytes, videoEn], [1000, null]);

  for (const [range, status, header, bytes] of [
    [undefined, 200, null, file],
    ['bytes=0-1', 206, 'bytes 0-1/1000', file.subarray(0, 2)],
    ['bytes=900-', 206, 'bytes 900-999/1000', file.subarray(900)],
    ['bytes=-10', 206, 'bytes 990-999/1000', file.subarray(990)],
    ['bytes=1000-', 416, 'bytes */1000', Buffer.alloc(0)],
  ]) {
    const reply = await download(videoAr.url, range);
    const got = [reply.status, reply.headers.get('content-range'), Buffer.from(await reply.arrayBuffer())];
    assert.deepEqual(got, [status, header, bytes]);
  }

  await upload(anMp4());
  assert.equal((await download(videoAr.url)).status, 404);
  await ops.opsDeleteLesson({ params: { id } });
  const { lessons } = await ops.opsGetTraining();
  assert.equal(lessons.length, 3);
  await assert.rejects(ops.opsDeleteLesson({ params: lessons[0] }), { code: 'lesson_has_questions' });
});

test('each built-in lesson has, in both languages, a poster and an H.264 video under 1 MB', async () => {
  const { lessons } = await ops.opsGetTraining();
  for (const { url, posterUrl } of lessons.flatMap(({ videoAr, videoEn }) => [videoAr, videoEn])) {
    const video = Buffer.from(await (await download(url)).arrayBuffer());
    assert.ok(video.length < 1_000_000 && video.includes('avc1'), url);
    assert.ok(video.indexOf('moov') < video.indexOf('mdat'), `${url} plays before it has all arrived`);
    assert.equal((await (await download(posterUrl)).blob()).type, 'image/jpeg');
  }
});

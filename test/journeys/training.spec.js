import { expect, test } from '../browser/fixtures.js';
import { openTraining } from '../browser/signingUp.js';

test('a video recovers from a failed load, resumes where it was left, and ends as watched', async ({
  server,
  open,
}) => {
  const captain = await server.newCaptain({ trainingPassed: false });
  const firstLesson = async () => (await captain.api.getTraining()).lessons[0];
  await captain.api.saveLessonProgress({ params: await firstLesson(), body: { positionSeconds: 15, watched: false } });
  const app = await open({ as: captain });
  await app.page.route('**/training/videos/**', (request) => request.abort());
  await openTraining(app);
  await app.button('training:watch', { number: 1 }).click();
  await expect(app.text('training:noVideo.title')).toBeVisible();

  await app.page.unrouteAll();
  await app.button('retry').click();
  await expect.poll(async () => (await firstLesson()).positionSeconds).toBeGreaterThan(15);
  const video = app.page.locator('video');
  expect(await video.evaluate(({ played }) => played.start(0))).toBeCloseTo(15, 0);

  await video.evaluate((element) => (element.currentTime = element.duration - 0.3));
  await expect.poll(async () => (await firstLesson()).watched).toBe(true);
  await app.button('back').click();
  await expect(app.button('training:watch', { number: 2 })).toBeVisible();
});

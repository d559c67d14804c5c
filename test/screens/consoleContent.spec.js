import { fileURLToPath } from 'node:url';
import { wordingOf } from '../browser/signingUp.js';
import { expect, test, walk } from '../browser/walk.js';

const A_VIDEO = fileURLToPath(new URL('../../server/features/training/videos/offers.ar.mp4', import.meta.url));

const fieldIn = (desk, language, key, values) => desk.field(`form.in${language}`, { label: desk.t(key, values) });

walk(() => {
  test('an admin adds a lesson with a video, and rewrites a question', async ({ server, openConsole, shot }) => {
    const desk = await openConsole({ as: 'admin', path: 'training' });
    await expect(desk.heading('training:quiz.title')).toBeVisible();
    await shot('training');

    await desk.button('training:lesson.add').click();
    for (const language of ['Arabic', 'English']) {
      await fieldIn(desk, language, 'training:lesson.title').fill('Safety');
      await fieldIn(desk, language, 'training:lesson.points').fill('Wear a helmet.');
    }
    await desk.button('save').click();
    const choosing = desk.page.waitForEvent('filechooser');
    await desk
      .within(desk.page.getByRole('region', { name: 'Safety' }))
      .button('training:video.ar')
      .click();
    await (await choosing).setFiles(A_VIDEO);
    await expect(desk.text('training:video.done')).toBeVisible();
    await shot('training-quiz');

    const course = () => server.ops.opsGetTraining();
    const [before] = (await course()).questions;
    await desk.shown(wordingOf(desk, before)).click();
    await shot('training-question');
    await desk.button('training:question.remove', { label: desk.t('training:question.option', { number: 1 }) }).click();
    await desk.button('save').click();
    await expect.poll(async () => (await course()).questions[0].options).toHaveLength(2);
    const [after] = (await course()).questions;
    expect(after.options[after.answer]).toEqual(before.options[before.answer]);
  });

  test('an admin publishes new terms', async ({ server, openConsole, shot }) => {
    const desk = await openConsole({ as: 'admin', path: 'terms' });
    await expect(desk.text('terms:current')).toBeVisible();
    await shot('terms');
    await desk.button('terms:publish.open').click();
    await shot('terms-new');
    await fieldIn(desk, 'English', 'terms:text').fill('# Pay\n<b>Weekly</b>');
    await desk.button('terms:publish.action').click();
    await expect(desk.text('terms:publish.done')).toBeVisible();
    await expect(desk.shown('<b>Weekly</b>')).toBeVisible();
    expect((await server.api.getTerms()).version).toBe(2);
  });
});

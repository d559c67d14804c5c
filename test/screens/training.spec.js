import { answerQuiz, openQuiz, openTraining } from '../browser/signingUp.js';
import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('training and the quiz', async ({ server, open, shot }) => {
    const app = await open({ as: await server.newCaptain({ trainingPassed: false }) });
    await openTraining(app);
    await expect(app.button('training:watch', { number: 1 })).toBeVisible();
    await shot('lessons');

    await app.button('training:watch', { number: 1 }).click();
    await expect(app.button('training:nextLesson')).toBeVisible();
    await expect(app.page.locator('video')).toBeInViewport({ ratio: 1 });
    await shot('lesson');
    await app.button('back').click();

    await openQuiz(app);
    await answerQuiz(app, server, { right: 5, to: 6 });
    await app.page.getByRole('radio').nth(1).click();
    await shot('question');
    await answerQuiz(app, server, { right: 5, from: 6 });
    await expect(app.text('training:missed', { count: 4 })).toBeVisible();
    await shot('not-passed');

    await app.page.getByRole('button', { name: app.t('training:missed', { count: 4 }) }).click();
    await app.button('training:quiz.start').click();
    await answerQuiz(app, server, { right: 10 });
    await expect(app.text('training:passed.title')).toBeVisible();
    await shot('passed');
  });
});

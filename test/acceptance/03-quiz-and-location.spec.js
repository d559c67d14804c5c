import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { answerQuiz, openQuiz, openTraining } from '../browser/signingUp.js';

inBothLanguages(() => {
  test('3. 8 of 10 enables the toggle, and with location denied the captain stays offline', async ({
    server,
    open,
  }) => {
    const captain = await server.newCaptain({ trainingPassed: false });
    const phone = { permissions: { location: 'undetermined' }, answers: { location: 'denied' } };
    const app = await open({ as: captain, phone });
    await expect(app.button('home:goOnline')).toBeDisabled();

    await openTraining(app);
    await openQuiz(app);
    await answerQuiz(app, server, { right: 8 });
    await expect(app.text('training:outOf', { number: 8, total: 10 })).toBeVisible();
    await app.button('training:passed.action').click();

    await app.button('home:goOnline').click();
    await expect(app.text('permissions:location.why')).toBeVisible();
    await app.button('continue').click();
    await expect(app.text('permissions:location.refused')).toBeVisible();
    await expect(app.button('openSettings')).toBeVisible();
    await app.button('notNow').click();

    await expect(app.button('home:goOnline')).toBeEnabled();
    expect((await captain.api.getMe()).availability).toBe('offline');
    expect((await app.phone.get()).sharingLocation).toBe(false);
  });
});

import { expect, inBothLanguages, test } from '../browser/fixtures.js';

inBothLanguages(() => {
  test('2. an approved captain who has not passed training sees the banner, and the toggle is disabled', async ({
    server,
    open,
  }) => {
    const app = await open({ as: await server.newCaptain({ trainingPassed: false }) });

    await expect(app.tab('shell:tabs.Home')).toHaveAttribute('aria-selected', 'true');
    await expect(app.text('home:training.title')).toBeVisible();
    await expect(app.button('home:goOnline')).toBeDisabled();
  });
});

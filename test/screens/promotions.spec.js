import { seedPromotions } from '../../dev/backend/seeds/promotions.js';
import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('promotions, on the phone and in the console', async ({ server, open, openConsole, shot }) => {
    await seedPromotions(server.services);
    const app = await open({ as: await server.newCaptain() });
    await app.button('promotions:next').scrollIntoViewIfNeeded();
    await shot('carousel');
    await app.text('promotions:details').click();
    await expect(app.button('promotions:open.shifts')).toBeVisible();
    await shot('details');

    const desk = await openConsole({ as: 'support', path: 'promotions' });
    await expect(desk.text('promotions:stage.running')).toHaveCount(3);
    await shot('console');
    await desk.button('edit').first().click();
    await expect(desk.dialog().button('save')).toBeVisible();
    await shot('console-form');
  });
});

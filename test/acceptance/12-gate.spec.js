import { expect, inBothLanguages, test } from '../browser/fixtures.js';

const STORE = 'https://store.sekka.test/captain';

test.use({ serverOptions: { startAt: '2027-03-10T10:00:00Z' } });

inBothLanguages(() => {
  test('12. maintenance shows its screen with the return time', async ({ server, open }) => {
    await server.ops.opsUpdateSettings({ body: { maintenance: true, maintenanceUntil: '2027-03-10T12:30:00Z' } });
    const app = await open({ timezoneId: 'America/New_York' });

    await expect(app.text('shell:maintenance.title')).toBeVisible();
    await expect(app.shown(/\b2:30/)).toBeVisible();
    await expect(app.field('auth:phone.number')).toBeHidden();

    await server.ops.opsUpdateSettings({ body: { maintenance: false } });
    await app.button('retry').click();
    await expect(app.field('auth:phone.number')).toBeVisible();
  });

  test('12. a minimum version above the installed one shows a blocking update alert', async ({ server, open }) => {
    const body = { minVersion: '1.10.0', latestVersion: '1.10.0', androidStoreUrl: STORE };
    await server.ops.opsUpdateSettings({ body });
    const app = await open({ as: await server.newCaptain(), phone: { appVersion: '1.9.0' } });

    await app.button('shell:update.now').click();
    await app.page.keyboard.press('Escape');
    await app.page.mouse.click(5, 5);

    expect((await app.phone.get()).opened).toEqual([STORE]);
    await app.button('retry').click();
    await expect(app.text('shell:update.requiredTitle')).toBeVisible();
    await expect(app.page.getByRole('button')).toHaveCount(2);
  });
});

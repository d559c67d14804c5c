import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('the phone check', async ({ server, open, shot }) => {
    const phone = { permissions: { notifications: 'denied' }, batteryOptimised: true, hasPowerManager: true };
    const app = await open({ as: await server.newCaptain(), phone });
    await expect(app.text('phoneCheck:open')).toBeVisible();
    await shot('home');

    await app.text('phoneCheck:open').click();
    await expect(app.text('phoneCheck:toMend', { count: 3 })).toBeVisible();
    await shot('problems');

    for (const name of ['notifications', 'battery', 'powerManager'])
      await app.button(`phoneCheck:${name}.action`).click();
    await expect(app.text('phoneCheck:ready')).toBeVisible();
    await app.button('phoneCheck:test.ring').click();
    await expect(app.button('phoneCheck:test.stop')).toBeVisible();
    await shot('ringing');
  });

  test('the versions in use', async ({ server, openConsole, shot }) => {
    for (const version of ['1.1.0', '1.1.0', '1.1.0', '']) {
      await (await server.newCaptain()).api.getMe({ headers: { 'x-app-version': version } });
    }
    const { page, t } = await openConsole({ as: 'admin', path: 'settings' });
    await page.getByLabel(t('settings:fields.minVersion.label')).fill('1.1.0');
    await expect(page.getByText(t('appVersions:captains', { version: '1.1.0', count: 3 }))).toBeVisible();
    await expect(page.getByText(t('appVersions:blocked', { count: 1 }))).toBeVisible();
    await shot('versions');
  });
});

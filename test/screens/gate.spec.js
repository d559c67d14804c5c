import { HOUR } from '@sekka/core/rules/time.js';
import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('the gate', async ({ server, open, shot }) => {
    const app = await open({ phone: { network: false } });
    await expect(app.text('noNetwork.title')).toBeVisible();
    await shot('no-network');
    await app.phone.set({ network: true });

    async function configure(body, title) {
      await server.ops.opsUpdateSettings({ body });
      await app.leaveAndReturn();
      await expect(app.text(title)).toBeVisible();
    }

    await configure(
      { latestVersion: '9.0.0', androidStoreUrl: 'https://store.sekka.test' },
      'shell:update.availableTitle',
    );
    await shot('update-available');
    await app.button('notNow').click();

    await configure({ minVersion: '9.0.0' }, 'shell:update.requiredTitle');
    await app.button('retry').click();
    await expect(app.text('shell:update.stillRequired')).toBeVisible();
    await shot('update-required');

    const maintenanceUntil = new Date(server.now().getTime() + 2 * HOUR).toISOString();
    await configure({ maintenance: true, maintenanceUntil }, 'shell:maintenance.title');
    await shot('maintenance');
  });
});

import { MINUTE } from '@sekka/core/rules/time.js';
import { LONG_ORDER, openOnline, tapSteps } from '../browser/delivering.js';
import { expect, test, walk } from '../browser/walk.js';
import { postOrder } from '../support/orders.js';

walk(() => {
  test('offer', async ({ server, open, shot }) => {
    await server.ops.opsUpdateSettings({ body: { offerSeconds: 300 } });
    const { app } = await openOnline({ server, open });
    const times = { readyAt: server.now(), deliverBy: new Date(+server.now() + 40 * MINUTE) };
    await postOrder(server, times);
    await expect(app.button('offer:accept')).toBeVisible();
    await shot('new');

    await app.button('offer:decline').click();
    await postOrder(server, { ...LONG_ORDER, ...times });
    await expect(app.shown(LONG_ORDER.storeName)).toBeVisible();
    await shot('long');
    await app.phone.set({ network: false });
    await app.button('offer:accept').click();
    await expect(app.text('offer:noSignal')).toBeVisible();
    await shot('long-with-no-signal');

    await app.phone.set({ network: true });
    await app.button('offer:accept').click();
    await tapSteps(app, 'at_store', 'picked_up', 'at_customer');
    await shot('long-at-the-door');
  });
});

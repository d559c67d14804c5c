import { buttonWith } from '../browser/supporting.js';
import { expect, test, walk } from '../browser/walk.js';
import { acceptedOrder, cancelOrder } from '../support/orders.js';
import { agentWrites } from '../support/tickets.js';

walk((language) => {
  test('the inbox', async ({ server, open, shot }) => {
    const captain = await server.newCaptain();
    await captain.api.updateMe({ body: { language } });
    const cancelled = await cancelOrder(server, await acceptedOrder(server, captain));
    await captain.api.acknowledgeOrder({ params: cancelled, body: { news: 'cancelled' } });
    await captain.api.readNotifications();
    await captain.api.setPayoutMethod({ body: { kind: 'instapay', handle: 'ahmed@instapay' } });
    await agentWrites(server, captain, '?');

    const app = await open({ as: captain });
    await buttonWith(app, 'inbox:title').click();
    await expect(app.text('inbox:new').first()).toBeVisible();
    await expect(app.text('inbox:support.wrote')).toBeVisible();
    await shot('list');

    const fresh = await open({ as: await server.newCaptain() });
    await fresh.button('inbox:title').click();
    await expect(fresh.text('inbox:empty.title')).toBeVisible();
    await shot('empty');
  });
});

import { troubledOrder } from '../browser/troubledOrder.js';
import { expect, test, walk } from '../browser/walk.js';
import { cancelOrder, postOrder } from '../support/orders.js';

walk(() => {
  test("an order's evidence, the filtered list and the form that changes an order", async ({
    server,
    openConsole,
    shot,
  }) => {
    const order = await troubledOrder(server);
    await cancelOrder(server, await postOrder(server), 'customer_changed_mind');
    const heavy = await postOrder(server, { weightKg: 150, deliveryCode: '4821' });
    const desk = await openConsole({ as: server.ops, path: 'orders?from=2027-03-01' });
    await expect(desk.text('orders:whyCancelled')).toBeVisible();
    await shot('list');

    await desk.page.setViewportSize({ width: 1280, height: 2200 });
    await desk.shown(order.externalId).click();
    await expect(desk.page.getByAltText(desk.t('orders:evidence.photos.drop'))).toBeVisible();
    await shot('evidence');

    await desk.page.setViewportSize({ width: 1280, height: 1400 });
    await desk.page.goto(`/console/orders/${heavy.id}/change`);
    await expect(desk.text('orders:tooHeavy.title')).toBeVisible();
    await shot('change');
  });
});

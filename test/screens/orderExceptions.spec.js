import { MINUTE } from '@sekka/core/rules/time.js';
import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { expectTask, openDelivery, openOnline, tapSteps } from '../browser/delivering.js';
import { expect, test, walk } from '../browser/walk.js';
import { cancelOrder, postOrder } from '../support/orders.js';

const ORDER = { externalId: 'A-1042', customerName: 'منى سعيد', deliveryCode: '4827' };

walk(() => {
  test('a long wait, a change, a code and the receipt', async ({ server, open, clock, shot }) => {
    await server.ops.opsUpdateSettings({ body: { waitPayEgpPerMinute: 0.5 } });
    const times = { readyAt: server.now(), deliverBy: new Date(+server.now() + 45 * MINUTE) };
    const phone = { position: HOME_POSITION };
    const { app, captain, order } = await openDelivery({ server, open, phone }, 'at_store', { ...ORDER, ...times });
    await shot('at-store');
    await app.button('delivery:handBack.open').click();
    await shot('hand-back');
    await app.button('close').click();
    await app.button('delivery:storeWait.notReady').click();
    await clock.advance(17 * 60);
    await expect(app.text('delivery:storeWait.pay')).toBeVisible();
    await shot('long-wait');

    await tapSteps(app, 'picked_up');
    await expect(app.text('outbox:state.confirmed')).toHaveCount(2);
    const change = { dropAddress: '8 شارع الطيران، الدور 5', dropLat: 30.08, earningEgp: 55, cashToCollectEgp: 265 };
    await server.platform.platformChangeOrder({ params: order, body: change });
    await expect(app.text('delivery:revision.title')).toBeVisible();
    await shot('changed');
    await app.button('delivery:revision.action').click();

    await tapSteps(app, 'at_customer');
    await app.button('delivery:next.delivered').click();
    await app.field('delivery:code.label').fill('1111');
    await app.button('delivery:confirm.delivered.action').click();
    await expect(app.button('delivery:code.skip')).toBeVisible();
    await shot('wrong-code');
    await app.button('delivery:code.skip').click();
    await expect(app.text('delivery:pay.closed')).toBeVisible();

    await server.platform.platformTip({ params: order, body: { amountEgp: 15 } });
    const correction = { type: 'earning', amountEgp: 12, note: 'فرق مسافة', orderId: order.id };
    await server.ops.opsPostCorrection({ params: { id: captain.id }, body: correction });
    await app.button('done').click();
    await app.tab('shell:tabs.Account').click();
    await app.text('trips:title').click();
    await app.text('trips:outcome.delivered').click();
    for (const kind of ['waiting', 'tip', 'correctionUp'])
      await expect(app.text(`wallet:rows.${kind}.title`)).toBeVisible();
    await expect(app.shown(correction.note)).toBeVisible();
    await shot('receipt');
    const photo = app.page.waitForResponse('**/media/*');
    await app.button('trips:photos.delivered').click();
    expect((await photo).status()).toBe(200);
    await shot('photo');
  });

  test('news of a cancellation', async ({ server, open, shot }) => {
    const { app, order } = await openDelivery({ server, open }, 'at_store', ORDER);
    await postOrder(server);
    await cancelOrder(server, order, 'customer_changed_mind');
    await expect(app.button('offer:accept')).toBeVisible();
    await shot('news-on-offer');
    await app.button('offer:accept').click();
    await expect(app.button('delivery:gotIt')).toBeVisible();
    await shot('news');
  });

  test('two captains on one order', async ({ server, open, shot }) => {
    const first = await openDelivery({ server, open }, 'at_store');
    const { app } = await openOnline({ server, open });
    await first.app.phone.set({ network: false });
    await tapSteps(first.app, 'picked_up');
    await server.ops.opsReleaseOrder({ params: first.order, body: {} });
    await app.button('offer:accept').click();
    await expectTask(app, 'accepted');
    await first.app.phone.set({ network: true });
    await app.button('delivery:gotIt').click();
    await shot('hold');
    await expect(first.app.text('delivery:advice.yoursAgain.title')).toBeVisible();
    await first.app.button('delivery:gotIt').click();
    await tapSteps(first.app, 'at_customer', 'delivered');
    await expect(first.app.text('delivery:outcome.inReview')).toBeVisible();
    await shot('in-review', first.app.page);
  });
});

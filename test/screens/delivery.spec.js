import { expectTask, openDelivery, tapSteps } from '../browser/delivering.js';
import { expect, test, walk } from '../browser/walk.js';
import { cancelOrder } from '../support/orders.js';

const ORDER = {
  externalId: 'A-1042',
  dropNote: 'جنب صيدلية النور، البوابة التانية، شقة 12',
  cashToCollectEgp: 235,
  items: [
    { name: 'كشري كبير', qty: 2 },
    { name: 'رز بلبن', qty: 3 },
  ],
};

walk(() => {
  test('a delivery', async ({ server, open, shot }) => {
    const { app } = await openDelivery({ server, open }, 'accepted', ORDER);
    await shot('to-store');
    await tapSteps(app, 'at_store');
    await app.page.getByRole('checkbox').first().click();
    await shot('at-store');
    await tapSteps(app, 'picked_up');
    await expect(app.text('outbox:state.confirmed')).toHaveCount(2);
    await shot('to-customer');
    await app.button('back').click();
    await expect(app.button('delivery:resume')).toBeVisible();
    await shot('on-home');
    await app.button('delivery:resume').click();
    await tapSteps(app, 'at_customer');
    await shot('at-the-door');
    await app.button('delivery:next.delivered').click();
    await app.page.getByRole('radio', { name: '300' }).click();
    await expect(app.text('delivery:change.due')).toBeVisible();
    await shot('cash');
    await app.button('delivery:confirm.delivered.action').click();
    await expect(app.text('delivery:pay.closed')).toBeVisible();
    await shot('paid');
  });

  test('a return with no signal', async ({ server, open, clock, shot }) => {
    const { app } = await openDelivery({ server, open }, 'no_answer_wait', ORDER);
    await clock.advance(200);
    await app.button('delivery:contact.callCustomer').click();
    await expect(app.text('delivery:wait.calls', { made: 1, needed: 2 })).toBeVisible();
    await shot('no-answer');
    await clock.advance(400);
    await expect(app.text('delivery:wait.over')).toBeVisible();
    await app.button('delivery:contact.callCustomer').click();
    await app.button('delivery:wait.return').click();
    await app.button('delivery:wait.confirm.action').click();
    await expectTask(app, 'returning');
    await app.phone.set({ network: false });
    await shot('returning');
    await app.button('delivery:next.returned').click();
    await app.field('delivery:confirm.returned.amount').fill('150');
    await app.field('delivery:confirm.why').fill('المحل معندوش فكة');
    await shot('other-amount');
    await app.button('delivery:confirm.returned.action').click();
    await expect(app.text('delivery:pay.uploading')).toBeVisible();
    await shot('waiting-to-upload');
  });

  test('a refusal and a cancellation', async ({ server, open, shot }) => {
    const { app, order } = await openDelivery({ server, open }, 'at_store', ORDER);
    await app.page.route('**/steps', (route) => route.continue({ postData: { status: 'picked_up', fileKey: 'gone' } }));
    await tapSteps(app, 'picked_up');
    await expect(app.button('outbox:retake')).toBeVisible();
    await shot('refused');
    await app.page.unrouteAll();
    await cancelOrder(server, order, 'العميل لغى الطلب');
    await app.button('delivery:gotIt').click();
    await app.button('outbox:retake').click();
    await expect(app.text('outbox:state.confirmed')).toBeVisible();
    await shot('take-back');
  });

  test('a cancellation at the store', async ({ server, open, shot }) => {
    const { app, order } = await openDelivery({ server, open }, 'at_store', ORDER);
    await cancelOrder(server, order, 'customer_changed_mind');
    await expect(app.text('delivery:advice.leave')).toBeVisible();
    await shot('cancelled');
  });
});

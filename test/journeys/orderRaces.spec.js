import { numberFormats } from '@sekka/core/format/numbers.js';
import { expectTask, openDelivery, openOnline, PAID_ONCE, tapSteps } from '../browser/delivering.js';
import { expect, test } from '../browser/fixtures.js';
import { cancelOrder, currentOffer, ledgerOf, offerOf, postOrder } from '../support/orders.js';

const { money } = numberFormats('ar');
const onPlatform = (server, params) => server.platform.platformGetOrder({ params });

test('an order delivered with no signal and released meanwhile is paid once, and its offer is withdrawn', async ({
  server,
  open,
}) => {
  const { app, captain, order } = await openDelivery({ server, open });
  const other = await (await server.newCaptain()).goOnline();
  await app.phone.set({ network: false });
  await tapSteps(app, 'at_store', 'picked_up', 'at_customer', 'delivered');
  await server.ops.opsReleaseOrder({ params: order, body: {} });
  await offerOf(other, order);

  await app.phone.set({ network: true });
  await expect(app.text('delivery:pay.closed')).toBeVisible();
  await expect(app.text('delivery:outcome.delivered')).toBeVisible();
  expect(await onPlatform(server, order)).toMatchObject({ status: 'delivered', captainId: captain.id });
  expect(await currentOffer(server, other)).toBeNull();
  expect([await ledgerOf(server, captain), await ledgerOf(server, other)]).toEqual([PAID_ONCE, []]);
});

test('if a second captain had accepted it, they are told not to pay, and the first sees the settlement', async ({
  server,
  open,
}) => {
  const first = await openDelivery({ server, open });
  await first.app.phone.set({ network: false });
  await tapSteps(first.app, 'at_store', 'picked_up', 'at_customer', 'delivered');
  const second = await openOnline({ server, open });
  await server.ops.opsReleaseOrder({ params: first.order, body: {} });
  await second.app.button('offer:accept').click();
  await expect(second.app.text('delivery:cash.pay')).toBeVisible();

  await first.app.phone.set({ network: true });
  await second.app.button('delivery:gotIt').click();
  await expectTask(second.app, 'hold');
  await expect(second.app.text('delivery:cash.pay')).toBeHidden();
  await expect.poll(first.onServer).toMatchObject({ cashConfirmedEgp: 250 });
  await expect(first.app.text('delivery:outcome.inReview')).toBeVisible();

  await server.ops.opsSettleOrder({ params: first.order, body: { captainId: first.captain.id, stage: 'delivered' } });
  await expect(first.app.text('delivery:pay.closed')).toBeVisible();
  await expect(first.app.shown(money(-14, { signed: true }))).toBeVisible();
  await expect(second.app.text('delivery:advice.leave')).toBeVisible();
  expect([await ledgerOf(server, first.captain), await ledgerOf(server, second.captain)]).toEqual([PAID_ONCE, []]);
});

test('an order cancelled while its pickup photo is on a slow line is taken back, for a full pay', async ({
  server,
  open,
}) => {
  const { app, captain, order, onServer } = await openDelivery({ server, open }, 'at_store');
  const stalledUpload = new Promise((resolve) => void app.page.route('**/media', resolve, { times: 1 }));
  await tapSteps(app, 'picked_up');
  const upload = await stalledUpload;
  await cancelOrder(server, order);

  await app.button('delivery:gotIt').click();
  await expectTask(app, 'returning');
  await expect(app.text('delivery:cash.refund')).toBeVisible();
  expect(await onServer()).toMatchObject({ status: 'cancelled', returnDue: false });

  await upload.continue();
  await expect.poll(onServer).toMatchObject({ returnDue: true, news: null });
  await tapSteps(app, 'returned');
  await expect(app.text('delivery:pay.closed')).toBeVisible();
  await expect(app.text('delivery:outcome.returned')).toBeVisible();
  await expect(app.shown(money(36, { signed: true })).first()).toBeVisible();
  expect(await captain.api.getWallet()).toMatchObject({ balanceEgp: 36 });
});

test('an order handed over with no signal and then cancelled closes as delivered, with its cash', async ({
  server,
  open,
}) => {
  const { app, captain, order } = await openDelivery({ server, open }, 'picked_up');
  await app.phone.set({ network: false });
  await tapSteps(app, 'at_customer', 'delivered');
  await cancelOrder(server, order);

  const stalledUpload = new Promise((resolve) => void app.page.route('**/media', resolve, { times: 1 }));
  await app.phone.set({ network: true });
  await expect.poll(app.phone.get).toMatchObject({ order: { status: 'returning' } });
  await expect(app.text('delivery:pay.uploading')).toBeVisible();
  await expect(app.button('delivery:gotIt')).toBeHidden();

  await (await stalledUpload).continue();
  await expect(app.text('delivery:pay.closed')).toBeVisible();
  expect(await onPlatform(server, order)).toMatchObject({ status: 'delivered', cashConfirmedEgp: 250 });
  expect(await ledgerOf(server, captain)).toEqual(PAID_ONCE);
});

test('the money line of a cancellation outlasts the next offer, its acceptance and a restart', async ({
  server,
  open,
}) => {
  const { app, order, onServer } = await openDelivery({ server, open }, 'at_store');
  const moneyLine = app.shown(app.t('delivery:advice.getCashBack', { amount: money(200) })).last();
  await postOrder(server);
  await cancelOrder(server, order);
  await expect(app.button('offer:accept')).toBeVisible();
  await expect(moneyLine).toBeInViewport();

  await app.button('offer:accept').click();
  await expect(app.button('delivery:gotIt')).toBeVisible();
  await app.restart();
  await expect(app.page.getByRole('dialog').filter({ has: moneyLine })).toContainText(order.externalId);
  await app.button('delivery:gotIt').click();
  await expectTask(app, 'accepted');
  await expect.poll(onServer).toMatchObject({ news: null });
});

import { errorMessage } from '@sekka/core/contract/index.js';
import { reasonInWords } from '@sekka/core/format/reasons.js';
import { expect, test } from '../browser/fixtures.js';
import { troubledOrder } from '../browser/troubledOrder.js';
import { acceptedOrder, cancelOrder, ledgerOf, postOrder, stepTo, takeStep } from '../support/orders.js';

async function fill(desk, typed) {
  for (const [name, text] of Object.entries(typed)) await desk.field(`orders:fields.${name}`).fill(text);
}

test('the form warns of an order that nobody can carry, and does not claim to create a cancelled one again', async ({
  server,
  openConsole,
}) => {
  const order = await cancelOrder(server, await postOrder(server));
  const { externalId, storeName, dropAddress, customerPhone } = order;
  const desk = await openConsole({ as: 'support', path: 'orders/new' });
  const submit = () => desk.button('orders:create.submit').click();
  await desk.field('orders:create.storePin').fill(`${order.storeLat}, ${order.storeLng}`);
  await desk.field('orders:create.dropPin').fill('31.3454, 30.0686');
  await fill(desk, { externalId, storeName, dropAddress, customerPhone, earningEgp: '40', weightKg: '150' });
  await expect(desk.text('orders:tooHeavy.title')).toBeVisible();
  await fill(desk, { weightKg: '1.5', customerName: 'نيفين', deliveryCode: '٤٨٢١', readyAt: '1/3/2027 14:30' });
  await expect(desk.text('orders:tooHeavy.title')).toBeHidden();
  await submit();
  await expect(desk.field('orders:fields.distanceKm')).toHaveAttribute('aria-invalid', 'true');

  await desk.field('orders:create.dropPin').fill('30.0686, 31.3454');
  await submit();
  await expect(desk.shown(errorMessage('order_was_cancelled', 'ar'))).toBeVisible();
  await expect(desk.text('orders:create.done')).toBeHidden();
  await fill(desk, { externalId: '' });
  await submit();
  await expect(desk.text('orders:create.done')).toBeVisible();
  const [created] = (await server.platform.platformListOrders({ query: { status: 'offered' } })).items;
  expect(created).toMatchObject({ customerName: 'نيفين', readyAt: '2027-03-01T12:30:00.000Z' });
});

test("support corrects an address and raises the pay, without undoing the platform's change", async ({
  server,
  openConsole,
}) => {
  const captain = await server.newCaptain();
  const order = await stepTo(captain, await acceptedOrder(server, captain, { deliveryCode: '4821' }), 'picked_up');
  const desk = await openConsole({ as: 'admin', path: `orders/${order.id}` });
  await desk.button('orders:change.title').click();
  await expect(desk.field('orders:fields.cashToStoreEgp')).toBeDisabled();
  await server.platform.platformChangeOrder({ params: order, body: { cashToCollectEgp: 270 } });
  await desk.field('orders:create.dropPin').fill('30.07, 31.36');
  await fill(desk, { dropAddress: '7 شارع الطيران', earningEgp: '30' });
  await desk.button('orders:change.submit').click();
  await expect(desk.shown(errorMessage('pay_cannot_fall', 'ar', { earningEgp: 40 }))).toBeVisible();
  await fill(desk, { earningEgp: '55' });
  await desk.button('orders:change.submit').click();

  await expect(desk.page.locator('del', { hasText: order.dropAddress })).toBeVisible();
  const now = { dropAddress: '7 شارع الطيران', dropLat: 30.07, earningEgp: 55, cashToCollectEgp: 270, needsCode: true };
  expect((await captain.api.getState()).order).toMatchObject(now);
  expect((await captain.api.getState()).order.distanceKm).toBeGreaterThan(order.distanceKm);
  await desk.goTo('audit');
  await expect(desk.row(desk.t('audit:did.opsChangeOrder')).scope).toContainText(desk.t('orders:fields.dropAddress'));
});

test('a flag leads to its order and its evidence, and a search is not run again as orders change', async ({
  server,
  openConsole,
}) => {
  const order = await troubledOrder(server);
  const cancelled = await cancelOrder(server, await postOrder(server), 'customer_changed_mind');
  const desk = await openConsole({ as: 'support', path: 'orders?status=cancelled&from=2027-03-01&to=2027-03-01' });
  await expect(desk.row(cancelled.externalId).scope).toContainText(reasonInWords('customer_changed_mind', 'ar'));
  await expect(desk.row(cancelled.externalId).scope).toContainText(server.homeArea.nameAr);
  await expect(desk.shown(order.externalId)).toBeHidden();

  const searches = [];
  desk.page.on('request', (request) => /\/ops\/orders\?.*q=/.test(request.url()) && searches.push(request));
  await desk.field('status').selectOption('');
  await desk.field('orders:filters.flag').selectOption('wrong_code');
  await expect(desk.page).toHaveURL(/flag=wrong_code/);
  await desk.field('orders:search').fill('نيفين');
  await expect.poll(() => searches.length).toBe(1);
  await postOrder(server);
  await desk.page.waitForTimeout(1000);
  expect(searches).toHaveLength(1);

  await desk.shown(order.externalId).click();
  const evidence = desk.panel('orders:evidence.title');
  await expect(evidence.scope.getByAltText(desk.t('orders:evidence.photos.drop'))).toBeVisible();
  await expect(evidence.text('orders:evidence.codes.wrong')).toBeVisible();
  await expect(evidence.text('orders:meters', { meters: 33 })).toBeVisible();
  await expect(evidence.scope).toContainText(desk.t('orders:flagReasons.wrong_code', { tries: 1 }));
  await expect(desk.panel('orders:trip.earlier').text('orders:handBackReasons.not_ready')).toBeVisible();

  const finance = await openConsole({ as: 'finance', path: `orders/${order.id}` });
  await expect(finance.panel('captain').scope.getByRole('button')).toBeVisible();
  await expect(finance.button('orders:act.settle.title')).toBeHidden();
});

test('support sees that a store is not ready, and pays a wait that no position bears out', async ({
  server,
  openConsole,
}) => {
  await server.ops.opsUpdateSettings({ body: { waitPayEgpPerMinute: 0.5 } });
  const captain = await server.newCaptain();
  const order = await acceptedOrder(server, captain);
  await captain.moveTo({ lat: order.dropLat, lng: order.dropLng });
  const atStore = await takeStep(captain, order, 'at_store');
  await captain.api.sayNotReady({ params: order, body: {} });
  await server.advance(20 * 60);
  const desk = await openConsole({ as: 'support', path: `orders/${order.id}` });
  await expect(desk.text('orders:flags.notReady')).toBeVisible();

  await stepTo(captain, atStore, 'delivered');
  await desk.panel('captain').scope.getByRole('button', { name: /5/ }).click();
  await desk.button('confirm').click();
  await expect(desk.text('orders:timeline.wait_paid')).toBeVisible();
  expect(await ledgerOf(server, captain)).toContainEqual(['bonus', 5]);
});

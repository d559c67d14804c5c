import { errorMessage } from '@sekka/core/contract/index.js';
import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { busyArea } from '../browser/busyArea.js';
import { expect, test } from '../browser/fixtures.js';
import { acceptedOrder, cancelOrder, currentOffer, ledgerOf, postOrder, stepTo, takeStep } from '../support/orders.js';

async function act(desk, action) {
  await desk.button(`orders:act.${action}.title`).click();
  await desk.dialog().button(`orders:act.${action}.title`).click();
  await expect(desk.dialog().scope).toBeHidden();
}

test('the board follows orders live, with an emergency first and then what is stuck', async ({
  server,
  openConsole,
}) => {
  const { rider, stuck, onTheRoad } = await busyArea(server);
  const desk = await openConsole({ as: 'support' });
  const expectOrder = (...orders) =>
    expect(desk.page.locator('main button:has(time)')).toContainText(orders.map(({ storeName }) => storeName));
  await expectOrder(stuck, onTheRoad);
  const fresh = await postOrder(server, { storeName: 'Bakery', weightKg: 400 });
  await expectOrder(stuck, onTheRoad, fresh);

  await rider.api.raiseEmergency({ body: {} });
  await expectOrder(onTheRoad, stuck, fresh);
  await desk.goTo('captains');
  const bar = desk.within(desk.page.getByRole('alert').filter({ hasText: rider.name }));
  await expect(desk.page).toHaveTitle(new RegExp(desk.t('alerts:kinds.emergency.title')));
  await desk.button('captains:partner.title').click();
  await bar.link('alerts:respond').click();

  await desk.panel('alerts:kinds.emergency.title').button('alerts:resolve').click();
  await desk.button('confirm').click();
  await expect(bar.scope).toBeHidden();
});

test('an order is made from a click on the outline and a pasted link', async ({ server, openConsole }) => {
  const desk = await openConsole({ as: 'support' });
  await desk.button('orders:create.title').click();
  await desk.page
    .getByRole('img', { name: desk.t('orders:create.pins') })
    .filter({ has: desk.page.locator('path[d]') })
    .click();
  await desk.field('orders:create.dropPin').fill('https://maps.google.com/?q=30.07%2C31.35');
  const typed = { storeName: 'فول وطعمية', dropAddress: '9 شارع الطيران', customerPhone: '123', earningEgp: '٣٥٫٥' };
  for (const [name, text] of Object.entries(typed)) await desk.field(`orders:fields.${name}`).fill(text);
  await desk.field('orders:create.item').fill('ساندويتش');
  await desk.button('orders:create.addItem').click();
  await desk.button('orders:create.submit').click();
  await expect(desk.shown(errorMessage('invalid_phone', 'ar'))).toBeVisible();
  await expect(desk.field('orders:fields.customerPhone')).toBeFocused();

  await desk.field('orders:fields.customerPhone').fill('٠١١ ١٢٣٤ ٥٦٧٨');
  const captain = await (await server.newCaptain()).goOnline();
  await desk.button('orders:create.submit').click();
  await expect(desk.panel('orders:offers.title').shown(captain.name)).toBeVisible();
  const { order } = await currentOffer(server, captain);
  expect(order).toMatchObject({
    earningEgp: 35.5,
    dropLat: 30.07,
    dropLng: 31.35,
    items: [{ name: 'ساندويتش', qty: 1 }],
  });
  expect(kmBetween(storeOf(order), HOME_POSITION)).toBeLessThan(0.1);
  expect(order.distanceKm).toBeCloseTo(1.8, 0);
});

test('an order is released and cancelled, and another is sent back to the store', async ({ server, openConsole }) => {
  const captain = await server.newCaptain();
  const first = await acceptedOrder(server, captain);
  const desk = await openConsole({ as: 'support', path: `orders/${first.id}` });
  await act(desk, 'release');
  await expect(desk.text('orders:timeline.steps.released')).toBeVisible();
  await act(desk, 'cancel');
  await expect(desk.text('orderStatus.cancelled')).toBeVisible();

  const second = await acceptedOrder(server, captain);
  await desk.link('back').click();
  await desk.field('orders:search').fill(second.externalId);
  await desk.shown(second.externalId).click();
  await stepTo(captain, second, 'picked_up');
  await act(desk, 'return');
  expect((await captain.api.getState()).order.status).toBe('returning');
  await desk.link('back').click();
  await expect(desk.field('orders:search')).toHaveValue(second.externalId);
  await expect(desk.page.locator('tbody tr')).toHaveCount(1);
});

test('a captain whose steps came after a cancellation is paid for how far they got', async ({
  server,
  openConsole,
}) => {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 0 } });
  const captain = await server.newCaptain();
  const order = await acceptedOrder(server, captain);
  await cancelOrder(server, order);
  await takeStep(captain, order, 'at_store');

  const desk = await openConsole({ as: 'support', path: `orders/${order.id}` });
  await expect(desk.text('orders:underReview')).toBeVisible();
  await desk.button('orders:act.settle.title').click();
  await desk.field('orders:act.settle.stages.at_store').check();
  await desk.button('orders:act.settle.submit').click();
  await expect(desk.text('orders:underReview')).toBeHidden();
  expect(await ledgerOf(server, captain)).toEqual([['earning', 20]]);
});

test('markup in a name, an address or a message shows as text', async ({ server, openConsole }) => {
  const markup = (word) => `<img src=x onerror=alert(1)><marquee>${word}</marquee> $t(save) {{name}}`;
  const captain = await server.newCaptain({ name: markup('name') });
  const order = await acceptedOrder(server, captain, { storeName: markup('store'), dropAddress: markup('address') });
  const ticket = await captain.api.createReport({
    body: { category: 'other', note: markup('message'), orderId: order.id },
  });
  await server.ops.opsSuspendCaptain({ params: { id: captain.id }, body: { reason: markup('reason') } });

  const desk = await openConsole({ as: 'admin' });
  const expected = {
    board: ['store', 'name'],
    [`orders/${order.id}`]: ['store', 'address', 'name'],
    [`captains/${captain.id}`]: ['name', 'reason'],
    [`support?ticket=${ticket.id}`]: ['message', 'address', 'name'],
    audit: ['reason', 'name'],
  };
  for (const [path, words] of Object.entries(expected)) {
    await desk.page.goto(`/console/${path}`);
    for (const word of words) await expect(desk.shown(markup(word)).filter({ visible: true }).first()).toBeVisible();
    await expect(desk.page.locator('marquee, img[src=x]')).toHaveCount(0);
  }
});

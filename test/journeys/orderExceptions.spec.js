import { numberFormats } from '@sekka/core/format/numbers.js';
import { HOUR } from '@sekka/core/rules/time.js';
import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { LONG_ORDER, openDelivery, openOnline, tapSteps } from '../browser/delivering.js';
import { expect, test } from '../browser/fixtures.js';
import { becomePhone, SIZES } from '../browser/openApp.js';
import { settle } from '../browser/screenChecks.js';
import { ledgerOf, postOrder } from '../support/orders.js';
import { bookedShift } from '../support/shifts.js';

const { money, kg } = numberFormats('ar');
const size = 'compact';

/** Each is whole in the window, and not under the pinned button, with no scrolling. */
async function expectInView(...parts) {
  for (const part of parts) await expect(part.first()).toBeInViewport({ ratio: 0.99 });
}

test('a long wait at the store is clocked, reported and paid', async ({ server, open, clock }) => {
  await server.ops.opsUpdateSettings({ body: { waitPayEgpPerMinute: 0.5 } });
  const phone = { position: HOME_POSITION };
  const { app, captain, order, onServer } = await openDelivery({ server, open, size, phone }, 'accepted', {
    customerName: 'منى سعيد',
  });
  await tapSteps(app, 'at_store');
  const timer = app.page.getByRole('timer');
  await expectInView(app.shown(order.externalId), app.shown('منى سعيد'), timer, app.button('delivery:handBack.open'));
  await app.button('delivery:storeWait.notReady').click();
  await expect.poll(onServer).toMatchObject({ notReadyAt: expect.any(String) });

  await clock.advance(24 * 60);
  await expect(timer).toContainText(/24:\d\d/);
  await expectInView(app.shown(money(7, { signed: true })));
  await app.button('delivery:handBack.open').click();
  await expectInView(app.text('delivery:handBack.pays', { amount: money(18) }));
  await app.button('close').click();

  await tapSteps(app, 'picked_up', 'at_customer', 'delivered');
  await expect(app.shown(money(43, { signed: true }))).toBeVisible();
  expect(await ledgerOf(server, captain)).toContainEqual(['bonus', 7]);
});

test('an order handed back after a long wait, with no signal, pays what the sheet said', async ({
  server,
  open,
  clock,
}) => {
  const phone = { position: HOME_POSITION };
  const { app, captain, order } = await openDelivery({ server, open, size, phone }, 'at_store');
  await clock.advance(16 * 60);
  await expect(app.page.getByRole('timer')).toContainText(/16:\d\d/);
  await app.phone.set({ network: false });
  await app.button('delivery:handBack.open').click();
  await expect(app.text('delivery:handBack.pays', { amount: money(18) })).toBeVisible();
  await app.radio('delivery:handBack.reasons.not_ready').click();
  await app.button('delivery:handBack.action').click();
  await expect(app.text('delivery:pay.handingBack')).toBeVisible();

  await app.phone.set({ network: true });
  await expect(app.text('delivery:pay.closed')).toBeVisible();
  expect(await captain.api.getWallet()).toMatchObject({ balanceEgp: 18 });
  expect(await server.platform.platformGetOrder({ params: order })).toMatchObject({ status: 'offered' });

  await app.button('done').click();
  await app.tab('shell:tabs.Account').click();
  await app.text('trips:title').click();
  await expect(app.text('trips:outcome.handedBack')).toBeVisible();
});

test('a decline that would cost the guarantee is asked about, and outlasts a signal drop', async ({ server, open }) => {
  const { app, captain } = await openOnline({ server, open, size });
  const booking = await bookedShift(server, captain, { start: server.now(), maxPassedOffers: 0 });
  await captain.api.checkIn({ params: booking });
  const order = await postOrder(server);
  await expect(app.text('shifts:passing.forGood', { amount: money(booking.shift.guaranteedMinEgp) })).toBeVisible();

  await app.phone.set({ network: false });
  await app.button('offer:decline').click();
  await app.button('shifts:passing.yes').click();
  await app.phone.set({ network: true });
  await expect.poll(() => server.db('offers').where({ orderId: order.id }).pluck('response')).toEqual(['declined']);
  await expect(app.button('offer:accept')).toBeHidden();
});

test('a wrong address is corrected on the way, with its pin and its pay', async ({ server, open }) => {
  const { app, captain, order } = await openDelivery({ server, open, size }, 'picked_up');
  const body = {
    dropAddress: '8 شارع الطيران، الدور 5',
    dropLat: 30.09,
    dropLng: 31.37,
    distanceKm: 6.4,
    earningEgp: 60,
  };
  await server.platform.platformChangeOrder({ params: order, body });
  await expectInView(...[order.dropAddress, body.dropAddress, money(36), money(54)].map(app.shown));
  await app.button('delivery:navigate').click();
  await expect.poll(async () => JSON.stringify((await app.phone.get()).opened)).toContain('30.09,31.37');

  await app.restart();
  await app.button('delivery:revision.action').click();
  await expect(app.shown(order.dropAddress)).toBeHidden();
  await tapSteps(app, 'at_customer', 'delivered');
  await expect(app.text('delivery:pay.closed')).toBeVisible();
  expect(await ledgerOf(server, captain)).toContainEqual(['earning', 60]);
  expect((await server.ops.opsGetOrder({ params: order })).flags).not.toContain('old_revision');
});

test.describe('the delivery code', () => {
  async function atTheDoor(world) {
    const { app, onServer } = await openDelivery({ ...world, size }, 'at_customer', { deliveryCode: '4827' });
    await app.button('delivery:next.delivered').click();
    async function enter(code) {
      await app.field('delivery:code.label').fill(code);
      await app.button('delivery:confirm.delivered.action').click();
    }
    return { app, onServer, enter };
  }

  test('is refused at the door when it is wrong, and closes the order when it is right', async ({ server, open }) => {
    const { app, onServer, enter } = await atTheDoor({ server, open });
    const fields = ['code.label', 'confirm.delivered.amount'].map((key) => app.field(`delivery:${key}`));
    await expectInView(...fields, app.page.getByRole('radio', { name: '300' }));
    await enter('1111');
    await expect(app.text('delivery:code.wrong', { count: 4 })).toBeVisible();
    await enter('٤٨٢٧');
    await expect.poll(onServer).toMatchObject({ status: 'delivered', codeResult: 'matched' });
  });

  test('does not hide the question about missing cash under the button', async ({ server, open }) => {
    const { app, enter } = await atTheDoor({ server, open });
    await app.field('delivery:confirm.delivered.amount').fill('230');
    await enter('4827');
    await expectInView(app.field('delivery:confirm.why'));
  });

  test('never holds a delivery back', async ({ server, open }) => {
    const { app, onServer, enter } = await atTheDoor({ server, open });
    await enter('1111');
    await app.button('delivery:code.skip').click();
    await expect.poll(onServer).toMatchObject({ status: 'delivered', codeResult: 'wrong' });
  });

  test('is checked later when there is no signal', async ({ server, open }) => {
    const { app, onServer, enter } = await atTheDoor({ server, open });
    await app.phone.set({ network: false });
    await expect(app.text('delivery:code.noSignal')).toBeVisible();
    await enter('4827');
    await expect(app.text('delivery:pay.uploading')).toBeVisible();
    await app.phone.set({ network: true });
    await expect.poll(onServer).toMatchObject({ status: 'delivered', codeResult: 'matched' });
  });
});

test('the offer and the door need no scrolling on a phone of any size', async ({ server, open }) => {
  const { app } = await openOnline({ server, open });
  async function expectOnEveryPhone(...parts) {
    for (const phone of Object.keys(SIZES)) {
      await becomePhone(app.page, phone);
      await settle(app.page);
      await expectInView(...parts);
    }
  }

  const times = { readyAt: server.now(), deliverBy: new Date(+server.now() + HOUR) };
  const order = await postOrder(server, { ...LONG_ORDER, ...times });
  const cash = app.shown(money(order.cashToCollectEgp));
  const onTheOffer = [money(order.netEarningEgp), order.storeName, order.dropAddress, money(12345), kg(order.weightKg)];
  await expectOnEveryPhone(...onTheOffer.map(app.shown), cash);

  await app.button('offer:accept').click();
  await tapSteps(app, 'at_store', 'picked_up', 'at_customer');
  const contacts = ['callCustomer', 'whatsApp'].map((way) => app.button(`delivery:contact.${way}`));
  await expectOnEveryPhone(...contacts, cash, app.button('delivery:noAnswer'), app.button('delivery:reportProblem'));
  await app.phone.set({ network: false });
  await expectOnEveryPhone(app.text('shell:noInternet'), ...contacts, cash);
  await app.button('delivery:noAnswer').click();
  await expectOnEveryPhone(app.page.getByRole('timer'), ...contacts, cash);
});

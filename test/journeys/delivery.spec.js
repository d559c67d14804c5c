import { numberFormats } from '@sekka/core/format/numbers.js';
import { expectTask, openDelivery, openOnline, PAID_ONCE, tapSteps } from '../browser/delivering.js';
import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { photoNumber } from '../browser/photoNumber.js';
import { ledgerOf, postOrder } from '../support/orders.js';

inBothLanguages((language) => {
  test("a captain's first delivery takes at most 8 taps from the offer to the pay", async ({ server, open }) => {
    const signed = (egp) => numberFormats(language).money(egp, { signed: true });
    const { app, captain } = await openOnline({ server, open });
    await app.phone.set({ permissions: { camera: 'undetermined' } });
    await app.page.evaluate(() => {
      window.taps = 0;
      document.addEventListener('click', () => (window.taps += 1), { capture: true });
    });

    await postOrder(server);
    await app.button('offer:accept').click();
    await tapSteps(app, 'at_store');
    await app.button('delivery:next.picked_up').click();
    await app.button('continue').click();
    await tapSteps(app, 'at_customer', 'delivered');
    await expect(app.text('delivery:pay.closed')).toBeVisible();
    await expect(app.shown(signed(36)).first()).toBeVisible();
    await expect(app.shown(signed(-14))).toBeVisible();
    // Six, and one more the first time for the camera's explanation.
    expect(await app.page.evaluate(() => window.taps)).toBe(7);
    expect(await ledgerOf(server, captain)).toEqual(PAID_ONCE);

    await app.button('done').click();
    await app.tab('shell:tabs.Wallet').click();
    for (const egp of [40, -4, -50]) await expect(app.shown(signed(egp))).toBeVisible();
  });
});

test('a whole delivery with no signal and two restarts arrives once, with the right photos', async ({
  server,
  open,
}) => {
  const { app, captain } = await openOnline({ server, open });
  const { id } = await postOrder(server);
  await app.button('offer:accept').click();
  await expectTask(app, 'accepted');
  await app.phone.set({ network: false });

  await tapSteps(app, 'at_store', 'picked_up');
  await app.restart();
  await tapSteps(app, 'at_customer', 'delivered');
  await expect(app.text('delivery:pay.uploading')).toBeVisible();
  await app.restart();
  await expect(app.text('outbox:state.waiting')).toHaveCount(4);
  expect(await captain.api.getOrder({ params: { id } })).toMatchObject({ status: 'accepted' });

  await app.phone.set({ network: true });
  await expect(app.text('delivery:pay.closed')).toBeVisible();
  const { items } = await captain.api.listOrders();
  expect(items).toMatchObject([{ id, status: 'delivered' }]);
  expect(await photoNumber(captain, items[0].pickupPhotoKey)).toBe(1);
  expect(await photoNumber(captain, items[0].dropPhotoKey)).toBe(2);
  expect(await ledgerOf(server, captain)).toEqual(PAID_ONCE);
});

test('a double tap takes one step, and a photo outlives an app killed behind the camera', async ({ server, open }) => {
  const { app, captain, onServer } = await openDelivery({ server, open });
  await app.button('delivery:next.at_store').dblclick();
  await expectTask(app, 'at_store');
  expect((await app.phone.get()).photos).toEqual([]);

  await app.phone.set({ camera: 'killed' });
  await app.button('delivery:next.picked_up').click();
  await expect.poll(app.phone.get).toMatchObject({ photoToRecover: expect.any(String) });
  await app.restart();
  await app.button('delivery:confirm.picked_up.action').click();
  await expect.poll(onServer).toMatchObject({ status: 'picked_up' });
  expect(await photoNumber(captain, (await onServer()).pickupPhotoKey)).toBe(1);
});

test('a half-filled form is still there after an order, and asks nothing over it', async ({ server, open }) => {
  const { app } = await openOnline({ server, open });
  await app.tab('shell:tabs.Account').click();
  await app.text('transfers:method.title').click();
  await app.radio('transfers:method.bank.name').click();
  await app.field('transfers:method.bank.field').fill('EG38');

  await postOrder(server);
  await app.button('offer:accept').click();
  await tapSteps(app, 'at_store', 'picked_up', 'at_customer', 'delivered');
  await app.button('done').click();
  await expect(app.field('transfers:method.bank.field')).toHaveValue('EG38');
  await expect(app.text('leave.title')).toBeHidden();
});

test('a call that cannot start gives the number to copy', async ({ server, open }) => {
  const { app } = await openDelivery({ server, open }, 'picked_up');
  await app.phone.set({ linksFail: true });
  await app.button('delivery:contact.callCustomer').click();
  await app.button('copy').click();
  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toBe('01112345678');
});

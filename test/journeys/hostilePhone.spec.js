import { expectTask, openOnline, tapSteps } from '../browser/delivering.js';
import { expect, test } from '../browser/fixtures.js';
import { photoNumber } from '../browser/photoNumber.js';
import { postOrder } from '../support/orders.js';

test('an offer reaches a locked phone with no view, and a stuck camera loses no photo', async ({ server, open }) => {
  const { app, captain } = await openOnline({ server, open });
  await app.phone.set({ locked: true, hasActivity: false });
  await expect(app.button('home:goOffline')).toBeHidden();
  const order = await postOrder(server);
  await expect.poll(async () => (await app.phone.get()).notifications).toMatchObject([{ offer: true }]);

  await app.tapNotification();
  await app.button('offer:accept').click();
  await tapSteps(app, 'at_store');
  await app.phone.set({ camera: 'stuck' });
  await Promise.all([app.page.waitForEvent('load'), app.button('delivery:next.picked_up').click()]);
  await app.button('delivery:confirm.picked_up.action').click();
  await expectTask(app, 'picked_up');

  const onServer = () => captain.api.getOrder({ params: order });
  await expect.poll(onServer).toMatchObject({ status: 'picked_up' });
  expect(await photoNumber(captain, (await onServer()).pickupPhotoKey)).toBe(1);
});

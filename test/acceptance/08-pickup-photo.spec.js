import { expectTask, openDelivery, tapSteps } from '../browser/delivering.js';
import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { photoNumber } from '../browser/photoNumber.js';

inBothLanguages(() => {
  test('8. the picked-up step is blocked without a photo, and advances with one', async ({ server, open }) => {
    const { app, captain, onServer } = await openDelivery({ server, open }, 'at_store');

    await app.phone.set({ camera: 'cancel' });
    await app.button('delivery:next.picked_up').click();
    await expect(app.text('delivery:photo.needed')).toBeVisible();
    await expectTask(app, 'at_store');
    expect(await onServer()).toMatchObject({ status: 'at_store', pickupPhotoKey: null });

    await app.phone.set({ camera: 'sample' });
    await tapSteps(app, 'picked_up');
    await expect.poll(onServer).toMatchObject({ status: 'picked_up' });
    expect(await photoNumber(captain, (await onServer()).pickupPhotoKey)).toBe(1);
  });
});

import { openOnline } from '../browser/delivering.js';
import { expect, test, walk } from '../browser/walk.js';
import { postOrder } from '../support/orders.js';

const LONG_ORDER = {
  storeName: 'هايبر ماركت أولاد عبد الرحمن للمواد الغذائية والمنظفات، فرع الحي العاشر',
  dropAddress: 'Building 14B, Gardenia Heights Compound, behind the International Medical Centre, Nasr City',
  earningEgp: 1234.5,
  cashToStoreEgp: 12345.5,
  cashToCollectEgp: 0,
  items: Array.from({ length: 12 }, (_, index) => ({ name: `زيت عباد الشمس ${index + 1} لتر`, qty: index + 1 })),
};

walk(() => {
  test('offer', async ({ server, open, shot }) => {
    await server.ops.opsUpdateSettings({ body: { offerSeconds: 90 } });
    const { app } = await openOnline({ server, open });
    await postOrder(server);
    await expect(app.button('offer:accept')).toBeVisible();
    await shot('new');

    await app.button('offer:decline').click();
    await postOrder(server, LONG_ORDER);
    await expect(app.shown(LONG_ORDER.storeName)).toBeVisible();
    await app.phone.set({ network: false });
    await app.button('offer:accept').click();
    await expect(app.text('offer:noSignal')).toBeVisible();
    await shot('long-with-no-signal');
  });
});

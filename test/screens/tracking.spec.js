import { expect, test, walk } from '../browser/walk.js';
import { acceptedOrder, cancelOrder, postOrder, stepTo } from '../support/orders.js';

walk((language) => {
  test("the customer's page", async ({ server, windows, theme, shot }) => {
    const page = await windows.newPage({ viewport: { width: 390, height: 844 }, colorScheme: theme });
    async function look(name, { id }) {
      const { trackingUrl } = await server.platform.platformGetOrder({ params: { id } });
      await page.goto(`${trackingUrl}?lang=${language}`);
      await expect(page.getByRole('heading')).toBeVisible();
      await shot(name);
    }

    const waiting = await postOrder(server, { cashToCollectEgp: 0 });
    await look('waiting', waiting);
    await look('cancelled', await cancelOrder(server, waiting));
    const captain = await server.newCaptain({ name: 'عبد الرحمن سمير' });
    const order = await stepTo(captain, await acceptedOrder(server, captain, { deliveryCode: '4821' }), 'picked_up');
    await captain.moveTo({ lat: order.storeLat + 0.008, lng: order.storeLng + 0.009 });
    await look('on-the-way', order);
    await look('delivered', await stepTo(captain, order, 'delivered'));
  });
});

import { WORDS } from '@sekka/server/features/tracking/words.js';
import { expect, test } from '../browser/fixtures.js';
import { acceptedOrder, stepTo } from '../support/orders.js';

const { statuses, ...words } = WORDS.ar;

test('a customer follows an order to the door, in Arabic on a small phone @ar', async ({ server, windows }) => {
  const captain = await server.newCaptain({ name: 'عبد الرحمن سمير' });
  let order = await acceptedOrder(server, captain, { customerName: 'نيفين', deliveryCode: '4821' });
  const { trackingUrl } = await server.platform.platformGetOrder({ params: order });
  const page = await windows.newPage({ viewport: { width: 360, height: 640 }, isMobile: true });
  await page.clock.install();
  const shown = (text) => page.getByText(text);
  const nextRefresh = () => page.clock.runFor(15_000);
  const map = page.getByRole('link', { name: words.openMap });

  await page.goto(trackingUrl);
  await expect(page.locator('html')).toHaveAttribute('dir', 'rtl');
  for (const text of [statuses.accepted.title, words.arrivesIn, /^250\sج/, 'عبد الرحمن']) {
    await expect(shown(text)).toBeInViewport({ ratio: 1 });
  }
  await expect(map).toBeHidden();

  order = await stepTo(captain, order, 'picked_up');
  const halfway = { lat: order.storeLat + 0.006, lng: order.storeLng + 0.007 };
  await captain.moveTo(halfway);
  await server.platform.platformChangeOrder({ params: order, body: { cashToCollectEgp: 275 } });
  await nextRefresh();
  await expect(shown(statuses.picked_up.title)).toBeVisible();
  await expect(shown(/^275\sج/)).toBeVisible();
  await expect(map).toHaveAttribute('href', new RegExp(`${halfway.lat},${halfway.lng}$`));
  await expect(shown(/نيفين|مكرم|4821$/)).toHaveCount(0);

  await page.context().setOffline(true);
  await nextRefresh();
  await expect(shown(words.noSignal)).toBeVisible();
  await page.context().setOffline(false);
  await stepTo(captain, order, 'delivered');
  await nextRefresh();
  await expect(shown(statuses.delivered.title)).toBeVisible();
  await expect(map.or(shown(words.noSignal)).filter({ visible: true })).toHaveCount(0);

  await server.advance(24 * 60 * 60);
  await page.reload();
  await expect(shown(words.gone.title)).toBeVisible();
});

import { numberFormats } from '@sekka/core/format/numbers.js';
import { openOnline } from '../browser/delivering.js';
import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { postOrder } from '../support/orders.js';

/** Notes each figure that the ring shows, however slowly the test gets to look. */
function recordCountdown() {
  window.countdown = new Set();
  const note = () =>
    document.querySelectorAll('[role=timer]').forEach((ring) => window.countdown.add(+ring.textContent));
  new MutationObserver(note).observe(document.body, { subtree: true, childList: true, characterData: true });
}

inBothLanguages((language) => {
  test('4. an offer shows all its fields and counts down from 30; left alone, it expires', async ({
    server,
    open,
    clock,
  }) => {
    const { money, km, kg } = numberFormats(language);
    const { app } = await openOnline({ server, open });
    await app.page.evaluate(recordCountdown);
    const postedAt = Date.now();
    const order = await postOrder(server);

    const offer = app.page.getByRole('dialog', { name: app.t('offer:title') });
    await expect(offer.getByRole('timer')).toBeVisible();
    const secondsTaken = Math.floor((Date.now() - postedAt) / 1000);
    const places = [order.storeName, order.storeAddress, order.dropAddress];
    for (const field of [
      ...places,
      km(2.4),
      ...[36, 40, 200, 250].map((egp) => money(egp)),
      order.items[0].name,
      '×2',
      kg(1.5),
    ]) {
      await expect(offer).toContainText(field);
    }
    await expect(app.button('offer:accept')).toBeEnabled();
    await expect(app.button('offer:decline')).toBeEnabled();
    expect((await app.phone.get()).sounding).toBe(true);

    await app.page.waitForFunction(() => window.countdown.size > 1);
    const [first, second] = await app.page.evaluate(() => [...window.countdown]);
    expect(first).toBeLessThanOrEqual(30);
    expect(first).toBeGreaterThanOrEqual(30 - secondsTaken);
    expect(second).toBeLessThan(first);

    await clock.advance(30);
    await expect(offer).toBeHidden();
    expect((await app.phone.get()).sounding).toBe(false);
    expect(await server.db('offers').where({ orderId: order.id }).pluck('response')).toEqual(['expired']);
  });
});

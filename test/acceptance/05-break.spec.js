import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { answerOffer, currentOffer, offerOf, postOrder } from '../support/orders.js';

test.use({ serverOptions: { startAt: '2027-03-10T10:00:00Z' } });

inBothLanguages(() => {
  test('5. with 20 break minutes left only 15 can be taken, and no offer comes during it', async ({ server, open }) => {
    const captain = await server.newCaptain();
    await captain.api.setAvailability({ body: { availability: 'online' } });
    const earlier = await captain.api.startBreak({ body: { minutes: 45 } });
    await server.setClock(Date.parse(earlier.startedAt) + 39 * 60_000 + 1000);
    await captain.api.endBreak();

    const app = await open({ as: captain, phone: { position: HOME_POSITION } });
    const option = (minutes) => app.page.getByRole('radio', { name: new RegExp(`^${minutes}`) });
    await app.button('home:break.open').click();
    await expect(app.text('home:break.left', { count: 20 })).toBeVisible();
    for (const minutes of [30, 45, 60]) await expect(option(minutes)).toBeDisabled();
    await option(15).click();
    await app.button('home:break.start').click();
    await expect(app.page.getByRole('timer')).toHaveText(/^14:\d\d$/);

    // The order goes to a captain who is further from the store.
    const other = await (await server.newCaptain()).goOnline({ ...HOME_POSITION, lat: HOME_POSITION.lat + 0.005 });
    const order = await postOrder(server);
    await answerOffer(other, await offerOf(other, order), 'declined');
    expect(await currentOffer(server, captain)).toBeNull();
    await expect(app.text('home:break.running')).toBeVisible();

    await app.button('home:break.end').click();
    await expect(app.shown(order.storeName)).toBeVisible();
    expect((await captain.api.getMe()).breakUsedTodayMin).toBeLessThan(45);
  });
});

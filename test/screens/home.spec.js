import { expect, test, walk } from '../browser/walk.js';
import { postOrder } from '../support/orders.js';

const NAMES = { ar: 'عبد الرحمن حسن', en: 'Youssef Adel' };

walk((language) => {
  const name = NAMES[language];

  test('a day on Home', async ({ server, open, shot }) => {
    const app = await open({ as: await server.newCaptain({ name }) });
    await expect(app.text('home:offline.ready.title')).toBeVisible();
    await shot('offline');

    await app.button('home:goOnline').click();
    await expect(app.text('home:online.looking.title')).toBeVisible();
    await shot('online');

    await app.phone.set({ gpsEnabled: false });
    await expect(app.text('home:location.gps_off.title')).toBeVisible();
    await shot('gps-off');

    await app.phone.set({ gpsEnabled: true, network: false });
    await expect(app.button('shell:stopSharing')).toBeVisible();
    await shot('no-network');

    await app.phone.set({ network: true });
    await app.button('home:break.open').click();
    await app.button('home:break.start').click();
    await expect(app.text('home:break.running')).toBeVisible();
    await shot('on-break');

    await app.button('home:break.end').click();
    await app.button('home:break.open').click();
    await expect(app.text('home:break.tooLong')).toBeVisible();
    await expect(app.page.getByRole('alert')).toHaveCount(0);
    await shot('break-sheet');
  });

  test('why no offers come', async ({ server, open, shot }) => {
    const neighbour = (await server.api.listAreas()).items[1];
    const [lng, lat] = neighbour.polygon.coordinates.flat(neighbour.polygon.type === 'Polygon' ? 1 : 2)[0];
    for (let order = 0; order < 4; order++) await postOrder(server, { at: { lat, lng } });
    const app = await open({ as: await (await server.newCaptain({ name })).goOnline() });
    await expect(app.text('areas:short.waiting', { count: 4 })).toBeVisible();
    await shot('busier-area');
    await app.text('areas:short.waiting', { count: 4 }).click();
    await expect(app.text('areas:short.now')).toBeVisible();
    await shot('areas-short');
    await app.button('back').click();

    await app.text('home:front.title').click();
    await app.field('home:front.amount').fill('350');
    await shot('cash-for-stores');
    await app.button('save').click();

    await app.phone.set({ position: { lat: 31.2, lng: 29.92 } });
    await app.button('home:changeArea').scrollIntoViewIfNeeded();
    await shot('too-far');
  });

  test('what keeps a captain offline', async ({ server, open, shot }) => {
    const untrained = await open({ as: await server.newCaptain({ name, trainingPassed: false }) });
    await expect(untrained.text('home:training.title')).toBeVisible();
    await shot('untrained');

    const captain = await server.newCaptain({ name });
    const app = await open({
      as: captain,
      phone: { permissions: { location: 'undetermined' }, answers: { location: 'denied' } },
    });
    await app.button('home:goOnline').click();
    await expect(app.text('permissions:location.title')).toBeVisible();
    await shot('permission');

    await app.button('continue').click();
    await expect(app.button('openSettings')).toBeVisible();
    await shot('permission-refused');
    await app.button('notNow').click();

    const reason = { ar: 'فيه كاش متورّدش من أسبوعين.', en: 'Cash has not been handed in for two weeks.' }[language];
    await server.ops.opsSuspendCaptain({ params: captain, body: { reason } });
    await expect(app.text('home:suspended.title')).toBeVisible();
    await shot('suspended');
  });
});

import { addMinutes } from 'date-fns/addMinutes';
import { busyArea, near } from '../browser/busyArea.js';
import { chooseDistricts } from '../browser/districts.js';
import { SIZES } from '../browser/openApp.js';
import { expect, test, walk } from '../browser/walk.js';
import { acceptedOrder, postOrder } from '../support/orders.js';
import { startTileServer } from '../support/tileServer.js';

const LAPTOP = { width: 1366, height: 768 };

walk(() => {
  test('the board on streets, and offering by hand', async ({ server, openConsole, shot }) => {
    const tiles = await startTileServer();
    await server.ops.opsUpdateSettings({ body: { mapTilesUrl: tiles.url, mapTilesCredit: '© Sekka' } });
    await busyArea(server);
    const inMinutes = (minutes) => addMinutes(server.now(), minutes).toISOString();
    await acceptedOrder(server, await server.newCaptain({ name: 'كريم عادل' }), {
      at: near(-8, 14),
      deliverBy: inMinutes(6),
    });
    const scheduled = await postOrder(server, { at: near(8, 2), storeName: 'حلواني العبد', readyAt: inMinutes(90) });

    const narrow = await openConsole({ as: server.ops, viewport: SIZES.regular });
    await expect(narrow.text('board:lateness.soon')).toBeVisible();
    await shot('board-narrow');
    const desk = await openConsole({ as: server.ops, viewport: LAPTOP });
    await expect(desk.page.locator('.leaflet-tile-loaded').first()).toBeVisible();
    await shot('board');
    await desk.button('board:allAreas').click();
    await expect(desk.page.locator('path.leaflet-interactive').first()).toBeVisible();
    await desk.text('board:scheduled.tab', { number: 1 }).click();
    await shot('all-areas');
    await desk.page.getByRole('button', { name: scheduled.storeName }).click();
    await desk.button('orders:act.offer.title').click();
    await expect(desk.text('board:byHand.others')).toBeVisible();
    await shot('by-hand');
    tiles.stop();
  });

  test('areas', async ({ server, openConsole, shot }) => {
    const desk = await openConsole({ as: server.ops, path: 'areas', viewport: LAPTOP });
    await expect(desk.button('areas:edit')).toBeVisible();
    await shot('areas');
    await desk.link('areas:redraw').click();
    await expect(desk.page.locator('.marker-icon').first()).toBeVisible();
    await shot('redraw');
    await desk.link('back').click();
    await desk.link('areas:import.title').click();
    await chooseDistricts(desk);
    await desk.page.getByRole('checkbox', { name: 'Karnak' }).check();
    await shot('import');
    await desk.link('back').click();
    await desk.link('areas:draw.title').click();
    await desk.text('areas:draw.ways.circle').click();
    await desk.field('areas:draw.centre').fill('30.08, 31.38');
    await shot('circle');

    // This is what the browser's own bars leave of that laptop's screen.
    await desk.page.setViewportSize({ ...LAPTOP, height: 620 });
    await expect(desk.link('system:title')).toBeInViewport({ ratio: 1 });
  });
});

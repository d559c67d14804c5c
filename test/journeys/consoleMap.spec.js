import { errorMessage } from '@sekka/core/contract/index.js';
import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { near } from '../browser/busyArea.js';
import { KARNAK } from '../browser/districts.js';
import { expect, test } from '../browser/fixtures.js';
import { offerOf, postOrder, workingCaptain } from '../support/orders.js';
import { startTileServer } from '../support/tileServer.js';

const mapOf = (desk, key) => desk.page.getByRole('img', { name: desk.t(key) });

test("streets come from the company's tile server, and outlines and pins work without them", async ({
  server,
  openConsole,
  guard,
}) => {
  const tiles = await startTileServer();
  const order = await postOrder(server, { storeName: 'Bakery' });
  const desk = await openConsole({ as: 'support' });
  const map = mapOf(desk, 'board:outline');
  await expect(map.getByTitle('Bakery')).toBeInViewport();
  await expect(map.locator('img')).toHaveCount(0);

  guard.allow(/Content Security Policy/);
  await server.ops.opsUpdateSettings({ body: { mapTilesUrl: tiles.url, mapTilesCredit: '© <b>Our maps</b>' } });
  await expect(desk.text('map.reload')).toBeVisible();
  await desk.page.reload();
  await expect(map.locator('.leaflet-tile-loaded').first()).toBeVisible();
  await expect(desk.shown('© <b>Our maps</b>')).toBeVisible();
  const [zoom, x] = tiles.asked[0].path.split('/').slice(1).map(Number);
  expect(Math.abs((x / 2 ** zoom) * 360 - 180 - HOME_POSITION.lng)).toBeLessThan(0.3);
  expect(tiles.asked[0].headers.referer).toBe(`${server.url}/`);

  tiles.stop();
  await desk.page.reload();
  await expect(desk.text('map.noStreets')).toBeVisible();
  await expect(map.locator('.leaflet-overlay-pane path[d$=z]')).toBeVisible();
  await map.getByTitle('Bakery').click();
  await expect(desk.page).toHaveURL(new RegExp(order.id));
});

test('an area is made from a centre and a radius, dragged wider, moved and removed', async ({
  server,
  openConsole,
}) => {
  const kmEast = (km) => ({ ...KARNAK, lng: KARNAK.lng + km / 100.2 });
  const serves = (km) => server.services.areas.locate(kmEast(km)).then(Boolean, () => false);
  const desk = await openConsole({ as: 'admin', path: 'areas/draw' });
  await desk.text('areas:draw.ways.circle').click();
  await desk.field('areas:draw.centre').fill('٢٥٫٧٢، ٣٢٫٦٦');
  await desk.field('areas:draw.radius').fill('٤');
  await desk.button('areas:import.make').click();
  await desk.field('form.inArabic', { label: desk.t('name') }).fill('الكرنك');
  await desk.field('form.inEnglish', { label: desk.t('name') }).fill('Karnak');
  await desk.field('areas:governorate').selectOption('قنا');
  await desk.page.getByRole('switch').check();
  await desk.button('save').click();
  await expect(desk.text('areas:import.made')).toBeVisible();
  expect([await serves(4.4), await serves(4.6)]).toEqual([true, false]);

  const { id } = (await server.api.listAreas()).items.at(-1);
  await desk.page.goto(`/console/areas/draw?replace=${id}`);
  const easternCorner = desk.page.locator('.marker-icon:not(.marker-icon-middle)').first();
  await easternCorner.hover();
  const { x, y } = await easternCorner.boundingBox();
  await desk.page.mouse.down();
  await desk.page.mouse.move(x + 70, y, { steps: 3 });
  await desk.page.mouse.up();
  await desk.button('areas:import.replace').click();
  await expect.poll(() => serves(4.9)).toBe(true);

  await desk.button('areas:edit').click();
  await desk.field('areas:governorate').selectOption('الأقصر');
  await desk.button('save').click();
  await expect(desk.row('الكرنك').shown('الأقصر')).toBeVisible();
  await desk.button('areas:removing.action').click();
  await desk.button('confirm').click();
  await expect(desk.row('الكرنك').scope).toHaveCount(0);
  expect(await serves(0)).toBe(false);
});

test('corners that are clicked make an outline, unless its sides cross', async ({ openConsole }) => {
  const desk = await openConsole({ as: 'admin', path: 'areas/draw' });
  await desk.field('areas:draw.goTo').fill('25.72, 32.66');
  const [a, b, c, d] = [
    [100, 100],
    [300, 100],
    [300, 300],
    [100, 300],
  ].map(([x, y]) => ({ x, y }));
  async function draw(...corners) {
    for (const position of corners) await mapOf(desk, 'areas:draw.map').click({ position });
  }

  await draw(a, c, b, d, a);
  await expect(desk.shown(errorMessage('shape_crosses_itself', 'ar'))).toBeVisible();
  await expect(desk.button('areas:import.make')).toBeDisabled();
  await desk.button('areas:draw.startAgain').click();
  await draw(a, b, c, d, a);
  await expect(desk.button('areas:import.make')).toBeEnabled();
  await desk.link('back').click();
  await expect(desk.dialog().scope).toBeVisible();
});

test("on a small laptop the whole menu and nine rows are in view, and another area's orders cost no read", async ({
  server,
  openConsole,
}) => {
  for (let n = 0; n < 12; n++) await postOrder(server, { at: near(n, n) });
  const elsewhere = await server.newArea();
  const desk = await openConsole({ as: 'admin', viewport: { width: 1366, height: 768 } });
  const rows = desk.page.locator('main button:has(time)');
  await expect(rows.nth(8)).toBeInViewport({ ratio: 0.99 });
  await expect(desk.page.getByRole('navigation').getByRole('link').last()).toBeInViewport({ ratio: 0.99 });

  const reads = [];
  desk.page.on('request', (request) => request.url().includes('/ops/board') && reads.push(request));
  const startedAt = Date.now();
  for (let n = 0; n < 4; n++) {
    await postOrder(server, { at: elsewhere.centre });
    await desk.page.waitForTimeout(450);
  }
  const polls = Math.ceil((Date.now() - startedAt) / 5000) + 1;
  expect(reads.length).toBeLessThanOrEqual(polls);

  await desk.button('board:allAreas').click();
  await expect(rows).toHaveCount(16);
  await expect(rows.last()).toContainText(elsewhere.nameAr);
});

test('a waiting order is offered by hand to a captain of the next area', async ({ server, openConsole }) => {
  const order = await postOrder(server, { weightKg: 15 });
  await (await server.newCaptain({ vehicleType: 'bicycle' })).goOnline();
  const neighbour = await workingCaptain(server, { at: near(60, 0), name: 'Hany Fawzy' });
  const desk = await openConsole({ as: 'support', path: `orders/${order.id}` });
  await desk.button('orders:act.offer.title').click();
  await expect(desk.text('board:byHand.reasons.cannot_carry')).toBeVisible();
  await expect(desk.dialog().shown(neighbour.area.nameAr)).toBeVisible();
  await desk.button('board:byHand.offerTo', { name: neighbour.name }).click();
  await offerOf(neighbour, order);
  await expect(desk.panel('orders:offers.title').shown(neighbour.name)).toBeVisible();
});

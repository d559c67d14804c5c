import { errorMessage } from '@sekka/core/contract/index.js';
import { AWAMIYA, chooseDistricts, DISTRICTS_AS_KML, KARNAK, QURNA } from '../browser/districts.js';
import { expect, test } from '../browser/fixtures.js';
import { postOrder } from '../support/orders.js';

test('two districts of a file become one area, which is then renamed, reshaped and closed', async ({
  server,
  openConsole,
}) => {
  const areaServing = (at) =>
    postOrder(server, { at }).then(
      ({ areaId }) => areaId,
      ({ code }) => code,
    );
  const desk = await openConsole({ as: 'admin', path: 'areas/import' });
  await chooseDistricts(desk, '<kml><Document>');
  await expect(desk.shown(desk.t('areas:problems.unreadable'))).toBeVisible();
  await chooseDistricts(desk);
  for (const name of ['Karnak', 'Awamiya']) await desk.page.getByRole('checkbox', { name }).check();

  await desk.button('areas:import.make').click();
  const arabicName = desk.field('form.inArabic', { label: desk.t('name') });
  await arabicName.fill('الكرنك');
  await desk.field('areas:governorate').selectOption('الأقصر');
  await desk.page.getByRole('switch').check();
  await desk.button('save').click();
  await expect(desk.text('areas:import.made')).toBeVisible();
  const area = (await server.api.listAreas()).items.at(-1);
  expect(area).toMatchObject({ nameEn: 'Karnak', governorateId: 23, polygon: { type: 'Polygon' } });
  expect(await Promise.all([KARNAK, AWAMIYA, QURNA].map(areaServing))).toEqual([
    area.id,
    area.id,
    'outside_service_area',
  ]);

  await desk.link('back').click();
  await desk.field('areas:search').fill('الاقصر');
  await desk
    .within(desk.page.getByRole('region', { name: 'الكرنك' }))
    .button('areas:edit')
    .click();
  await arabicName.fill('القرنة');
  await desk.button('save').click();
  await desk.link('areas:reshape').click();
  await chooseDistricts(desk, DISTRICTS_AS_KML);
  await desk.page.locator('path.leaflet-interactive').last().click();
  await desk.button('areas:import.replace').click();
  await expect.poll(() => areaServing(QURNA)).toBe(area.id);

  await desk.row('القرنة').scope.getByRole('switch').click();
  await desk.button('confirm').click();
  await expect(desk.row('القرنة').text('areas:closed')).toBeVisible();
  expect(await areaServing(QURNA)).toBe('outside_service_area');
});

test('settings take Arabic digits, name each mistake, and send only what changed', async ({ server, openConsole }) => {
  const desk = await openConsole({ as: 'admin', path: 'settings' });
  async function save(typed) {
    for (const [name, text] of Object.entries(typed)) await desk.field(`settings:fields.${name}.label`).fill(text);
    await desk.button('save').click();
  }

  await save({ nextDayFeeEgp: '1.250', alertEmails: 'night@sekka.test، nobody' });
  await expect(desk.shown(errorMessage('ambiguous_amount', 'ar'))).toBeVisible();
  await expect(desk.text('settings:notAnEmail', { text: 'nobody' })).toBeVisible();
  await save({
    nextDayFeeEgp: '٧٫٥',
    alertEmails: 'night@sekka.test، day@sekka.test',
    offerSeconds: '2',
    minVersion: '1.10.0',
  });
  await expect(desk.text('form.least.number', { limit: 5 })).toBeVisible();
  await expect(desk.text('settings:minAboveLatest')).toBeVisible();

  await desk.goTo('staff');
  await desk.button('discard.cancelLabel').click();
  const before = await server.ops.opsUpdateSettings({ body: { minCalls: 4 } });
  await save({ offerSeconds: '٤٥', latestVersion: '١.١٠.٠' });
  await expect(desk.button('save')).toBeHidden();
  expect(await server.ops.opsGetSettings()).toEqual({
    ...before,
    nextDayFeeEgp: 7.5,
    offerSeconds: 45,
    minVersion: '1.10.0',
    latestVersion: '1.10.0',
    alertEmails: ['night@sekka.test', 'day@sekka.test'],
  });
});

test("maintenance is planned on Cairo's clock, wherever the browser is", async ({ server, openConsole }) => {
  const desk = await openConsole({ as: 'admin', path: 'settings' });
  const year = server.now().getUTCFullYear() + 1;
  await desk.button('settings:maintenance.start').click();
  await desk.field('settings:maintenance.back').fill(`٢٥/١/${year} ٢:٣٠ م`);
  await desk.dialog().button('settings:maintenance.start').click();
  await expect(desk.text('shell:maintenanceOn')).toBeVisible();
  expect((await server.api.getConfig()).maintenanceUntil).toBe(`${year}-01-25T12:30:00.000Z`);

  await desk.button('settings:maintenance.end').click();
  await expect(desk.text('shell:maintenanceOn')).toBeHidden();
});

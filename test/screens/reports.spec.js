import { text } from 'node:stream/consumers';
import { expect, test, walk } from '../browser/walk.js';
import { tip } from '../support/money.js';
import { acceptedOrder, cancelOrder, postOrder, stepTo, workingCaptain } from '../support/orders.js';

/** Nine days on which one captain delivers, while the orders of another area find nobody. */
async function nineDays(server) {
  const captain = await workingCaptain(server, { name: 'أسامة يحيى' });
  for (const trips of [1, 2, 1, 3, 2, 1, 2, 3, 2]) {
    await server.advance(23.5 * 3600);
    if (trips > 1) await postOrder(server);
    if (trips > 2) await cancelOrder(server, await postOrder(server));
    for (let trip = 0; trip < trips; trip++) {
      const order = await stepTo(captain, await acceptedOrder(server, captain), 'picked_up');
      await server.advance(11 * 60);
      await tip(server, await stepTo(captain, order, 'delivered'), 5);
    }
    await captain.goOffline();
  }
  return captain;
}

walk(() => {
  test("the week's report, and a captain's record", async ({ server, open, openConsole, shot }) => {
    const captain = await nineDays(server);
    const desk = await openConsole({ as: 'finance', path: 'reports' });
    const lost = desk.page
      .getByRole('group', { name: desk.t('reports:figures.lost') })
      .getByRole('link')
      .first();
    await expect(lost).toHaveText('5');
    await shot('report');
    await desk.panel('reports:pay.title').scope.scrollIntoViewIfNeeded();
    await shot('pay');
    const [file] = await Promise.all([
      desk.page.waitForEvent('download'),
      desk.button('reports:exports.debtors').click(),
    ]);
    expect(file.suggestedFilename()).toMatch(/^sekka-debtors_[\d-]+\.csv$/);
    expect(await text(await file.createReadStream())).toContain(captain.name);
    await shot('exports');
    await lost.click();
    await expect(desk.heading('orders:title')).toBeVisible();
    await expect(desk.page.locator('tbody tr')).toHaveCount(5);

    await desk.goTo('captains');
    await expect(desk.row(captain.name).scope).toContainText('17');
    await shot('captains');
    await desk.field('captains:sort.label').selectOption('debt');
    await expect(desk.page.locator('tbody tr')).toHaveCount(1);
    await desk.row(captain.name).scope.press('Enter');
    await expect(desk.panel('captains:record.title').scope).toContainText('17');
    await shot('captain');

    const app = await open({ as: captain });
    await app.tab('shell:tabs.Account').click();
    await app.button('record:title').click();
    await expect(app.shown(/^17$/).last()).toBeVisible();
    await expect(app.text('record:trips.meaning')).toBeVisible();
    await shot('my-record');
  });
});

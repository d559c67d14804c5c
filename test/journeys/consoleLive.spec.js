import { expect, test } from '../browser/fixtures.js';
import { acceptedOrder, stepTo } from '../support/orders.js';
import { bookShift, publishShift } from '../support/shifts.js';

test('@ar pages follow what colleagues and captains do, with no reload', async ({ server, openConsole }) => {
  const captain = await server.newCaptain({ name: 'أسامة يحيى' });
  const desk = await openConsole({ as: 'admin', path: `shifts?area=${server.homeArea.id}` });
  await expect(desk.heading('shifts:title')).toBeVisible();
  const shift = await publishShift(server);
  await expect(desk.text('shifts:bookedOf', { booked: 0, capacity: 10 })).toBeVisible();
  await bookShift(captain, shift);
  await expect(desk.text('shifts:bookedOf', { booked: 1, capacity: 10 })).toBeVisible();

  await desk.goTo('settings');
  const [edited, untouched] = ['nextDayFeeEgp', 'minCalls'].map((name) => desk.field(`settings:fields.${name}.label`));
  await edited.fill('7');
  await server.ops.opsUpdateSettings({ body: { minCalls: 4, maintenance: true } });
  await expect(desk.text('shell:maintenanceOn')).toBeVisible();
  await expect(untouched).toHaveValue('4');
  await expect(edited).toHaveValue('7');
  await server.ops.opsUpdateSettings({ body: { maintenance: false } });
  await expect(desk.text('shell:maintenanceOn')).toBeHidden();

  const finance = await openConsole({ as: 'finance', path: 'cash' });
  await expect(finance.heading('cash:title')).toBeVisible();
  await stepTo(captain, await acceptedOrder(server, captain), 'delivered', { cashEgp: 230, note: 'No change' });
  await expect(finance.row(captain.name).scope).toBeVisible();
});

test('@ar a table keeps its words whole at the width of a phone', async ({ server, openConsole }) => {
  const captain = await server.newCaptain({ name: 'Abdelrahman Elsharkawy' });
  await stepTo(captain, await acceptedOrder(server, captain), 'delivered', { cashEgp: 230, note: 'Misunderstanding' });
  for (const path of ['orders', 'captains', 'cash']) {
    const { page, row } = await openConsole({ as: server.ops, path, viewport: { width: 375, height: 700 } });
    await expect(row(captain.name).scope).toBeVisible();
    const splitWords = await page.locator('tbody').evaluate((body) =>
      [...body.querySelectorAll('*')]
        .flatMap(({ childNodes }) => [...childNodes].filter((node) => node instanceof Text))
        .flatMap((text) =>
          [...text.data.matchAll(/\p{L}+/gu)].flatMap(({ 0: word, index }) => {
            const range = new Range();
            range.setStart(text, index);
            range.setEnd(text, index + word.length);
            return range.getClientRects().length > 1 ? [word] : [];
          }),
        ),
    );
    expect(splitWords).toEqual([]);
  }
});

import { expect, test } from '../browser/fixtures.js';
import { publishShift } from '../support/shifts.js';

test('7. a shift 8 days ahead is not listed', async ({ server, open }) => {
  await publishShift(server, { inHours: 6 * 24, guaranteedMinEgp: 666 });
  await publishShift(server, { inHours: 8 * 24, guaranteedMinEgp: 888 });
  const app = await open({ as: await server.newCaptain() });
  await app.tab('shell:tabs.Shifts').click();
  await expect(app.shown(/666/)).toBeVisible();

  const days = app.page.getByRole('radio');
  await expect(days).toHaveCount(7);
  for (const day of await days.all()) {
    await day.click();
    await expect(day).toBeChecked();
    await expect(app.shown(/888/)).toHaveCount(0);
  }
});

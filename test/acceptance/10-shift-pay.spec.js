import { expect, test } from '../browser/fixtures.js';
import { deliveredOrder, ledgerOf } from '../support/orders.js';
import { publishShift } from '../support/shifts.js';

test('10. a guarantee of 300, two trips at 80 and a bonus of 10 pay 140 and 20', async ({ server, open, clock }) => {
  await publishShift(server, { inHours: 0, guaranteedMinEgp: 300, perTripBonusEgp: 10 });
  const captain = await (await server.newCaptain()).goOnline();
  const app = await open({ as: captain });
  await app.tab('shell:tabs.Shifts').click();
  await app.button('shifts:book.action').click();
  await app.button('shifts:book.yes').click();
  await app.button('shifts:checkIn.action').click();
  await expect(app.text('shifts:status.checked_in')).toBeVisible();

  await app.page.close();
  for (let trip = 0; trip < 2; trip++) await deliveredOrder(server, captain, { earningEgp: 80 });
  const later = await open({ as: captain });
  await expect(later.page.getByRole('progressbar')).toHaveAttribute('aria-valuenow', '53');
  await later.tab('shell:tabs.Wallet').click();

  await clock.advance(4 * 3600);
  const row = (type) => later.page.getByRole('button', { name: later.t(`wallet:rows.${type}.title`) });
  await expect(row('guaranteed_min')).toContainText('+140');
  await expect(row('bonus')).toContainText('+20');
  expect((await ledgerOf(server, captain)).slice(-2)).toEqual([
    ['guaranteed_min', 140],
    ['bonus', 20],
  ]);
});

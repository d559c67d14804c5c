import { expect, test } from '../browser/fixtures.js';
import { bookedShift } from '../support/shifts.js';

async function tryToCancel({ server, open }, inHours) {
  const captain = await server.newCaptain();
  const { id } = await bookedShift(server, captain, { inHours });
  const app = await open({ as: captain });
  await app.tab('shell:tabs.Shifts').click();
  await app.tab('shifts:view.mine').click();
  await app.button('shifts:cancelling.action').click();
  return { app, status: async () => (await captain.api.getBooking({ params: { id } })).status };
}

test('6. a shift 13 hours away can be cancelled', async ({ server, open }) => {
  const { app, status } = await tryToCancel({ server, open }, 13);
  await app.button('shifts:cancelling.yes').click();
  await expect(app.text('shifts:status.cancelled')).toBeVisible();
  expect(await status()).toBe('cancelled');
});

test('6. cancelling a shift 11 hours away is refused with a message', async ({ server, open }) => {
  const { app, status } = await tryToCancel({ server, open }, 11);
  await expect(app.text('shifts:cancelling.refused')).toBeVisible();
  expect(await status()).toBe('booked');
});

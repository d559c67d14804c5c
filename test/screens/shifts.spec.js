import { shiftDate } from '@sekka/core/rules/time.js';
import { expect, test, walk } from '../browser/walk.js';
import { deliveredOrder } from '../support/orders.js';
import { bookShift, checkedIn, publishShift } from '../support/shifts.js';

const TODAY = '2027-03-01';
const ORDERS_BY_HOUR = [6, 3, 1, 1, 1, 1, 2, 4, 7, 9, 8, 9, 13, 19, 22, 18, 14, 15, 21, 27, 31, 26, 17, 10];

test.use({ serverOptions: { startAt: `${TODAY}T10:50:00Z` } });

function giveHistory(server) {
  const dates = Array.from({ length: 14 }, (_, back) => shiftDate(TODAY, -1 - back));
  const rowsOf = (cairoDate) =>
    ORDERS_BY_HOUR.map((orders, hour) => ({ areaId: server.homeArea.id, cairoDate, hour, orders }));
  return server.db('hourlyOrders').insert(dates.flatMap(rowsOf));
}

async function onShift(server) {
  const captain = await server.newCaptain();
  await checkedIn(server, captain, { start: `${TODAY}T11:00:00Z` });
  await server.setClock(`${TODAY}T11:00:00Z`);
  for (const earningEgp of [80, 62.5]) await deliveredOrder(server, captain, { earningEgp });
  return captain;
}

walk(() => {
  test('booking a shift', async ({ server, open, shot }) => {
    await giveHistory(server);
    const app = await open({ as: await server.newCaptain() });
    await app.tab('shell:tabs.Shifts').click();
    await app.tab('shifts:view.mine').click();
    await expect(app.text('shifts:noBookings.title')).toBeVisible();
    await shot('no-bookings');

    const evening = { start: `${TODAY}T16:00:00Z`, hours: 6, guaranteedMinEgp: 420, perTripBonusEgp: 12.5 };
    await publishShift(server, { ...evening, capacity: 2, minAttendancePct: 80 });
    await bookShift(
      await server.newCaptain(),
      await publishShift(server, { start: `${TODAY}T20:00:00Z`, capacity: 1 }),
    );
    await publishShift(server, { inHours: 48 });
    await app.button('shifts:noBookings.action').click();
    await expect(app.text('shifts:full')).toBeVisible();
    await shot('calendar');

    await app.button('shifts:book.action').click();
    await expect(app.text('shifts:book.question')).toBeVisible();
    await shot('final-booking');
    await app.button('shifts:book.yes').click();
    await app.button('shifts:details').click();
    await expect(app.text('shifts:note.booked')).toBeVisible();
    await expect(app.text('shifts:book.done')).toBeHidden();
    await shot('booked');
    await app.button('back').click();
    await app.tab('shifts:view.mine').click();
    await expect(app.button('shifts:cancelling.action')).toBeVisible();
    await shot('my-bookings');
  });

  test('working a shift', async ({ server, open, clock, shot }) => {
    const app = await open({ as: await onShift(server) });
    await app.button('shifts:details').click();
    await expect(app.text('shifts:note.checked_in')).toBeVisible();
    await shot('progress');
    await clock.advance(4 * 3600);
    await expect(app.text('shifts:statement.title')).toBeVisible();
    await shot('statement');
  });

  test('shifts in the console', async ({ server, openConsole, shot }) => {
    await onShift(server);
    for (const day of [2, 3, 5]) await publishShift(server, { start: `2027-03-0${day}T16:00:00Z` });
    const desk = await openConsole({ as: 'admin', path: 'shifts' });
    await expect(desk.text('shifts:booking.checked_in')).toBeVisible();
    await shot('console-week');
    await desk.button('shifts:week.open').click();
    await desk.dialog().button('shifts:week.submit').click();
    await expect(desk.dialog().field('shifts:field.from')).toHaveAttribute('aria-invalid', 'true');
    await shot('console-publish');
  });
});

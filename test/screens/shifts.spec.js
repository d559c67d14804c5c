import { shiftDate } from '@sekka/core/rules/time.js';
import { expect, test, walk } from '../browser/walk.js';
import { deliveredOrder } from '../support/orders.js';
import { bookShift, bookedShift, checkedIn, publishShift } from '../support/shifts.js';

const TODAY = '2027-03-01';
const ORDERS_BY_HOUR = [6, 3, 1, 1, 1, 1, 2, 4, 7, 9, 8, 9, 13, 19, 22, 18, 14, 15, 21, 27, 31, 26, 17, 10];
const CONDITIONS = { minAttendancePct: 80, maxPassedOffers: 3 };

test.use({ serverOptions: { startAt: `${TODAY}T10:50:00Z` } });

async function giveHistory(server) {
  const dates = Array.from({ length: 14 }, (_, back) => shiftDate(TODAY, -1 - back));
  const rowsOf = (cairoDate) =>
    ORDERS_BY_HOUR.map((orders, hour) => ({ areaId: server.homeArea.id, cairoDate, hour, orders }));
  const rows = dates.flatMap(rowsOf);
  await server.db('hourlyOrders').insert(rows);
  const captainsAt = (hour, at) => (hour < 8 ? 2 : 6 + (Math.floor(at / 24) % 7) * 0.7);
  await server
    .db('onlineHours')
    .insert(
      rows.map(({ orders: _orders, ...row }, at) => ({ ...row, seconds: Math.round(3600 * captainsAt(row.hour, at)) })),
    );
}

async function onShift(server) {
  const captain = await server.newCaptain();
  await checkedIn(server, captain, { start: `${TODAY}T11:00:00Z`, ...CONDITIONS });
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
    await publishShift(server, { ...evening, capacity: 2, ...CONDITIONS });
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

  test('a check-in that is due', async ({ server, open, shot }) => {
    const captain = await server.newCaptain();
    await bookedShift(server, captain, { start: `${TODAY}T11:00:00Z`, ...CONDITIONS });
    const app = await open({ as: captain });
    await expect(app.text('home:offline.shiftDue.title')).toBeVisible();
    await shot('due');
    await captain.goOnline();
    await expect(app.text('home:online.looking.title')).toBeVisible();
    await shot('due-online');
  });

  test('working a shift', async ({ server, open, clock, shot }) => {
    const app = await open({ as: await onShift(server) });
    await expect(app.text('shifts:status.checked_in')).toBeVisible();
    await shot('on-home');
    await app.button('shifts:details').click();
    await expect(app.text('shifts:note.checked_in')).toBeVisible();
    await shot('progress');
    await clock.advance(4 * 3600);
    await expect(app.text('shifts:statement.title')).toBeVisible();
    await shot('statement');
  });

  test('shifts in the console', async ({ server, openConsole, shot }) => {
    await giveHistory(server);
    await onShift(server);
    for (const day of [2, 3, 5]) await publishShift(server, { start: `2027-03-0${day}T16:00:00Z` });
    const desk = await openConsole({ as: 'admin', path: 'shifts' });
    await expect(desk.text('shifts:booking.checked_in')).toBeVisible();
    await shot('console-week');
    await desk.button('shifts:callOff.several').click();
    await expect(desk.button('shifts:callOff.submit')).toBeVisible();
    await shot('console-call-off');
    await desk.dialog().button('close').click();

    await desk.button('shifts:weekAfter').click();
    await desk.button('shifts:week.open').click();
    await desk.dialog().button('shifts:week.submit').click();
    await expect(desk.dialog().field('shifts:field.from')).toHaveAttribute('aria-invalid', 'true');
    await shot('console-publish');
    await desk.button('shifts:week.copy').click();
    await desk.button('shifts:week.useSuggested').last().click();
    await desk.button('shifts:week.submit').scrollIntoViewIfNeeded();
    await expect(desk.text('shifts:week.count', { count: 8 })).toBeVisible();
    await shot('console-plan');
  });
});

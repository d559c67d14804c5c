import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { expectStripFromTheRight } from '../browser/strips.js';
import { cancelOrder, postOrder } from '../support/orders.js';
import { bookedShift, checkedIn, publishShift } from '../support/shifts.js';

const CHANGES = [
  { startAt: '2027-04-29T10:00:00Z', start: '2027-04-29T20:00:00Z', hours: /10:00\sPM – 3:00\sAM/i },
  { startAt: '2027-10-28T10:00:00Z', start: '2027-10-28T19:00:00Z', hours: /10:00\sPM – 1:00\sAM/i },
];

for (const { startAt, start, hours } of CHANGES) {
  test.describe(() => {
    test.use({ serverOptions: { startAt } });
    test(`a phone in another zone shows Cairo's times over the change of ${start}`, async ({ server, open }) => {
      await publishShift(server, { start, hours: 4 });
      const captain = await server.newCaptain({ language: 'en' });
      const app = await open({ as: captain, language: 'en', timezoneId: 'Pacific/Auckland' });
      await app.tab('shell:tabs.Shifts').click();
      await expect(app.shown(hours)).toBeVisible();
      await expect(app.shown(/Today · 4\sh/)).toBeVisible();
    });
  });
}

test('a latecomer is told before booking that the guarantee is gone, and checks in from offline', async ({
  server,
  open,
}) => {
  await publishShift(server, { inHours: 0, minAttendancePct: 80 });
  await server.advance(3600);
  const app = await open({ as: await server.newCaptain() });
  await app.tab('shell:tabs.Shifts').click();
  await app.button('shifts:book.action').click();
  await expect(app.text('shifts:book.bonusOnly')).toBeVisible();
  await app.button('shifts:book.yes').click();
  await app.button('shifts:checkIn.fromOffline').click();
  await expect(app.text('shifts:progress.lost')).toBeVisible();
});

test('a shift that paid nothing can be questioned', async ({ server, open, clock }) => {
  const captain = await server.newCaptain({ language: 'en' });
  const booking = await bookedShift(server, captain, { inHours: 0 });
  const app = await open({ as: captain, language: 'en' });
  await app.button('shifts:details').click();
  await clock.advance(4 * 3600);
  await app.page.getByText('Question this').click();
  await app.field('support:question.note').fill('I was there on time');
  await app.button('support:report.send').click();
  await expect(app.text('support:ticket.open')).toBeVisible();
  expect(await server.db('tickets').pluck('booking_id')).toEqual([booking.id]);
});

test('in Arabic the days start at the right, and the last one can be reached', async ({ server, open }) => {
  const app = await open({ as: await server.newCaptain(), language: 'ar', size: 'small' });
  await app.tab('shell:tabs.Shifts').click();
  await expectStripFromTheRight(app);
});

test.describe(() => {
  test.use({ serverOptions: { startAt: '2027-04-27T06:00:00Z' } });

  test('a week published in the console keeps its Cairo hours and reaches the phone', async ({
    server,
    open,
    openConsole,
  }) => {
    const captain = await server.newCaptain();
    const app = await open({ as: captain });
    await app.tab('shell:tabs.Shifts').click();
    await expect(app.text('shifts:emptyWeek.title')).toBeVisible();

    const desk = await openConsole({ as: 'support', path: 'shifts' });
    await desk.button('shifts:week.open').click();
    const typed = { from: '٨:٠٠ م', to: '2:00', capacity: '٥', guaranteedMinEgp: '1,250', perTripBonusEgp: '7.5' };
    for (const [name, text] of Object.entries(typed)) await desk.dialog().field(`shifts:field.${name}`).fill(text);
    await desk.dialog().button('shifts:week.submit').click();
    await expect(desk.text('shifts:week.problem.noChoice')).toBeVisible();
    await desk.page.getByRole('radio', { name: desk.t('shifts:conditions.set') }).check();
    await expect(desk.page.getByRole('dialog').getByRole('status')).toContainText('43,750');
    await desk.dialog().button('shifts:week.submit').click();

    await expect(app.text('shifts:spots', { count: 5 })).toBeVisible();
    const { items } = await captain.api.listShifts();
    expect(items).toHaveLength(7);
    expect(items[2]).toMatchObject({ start: '2027-04-29T18:00:00.000Z', end: '2027-04-29T23:00:00.000Z' });
    expect(items[3]).toMatchObject({ start: '2027-04-30T17:00:00.000Z', guaranteedMinEgp: 1250, perTripBonusEgp: 7.5 });
    expect(items[3]).toMatchObject({ minAttendancePct: 80, maxPassedOffers: 3 });
  });
});

inBothLanguages(() => {
  test('at 360 x 640 a due check-in and two whole shifts are in view, and going online checks in', async ({
    server,
    open,
  }) => {
    const conditions = { minAttendancePct: 80, maxPassedOffers: 3 };
    const whole = { ratio: 1 };
    for (const inHours of [0, 4]) await publishShift(server, { inHours, ...(inHours === 0 && conditions) });
    const captain = await (await server.newCaptain()).goOnline();
    const app = await open({ as: captain, size: 'compact' });
    await app.tab('shell:tabs.Shifts').click();
    await expect(app.button('shifts:book.action').nth(1)).toBeInViewport(whole);

    await app.button('shifts:book.action').first().click();
    await app.button('shifts:book.yes').click();
    const [toast, views] = [
      await app.text('shifts:book.done').boundingBox(),
      await app.tab('shifts:view.mine').boundingBox(),
    ];
    expect(toast.y, 'The toast is clear of the header').toBeGreaterThan(views.y + views.height);
    await app.tab('shell:tabs.Home').click();
    await expect(app.button('shifts:checkIn.action')).toBeInViewport(whole);

    await app.button('home:goOffline').click();
    await expect(app.button('shifts:checkIn.fromOffline')).toBeInViewport(whole);
    await app.button('home:goOnline').click();
    await expect(app.text('shifts:status.checked_in')).toBeVisible();
  });
});

test('the console refuses 9 to 5 and a repeat, calls several shifts off, and warns before an area closes', async ({
  server,
  open,
  openConsole,
}) => {
  const captain = await server.newCaptain();
  const desk = await openConsole({ as: 'admin', path: 'shifts' });
  async function publish(to) {
    const typed = { from: '9', to, capacity: '5', guaranteedMinEgp: '300', perTripBonusEgp: '5' };
    for (const [name, text] of Object.entries(typed)) await desk.dialog().field(`shifts:field.${name}`).fill(text);
    await desk.page.getByRole('radio', { name: desk.t('shifts:conditions.none') }).check();
    await desk.dialog().button('shifts:week.submit').click();
  }
  await desk.button('shifts:week.open').click();
  await publish('5');
  await expect(desk.text('shifts:week.problem.mistypedNight')).toBeVisible();
  await publish('5 pm');
  await expect(desk.button('shifts:callOff.several')).toBeVisible();
  await desk.button('shifts:week.open').click();
  await publish('17');
  await expect(desk.text('shifts:week.problem.nothingNew')).toBeVisible();

  await desk.page.reload();
  await desk.button('shifts:callOff.several').click();
  await desk.page.getByRole('dialog').getByRole('checkbox').first().check();
  await desk.button('shifts:callOff.submit').click();
  await expect(desk.text('shifts:empty.title')).toBeVisible();

  await bookedShift(server, captain);
  const app = await open({ as: captain });
  await expect(app.text('shifts:next')).toBeVisible();
  await desk.page.goto(`${server.url}/console/areas`);
  await desk.page.getByRole('row', { name: server.homeArea.nameAr }).getByRole('switch').click();
  await expect(desk.page.getByRole('dialog')).toContainText(
    desk.t('shifts:closing.calledOff', { shifts: 1, bookings: 1 }),
  );
  await desk.dialog().button('confirm').click();
  await app.button('home:changeArea').click();
  await expect(app.text('areas:title')).toBeVisible();
});

test('only the decline that would cost the guarantee is warned of, and Home then says that it is lost', async ({
  server,
  open,
}) => {
  const captain = await server.newCaptain({ language: 'en' });
  await checkedIn(server, captain, { maxPassedOffers: 1 });
  const app = await open({ as: captain, language: 'en' });
  await expect(app.text('shifts:used.passed', { used: 0, most: 1 })).toBeVisible();
  const first = await postOrder(server);
  await app.button('offer:decline').click();
  await expect(app.text('shifts:used.passed', { used: 1, most: 1 })).toBeVisible();
  await cancelOrder(server, first);

  await postOrder(server);
  await expect(app.shown(/you lose your 300\sEGP guarantee/)).toBeVisible();
  await app.button('offer:decline').click();
  await app.button('shifts:passing.yes').click();
  await expect(app.text('shifts:progress.passedTooMany')).toBeVisible();
});

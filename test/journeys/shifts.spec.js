import { expect, test } from '../browser/fixtures.js';
import { expectStripFromTheRight } from '../browser/strips.js';
import { bookedShift, publishShift } from '../support/shifts.js';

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
  await bookedShift(server, captain, { inHours: 0 });
  const app = await open({ as: captain, language: 'en' });
  await app.button('shifts:details').click();
  await clock.advance(4 * 3600);
  await app.page.getByText('Question this').click();
  await expect(app.field('support:question.note')).toHaveValue(/^About my shift of /);
  await app.button('support:report.send').click();
  await expect(app.text('support:ticket.open')).toBeVisible();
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

    await expect(app.text('shifts:spots', { count: 5 })).toBeVisible();
    const { items } = await captain.api.listShifts();
    expect(items).toHaveLength(7);
    expect(items[2]).toMatchObject({ start: '2027-04-29T18:00:00.000Z', end: '2027-04-29T23:00:00.000Z' });
    expect(items[3]).toMatchObject({ start: '2027-04-30T17:00:00.000Z', guaranteedMinEgp: 1250, perTripBonusEgp: 7.5 });
  });
});

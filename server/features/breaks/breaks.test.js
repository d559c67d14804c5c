import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE, shiftDate } from '@sekka/core/rules/time.js';
import { startTestServer } from '../../../test/support/server.js';
import { cairo } from '../../kernel/cairo.js';

const server = await startTestServer();
after(server.stop);

const onlineCaptain = async () => (await server.newCaptain()).goOnline();
const takeBreak = (captain, minutes) => captain.api.startBreak({ body: { minutes } });
const used = async (captain) => (await captain.api.getMe()).breakUsedTodayMin;

test('a running break counts in full, and ending it returns the unused minutes', async () => {
  const captain = await onlineCaptain();
  const started = await takeBreak(captain, 30);
  const state = await captain.socket.next('status', (status) => status.break);
  assert.deepEqual([state.break, state.captain.availability], [started, 'on_break']);
  assert.equal(await used(captain), 30);

  await server.advance(9 * 60 + 5);
  await captain.api.endBreak();
  assert.equal(await used(captain), 10);
  await assert.rejects(takeBreak(captain, 60), { status: 409, code: 'break_too_long', minutesLeft: 50 });
  await assert.rejects(captain.api.endBreak(), { code: 'not_on_break' });
});

test('a break starts only from online, once, and in one of the four lengths', async () => {
  const captain = await server.newCaptain();
  await assert.rejects(takeBreak(captain, 15), { code: 'break_needs_online' });
  await captain.goOnline();
  await assert.rejects(takeBreak(captain, 20), { status: 400 });
  const tries = await Promise.allSettled([15, 15, 15].map((minutes) => takeBreak(captain, minutes)));
  assert.equal(tries.filter(({ status }) => status === 'fulfilled').length, 1);
});

test('a break that runs out puts the captain online, and going offline ends one', async () => {
  const captain = await onlineCaptain();
  await takeBreak(captain, 15);
  await server.advance(20 * 60);
  assert.equal((await captain.api.getMe()).availability, 'online');
  assert.equal(await used(captain), 15);

  await takeBreak(captain, 45);
  await captain.goOffline();
  assert.equal((await captain.api.getState()).break, null);
  assert.equal(await used(captain), 16);
});

for (const [change, date] of Object.entries({ forward: '2027-04-29', back: '2027-10-28' })) {
  test(`the night the clocks go ${change} leaves one allowance for each date`, async () => {
    const nextDate = cairo.instantAt(shiftDate(date, 1));
    assert.equal(nextDate.toISOString(), `${date}T22:00:00.000Z`);
    await server.setClock(nextDate - 120 * MINUTE);
    const captain = await onlineCaptain();
    await takeBreak(captain, 45);

    await server.setClock(nextDate - 5 * MINUTE);
    await captain.goOnline();
    await assert.rejects(takeBreak(captain, 30), { code: 'break_too_long' });
    await takeBreak(captain, 15);
    assert.equal(await used(captain), 60);

    await server.setClock(nextDate);
    assert.equal(await used(captain), 0);
  });
}

import { HOUR, MINUTE } from '@sekka/core/rules/time.js';
import { buildServices, elapse, startServices } from '../../../test/doubles/startServices.js';

async function withPhoneThreeHoursFast() {
  const app = buildServices({ signedIn: false });
  app.server.aheadMs = -3 * HOUR;
  await app.services.start();
  await elapse();
  app.setSignal(false);
  return { ...app, clock: app.services.clock, syncedAt: Date.now() - 3 * HOUR };
}

test("the time is the server's, and changing the phone's clock does not move it", async () => {
  const { clock, syncedAt } = await withPhoneThreeHoursFast();
  jest.setSystemTime(Date.now() + 5 * HOUR);
  await elapse(MINUTE);
  expect(clock.now()).toBe(syncedAt + MINUTE);
});

test('a cold start with no signal keeps the offset', async () => {
  const { services, server, phone, syncedAt } = await withPhoneThreeHoursFast();
  await services.stop();
  await elapse(MINUTE);
  expect((await startServices({ phone, server })).services.clock.now()).toBe(syncedAt + MINUTE);
});

test.each([
  ['ten minutes of deep sleep are counted', 10 * MINUTE, 10 * MINUTE],
  ['a clock that was set back is ignored', -HOUR, 0],
])('on a return with no signal, %s', async (_, wallClockMoved, counted) => {
  const { clock, phone, syncedAt } = await withPhoneThreeHoursFast();
  phone.setOnScreen(false);
  jest.setSystemTime(Date.now() + wallClockMoved);
  phone.setOnScreen(true);
  expect(clock.now()).toBe(syncedAt + counted);
});

test('on a return with signal, the server corrects a clock that was set forward', async () => {
  const { clock, phone, server, syncedAt } = await withPhoneThreeHoursFast();
  await elapse();
  phone.setOnScreen(false);
  jest.setSystemTime(Date.now() + HOUR);
  Object.assign(server, { reachable: true, aheadMs: -4 * HOUR });
  phone.setOnScreen(true);
  await elapse();
  expect(clock.now()).toBe(syncedAt);
});

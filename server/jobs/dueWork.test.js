import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { setTimeout as sleep } from 'node:timers/promises';
import { workingCaptain } from '../../test/support/orders.js';
import { startTestServer } from '../../test/support/server.js';
import { createLogger } from '../adapters/logger.js';
import { createDueWork } from './dueWork.js';

const logged = [];
const server = await startTestServer({ logger: createLogger('error', { write: (line) => logged.push(line) }) });
after(server.stop);

/** Makes a method fail whenever its first argument is `faulty`. */
function failFor(t, owner, method, faulty) {
  const real = owner[method];
  const failing = (first, ...rest) =>
    first === faulty ? Promise.reject(new Error('a faulty record')) : real(first, ...rest);
  return t.mock.method(owner, method, failing).mock;
}

test('a break that cannot be ended holds up no other, and is tried again', async (t) => {
  const [faulty, sound] = [await workingCaptain(server), await workingCaptain(server)];
  for (const captain of [faulty, sound]) await captain.api.startBreak({ body: { minutes: 60 } });
  const isOnBreak = async (captain) => (await captain.api.getMe()).availability === 'on_break';
  const fault = failFor(t, server.services.captains, 'withLock', faulty.id);

  await server.advance(3600);
  fault.restore();
  assert.equal(await isOnBreak(sound), false);
  assert.match(logged.join(), /a faulty record/);

  await server.advance(0);
  assert.equal(await isOnBreak(faulty), false);
});

test('a photo that the store will not delete keeps no other past its time', async (t) => {
  const captain = await server.newCaptain();
  const stuck = await captain.uploadPhoto();
  await captain.uploadPhoto();
  failFor(t, server.services.fileStore, 'remove', stuck);

  await server.advance(91 * 86_400);
  assert.deepEqual(await server.db('photos').pluck('key'), [stuck]);
});

test('moving the clock with an Idempotency-Key does the due work before it answers, and moves it once', async () => {
  const captain = await workingCaptain(server);
  await captain.api.startBreak({ body: { minutes: 60 } });
  const move = () => server.api.devMoveClock({ body: { advanceSeconds: 3600 }, idempotencyKey: 'one hour' });

  const { now } = await move();
  assert.equal((await captain.api.getMe()).availability, 'online');
  await move();
  assert.ok(server.now() - new Date(now) < 3600_000);
});

test('after a move of the clock the work is done in order, though a timer fires during the move', async (t) => {
  let now = 'before';
  const ran = new Set();
  const piece = (name, everySeconds) => ({ name, everySeconds, run: (at) => void (at === 'after' && ran.add(name)) });
  const work = createDueWork([piece('rare', 60), piece('frequent', 0.001)], {
    ...server.services,
    clock: { now: () => now },
  });
  t.after(work.stop);
  work.start();

  await work.runAll(() => {
    now = 'after';
    return sleep(20);
  });
  assert.deepEqual([...ran], ['rare', 'frequent']);
});

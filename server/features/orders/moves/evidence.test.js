import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { acceptedOrder, ledgerOf, stepTo, takeStep, workingCaptain } from '../../../../test/support/orders.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const amountsOf = async (captain) => (await ledgerOf(server, captain)).map(([, amount]) => amount);
const flagsOf = async (params) => (await server.ops.opsGetOrder({ params })).flagDetails;
const change = (params, body) => server.platform.platformChangeOrder({ params, body });

async function tripAt(status, fields) {
  const captain = await workingCaptain(server);
  return { captain, order: await stepTo(captain, await acceptedOrder(server, captain, fields), status) };
}

test('a ride faster than the vehicle can go is flagged with its reason, paid, and not shown to the captain', async () => {
  const [cheat, honest] = [await tripAt('picked_up'), await tripAt('picked_up')];
  const delivered = await stepTo(cheat.captain, cheat.order, 'delivered');
  const { seconds, ...ride } = (await flagsOf(delivered)).too_fast;
  assert.deepEqual([ride, seconds < 30], [{ km: 2, vehicleType: 'motorbike' }, true]);
  assert.deepEqual(await amountsOf(cheat.captain), [40, -4, -50]);
  assert.doesNotMatch(JSON.stringify(delivered), /too_fast|flag/);

  await server.advance(4 * 60);
  assert.deepEqual(await flagsOf(await stepTo(honest.captain, honest.order, 'delivered')), {});
});

test('a mocked fix between two steps flags the order', async () => {
  const { captain, order } = await tripAt('picked_up');
  await captain.sendFixes({ ...captain.area.centre, mocked: true });
  await captain.moveTo(captain.area.centre);
  assert.deepEqual(Object.keys(await flagsOf(order)), ['mocked_location']);
});

test('the delivery code is read as typed, never reaches the phone, and has five tries', async () => {
  const [right, wrong] = [
    await tripAt('at_customer', { deliveryCode: 'ZX47' }),
    await tripAt('at_customer', { deliveryCode: 'ZX47' }),
  ];
  const tryCode = ({ captain, order }, code) => captain.api.checkCode({ params: order, body: { code } });

  const missed = await tryCode(right, '0000');
  assert.deepEqual([missed.needsCode, missed.codeResult, missed.codeTriesLeft], [true, 'wrong', 4]);
  assert.doesNotMatch(JSON.stringify([missed, await right.captain.api.getState()]), /ZX47/);
  assert.equal((await tryCode(right, ' zx-٤٧')).codeResult, 'matched');
  assert.equal((await takeStep(right.captain, right.order, 'delivered')).codeResult, 'matched');

  const guesses = await Promise.all(Array.from({ length: 8 }, (_, guess) => tryCode(wrong, `100${guess}`)));
  assert.deepEqual(guesses.map(({ codeTriesLeft }) => codeTriesLeft).sort(), [0, 0, 0, 0, 1, 2, 3, 4]);
  const delivered = await takeStep(wrong.captain, wrong.order, 'delivered', { code: 'ZX47' });
  assert.deepEqual([delivered.status, delivered.codeResult], ['delivered', 'wrong']);
  assert.deepEqual((await flagsOf(delivered)).wrong_code, { tries: 5 });
});

test('a code sent with the step is checked, and a missing one only flags the order', async () => {
  for (const [deliveryCode, code, codeResult] of [
    ['4821', 4821, 'matched'],
    ['4821', undefined, 'skipped'],
    ['4821', 'A whole message that was pasted in place of the delivery code', 'wrong'],
    [undefined, '4821', null],
  ]) {
    const { captain, order } = await tripAt('at_customer', { deliveryCode });
    await takeStep(captain, order, 'delivered', { code });
    assert.equal((await server.platform.platformGetOrder({ params: order })).codeResult, codeResult);
    assert.equal('no_code' in (await flagsOf(order)), codeResult === 'skipped');
  }
});

test('a change that never reached the phone costs the captain nothing', async () => {
  for (const [step, cashRows] of [
    [{ revision: 1 }, [-50]],
    [{ revision: 1, cashEgp: 320 }, [-120]],
    [{ cashEgp: 300 }, [-100]],
    [{}, [-120]],
    [{ revision: 3, cashEgp: 250, note: 'They had no more' }, [-50, -70]],
  ]) {
    const { captain, order } = await tripAt('at_customer');
    for (const cashToCollectEgp of [300, 320]) await change(order, { cashToCollectEgp });
    await takeStep(captain, order, 'delivered', step);
    assert.deepEqual((await amountsOf(captain)).slice(2), cashRows);
    assert.equal('old_revision' in (await flagsOf(order)), step.revision === 1);
  }
});

test("the store's cash follows the revision of the pickup", async () => {
  const { captain, order } = await tripAt('at_store');
  await change(order, { cashToStoreEgp: 150 });
  const pickedUp = await takeStep(captain, order, 'picked_up', { revision: 1 });
  assert.equal(pickedUp.cashToStoreEgp, 200);
  await stepTo(captain, pickedUp, 'delivered', { revision: 2 });
  assert.deepEqual(await amountsOf(captain), [40, -4, -50]);
});

test('a pickup that names no revision follows the order as it was at the tap', async () => {
  const [before, since] = [await tripAt('at_store'), await tripAt('at_store')];
  const occurredAt = server.now().toISOString();
  await server.advance(60);
  for (const { order } of [before, since]) await change(order, { cashToStoreEgp: 150 });
  assert.equal((await takeStep(before.captain, before.order, 'picked_up', { occurredAt })).cashToStoreEgp, 200);
  assert.equal((await takeStep(since.captain, since.order, 'picked_up')).cashToStoreEgp, 150);
});

test('the captain has the old values of a change until they acknowledge it', async () => {
  const { captain, order } = await tripAt('at_store');
  await change(order, { dropAddress: 'Another street', deliveryCode: '9911' });
  await change(order, { earningEgp: 50 });
  const acknowledge = async (revision) =>
    (await captain.api.acknowledgeOrder({ params: order, body: { revision } })).changedFrom;
  const oldPay = { earningEgp: 40, netEarningEgp: 36 };
  assert.deepEqual(await acknowledge(1), { dropAddress: order.dropAddress, ...oldPay });
  assert.deepEqual(await acknowledge(2), oldPay);
  assert.equal(await acknowledge(3), null);
});

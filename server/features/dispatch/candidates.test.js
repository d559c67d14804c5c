import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import {
  acceptedOrder,
  answerOffer,
  currentOffer,
  offerOf,
  postOrder,
  stepTo,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const north = ({ centre }, km) => ({ lat: centre.lat + km / 111, lng: centre.lng });
const captainAt = (area, km, fields) => workingCaptain(server, { area, at: north(area, km), ...fields });
const orderAt = (area, km, fields) => postOrder(server, { at: north(area, km), ...fields });
const assertNoOffer = async (captain) => assert.equal(await currentOffer(server, captain), null);

test('checked-in captains are asked first, then the nearest, and nobody twice', async () => {
  const area = await server.newArea();
  const [far, near, checkedIn] = [await captainAt(area, 2), await captainAt(area, 1), await captainAt(area, 4)];
  const elsewhere = await workingCaptain(server, { at: area.centre });
  await server.services.captains.update(checkedIn.id, { priorityUntil: addHours(server.now(), 1) });
  await server.services.captains.update(far.id, { priorityUntil: server.now() });

  const order = await orderAt(area, 0);
  for (const captain of [checkedIn, near, far]) await answerOffer(captain, await offerOf(captain, order), 'declined');
  for (const captain of [checkedIn, near, far, elsewhere]) await assertNoOffer(captain);
});

test('an order passes any number of captains who cannot carry it', async () => {
  const area = await server.newArea();
  const bicycles = [];
  for (let n = 0; n < 6; n++) bicycles.push(await captainAt(area, n / 10, { vehicleType: 'bicycle' }));
  const motorbike = await captainAt(area, 2);
  const car = await captainAt(area, 3, { vehicleType: 'car' });

  await offerOf(car, await orderAt(area, 0, { weightKg: 20.5 }));
  await offerOf(motorbike, await orderAt(area, 0, { distanceKm: 5.1 }));
  await offerOf(bicycles[0], await orderAt(area, 0, { weightKg: 8, distanceKm: 5 }));
});

test('orders that nobody can take do not hold up one that somebody can', async () => {
  const captain = await workingCaptain(server);
  await Promise.all(Array.from({ length: 12 }, () => orderAt(captain.area, 0, { weightKg: 150 })));
  await offerOf(captain, await orderAt(captain.area, 3));
});

test('a captain at the cash limit gets only orders that add no debt', async () => {
  const captain = await workingCaptain(server);
  const debt = { captainId: captain.id, type: 'cash_adjust', amountPiastres: -200_000, sourceKey: captain.id };
  await server.services.wallet.post([debt]);
  await orderAt(captain.area, 0);
  await assertNoOffer(captain);
  await offerOf(captain, await orderAt(captain.area, 1, { cashToCollectEgp: 200 }));
});

test('a checked-in captain in another city is never asked, nor is a bicycle that is beyond its reach', async () => {
  const area = await server.newArea();
  const far = await captainAt(area, 186);
  await server.services.captains.update(far.id, { priorityUntil: addHours(server.now(), 1) });
  const beyond = [far, await captainAt(area, 5.2, { vehicleType: 'bicycle' }), await captainAt(area, 15.2)];
  const within = [
    await captainAt(area, 0),
    await captainAt(area, 4.8, { vehicleType: 'bicycle' }),
    await captainAt(area, 14.8),
  ];

  const order = await orderAt(area, 0);
  for (const captain of within) await answerOffer(captain, await offerOf(captain, order), 'declined');
  for (const captain of beyond) await assertNoOffer(captain);
});

test('nobody is asked to front more than they said they can, which in a shift is 500 at least', async () => {
  const captain = await workingCaptain(server);
  await captain.api.updateMe({ body: { maxFrontEgp: 300 } });
  const fronting = (cashToStoreEgp) => orderAt(captain.area, 0, { cashToStoreEgp });
  const [, inShift] = [await fronting(500.01), await fronting(500)];
  await assertNoOffer(captain);
  const offer = await offerOf(captain, await fronting(300));

  await server.services.captains.update(captain.id, { priorityUntil: addHours(server.now(), 1) });
  await answerOffer(captain, offer, 'declined');
  await answerOffer(captain, await offerOf(captain, inShift), 'declined');
  await assertNoOffer(captain);
});

test('a mocked position earns no offer until a real one follows', async () => {
  const captain = await workingCaptain(server);
  await captain.moveTo({ ...captain.area.centre, mocked: true });
  const order = await orderAt(captain.area, 0);
  await assertNoOffer(captain);
  const board = await server.ops.opsGetBoard({ params: captain.area });
  assert.deepEqual([board.captains[0].mocked, board.counts.free], [true, 0]);
  await captain.moveTo(captain.area.centre);
  await offerOf(captain, order);
});

test('a phone that went silent is skipped, and is asked as soon as it speaks again', async () => {
  const area = await server.newArea();
  const silent = await captainAt(area, 0);
  await server.advance(61);
  await offerOf(await captainAt(area, 3), await orderAt(area, 0));

  const second = await orderAt(area, 0);
  await assertNoOffer(silent);
  await silent.moveTo(area.centre);
  assert.equal((await currentOffer(server, silent)).orderId, second.id);
});

test('a waiting order goes out with the first position, the end of a break and the end of a delivery', async () => {
  const area = await server.newArea();
  const first = await orderAt(area, 0);
  const captain = await captainAt(area, 0);
  await answerOffer(captain, await currentOffer(server, captain), 'declined');

  await captain.api.startBreak({ body: { minutes: 15 } });
  await orderAt(area, 0);
  await assertNoOffer(captain);
  await captain.api.endBreak();
  assert.notEqual((await answerOffer(captain, await currentOffer(server, captain), 'declined')).orderId, first.id);

  const inHand = await acceptedOrder(server, captain);
  const last = await orderAt(area, 0);
  await assertNoOffer(captain);
  await stepTo(captain, inHand, 'delivered');
  assert.equal((await currentOffer(server, captain)).orderId, last.id);
});

test('in a rush the nearer store wins, until the farther order has waited long enough', async () => {
  for (const [minutesWaited, winner] of [
    [5, 1],
    [15, 0],
  ]) {
    const area = await server.newArea();
    const orders = [await orderAt(area, 2)];
    await server.advance(minutesWaited * 60);
    orders.push(await orderAt(area, 1));
    await offerOf(await captainAt(area, 0), orders[winner]);
  }
});

test('maintenance stops new offers until it ends', async () => {
  const captain = await workingCaptain(server);
  await server.ops.opsUpdateSettings({ body: { maintenance: true } });
  const order = await orderAt(captain.area, 0);
  await server.advance(1);
  await assertNoOffer(captain);
  await server.ops.opsUpdateSettings({ body: { maintenance: false } });
  await offerOf(captain, order);
});

test('the metrics count waiting orders and time first offers', async () => {
  const read = async (name) =>
    Number(new RegExp(`^sekka_${name} (.+)`, 'm').exec(await server.services.metrics.text())[1]);
  const both = async () => [await read('waiting_orders'), await read('offer_latency_seconds_count')];
  await server.advance(30 * 60);
  const [waiting, timed] = await both();
  const captain = await workingCaptain(server);
  await orderAt(captain.area, 0);
  await server.db.settled();
  assert.deepEqual(await both(), [waiting + 1, timed + 1]);
});

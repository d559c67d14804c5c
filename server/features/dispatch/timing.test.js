import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { RULES, replay } from '../../../bench/days/replay.js';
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

const north = ({ centre }, km) => ({ lat: centre.lat + km / 111.195, lng: centre.lng });
const inMinutes = (minutes) => addMinutes(server.now(), minutes).toISOString();
const spend = (minutes) => server.api.devMoveClock({ body: { advanceSeconds: minutes * 60, keepPositions: true } });
const change = ({ id }, body) => server.platform.platformChangeOrder({ params: { id }, body });
const stateOf = async ({ id }) => [
  (await server.platform.platformGetOrder({ params: { id } })).status,
  ...(await server.db('alerts').where({ orderId: id, resolvedAt: null }).pluck('kind')),
];

test('the server offers each order to the captain, and in the minute, that the replay does', async () => {
  const area = await server.newArea();
  const captains = [];
  for (const km of [0, -3.1]) captains.push(await workingCaptain(server, { area, at: north(area, km) }));
  const couriers = [0, -3.1].map((km, id) => ({ ...north(area, km), id, from: 0, until: 100 }));
  // The second order waits for the first captain, who finishes beside its store. The third goes to the other captain.
  const orders = [
    [1.1, 3, 0, 12],
    [3.1, 4, 2, 28],
    [-4.5, -2, 5, 30],
  ].map(([store, drop, placed, ready]) => ({ store: north(area, store), drop: north(area, drop), placed, ready }));
  const trips = replay({ metersPerMinute: 20_000 / 60, couriers, orders }, RULES.ours);
  assert.deepEqual(
    trips.map(({ captainId }) => captainId),
    [0, 1, 0],
  );

  const start = server.now();
  const at = (minute) => addMinutes(start, minute).toISOString();
  const inHand = new Map();
  const seen = [];
  for (let minute = 0; minute <= trips.at(-1).offered; minute++) {
    await server.api.devMoveClock({ body: { now: at(minute), keepPositions: true } });
    for (const { order, captainId, pickedUp, handedOver } of trips) {
      const { store, drop, distanceKm, placed, ready } = order;
      const captain = captains[captainId];
      const reach = async (place, status) => {
        await captain.moveTo(place);
        inHand.set(captain, await stepTo(captain, inHand.get(captain), status));
      };
      if (minute === placed)
        await postOrder(server, { at: store, dropLat: drop.lat, dropLng: drop.lng, distanceKm, readyAt: at(ready) });
      if (minute === pickedUp) await reach(store, 'picked_up');
      if (minute === handedOver - 2) await reach(drop, 'at_customer');
      if (minute === handedOver + 2) await reach(drop, 'delivered');
    }
    for (const [captainId, captain] of captains.entries()) {
      const offer = await currentOffer(server, captain);
      if (!offer) continue;
      seen.push([minute, captainId, (new Date(offer.order.readyAt) - start) / MINUTE]);
      inHand.set(captain, (await answerOffer(captain, offer, 'accepted')).order);
    }
  }
  assert.deepEqual(
    seen,
    trips.map(({ offered, captainId, order }) => [offered, captainId, order.ready]),
  );
});

test('an order stops waiting for a captain who does not finish', async () => {
  const stalled = await workingCaptain(server);
  const { area } = stalled;
  await stepTo(
    stalled,
    await acceptedOrder(server, stalled, { dropLat: area.centre.lat, dropLng: area.centre.lng }),
    'at_customer',
  );
  const far = await workingCaptain(server, { area, at: north(area, 4) });
  const order = await postOrder(server, { at: area.centre, readyAt: inMinutes(5) });
  assert.equal(await currentOffer(server, far), null);
  await spend(6.5);
  assert.equal((await currentOffer(server, far)).orderId, order.id);
});

test("a scheduled order's alert and cancellation count from when it is ready", async () => {
  const order = await postOrder(server, { at: (await server.newArea()).centre, readyAt: inMinutes(120) });
  for (const [minutes, state] of [
    [124, ['offered']],
    [2, ['offered', 'order_unassigned']],
    [15, ['cancelled']],
  ]) {
    await spend(minutes);
    assert.deepEqual(await stateOf(order), state);
  }
});

test('a new ready time takes effect at once, however old the order is', async () => {
  const captain = await workingCaptain(server);
  const order = await postOrder(server, { at: captain.area.centre, readyAt: inMinutes(180) });
  await spend(60);
  assert.equal(await currentOffer(server, captain), null);

  await change(order, { readyAt: inMinutes(-30) });
  const offer = await offerOf(captain, order);
  await change(order, { readyAt: inMinutes(10) });
  assert.deepEqual(await captain.socket.next('offer_expired'), { id: offer.id, missed: false });
  assert.equal(await currentOffer(server, captain), null);

  await captain.goOffline();
  await spend(16);
  assert.deepEqual(await stateOf(order), ['offered', 'order_unassigned']);
  await change(order, { readyAt: inMinutes(30) });
  assert.deepEqual(await stateOf(order), ['offered']);
});

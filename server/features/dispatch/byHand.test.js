import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addHours } from 'date-fns/addHours';
import {
  acceptedOrder,
  answerOffer,
  offerOf,
  postOrder,
  stepTo,
  workingCaptain,
} from '../../../test/support/orders.js';
import { square, startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const support = await server.newStaff('support');

const north = ({ centre }, km) => ({ lat: centre.lat + km / 111.195, lng: centre.lng });
const offerTo = (captain, { id }) => support.opsOfferOrder({ params: { id }, body: { captainId: captain.id } });

test("the list has the candidates by distance, a neighbour's too, and says why each other captain is not one", async () => {
  const area = await server.newArea();
  const neighbour = await server.newArea({ polygon: square(north(area, 7), 0.01) });
  const named = (name, km, fields) => workingCaptain(server, { area, at: north(area, km), name, ...fields });
  await named('Silent', 0.5);
  await server.advance(61);
  await acceptedOrder(server, await named('Busy', 0));
  await (await named('Resting', 1)).api.startBreak({ body: { minutes: 15 } });
  await (await named('Mocked', 1.5)).moveTo({ ...north(area, 1.5), mocked: true });
  const cyclist = await named('Cyclist', 2, { vehicleType: 'bicycle' });
  await (await named('Short', 2.5)).api.updateMe({ body: { maxFrontEgp: 100 } });
  const [unwilling, asked] = [await named('Unwilling', 3), await named('Asked', 3.5)];
  await Promise.all([named('Free', 4), named('Neighbour', 7, { area: neighbour }), named('Far', 40)]);
  await named('Unrelated', 30, { area: neighbour });

  const order = await postOrder(server, { at: area.centre, weightKg: 10 });
  await answerOffer(unwilling, await offerOf(unwilling, order), 'declined');
  await offerOf(asked, order);
  const { items } = await support.opsListCandidates({ params: order });
  assert.deepEqual(
    items.map(({ name, km, reason }) => `${name} ${km.toFixed(1)} ${reason}`),
    [
      ...['Free 4.0 null', 'Neighbour 7.0 null', 'Busy 0.0 on_delivery', 'Silent 0.5 silent', 'Resting 1.0 on_break'],
      ...['Mocked 1.5 mocked', 'Cyclist 2.0 cannot_carry', 'Short 2.5 cannot_front', 'Unwilling 3.0 passed'],
      ...['Asked 3.5 has_this_offer', 'Far 40.0 too_far'],
    ],
  );
  for (const captain of [cyclist, unwilling, asked, await server.newCaptain()]) {
    await assert.rejects(offerTo(captain, order), { status: 409, code: 'not_a_candidate' });
  }
});

test("an order offered to a neighbour is withdrawn from the first captain, and is the neighbour's to deliver", async () => {
  const first = await workingCaptain(server);
  const neighbour = await workingCaptain(server, { at: north(first.area, 7) });
  const order = await postOrder(server, { at: first.area.centre });
  const automatic = await offerOf(first, order);

  const byHand = await offerTo(neighbour, order);
  assert.deepEqual(await first.socket.next('offer_expired'), { id: automatic.id, missed: false });
  assert.equal((await neighbour.socket.next('offer')).id, byHand.id);
  const accepted = await answerOffer(neighbour, byHand, 'accepted');
  await assert.rejects(offerTo(first, order), { code: 'order_not_waiting' });
  assert.equal((await stepTo(neighbour, accepted.order, 'delivered')).paidEgp, 36);
});

test('a scheduled order can be offered early, and again to a captain who has just missed it', async () => {
  const captain = await workingCaptain(server);
  const order = await postOrder(server, { at: captain.area.centre, readyAt: addHours(server.now(), 2).toISOString() });
  await offerTo(captain, order);
  await server.advance(30);
  const { id } = await offerTo(captain, order);
  assert.equal((await offerOf(captain, order)).id, id);
});

import { routes } from '@sekka/core/contract/app.js';
import { Break } from '@sekka/core/contract/breaks.js';
import { Captain } from '@sekka/core/contract/captain.js';
import { REPLAYED_HEADER } from '@sekka/core/contract/general.js';
import { Order } from '@sekka/core/contract/orders.js';
import fc from 'fast-check';
import { createMemoryServer } from '../../../test/doubles/memoryServer.js';
import { anOffer, anOrder, inSeconds } from '../../../test/doubles/records.js';
import { elapse, startServices } from '../../../test/doubles/startServices.js';
import { ORDER_ROUTES } from '../delivery/orderStore.js';
import { BREAK_ROUTES, CAPTAIN_ROUTES } from './live.js';

const ONLINE = { captain: { availability: 'online' } };

function stateOn({ delivery, live }) {
  const { order, isOpenOnServer } = delivery.store.getState();
  return { ...live.store.getState(), order: isOpenOnServer ? order : null };
}

test.each([
  ['captain', Captain, CAPTAIN_ROUTES],
  ['break', Break, BREAK_ROUTES],
  ['order', Order, ORDER_ROUTES],
])('every route that answers with the %s is listened to', (_, schema, listenedTo) => {
  const answering = Object.keys(routes).filter((name) => routes[name].response === schema);
  expect(listenedTo).toEqual(expect.arrayContaining(answering));
});

test('a cold start with no signal has the captain and the order', async () => {
  const order = anOrder({ status: 'picked_up' });
  const { services, server, phone, setSignal } = await startServices({ state: { order } });
  await services.stop();
  setSignal(false);

  expect(stateOn((await startServices({ phone, server })).services)).toMatchObject({
    order,
    captain: server.state.captain,
  });
});

test('whatever order states arrive in, the newest holds', async () => {
  const seconds = fc.uniqueArray(fc.integer({ min: 1, max: 50 }), { minLength: 2 });
  const newestHolds = fc.asyncProperty(seconds, async (readAt) => {
    const { services, server } = await startServices();
    for (const second of readAt) {
      server.socket.push('status', { ...server.state, order: anOrder({ callsCount: second }), at: inSeconds(second) });
    }
    expect(stateOn(services).order.callsCount).toBe(Math.max(...readAt));
  });
  await fc.assert(newestHolds, { seed: 7, numRuns: 25 });
});

test('a state that is asked for later holds even if the clock of the server has gone back', async () => {
  const { services, server } = await startServices({ state: { order: anOrder() } });
  await elapse(10);
  server.aheadMs = -60_000;
  server.state.order = null;
  await services.live.refresh();
  expect(stateOn(services).order).toBeNull();
});

test('a slow reply does not undo what a frame has said since', async () => {
  const order = anOrder();
  const { services, server } = await startServices({ state: { order } });
  server.on('takeStep', () => {
    server.socket.push('status', { ...server.state, order: null, at: inSeconds(1) });
    return { ...order, status: 'at_store' };
  });
  await services.api.takeStep({ params: order, body: { status: 'at_store' } });
  expect(stateOn(services).order).toBeNull();
});

test('the remembered answer to a repeated step does not bring back an order that has ended', async () => {
  const order = anOrder({ status: 'at_store' });
  const server = createMemoryServer({ handlers: { takeStep: order } });
  async function http(request) {
    const reply = await server.http(request);
    if (request.url.endsWith('/steps')) reply.headers[REPLAYED_HEADER] = 'true';
    return reply;
  }
  const { services } = await startServices({ server: { ...server, http } });
  await services.api.takeStep({ params: order, body: { status: 'at_store' }, idempotencyKey: 'again' });
  expect(stateOn(services).order).toBeNull();
});

test.each([
  ['read before it was made', 1],
  ['read before it was committed', 2.1],
])('an offer outlasts a state that was %s', async (_, readAt) => {
  const { services, server } = await startServices(ONLINE);
  const offer = anOffer({ sentAt: inSeconds(2) });
  server.socket.push('offer', offer);
  server.socket.push('status', { ...server.state, at: inSeconds(readAt) });
  expect(stateOn(services).offer.id).toBe(offer.id);
});

test('an offer that was withdrawn while the socket was down goes on reconnecting', async () => {
  const { services, server, setSignal } = await startServices(ONLINE);
  server.socket.push('offer', anOffer());
  setSignal(false);
  await elapse(10_000);
  setSignal(true);
  await elapse();
  expect(stateOn(services).offer).toBeNull();
});

test('no late state brings back an offer that has ended', async () => {
  const offer = anOffer();
  const { services, server } = await startServices({ ...ONLINE, state: { offer } });
  server.socket.push('offer_expired', { id: offer.id, missed: true });
  server.change({ offer });
  expect(stateOn(services).offer).toBeNull();
});

test('the reply to an acceptance turns the offer into the order, with no frame', async () => {
  const offer = anOffer();
  const order = { ...offer.order, status: 'accepted' };
  const handlers = { answerOffer: { ...offer, response: 'accepted', order } };
  const { services } = await startServices({ ...ONLINE, state: { offer }, handlers });
  await services.offers.accept();
  expect(stateOn(services)).toMatchObject({ offer: null, order });
});

test('a saved state of another format, or one that is damaged, is read afresh', async () => {
  const { services, server, phone } = await startServices();
  await services.stop();
  for (const saved of ['{"version":99,"value":{"captain":7}}', '{"vers']) {
    phone.storage.set(`live:${server.state.captain.id}`, saved);
    expect(stateOn((await startServices({ phone, server })).services).captain).toMatchObject(server.state.captain);
  }
});

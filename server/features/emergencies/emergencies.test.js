import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { acceptedOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { openSocket } from '../../../test/support/socketClient.js';
import { alertsOf, resolveTicket, ticketsOf } from '../../../test/support/tickets.js';

const server = await startTestServer();
after(server.stop);

test("an emergency that waited for a signal reaches operations with the tap's place, time and order", async () => {
  const captain = await workingCaptain(server);
  const { id: orderId } = await acceptedOrder(server, captain);
  const body = { orderId, position: { lat: 30.05, lng: 31.33 }, occurredAt: server.now().toISOString() };
  await server.advance(120);
  const desk = await openSocket(server.url, await server.ops.token());
  await captain.api.raiseEmergency({ body });

  const alert = await desk.next('alert');
  assert.deepEqual(alert, { ...alert, kind: 'emergency', captainId: captain.id, orderId, ...body.position });
  const [ticket] = await ticketsOf(server, captain, 'waiting');
  assert.deepEqual(ticket, { ...ticket, ...body, category: 'emergency' });
});

test('what the server knows stands in for a missing position and a wrong order', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  await captain.api.raiseEmergency({ body: { orderId: randomUUID() } });
  const [alert] = await alertsOf(server, captain);
  assert.deepEqual(alert, { ...alert, orderId: order.id, ...captain.area.centre });
});

test('a repeat raises a new alert once the first is five minutes old or has been handled', async () => {
  const captain = await server.newCaptain();
  const raise = async () => (await captain.api.raiseEmergency()) && alertsOf(server, captain);
  await raise();
  assert.equal((await raise()).length, 1);
  await server.advance(301);
  const open = await raise();
  assert.equal(open.length, 2);
  for (const alert of open) await server.ops.opsResolveAlert({ params: alert });
  assert.equal((await raise()).length, 1);
});

test('a second emergency rings again from its own place, and the alarm lasts until both are resolved', async () => {
  const captain = await server.newCaptain();
  const raise = (position) => captain.api.raiseEmergency({ body: { position } });
  const first = await raise({ lat: 30.05, lng: 31.33 });
  const [before] = await alertsOf(server, captain);
  await server.advance(90);
  const desk = await openSocket(server.url, await server.ops.token());
  const second = await raise({ lat: 30.06, lng: 31.34 });
  const rung = await desk.next('alert', ({ captainId }) => captainId === captain.id);
  assert.ok(rung.createdAt > before.createdAt);
  assert.deepEqual([rung.lat, rung.lng], [30.06, 31.34]);

  const withNoPlace = await raise();
  for (const ticket of [first, withNoPlace]) await resolveTicket(server, ticket);
  assert.deepEqual(
    (await alertsOf(server, captain)).map(({ lat }) => lat),
    [30.06],
  );
  await resolveTicket(server, second);
  assert.deepEqual(await alertsOf(server, captain), []);
});

test("a position says how old it is, whether it is the phone's or the server's", async () => {
  const [silent, withGpsOff] = [await workingCaptain(server), await server.newCaptain()];
  await acceptedOrder(server, silent);
  const positionAt = server.now().toISOString();
  await server.advance(590);
  await silent.api.raiseEmergency();
  await withGpsOff.api.raiseEmergency({ body: { position: silent.area.centre, positionAt } });

  for (const captain of [silent, withGpsOff]) {
    const [[alert], [ticket]] = [await alertsOf(server, captain), await ticketsOf(server, captain)];
    assert.ok(alert.positionAt <= positionAt);
    assert.equal(ticket.positionAt, alert.positionAt);
  }
});

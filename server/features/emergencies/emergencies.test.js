import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { acceptedOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { openSocket } from '../../../test/support/socketClient.js';
import { alertsOf, ticketsOf } from '../../../test/support/tickets.js';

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

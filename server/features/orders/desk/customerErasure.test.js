import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { acceptedOrder, ledgerOf, stepTo, workingCaptain } from '../../../../test/support/orders.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const DAY_SECONDS = 24 * 60 * 60;

async function tablesHolding(pattern) {
  const tables = await server.db('pg_tables').where({ schemaname: 'public' }).pluck('tablename');
  const holding = [];
  for (const table of tables) {
    if (await server.db(`${table} as each`).whereRaw('each::text ~* ?', [pattern]).first()) holding.push(table);
  }
  return holding.sort();
}

test("a customer's details leave the whole database after the period that operations sets", async () => {
  await server.ops.opsUpdateSettings({ body: { customerDays: 10 } });
  const captain = await workingCaptain(server);
  const { lat, lng } = captain.area.centre;
  const first = {
    customerName: 'Nevine',
    customerPhone: '01198765432',
    dropAddress: 'Banafseg 9',
    dropNote: 'Bluegate',
  };
  const order = await acceptedOrder(server, captain, { ...first, deliveryCode: 'ZX81Q', dropLat: lat + 0.01171875 });
  const params = { id: order.id };
  const moved = {
    customerName: 'Shahira',
    customerPhone: '01287654321',
    dropAddress: 'Yasmeen 4',
    dropLng: lng + 0.01171875,
  };
  await server.ops.opsChangeOrder({ params, body: { ...moved, earningEgp: 55 } });
  await captain.moveTo({ lat: order.dropLat, lng: moved.dropLng });
  await stepTo(captain, order, 'delivered');
  const ledger = await ledgerOf(server, captain);
  const traces = 'nevine|shahira|1198765432|1287654321|banafseg|yasmeen|bluegate|zx81q|\\.\\d117187';
  const found = async (q) => (await server.ops.opsListOrders({ query: { q } })).items.length;

  await server.advance(10 * DAY_SECONDS - 60);
  assert.deepEqual(await tablesHolding(traces), ['order_search', 'orders', 'trail_points']);
  await server.advance(60);
  assert.deepEqual(await tablesHolding(traces), []);

  assert.deepEqual([await found('01287654321'), await found('Shahira'), await found(order.externalId)], [0, 0, 1]);
  const { customerErasedAt, timeline } = await server.ops.opsGetOrder({ params });
  assert.ok(customerErasedAt);
  assert.deepEqual(timeline.find(({ change }) => change).change, { from: { earningEgp: 40 }, to: { earningEgp: 55 } });
  for (const read of [server.platform.platformGetOrder, captain.api.getOrder]) {
    const { customerName, customerPhone, dropAddress, earningEgp } = await read({ params });
    assert.deepEqual([customerName, customerPhone, dropAddress, earningEgp], [null, null, '', 55]);
  }
  assert.deepEqual(await ledgerOf(server, captain), ledger);
});

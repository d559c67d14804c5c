import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { IBAN, deposit, erase } from '../../../test/support/money.js';
import { acceptedOrder, cancelOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { db, ops, services } = server;

const NAME = 'Zaghloul';

async function tablesMatching(pattern) {
  const tables = await db('pgTables').where({ schemaname: 'public' }).pluck('tablename');
  const rows = await Promise.all(tables.map((table) => db({ t: table }).whereRaw('t::text ~* ?', [pattern]).first()));
  return tables.filter((_, at) => rows[at]);
}

const personalWrites = ({ api }) => [
  () => api.updateMe({ body: { name: NAME } }),
  () => api.setPayoutMethod({ body: { kind: 'bank', iban: IBAN } }),
  () => api.createReport({ body: { category: 'accident', note: `This is ${NAME}` } }),
  () => api.raiseEmergency({ body: {} }),
];

test("no table keeps a deleted captain's name, phone or IBAN", async () => {
  const captain = await workingCaptain(server);
  await ops.opsUpdateCaptain({ params: captain, body: { name: NAME } });
  const personal = [NAME, IBAN, captain.phone.slice(3)].join('|');
  for (const write of personalWrites(captain)) await write();
  await stepTo(captain, await acceptedOrder(server, captain), 'delivered', { cashEgp: 240, note: NAME });
  await deposit(server, captain, 14);
  await ops.opsSuspendCaptain({ params: captain, body: { reason: `${NAME} asked for it` } });
  assert.notDeepEqual(await tablesMatching(personal), []);

  await erase(server, captain);
  assert.deepEqual(await tablesMatching(personal), []);
});

test('a request that was let in just before the deletion stores nothing after it', async () => {
  const captain = await server.newCaptain();
  await erase(server, captain);
  // As the request saw it, before it waited for the captain's lock.
  await db('sessions').where({ captainId: captain.id }).update({ endedAt: null, endedAs: null });
  for (const write of personalWrites(captain)) await assert.rejects(write(), { code: 'captain_erased' });
});

test('operations cannot pay into a deleted account, which could never pay out', async () => {
  const captain = await workingCaptain(server);
  const cancelled = await cancelOrder(server, await acceptedOrder(server, captain));
  const short = await stepTo(captain, await acceptedOrder(server, captain), 'delivered', {
    cashEgp: 240,
    note: 'No change',
  });
  await deposit(server, captain, 14);
  await erase(server, captain);

  const settling = ops.opsSettleOrder({ params: cancelled, body: { captainId: captain.id, stage: 'at_store' } });
  await assert.rejects(settling, { code: 'captain_erased' });
  const { decide } = services.orders.cashDifferences;
  await assert.rejects(decide(short.id, 'released'), { code: 'captain_erased' });
  assert.equal((await decide(short.id, 'upheld')).status, 'upheld');
  assert.equal(await services.wallet.balanceOf(captain.id), 0);
  assert.deepEqual(await db('notifications').where({ captainId: captain.id }), []);
});

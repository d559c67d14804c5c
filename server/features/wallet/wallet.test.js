import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { TRANSACTION_TYPES } from '@sekka/core/contract/enums.js';
import { allOf, balanceOf, captainWith, deposit, erase } from '../../../test/support/money.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer({ startAt: '2027-04-27T08:00:00Z' });
after(server.stop);
const { wallet } = server.services;

const post = ({ id }, amounts) =>
  wallet.post(
    Object.entries(amounts).map(([type, amountPiastres]) => ({
      captainId: id,
      type,
      amountPiastres,
      sourceKey: randomUUID(),
    })),
  );
const ONE_OF_EACH = Object.fromEntries(TRANSACTION_TYPES.map((type, index) => [type, 2 ** index]));

test('the ledger pages newest first, filters by type, and shows a captain only their own rows', async () => {
  const [captain, other] = [await server.newCaptain(), await server.newCaptain()];
  const socket = await captain.connect();
  const [first] = await post(captain, ONE_OF_EACH);
  await socket.next('wallet');

  const typesOf = async (query) => (await allOf(captain.api.listTransactions, query)).map(({ type }) => type);
  assert.deepEqual(await typesOf({ limit: 3 }), TRANSACTION_TYPES.toReversed());
  assert.deepEqual(await typesOf({ type: 'bonus' }), ['bonus']);
  await assert.rejects(typesOf({ type: 'tip' }), { status: 400 });
  await assert.rejects(typesOf({ cursor: 'x' }), { code: 'invalid_cursor' });
  assert.deepEqual(await allOf(other.api.listTransactions), []);
  assert.equal((await wallet.transactionOf(captain.id, first.id)).amountEgp, 0.01);
  await assert.rejects(wallet.transactionOf(other.id, first.id), { status: 404 });
});

test('a row is written once, never as zero, and never changed', async () => {
  const captain = await server.newCaptain();
  const row = { captainId: captain.id, type: 'bonus', amountPiastres: 1010, sourceKey: randomUUID() };
  const nothing = { ...row, amountPiastres: 0, sourceKey: randomUUID() };
  const written = await Promise.all([1, 2, 3].map(() => wallet.post([row, nothing])));
  assert.equal(written.flat().length, 1);
  assert.equal(await balanceOf(captain), 10.1);
  await assert.rejects(server.db('walletTransactions').update({ amountPiastres: 1 }), /append-only/);
  await assert.rejects(server.db('walletTransactions').delete(), /append-only/);
});

test('an account is erased only at a balance of zero', async () => {
  await assert.rejects(erase(server, await captainWith(server, 0.01)), { code: 'balance_not_zero' });
  const owing = await captainWith(server, -40);
  await assert.rejects(erase(server, owing), { code: 'balance_not_zero' });
  await deposit(server, owing, 40);
  await erase(server, owing);
  await assert.rejects(deposit(server, owing, 1), { code: 'captain_erased' });
});

test("today's earnings are the four kinds of pay over the Cairo day, also the day that has no midnight", async () => {
  await server.setClock('2027-04-29T21:58:00Z');
  const captain = await server.newCaptain();
  await post(captain, ONE_OF_EACH);
  const nextPayoutAt = '2027-05-02T03:00:00.000Z';
  const summary = { balanceEgp: 2.55, nextPayoutAt, today: '2027-04-29', todayEarningsEgp: 0.15 };
  assert.deepEqual(await captain.api.getWallet(), summary);

  await server.setClock('2027-04-29T22:00:00Z');
  assert.deepEqual(await captain.api.getWallet(), { ...summary, today: '2027-04-30', todayEarningsEgp: 0 });
});

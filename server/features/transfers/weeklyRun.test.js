import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { MINUTE, shiftDate } from '@sekka/core/rules/time.js';
import { allOf, balanceOf, captainWith, deposit, recordResult } from '../../../test/support/money.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer({ startAt: '2027-03-03T08:00:00Z' });
const second = await startTestServer({ databaseUrl: server.databaseUrl });
after(() => second.stop().then(server.stop));

const runEverywhere = () => Promise.all([server, second, server, second].map((each) => each.runDueWork()));
/** Moves both servers' clocks, and leaves what fell due to the test. */
const jumpTo = (time) => server.services.sharedClock.advance(new Date(time) - server.now());
const transfersOf = async (captain) =>
  (await allOf(captain.api.listTransfers)).map(({ kind, amountEgp }) => `${kind} ${amountEgp}`).reverse();

test('a new database pays nothing mid-week, and on Sunday pays each balance that has somewhere to go', async () => {
  const paid = await captainWith(server, 320.75);
  const unpaid = [
    await captainWith(server, 0),
    await captainWith(server, -90),
    await captainWith(server, 40, { method: null }),
  ];
  const waiting = await captainWith(server, 100);
  await waiting.api.requestTransfer();
  await deposit(server, waiting, 30);
  await runEverywhere();
  await server.setClock('2027-03-07T03:55:00Z');
  assert.deepEqual(await transfersOf(paid), []);

  await jumpTo('2027-03-07T04:00:00Z');
  await runEverywhere();
  assert.deepEqual([await transfersOf(paid), await balanceOf(paid)], [['weekly 320.75'], 0]);
  assert.deepEqual(await transfersOf(waiting), ['next_day 95', 'weekly 30']);
  assert.deepEqual(await Promise.all(unpaid.map(balanceOf)), [0, -90, 40]);

  await deposit(server, unpaid[0], 10);
  await runEverywhere();
  await server.setClock('2027-03-13T21:00:00Z');
  assert.equal(await balanceOf(unpaid[0]), 10);
});

test('a run that is a day late, or two Sundays late, pays once', async () => {
  for (const monday of ['2027-03-15', '2027-03-29']) {
    const captain = await captainWith(server, 200);
    await jumpTo(`${monday}T09:00:00Z`);
    await runEverywhere();
    await deposit(server, captain, 10);
    await runEverywhere();
    assert.deepEqual(await transfersOf(captain), ['weekly 200']);
    assert.equal((await captain.api.listTransfers()).items[0].arrivesOn, monday);
  }
});

test('next-day requests racing the Sunday run debit each wallet once', async () => {
  await server.setClock('2027-04-04T03:55:00Z');
  const captains = await Promise.all(Array.from({ length: 20 }, () => captainWith(server, 500)));
  await jumpTo('2027-04-04T04:00:00Z');
  const requests = captains.map((captain) => captain.api.requestTransfer().catch(({ code }) => code));
  await Promise.race(requests).then(runEverywhere);

  for (const [index, outcome] of (await Promise.all(requests)).entries()) {
    const expected = outcome === 'transfer_pending' ? 'weekly 500' : 'next_day 495';
    assert.deepEqual([await transfersOf(captains[index]), await balanceOf(captains[index])], [[expected], 0]);
  }
});

test('a weekly transfer that fails waits in the wallet for the next Sunday', async () => {
  const captain = await captainWith(server, 70);
  await server.setClock('2027-04-11T05:00:00Z');
  await recordResult(server, (await captain.api.listTransfers()).items[0], { status: 'failed' });
  await runEverywhere();
  assert.equal(await balanceOf(captain), 70);
  await server.setClock('2027-04-18T05:00:00Z');
  assert.deepEqual([await transfersOf(captain), await balanceOf(captain)], [['weekly 70', 'weekly 70'], 0]);
});

for (const [change, due] of Object.entries({ forward: '2027-05-02T03:00:00.000Z', back: '2027-10-31T04:00:00.000Z' })) {
  test(`the week the clocks go ${change}, the run comes once, at 06:00 in Cairo`, async () => {
    await server.setClock(shiftDate(due.slice(0, 10), -5));
    const captain = await captainWith(server, 60);
    assert.equal((await captain.api.getWallet()).nextPayoutAt, due);
    await server.setClock(new Date(due) - 5 * MINUTE);
    assert.deepEqual(await transfersOf(captain), []);

    await jumpTo(due);
    await runEverywhere();
    await deposit(server, captain, 10);
    await server.advance(2 * 3600);
    assert.deepEqual(await transfersOf(captain), ['weekly 60']);
  });
}

test('a run of many slices, shared by two servers, meets every captain once', async () => {
  const fleet = await server.db.rows(
    `with made as (
       insert into captains (phone, invite_code, availability_since, created_at)
       select '+2012' || lpad(n::text, 8, '0'), 'FLEET' || n, :now, :now from generate_series(1, 2500) n returning id)
     insert into payout_methods select id, 'instapay', 'fleet@instapay' from made returning captain_id`,
    { now: server.now() },
  );
  const earning = { type: 'earning', amountPiastres: 100 };
  await server.services.wallet.post(fleet.map(({ captainId }) => ({ ...earning, captainId, sourceKey: captainId })));

  await jumpTo('2027-11-07T04:00:00Z');
  await runEverywhere();
  const paid = await server.db('transfers').where({ account: 'fleet@instapay' }).count().sum('amountPiastres').first();
  assert.deepEqual(paid, { count: 2500, sum: 250_000 });
});

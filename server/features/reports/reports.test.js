import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { EARNING_TYPES } from '@sekka/core/contract/enums.js';
import { sumEgp } from '@sekka/core/rules/money.js';
import { allOf, correct, deposit, tip } from '../../../test/support/money.js';
import * as orders from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { bookedShift, checkedIn } from '../../../test/support/shifts.js';

const {
  acceptedOrder,
  answerOffer,
  cancelOrder,
  deliveredOrder,
  offerOf,
  postOrder,
  stepTo,
  takeStep,
  workingCaptain,
} = orders;

// Cairo's clocks go forward that night: 30 April begins at 22:00 UTC and ends at 21:00.
const server = await startTestServer({ startAt: '2027-04-29T20:30:00Z' });
after(server.stop);

const DATES = { from: '2027-04-29', to: '2027-05-01' };
const daysOf = (query) => allOf(server.ops.opsListReportDays, { ...DATES, limit: 2, ...query });
const day = (date, posted, delivered, returned, cancelled, lost, captainPayEgp) => ({
  date,
  posted,
  delivered,
  returned,
  cancelled,
  lost,
  captainPayEgp,
});

test('days follow Cairo across a clock change, and equal the ledger before and after they are stored', async () => {
  const captain = await workingCaptain(server);
  const areaId = captain.area.id;
  await postOrder(server);
  await checkedIn(server, captain, { hours: 1 });
  const atStore = await stepTo(captain, await acceptedOrder(server, captain, { earningEgp: 40.15 }), 'at_store');
  await server.advance(6 * 60);
  const pickedUp = await stepTo(captain, atStore, 'picked_up');
  await server.advance(9 * 60);
  await tip(server, await stepTo(captain, pickedUp, 'delivered'), 5);
  await server.setClock('2027-04-29T21:59:00Z');
  const overnight = await stepTo(captain, await acceptedOrder(server, captain), 'picked_up');

  await server.setClock('2027-04-29T22:00:30Z');
  await cancelOrder(server, overnight);
  await takeStep(captain, overnight, 'returned');
  await server.setClock('2027-04-30T20:59:00Z');
  await cancelOrder(server, await stepTo(captain, await acceptedOrder(server, captain), 'at_store'));
  await server.setClock('2027-04-30T21:00:30Z');
  await correct(server, captain, -0.07);
  await deposit(server, captain, 100);

  const expected = [
    day('2027-04-29', 3, 1, 0, 0, 1, 310.98),
    day('2027-04-30', 1, 0, 1, 1, 0, 54),
    day('2027-05-01', 0, 0, 0, 0, 0, -0.07),
  ];
  assert.deepEqual(await daysOf(), expected);
  await server.advance(3 * 24 * 3600);
  assert.equal((await server.db('summedDays').first()).until, '2027-05-03');
  assert.deepEqual(await daysOf(), expected);
  assert.deepEqual((await daysOf({ areaId }))[0], day('2027-04-29', 2, 1, 0, 0, 0, 310.98));

  const { totals, areas, before } = await server.ops.opsGetReport({ query: DATES });
  const paid = (await allOf(captain.api.listTransactions)).filter(({ type }) => EARNING_TYPES.includes(type));
  assert.equal(totals.captainPayEgp, sumEgp(paid.map(({ amountEgp }) => amountEgp)));
  const pay = {
    trips: 100.15,
    commission: -10.02,
    bonus: 10,
    guarantee: 259.85,
    waiting: 0,
    corrections: -0.07,
    tips: 5,
  };
  assert.deepEqual(totals.payEgp, pay);
  assert.deepEqual([totals.acceptMinutes, totals.storeMinutes, totals.doorMinutes].map(Math.round), [0, 6, 15]);
  assert.equal(totals.costPerOrderEgp, 179.96);
  assert.ok(totals.onlineHours > 0 && totals.busyPct < 100);
  assert.deepEqual(
    areas.map((area) => [area.areaId, area.lost]),
    [
      [server.homeArea.id, 1],
      [areaId, 0],
    ],
  );
  assert.deepEqual([before.from, before.to, before.posted], ['2027-04-26', '2027-04-28', 0]);
});

test('an order that is settled as delivered days later leaves the cancelled ones', async () => {
  const captain = await workingCaptain(server);
  const atStore = await stepTo(captain, await acceptedOrder(server, captain), 'at_store');
  await cancelOrder(server, atStore);
  for (const status of ['picked_up', 'at_customer', 'delivered']) await takeStep(captain, atStore, status);
  await server.advance(2 * 24 * 3600);
  const query = { from: '2027-05-01', to: '2027-05-31', areaId: captain.area.id };
  const outcomes = () => server.ops.opsGetReport({ query }).then(({ totals }) => [totals.cancelled, totals.delivered]);
  assert.deepEqual(await outcomes(), [1, 0]);

  await server.ops.opsSettleOrder({ params: atStore, body: { captainId: captain.id, stage: 'delivered' } });
  assert.deepEqual(await outcomes(), [0, 1]);
  await server.advance(2 * 24 * 3600);
  assert.deepEqual(await outcomes(), [0, 1]);
});

test('a delivery whose steps arrive after its day was stored is counted on that day', async () => {
  const captain = await workingCaptain(server);
  const order = await stepTo(captain, await acceptedOrder(server, captain), 'at_customer');
  const occurredAt = server.now().toISOString();
  await server.advance(2 * 24 * 3600);
  await takeStep(captain, order, 'delivered', { occurredAt });

  const query = { from: '2027-05-01', to: '2027-05-31', areaId: captain.area.id };
  assert.equal((await server.ops.opsGetReport({ query })).totals.delivered, 1);
  await server.advance(0);
  assert.equal((await server.ops.opsGetReport({ query })).totals.delivered, 1);
});

test('dates in the wrong order, or too many, are refused by name', async () => {
  await assert.rejects(daysOf({ to: '2027-04-28' }), { status: 400, message: /before the first/ });
  await assert.rejects(daysOf({ from: '2020-01-01' }), { status: 400, message: /two years/ });
  await assert.rejects(daysOf({ from: '2027-02-30' }), { status: 400 });
});

test('a captain and staff read one record, and the list sorts by it', async () => {
  const area = await server.newArea();
  const steady = await workingCaptain(server, { area });
  await deliveredOrder(server, steady, { distanceKm: 2, cashToStoreEgp: 0 });
  const slow = await stepTo(steady, await acceptedOrder(server, steady), 'picked_up');
  await server.advance(40 * 60);
  await stepTo(steady, slow, 'delivered');
  await steady.goOffline();

  const choosy = await workingCaptain(server, { area });
  await bookedShift(server, choosy, { inHours: 1, hours: 1 });
  await deliveredOrder(server, choosy);
  await answerOffer(choosy, await offerOf(choosy, await postOrder(server, { at: area.centre })), 'declined');
  await choosy.goOffline();
  await server.advance(26 * 3600);
  await choosy.goOnline(area.centre);
  await answerOffer(choosy, await offerOf(choosy, await postOrder(server, { at: area.centre })), 'declined');

  const record = await steady.api.getRecord();
  assert.deepEqual(record, await server.ops.opsGetRecord({ params: steady }));
  // The first took no time at all, which flags it.
  assert.deepEqual(record, { trips: 2, acceptedPct: 100, onTimePct: 50, onlineHours: 0.7, noShows: 0, flagged: 1 });

  const sortedBy = (sort) => allOf(server.ops.opsListCaptains, { sort, areaId: area.id, limit: 1 });
  const [lowest] = await sortedBy('acceptedPct');
  assert.deepEqual([lowest.id, lowest.record.acceptedPct, lowest.record.noShows], [choosy.id, 33, 1]);
  for (const sort of ['trips', 'onTimePct', 'debt']) {
    assert.deepEqual(
      (await sortedBy(sort)).map(({ id }) => id),
      [steady.id, choosy.id],
      sort,
    );
  }

  await server.advance(31 * 24 * 3600);
  assert.equal((await steady.api.getRecord()).trips, 0);
});

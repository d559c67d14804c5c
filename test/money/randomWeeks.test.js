import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TRANSACTION_TYPES } from '@sekka/core/contract/enums.js';
import fc from 'fast-check';
import { MOBILE_WALLET, allOf, balanceOf, deposit, recordResult } from '../support/money.js';
import { acceptedOrder, cancelOrder, stepTo, takeStep, workingCaptain } from '../support/orders.js';
import { startTestServer } from '../support/server.js';
import { bookedShift, checkedIn } from '../support/shifts.js';
import { createBook, passesSundayMorning } from './book.js';

// The weeks run on from here, through the night when Cairo's clocks go forward.
const server = await startTestServer({ startAt: '2027-04-19T09:00:00Z' });
after(server.stop);

const FEE = 500;
const CASH_LIMIT = 200_000;
const pounds = (piastres) => piastres / 100;
const piastresIn = (egp) => Math.round(egp * 100);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const orNone = (amount) => fc.oneof(fc.constant(0), amount);
const act = (name, weight, fields) => ({ weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) });

const anAction = fc.oneof(
  act('order', 7, {
    ending: fc.constantFrom('delivered', 'delivered', 'returned', 'cancelledAtStore', 'cancelledOnTheWay'),
    earning: between(1, 20_000),
    toStore: orNone(between(1, 30_000)),
    toCollect: orNone(between(1, 40_000)),
    commissionPoints: between(0, 2500),
    missing: orNone(between(1, 5000)),
    released: fc.boolean(),
  }),
  act('shift', 2, { guarantee: between(0, 40_000), bonus: between(0, 1500) }),
  act('missShift', 1),
  act('deposit', 1, { amount: between(1, 30_000) }),
  act('partner', 1),
  act('setMethod', 2),
  act('nextDay', 3),
  act('result', 3, { status: fc.constantFrom('paid', 'failed') }),
);
const aDay = fc.array(fc.tuple(fc.nat(1), anAction), { minLength: 3, maxLength: 6 });
const aFortnight = fc.array(aDay, { minLength: 14, maxLength: 14 });

let partners = 0;

/** Each does one thing on the server, and notes it in the captain's own book. */
const ACTIONS = {
  async order(captain, book, terms) {
    const { ending, earning, toStore, toCollect, commissionPoints, missing, released } = terms;
    if (book.wallet() <= -CASH_LIMIT && toCollect > toStore) return;
    await server.ops.opsUpdateSettings({ body: { commissionPct: commissionPoints / 100 } });
    const cash = { cashToStoreEgp: pounds(toStore), cashToCollectEgp: pounds(toCollect) };
    const order = await acceptedOrder(server, captain, { earningEgp: pounds(earning), ...cash });

    const due = { delivered: toCollect, returned: toStore }[ending] ?? 0;
    const short = Math.min(due, missing);
    const confirmed = { cashEgp: pounds(due - short), note: 'Counted twice' };
    if (ending === 'delivered') await stepTo(captain, order, 'delivered', confirmed);
    if (ending === 'cancelledAtStore') await stepTo(captain, order, 'at_store');
    if (ending === 'returned') await stepTo(captain, order, 'picked_up');
    if (ending !== 'delivered') await cancelOrder(server, order);
    if (ending === 'returned') await takeStep(captain, order, 'returned', confirmed);
    if (short && released) await server.ops.opsReleaseCashDifference({ params: order });
    book.closeOrder({ ...terms, short });
  },

  async shift(captain, book, { guarantee, bonus }) {
    if (book.shift) return;
    await checkedIn(server, captain, { guaranteedMinEgp: pounds(guarantee), perTripBonusEgp: pounds(bonus) });
    book.shift = { guarantee, bonus, pay: 0, trips: 0 };
  },

  async missShift(captain) {
    await bookedShift(server, captain, { inHours: 6 }).catch((error) => assert.equal(error.status, 409));
  },

  async deposit(captain, book, { amount }) {
    await deposit(server, captain, pounds(amount));
    book.cashInHand -= amount;
  },

  async partner({ inviteCode }, book) {
    await server.platform.platformRecordPartner({ body: { inviteCode, phone: `0${1_100_000_000 + partners++}` } });
    book.earned += 25_000;
  },

  async setMethod(captain, book) {
    await captain.api.setPayoutMethod({ body: MOBILE_WALLET });
    book.hasMethod = true;
  },

  async nextDay(captain, book) {
    const request = captain.api.requestTransfer();
    await (book.oldestPending() < 0 && book.transfer(FEE) ? request : assert.rejects(request, { status: 409 }));
  },

  async result(captain, book, { status }) {
    const index = book.oldestPending();
    if (index < 0) return;
    await recordResult(server, (await allOf(captain.api.listTransfers)).at(-1 - index), { status });
    book.transfers[index].status = status;
  },
};

async function passNight(crew) {
  const evening = server.now();
  await server.advance(19 * 3600);
  for (const { book } of crew) if (passesSundayMorning(evening, server.now())) book.transfer(0);
}

async function endShifts(crew) {
  await server.advance(5 * 3600);
  for (const { book } of crew) if (book.shift) book.endShift();
}

async function audit({ captain, book }) {
  const rows = await allOf(captain.api.listTransactions);
  const wallet = piastresIn(await balanceOf(captain));
  const transfers = (await allOf(captain.api.listTransfers))
    .reverse()
    .map(({ amountEgp, feeEgp, settledAt, status }) => ({
      amount: piastresIn(amountEgp),
      fee: piastresIn(feeEgp),
      status: settledAt ? status : 'pending',
    }));
  const paidOut = sum(transfers.filter(({ status }) => status !== 'failed').map(({ amount }) => amount));

  assert.equal(wallet, sum(rows.map(({ amountEgp }) => piastresIn(amountEgp))));
  assert.equal(wallet + book.cashInHand + paidOut, book.earned - book.commission - book.totalOf('fee'));
  assert.deepEqual(transfers, book.transfers);
  return rows;
}

test('over random weeks, wallet + cash in hand + money paid out is what was earned less commission and fees', async () => {
  const met = new Set();
  await fc.assert(
    fc.asyncProperty(aFortnight, async (days) => {
      const crew = [];
      while (crew.length < 2) crew.push({ captain: await workingCaptain(server), book: createBook() });
      for (const day of days) {
        for (const [who, action] of day) await ACTIONS[action.name](crew[who].captain, crew[who].book, action);
        await endShifts(crew);
        await passNight(crew);
        for (const member of crew) for (const { type, reason } of await audit(member)) met.add(type).add(reason);
      }
    }),
    { seed: 2027, numRuns: 2, endOnFailure: true },
  );

  const causes = ['returned', 'cancelled', 'shortfall_released', 'deposit', 'weekly', 'next_day', 'reversal'];
  const unmet = [...TRANSACTION_TYPES, ...causes].filter((kind) => !met.has(kind));
  assert.deepEqual(unmet, [], 'The seed must lead to every kind of row');
});

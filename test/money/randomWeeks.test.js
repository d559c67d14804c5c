import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { TRANSACTION_TYPES } from '@sekka/core/contract/enums.js';
import fc from 'fast-check';
import { MOBILE_WALLET, allOf, balanceOf, correct, deposit, recordResult, sendPayIn, tip } from '../support/money.js';
import { acceptedOrder, cancelOrder, stepTo, takeStep, workingCaptain } from '../support/orders.js';
import { startTestServer } from '../support/server.js';
import { bookedShift, checkedIn } from '../support/shifts.js';
import { createBook, passesSundayMorning } from './book.js';

// The weeks run on from here, through the night when Cairo's clocks go forward.
const server = await startTestServer({ startAt: '2027-04-19T09:00:00Z' });
after(server.stop);
await server.ops.opsUpdateSettings({ body: { waitPayEgpPerMinute: 0.5 } });

const FEE = 500;
const CASH_LIMIT = 200_000;
const pounds = (piastres) => piastres / 100;
const piastresIn = (egp) => Math.round(egp * 100);
const sum = (amounts) => amounts.reduce((total, amount) => total + amount, 0);
const between = (min, max) => fc.noBias(fc.integer({ min, max }));
const orNone = (amount) => fc.oneof(fc.constant(0), amount);
const act = (name, weight, fields) => ({ weight, arbitrary: fc.record({ name: fc.constant(name), ...fields }) });

const anAction = fc.oneof(
  act('order', 10, {
    ending: fc.constantFrom(
      'delivered',
      'delivered',
      'returned',
      'cancelledAtStore',
      'cancelledOnTheWay',
      'handedBack',
    ),
    earning: between(1, 20_000),
    toStore: orNone(between(1, 30_000)),
    toCollect: orNone(between(1, 40_000)),
    commissionPoints: between(0, 2500),
    missing: orNone(between(1, 5000)),
    released: fc.boolean(),
    waited: orNone(between(1, 45)),
    raise: orNone(between(1, 3000)),
    tipped: orNone(between(1, 5000)),
  }),
  act('shift', 4, { guarantee: between(0, 40_000), bonus: between(0, 1500) }),
  act('missShift', 1),
  act('deposit', 2, { amount: between(1, 30_000) }),
  act('reverseDeposit', 2),
  act('payIn', 1, { amount: between(1, 30_000), confirmed: fc.boolean() }),
  act('correction', 1, {
    type: fc.constantFrom('earning', 'bonus', 'cash_adjust'),
    amount: between(-9000, 9000).filter(Boolean),
  }),
  act('partner', 1),
  act('setMethod', 2),
  act('nextDay', 3),
  act('result', 3, { status: fc.constantFrom('paid', 'failed') }),
);
const aDay = fc.array(fc.tuple(fc.nat(1), anAction), { minLength: 3, maxLength: 6 });
const someDays = fc.array(aDay, { minLength: 2, maxLength: 4 });

let partners = 0;

/** Each does one thing on the server, and notes it in the captain's own book. */
const ACTIONS = {
  async order(captain, book, terms) {
    const { ending, toStore, commissionPoints, missing, released, waited, raise, tipped } = terms;
    if (book.wallet() <= -CASH_LIMIT && terms.toCollect > toStore) return;
    await server.ops.opsUpdateSettings({ body: { commissionPct: commissionPoints / 100 } });
    const money = ({ earning, toCollect }) => ({ earningEgp: pounds(earning), cashToCollectEgp: pounds(toCollect) });
    let order = await acceptedOrder(server, captain, { ...money(terms), cashToStoreEgp: pounds(toStore) });

    const raised = { earning: terms.earning + raise, toCollect: terms.toCollect + raise };
    if (raise) await server.platform.platformChangeOrder({ params: order, body: money(raised) });
    const due = { delivered: raised.toCollect, returned: toStore }[ending] ?? 0;
    const short = Math.min(due, missing);
    const confirmed = { cashEgp: pounds(due - short), note: 'Counted twice', revision: raise ? 2 : 1 };

    if (ending !== 'cancelledOnTheWay') order = await stepTo(captain, order, 'at_store');
    if (waited) await server.advance(waited * 60);
    if (ending === 'delivered') await stepTo(captain, order, 'delivered', confirmed);
    if (ending === 'handedBack') await captain.api.handBack({ params: order, body: { reason: 'not_ready' } });
    if (ending === 'returned') await stepTo(captain, order, 'picked_up');
    if (ending !== 'delivered') await cancelOrder(server, order);
    if (ending === 'returned') await takeStep(captain, order, 'returned', confirmed);
    if (short && released) await server.ops.opsReleaseCashDifference({ params: order });
    book.closeOrder({ ...terms, ...raised, short });
    if (ending !== 'delivered' || !tipped) return;
    await tip(server, order, pounds(tipped));
    book.earned += tipped;
  },

  async shift(captain, book, { guarantee, bonus }) {
    if (book.shift) return;
    await checkedIn(server, captain, { hours: 5, guaranteedMinEgp: pounds(guarantee), perTripBonusEgp: pounds(bonus) });
    book.shift = { guarantee, bonus, pay: 0, trips: 0 };
  },

  async missShift(captain) {
    await bookedShift(server, captain, { inHours: 6 }).catch((error) => assert.equal(error.status, 409));
  },

  async deposit(captain, book, { amount }) {
    const { id } = await deposit(server, captain, pounds(amount));
    book.deposits.push({ id, amount });
    book.cashInHand -= amount;
  },

  async reverseDeposit(_captain, book) {
    const last = book.deposits.pop();
    if (!last) return;
    await server.ops.opsReverseDeposit({ params: last });
    book.reverseDeposit(last);
  },

  async payIn(captain, book, { amount, confirmed }) {
    const params = await sendPayIn(captain, pounds(amount));
    if (!confirmed) return server.ops.opsRejectPayIn({ params, body: { reason: 'Nothing arrived' } });
    await server.ops.opsConfirmPayIn({ params });
    book.cashInHand -= amount;
  },

  async correction(captain, book, { type, amount }) {
    await correct(server, captain, pounds(amount), { type });
    if (type === 'cash_adjust') book.cashInHand -= amount;
    else book.earned += amount;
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
  await server.setClock(new Date(evening).setUTCHours(24 + 9, 0, 0, 0));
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
    fc.asyncProperty(someDays, async (days) => {
      const crew = [];
      while (crew.length < 2) crew.push({ captain: await workingCaptain(server), book: createBook() });
      for (const day of days) {
        const shiftsFirst = day.toSorted(([, one], [, other]) => (other.name === 'shift') - (one.name === 'shift'));
        for (const [who, action] of shiftsFirst) await ACTIONS[action.name](crew[who].captain, crew[who].book, action);
        await endShifts(crew);
        await passNight(crew);
        for (const member of crew) for (const { type, reason } of await audit(member)) met.add(type).add(reason);
      }
    }),
    { seed: 2027, numRuns: 14, endOnFailure: true },
  );

  const causes = ['returned', 'cancelled', 'shortfall_released', 'deposit', 'weekly', 'next_day', 'reversal'];
  causes.push('waiting', 'handed_back', 'tip', 'correction', 'deposit_reversal');
  const unmet = [...TRANSACTION_TYPES, ...causes].filter((kind) => !met.has(kind));
  assert.deepEqual(unmet, [], 'The seed must lead to every kind of row');
});

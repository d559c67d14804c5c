import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { SETTLEMENT_STAGES } from '@sekka/core/contract/orders.js';
import { applyStep, instructionOf, isActive, isCompletion, nextSteps } from '@sekka/core/rules/orders/orderSteps.js';
import fc from 'fast-check';
import { acceptedOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

/**
 * Two captains' steps, on time or late, are interleaved with cancelling, releasing, returning and settling. The model
 * holds only what each captain has reported and what operations has ruled, and the server must agree with it after
 * every move. The order earns 40, pays the store 200 and collects 250.
 */

const server = await startTestServer();
after(server.stop);
const { db, services } = server;
const { orders, dispatch, captains } = services;

const first = await workingCaptain(server);
const { area } = first;
const nearby = { ...area.centre, lat: area.centre.lat + 0.002 };
const second = await workingCaptain(server, { area, at: nearby });

const told = new Map();
services.events.on('order.status_changed', ({ order, sequence }) =>
  db.afterCommit(() => told.set(order.id, [...(told.get(order.id) ?? []), { ...order, sequence }])),
);

const USUAL_STEPS = ['at_store', 'picked_up', 'at_customer', 'delivered'];
const endOf = (rider) => rider.ruling ?? rider.sent.find(isCompletion);
const hasGoods = (rider) => rider.sent.includes('picked_up') && !endOf(rider);
const seenBy = (world, rider) => orders.getOwn(rider.id, world.id);

const unlessRefused = (work, ...codes) =>
  work.then(
    () => true,
    (error) => (codes.includes(error.code) ? false : Promise.reject(error)),
  );

async function send(world, rider, status) {
  const step = { status, fileKey: `${randomUUID()}.jpg` };
  await db('photos').insert({ key: step.fileKey, captainId: rider.id, createdAt: server.now() });
  const predicted = instructionOf(applyStep(await seenBy(world, rider), { ...step, occurredAt: server.now() }));
  const answer = await orders.takeStep(rider.id, world.id, step);
  const phoneKnowsAll = world.riders.length === 1 && !rider.ruling && !(world.cancelled && rider.released);
  if (phoneKnowsAll) assert.equal(predicted, instructionOf(answer), 'The phone predicts its own instruction');

  rider.sent.push(status);
  const isNewFact =
    status === 'delivered' ? rider.ruling !== status : status === 'picked_up' && !isCompletion(rider.ruling);
  if (isNewFact) rider.ruling = null;
  return rider;
}

/** Each move gives a falsy value if it could not be made, and otherwise the captain who made it, or true. */
const MOVES = {
  /** The phone has heard nothing, and sends the next usual step. */
  carryOn(world, rider) {
    if (!rider || rider.sent.some(isCompletion) || rider.handedBack) return false;
    return send(world, rider, USUAL_STEPS[rider.sent.length]);
  },

  async doAsTold(world, rider) {
    const seen = rider && (await seenBy(world, rider));
    return seen && isActive(seen) && instructionOf(seen) !== 'hold' && send(world, rider, nextSteps(seen)[0]);
  },

  async handBack(world, rider) {
    if (!rider || rider.sent.includes('picked_up') || !isActive(await seenBy(world, rider))) return false;
    await orders.handBack(rider.id, world.id, { reason: 'vehicle_issue' });
    return Object.assign(rider, { handedBack: true });
  },

  async accept(world) {
    const offer = await dispatch.pendingFor(second.id);
    if (!offer) return false;
    await second.api.answerOffer({ params: offer, body: { response: 'accepted' } });
    world.riders.push({ id: second.id, sent: [] });
    return world.riders[1];
  },

  async cancel(world) {
    world.cancelled ||= await unlessRefused(orders.cancel(world.id, 'platform'), 'order_closed');
    return world.cancelled;
  },

  async release(world) {
    const { captainId } = await orders.get(world.id);
    if (!(await unlessRefused(orders.release(world.id, 'staff'), 'order_not_releasable'))) return false;
    world.riders.find(({ id }) => id === captainId).released = true;
    return true;
  },

  sendBack: (world) => unlessRefused(orders.sendBack(world.id, 'staff'), 'order_closed', 'order_not_picked_up'),

  async settle(world, rider, stage) {
    const settling = rider && orders.settle(world.id, { captainId: rider.id, stage, reason: null });
    if (!rider || !(await unlessRefused(settling, 'nothing_to_settle', 'order_still_open'))) return false;
    assert.equal((await seenBy(world, rider)).news, 'settled');
    rider.ruling = stage;
    return true;
  },
};

async function observe(world, rider) {
  const mine = { orderId: world.id, captainId: rider.id };
  const [seen, current, captain, rows, ticket] = await Promise.all([
    seenBy(world, rider),
    orders.activeFor(rider.id),
    captains.get(rider.id),
    db('walletTransactions').where(mine),
    db('tickets').where(mine).where({ ticketStatus: 'open' }).first(),
  ]);
  const sum = (type) => rows.reduce((total, row) => total + (row.type === type ? row.amountPiastres / 100 : 0), 0);
  const ledger = { earning: sum('earning'), commission: sum('commission'), cash: sum('cash_adjust') };
  return { rider, seen, current, captain, ledger, ticket, instruction: instructionOf(seen) };
}

const EARNING = { accepted: 0, at_store: 20, delivered: 40, returned: 40 };

function checkCaptain({ rider, seen, current, captain, ledger, ticket, instruction }, mover) {
  if (hasGoods(rider)) assert.ok(['deliver', 'take_back', 'hold'].includes(instruction), 'Goods have a destination');
  else assert.ok(!['deliver', 'take_back'].includes(instruction), 'Nobody is told to carry what they do not have');
  assert.equal(captain.availability, isActive(seen) ? 'on_delivery' : 'online');
  assert.equal(current && instructionOf(current), isActive(seen) ? instruction : undefined);

  assert.equal(ledger.earning + ledger.commission * 10, 0);
  assert.equal(seen.paidEgp ?? ledger.earning * 0.9, ledger.earning * 0.9, 'The screen shows what the ledger holds');
  if (rider.ruling) assert.equal(ledger.earning, EARNING[rider.ruling], 'A settlement pays exactly its stage');
  if (ledger.earning < 40) assert.equal(ledger.cash, 0);
  if (isCompletion(endOf(rider)) && !seen.underReview) {
    assert.equal(ledger.earning, 40);
    assert.equal(ledger.cash + seen.cashConfirmedEgp - 200, 0, 'Wallet and pocket together are whole');
  }
  assert.equal(Boolean(ticket), seen.underReview, 'A ticket is open for as long as there is something to review');

  if (mover !== rider && instruction !== rider.instruction) assert.ok(seen.news, 'A new instruction comes with news');
  rider.instruction = instruction;
}

async function check(world, mover) {
  await db.settled();
  const order = await orders.get(world.id);
  const views = await Promise.all(world.riders.map((rider) => observe(world, rider)));
  for (const view of views) checkCaptain(view, mover);

  const toldTo = (...instructions) => views.filter(({ instruction }) => instructions.includes(instruction)).length;
  const isDelivered = world.riders.some((rider) => endOf(rider) === 'delivered');
  const isOut = isDelivered || world.riders.some(hasGoods);
  assert.ok(toldTo('pick_up', 'deliver') <= (isDelivered || world.cancelled ? 0 : 1), 'One delivery at most');
  if (isOut) assert.equal(toldTo('pick_up'), 0, 'Nobody pays for goods that have left the store');
  if (isOut) assert.ok(!(await dispatch.pendingFor(second.id)), 'Goods that have left the store are not offered');

  const withCash = views.filter(({ ledger }) => ledger.cash === -50).map(({ rider }) => rider.id);
  assert.deepEqual(withCash, order.status === 'delivered' ? [order.captainId] : [], 'The cash is in one ledger');

  const heard = told.get(world.id);
  assert.deepEqual([heard.at(-1).status, heard.at(-1).sequence], [order.status, heard.length]);
  if (order.status === 'delivered') assert.equal(heard.at(-1).cashConfirmedPiastres, 25_000);
  return { order, views };
}

/** Everyone does as they are told and operations believes them, until nothing is left to do. */
async function windUp(world, make) {
  await make('cancel');
  for (const at of [0, 1, 0, 1].filter((index) => world.riders[index])) {
    while (await make('doAsTold', at));
    const rider = world.riders[at];
    if ((await seenBy(world, rider)).underReview) await make('settle', at, rider.sent.find(isCompletion) ?? 'at_store');
  }
  const { order, views } = await check(world);
  assert.ok(order.closedAt && views.every(({ seen }) => !isActive(seen) && !seen.underReview));
  assert.deepEqual(await db('alerts').where({ orderId: world.id, resolvedAt: null }), []);
  return order;
}

async function play(moves, reached) {
  await second.moveTo(nearby);
  const { id } = await acceptedOrder(server, first);
  const world = { id, riders: [{ id: first.id, sent: [], instruction: 'pick_up' }] };
  async function make(name, at, stage) {
    const mover = await MOVES[name](world, world.riders[at], stage);
    if (!mover) return false;
    const { order, views } = await check(world, mover);
    reached.add([order.status, ...views.map(({ instruction }) => instruction)].join());
    return true;
  }
  for (const move of moves) await make(...move);
  await windUp(world, make);
}

const move = (weight, name) => ({
  weight,
  arbitrary: fc.tuple(fc.constant(name), fc.constantFrom(0, 0, 1), fc.constantFrom(...SETTLEMENT_STAGES)),
});
const WEIGHTS = { carryOn: 14, doAsTold: 3, accept: 1, release: 2, cancel: 1, sendBack: 2, handBack: 1, settle: 3 };
const anyMove = fc.oneof(...Object.entries(WEIGHTS).map(([name, weight]) => move(weight, name)));
const openings = fc.constantFrom(
  [],
  [['cancel']],
  [['release']],
  [['release'], ['accept']],
  [['carryOn', 0], ['release'], ['accept']],
);
const plays = fc.tuple(openings, fc.array(anyMove, { minLength: 12, maxLength: 16 }));

const RUNS = Number(process.env.RACE_RUNS ?? 40);

test('goods, cash, ledgers, the platform and each instruction agree after every move', async () => {
  const reached = new Set();
  for (const [opening, moves] of fc.sample(plays, { seed: 11, numRuns: RUNS, unbiased: true })) {
    const all = [...opening, ...moves];
    await play(all, reached).catch((cause) => {
      throw new Error(`Failed during ${JSON.stringify(all)}`, { cause });
    });
  }
  const cases = [
    'cancelled,take_back',
    'cancelled,await_review',
    'returning,take_back',
    'accepted,deliver,hold',
    'accepted,await_review,hold',
    'picked_up,take_back,deliver',
    'picked_up,deliver,leave',
    'delivered,none,leave',
    'delivered,none,take_back',
  ];
  assert.deepEqual(
    cases.filter((each) => !reached.has(each)),
    [],
    'The runs reach every kind of race',
  );
});

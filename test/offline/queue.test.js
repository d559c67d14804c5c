import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { test } from 'node:test';
import { needsPhoto, PHOTO_FIELDS } from '@sekka/core/rules/orderSteps.js';
import fc from 'fast-check';
import sharp from 'sharp';
import { eventually } from '../support/eventually.js';
import { postOrder } from '../support/orders.js';
import { samplePhoto } from '../support/photos.js';
import { startTestServer } from '../support/server.js';
import { FAULTS, startUnreliablePhone } from './unreliablePhone.js';

const DELIVERIES = Number(process.env.DELIVERIES ?? 40);
const SEED = Number(process.env.SEED ?? 1);
const CAPTAINS = Math.min(20, Math.ceil(DELIVERIES / 5));
const PATIENCE_MS = 120_000;

const TO_THE_DOOR = ['at_store', 'picked_up', 'at_customer'];
const tapOf = (action) =>
  fc.record({
    action: fc.constant(action),
    faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 3 }),
    afterwards: fc.constantFrom('carryOn', 'carryOn', 'carryOn', 'drain', 'restart'),
  });
const trips = fc
  .constantFrom([], [], ['call'], ['call', 'no_answer_wait', 'call'])
  .chain((atTheDoor) => fc.tuple(...[...TO_THE_DOOR, ...atTheDoor, 'delivered'].map(tapOf)));

const widthOf = async (bytes) => (await sharp(bytes).metadata()).width;

/** The system keeps reporting a connection meanwhile, which ends each backoff. */
const waitFor = (phone, check) =>
  eventually(async () => {
    const { services } = await phone.app;
    phone.reportNetwork(true);
    await check(services);
  }, PATIENCE_MS);

const drained = (phone) => waitFor(phone, ({ outbox }) => assert.deepEqual(outbox.store.getState().entries, []));

/** A captain taps again only if the app died before it had saved the tap. */
async function tap(phone, action, photoUri) {
  const app = await phone.app;
  const { delivery } = app.services;
  const saving = action === 'call' ? delivery.recordCall() : delivery.takeStep({ status: action, photoUri });
  if (await saving.catch(() => false)) return;
  assert.ok(!app.isAlive, `The app had lost the step before ${action}`);
  await tap(phone, action, photoUri);
}

async function deliver(server, phone, taps) {
  const { id } = await postOrder(server, { at: phone.position });
  await waitFor(phone, async ({ delivery, offers }) => {
    phone.moveTo(phone.position);
    await offers.accept();
    assert.equal(delivery.store.getState().order?.id, id);
  });

  const photos = {};
  for (const { action, faults, afterwards } of taps) {
    if (needsPhoto(action)) photos[action] = await samplePhoto();
    phone.faults.push(...faults);
    await tap(phone, action, photos[action]);
    if (afterwards === 'drain') await drained(phone);
    if (afterwards === 'restart') await phone.kill();
  }
  await waitFor(phone, ({ delivery, outbox }) => {
    assert.deepEqual(outbox.store.getState().entries, []);
    assert.equal(delivery.store.getState().phase, 'closed');
  });
  return { id, photos };
}

async function checkOnServer({ db, services }, captain, taps, { id, photos }) {
  const events = await db('orderEvents').where({ orderId: id, actor: 'captain' }).orderBy('id');
  assert.deepEqual(
    events.map(({ status, kind }) => status ?? kind),
    ['accepted', ...taps.map(({ action }) => action)],
  );

  const order = await services.orders.getOwn(captain.id, id);
  for (const [status, taken] of Object.entries(photos)) {
    const { content } = await services.media.readOwn(captain.id, order[PHOTO_FIELDS[status]]);
    assert.equal(await widthOf(await buffer(content)), await widthOf(taken), `Another photo reached ${status}`);
  }

  const amounts = await db('walletTransactions').where({ captainId: captain.id, orderId: id }).orderBy('seq');
  assert.deepEqual(
    amounts.map(({ amountPiastres }) => amountPiastres),
    [4000, -400, -5000],
  );
}

test(`nothing is lost, doubled or reordered in ${DELIVERIES} deliveries on a bad line`, async (t) => {
  const server = await startTestServer();
  t.after(server.stop);
  await server.ops.opsUpdateSettings({ body: { commissionPct: 10, offerSeconds: 300 } });
  const met = {};

  async function work(index) {
    const area = await server.newArea();
    const captain = { ...(await server.newCaptain({ areaId: area.id })), area };
    await captain.api.setAvailability({ body: { availability: 'online' } });
    const phone = await startUnreliablePhone(server, captain, met);
    const arrivesWhole = fc.asyncProperty(trips, async (taps) =>
      checkOnServer(server, captain, taps, await deliver(server, phone, taps)),
    );
    const numRuns = Math.ceil((DELIVERIES - index) / CAPTAINS);
    await fc.assert(arrivesWhole, { numRuns, seed: SEED * 1000 + index, endOnFailure: true }).finally(phone.switchOff);
  }

  const outcomes = await Promise.allSettled(Array.from({ length: CAPTAINS }, (_, index) => work(index)));
  assert.ifError(outcomes.find(({ reason }) => reason)?.reason);
  assert.equal((await server.db('orders').where({ status: 'delivered' }).pluck('id')).length, DELIVERIES);
  t.diagnostic(`Requests by fault: ${JSON.stringify(met)}`);
});

import assert from 'node:assert/strict';
import { buffer } from 'node:stream/consumers';
import { needsPhoto } from '@sekka/core/rules/orders/orderSteps.js';
import sharp from 'sharp';
import { samplePhoto } from '../support/photos.js';
import { startTestServer } from '../support/server.js';
import { MISHAPS, tripNumber } from './trips.js';
import { startUnreliablePhone } from './unreliablePhone.js';

const widthOf = async (bytes) => (await sharp(bytes).metadata()).width;
const isDrained = ({ outbox }) => outbox.store.getState().entries.length === 0;

/** Gives the next of many photos, which their widths tell apart after the server has re-encoded them. */
async function loadCamera() {
  const roll = await Promise.all(Array.from({ length: 200 }, samplePhoto));
  const widths = await Promise.all(roll.map(widthOf));
  let index = 0;
  return () => {
    index = (index + 1) % roll.length;
    return { bytes: roll[index], width: widths[index] };
  };
}

/** A captain taps again only if the app died before it had saved the tap. */
async function tap(phone, save) {
  const app = await phone.app;
  if (await save(app.services).catch(() => false)) return;
  assert.ok(!app.isAlive, 'The app would not take the next step');
  await tap(phone, save);
}

async function checkOnServer({ db, services }, captainId, orderId, { taps, ledger }) {
  const [, ...events] = await db('orderEvents').where({ orderId, actor: 'captain' }).orderBy('id');
  const photoWidth = async (key) => widthOf(await buffer((await services.media.readOwn(captainId, key)).content));
  const arrived = events.map(async ({ status, kind, photoKey }) => [
    status ?? kind,
    photoKey && (await photoWidth(photoKey)),
  ]);
  assert.deepEqual(
    await Promise.all(arrived),
    taps.map(({ action, photo }) => [action, photo && photo.width]),
  );

  const rows = await db('walletTransactions').where({ captainId, orderId });
  const sums = {};
  for (const { type, amountPiastres } of rows) sums[type] = (sums[type] ?? 0) + amountPiastres;
  assert.deepEqual(sums, ledger);
}

/**
 * Has many captains work at once through seeded faults, changes, cancellations and returns. It rejects unless the server
 * ends with each tap once and in order, each photo at its own step, and the right pay for each order. It gives the count
 * of requests by fault.
 */
export async function deliverOnBadLine(driver, { deliveries, seed }) {
  const server = await startTestServer();
  const captains = Math.min(20, Math.ceil(deliveries / 3));
  const nextPhoto = await loadCamera();
  const met = {};

  async function deliver(phone, captain, { moves, ledger }) {
    const order = await driver.takeOrder(server, phone, captain);
    const taps = [];
    for (const { action, faults, afterwards } of moves) {
      if (action in MISHAPS) {
        if (MISHAPS[action].needsTaps) await phone.until(isDrained);
        await MISHAPS[action].cause(server, order);
        continue;
      }
      const photo = needsPhoto(action) ? nextPhoto() : null;
      taps.push({ action, photo });
      if (action === 'returned' && driver.showsReturn) await phone.until(driver.showsReturn);
      phone.faults.push(...faults);
      await tap(phone, (services) => driver.save(services, order, action, photo?.bytes));
      if (afterwards === 'drain') await phone.until(isDrained);
      if (afterwards === 'restart') await phone.kill();
    }
    await phone.until(isDrained);
    if (driver.showsPaid) await phone.until(driver.showsPaid);
    await checkOnServer(server, captain.id, order.id, { taps, ledger });
  }

  async function work(_, index) {
    const area = await server.newArea();
    const captain = { ...(await server.newCaptain({ areaId: area.id })), area };
    await captain.api.setAvailability({ body: { availability: 'online' } });
    const phone = await startUnreliablePhone({ server, captain, met, build: driver.build });
    try {
      for (let number = index; number < deliveries; number += captains)
        await deliver(phone, captain, tripNumber(number, seed));
    } finally {
      await phone.switchOff();
    }
  }

  try {
    await server.ops.opsUpdateSettings({ body: { commissionPct: 10, offerSeconds: 300 } });
    const outcomes = await Promise.allSettled(Array.from({ length: captains }, work));
    assert.ifError(outcomes.find(({ reason }) => reason)?.reason);
    assert.equal((await server.db('orders').whereNotNull('closedAt').pluck('id')).length, deliveries);
    return met;
  } finally {
    await server.stop();
  }
}

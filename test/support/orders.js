import assert from 'node:assert/strict';
import { randomInt } from 'node:crypto';
import { needsPhoto, nextSteps } from '@sekka/core/rules/orders/orderSteps.js';
import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { eventually } from './eventually.js';

/** A body for POST /platform/orders that earns 40, with 200 to pay and 250 to collect. The store stands `at`. */
export const orderBody = ({ at = HOME_POSITION, ...fields } = {}) => ({
  externalId: `T-${randomInt(10 ** 9, 10 ** 10)}`,
  storeName: 'كشري الحارة',
  storeAddress: '12 شارع عباس العقاد',
  storePhone: '+20222601234',
  storeLat: at.lat,
  storeLng: at.lng,
  dropLat: at.lat + 0.012,
  dropLng: at.lng + 0.014,
  dropAddress: '45 شارع مكرم عبيد، الدور 3',
  customerPhone: '+201112345678',
  distanceKm: 2.4,
  earningEgp: 40,
  cashToStoreEgp: 200,
  cashToCollectEgp: 250,
  items: [{ name: 'كشري كبير', qty: 2 }],
  weightKg: 1.5,
  ...fields,
});

export const postOrder = (server, fields) => server.platform.platformCreateOrder({ body: orderBody(fields) });
export const cancelOrder = (server, { id }, reason) =>
  server.platform.platformCancelOrder({ params: { id }, body: { reason } });

/** An online captain in the middle of `captain.area`, which is a new area of their own unless one is given. */
export async function workingCaptain(server, { area, at, ...fields } = {}) {
  area ??= await server.newArea();
  const captain = await server.newCaptain({ areaId: area.id, ...fields });
  return Object.assign(await captain.goOnline(at ?? area.centre), { area });
}

/** The captain's pending offer or null, once dispatch has done all that it was woken for. */
export async function currentOffer(server, captain) {
  await server.db.settled();
  return (await captain.api.getState()).offer;
}

/** Waits for the captain to be offered the order. */
export const offerOf = (captain, order) =>
  eventually(async () => {
    const { offer } = await captain.api.getState();
    assert.equal(offer?.orderId, order.id, 'The captain was not offered the order');
    return offer;
  });

export const answerOffer = (captain, { id }, response) =>
  captain.api.answerOffer({ params: { id }, body: { response } });

/**
 * Puts the captain online at a store, posts an order there and accepts it. No other free captain may be as near, which
 * `workingCaptain` ensures.
 */
export async function acceptedOrder(server, captain, fields) {
  const at = fields?.at ?? captain.area?.centre ?? HOME_POSITION;
  await captain.goOnline(at);
  const offer = await offerOf(captain, await postOrder(server, { ...fields, at }));
  return (await answerOffer(captain, offer, 'accepted')).order;
}

/** One step, with a new photo where it needs one. */
export async function takeStep(captain, { id }, status, fields) {
  const fileKey = needsPhoto(status) ? await captain.uploadPhoto() : undefined;
  return captain.api.takeStep({ params: { id }, body: { status, fileKey, ...fields } });
}

/** The usual steps from where the order is up to `status`, which is sent with `fields`. */
export async function stepTo(captain, order, status, fields) {
  if (nextSteps(order).includes(status)) return takeStep(captain, order, status, fields);
  return stepTo(captain, await takeStep(captain, order, nextSteps(order)[0]), status, fields);
}

export const deliveredOrder = async (server, captain, fields) =>
  stepTo(captain, await acceptedOrder(server, captain, fields), 'delivered');

/** The captain's ledger, oldest first, as `[type, pounds]` pairs. */
export async function ledgerOf(server, captain) {
  const rows = await server.db('walletTransactions').where({ captainId: captain.id }).orderBy('seq');
  return rows.map(({ type, amountPiastres }) => [type, amountPiastres / 100]);
}

import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { dropOf, nextSteps, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { HOUR, MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { coalesce } from '@sekka/server/kernel/coalesce.js';
import { middleOf, moved, toward } from './geometry.js';
import { FLEET, signInRider } from './riders.js';
import { sampleOrder } from './sampleOrder.js';

const OWN_NUMBERS = 'FL-';
const KMH = 24;
const AT_STORE_MS = MINUTE;
const LONGEST_REST_MS = 3 * MINUTE;

/** A few captains who ride and deliver orders of their own. They decline every other order at once. */
export async function simulatedFleet({ server, platform, isOn }) {
  const { clock, logger, presence } = server.services;
  let riders;

  /** A person who is waiting in the same area might be offered the order, so it is not posted then. */
  async function postOrderFor({ area, position }) {
    const online = await server.services.captains.view().where({ areaId: area.id, availability: 'online' });
    if (online.some(({ id }) => !riders.some((rider) => rider.id === id))) return;
    const body = sampleOrder({ area, position });
    await platform.platformCreateOrder({ body: { ...body, externalId: body.externalId.replace('SK-', OWN_NUMBERS) } });
  }

  async function deliver(rider, order, km) {
    const place = ['accepted', 'at_store', 'returning'].includes(order.status) ? storeOf(order) : dropOf(order);
    await rider.moveTo(toward(rider.position, place, km));
    const isWaiting = order.status === 'at_store' && clock.now() - Date.parse(order.arrivedAt) < AT_STORE_MS;
    if (kmBetween(rider.position, place) < 0.01 && !isWaiting) await rider.takeStep(order, nextSteps(order)[0]);
  }

  async function move(rider) {
    const now = clock.now().getTime();
    const km = (KMH * Math.max(1, now - (rider.movedAt ?? now))) / HOUR;
    rider.movedAt = now;
    const { captain, offer, order } = await rider.api.getState();
    rider.position ??=
      (await presence.positions.latest(rider.id)) ?? moved(middleOf(rider.area.polygon), 1, 7 * Math.random());

    if (order) {
      rider.restsUntil = now + Math.random() * LONGEST_REST_MS;
      return deliver(rider, order, km);
    }
    if (offer) return rider.answer(offer, offer.order.externalId.startsWith(OWN_NUMBERS) ? 'accepted' : 'declined');
    const wanted = isOn() && captain.status === 'approved' ? 'online' : 'offline';
    if (captain.availability !== wanted) await rider.become(wanted);
    if (wanted === 'offline') return;
    await rider.moveTo(toward(rider.position, middleOf(rider.area.polygon), km / 4));
    if (rider.restsUntil > now) return;
    rider.restsUntil = now + LONGEST_REST_MS;
    await postOrderFor(rider);
  }

  // Staff can close an area or suspend a rider, so a refusal is no fault.
  const report = (err) => err.status < 500 || logger.warn({ err }, 'a simulated captain failed');

  const moveAll = coalesce(async () => {
    riders ??= await Promise.all(FLEET.map((member) => signInRider(server, member)));
    for (const rider of riders) await move(rider).catch(report);
  });

  let round;
  const timer = setInterval(() => (round = moveAll().catch(report)), SECOND);
  return async () => {
    clearInterval(timer);
    await round;
  };
}

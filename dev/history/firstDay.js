import { setTimeout as sleep } from 'node:timers/promises';
import { dropOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { MINUTE, SECOND } from '@sekka/core/rules/time.js';
import { middleOf, moved, toward } from '../simulators/geometry.js';
import { sampleOrder } from '../simulators/sampleOrder.js';

/** Everyone takes one order in each round. Only the first rider of each area meets the round's mishap. */
const ROUNDS = [
  { storeMinutes: 4 },
  { storeMinutes: 7, mishap: 'returned' },
  { storeMinutes: 3, payment: 'prepaid', tipEgp: 10, mishap: 'wrongPin' },
  { storeMinutes: 13, mishap: 'cancelled' },
];

/** Plays a day through the server's own routes, and gives the stored orders. */
export async function playFirstDay({ services, platform, runDueWork }, riders) {
  const { db, dispatch, orders, sharedClock } = services;
  const ids = [];

  async function post({ area }, payment) {
    const body = sampleOrder({ area, payment, position: moved(middleOf(area.polygon), 1, 7 * Math.random()) });
    const order = await platform.platformCreateOrder({ body });
    ids.push(order.id);
    return order;
  }

  async function offerTo(rider) {
    await db.settled();
    return (await dispatch.pendingFor(rider.id)) ?? sleep(10, rider).then(offerTo);
  }

  async function playRound({ storeMinutes, mishap, payment, tipEgp }, index) {
    const meets = (name, rider) => mishap === name && rider === riders.find(({ area }) => area.id === rider.area.id);
    const cancel = (order) =>
      platform.platformCancelOrder({ params: order, body: { reason: 'customer_changed_mind' } });

    await Promise.all(
      riders.map((rider) => rider.become('online').then(() => rider.moveTo(middleOf(rider.area.polygon)))),
    );
    await Promise.all(riders.map((rider) => post(rider, rider.owes && !index ? 'collect' : payment)));
    const offers = await Promise.all(riders.map(offerTo));
    await sharedClock.advance((6 + 2 * index) * SECOND);
    const trips = await Promise.all(
      riders.map(async (rider, at) => ({ rider, ...(await rider.answer(offers[at], 'accepted')) })),
    );

    async function after(minutes, act) {
      await sharedClock.advance(minutes * MINUTE);
      const open = trips.filter(({ order }) => !order.closedAt);
      await Promise.all(open.map(async (trip) => (trip.order = (await act(trip.rider, trip.order)) ?? trip.order)));
    }

    async function handOver(rider, order, kmFromPin) {
      await rider.moveTo(moved(dropOf(order), kmFromPin, 1));
      const delivered = await rider.takeStep(await rider.takeStep(order, 'at_customer'), 'delivered');
      if (tipEgp && riders.indexOf(rider) % 2)
        await platform.platformTip({ params: order, body: { amountEgp: tipEgp } });
      return delivered;
    }

    await after(5, (rider, order) => rider.moveTo(storeOf(order)).then(() => rider.takeStep(order, 'at_store')));
    await after(storeMinutes, (rider, order) =>
      meets('cancelled', rider) ? cancel(order) : rider.takeStep(order, 'picked_up'),
    );
    await after(4, async (rider, order) => {
      await rider.moveTo(moved(toward(storeOf(order), dropOf(order), 0.8), 0.25, 0));
      if (meets('returned', rider)) await cancel(order);
    });
    await after(7, async (rider, order) => {
      if (meets('returned', rider)) return rider.moveTo(storeOf(order)).then(() => rider.takeStep(order, 'returned'));
      if (!meets('wrongPin', rider)) return handOver(rider, order, 0.01 + 0.03 * Math.random());
    });
    // The real door is some streets from the pin, so these orders end late and flagged.
    if (mishap === 'wrongPin') await after(19, (rider, order) => handOver(rider, order, 0.7));
    for (const { rider, order } of trips.filter((trip) => trip.order.status !== 'delivered')) {
      await rider.acknowledge(await rider.api.getOrder({ params: order }));
    }
  }

  for (const [index, round] of ROUNDS.entries()) await playRound(round, index);
  await Promise.all(riders.map((rider) => rider.become('offline')));
  // Nobody is left to take these.
  await Promise.all(Array.from({ length: 6 }, () => post(riders.at(-1))));
  await sharedClock.advance(21 * MINUTE);
  await runDueWork();
  return [...(await orders.byIds(ids)).values()];
}

import { acceptedOrder, answerOffer, offerOf, stepTo, takeStep } from '../support/orders.js';

/** An order that one captain handed back after a wait, and that another delivered, changed and with a wrong code. */
export async function troubledOrder(server) {
  await server.ops.opsUpdateSettings({ body: { waitPayEgpPerMinute: 0.5 } });
  const first = await server.newCaptain({ name: 'محمود عادل' });
  const deliverBy = new Date(server.now().getTime() + 3_600_000).toISOString();
  const details = { customerName: 'نيفين', deliveryCode: '4821', readyAt: server.now().toISOString(), deliverBy };
  const order = await acceptedOrder(server, first, details);
  const params = { id: order.id };
  await takeStep(first, order, 'at_store');
  await first.api.sayNotReady({ params, body: {} });
  await server.advance(16 * 60);
  await first.api.handBack({ params, body: { reason: 'not_ready' } });
  await first.api.setAvailability({ body: { availability: 'offline' } });

  const second = await (await server.newCaptain({ name: 'كريم منصور' })).goOnline();
  const accepted = await answerOffer(second, await offerOf(second, order), 'accepted');
  const picked = await stepTo(second, accepted.order, 'picked_up');
  await server.platform.platformChangeOrder({ params, body: { dropAddress: '7 شارع الطيران', earningEgp: 52 } });
  await second.moveTo({ lat: order.dropLat - 0.0003, lng: order.dropLng });
  const atTheDoor = await stepTo(second, picked, 'at_customer');
  await second.api.recordCall({ params, body: {} });
  return stepTo(second, atTheDoor, 'delivered', { code: '1111' });
}

import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { acceptedOrder, stepTo } from '../support/orders.js';
import { expect } from './fixtures.js';

/** About 800 m from the store of a test order. */
export const ON_THE_WAY = { lat: HOME_POSITION.lat + 0.003, lng: HOME_POSITION.lng - 0.008 };

/** The app of a captain who is waiting for orders. */
export async function openOnline({ server, open }) {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 10 } });
  const captain = await (await server.newCaptain()).goOnline(ON_THE_WAY);
  const app = await open({ as: captain, phone: { position: ON_THE_WAY } });
  await expect(app.button('home:goOffline')).toBeVisible();
  return { app, captain };
}

/** The app of a captain whose order, posted with `fields`, has reached `status`. */
export async function openDelivery({ server, open }, status = 'accepted', fields = {}) {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 10 } });
  const captain = await server.newCaptain();
  const accepted = await acceptedOrder(server, captain, fields);
  const order = status === 'accepted' ? accepted : await stepTo(captain, accepted, status);
  const app = await open({ as: captain, phone: { position: ON_THE_WAY } });
  await expectTask(app, status);
  return { app, captain, order, onServer: () => captain.api.getOrder({ params: { id: order.id } }) };
}

export const expectTask = (app, status) => expect(app.text(`delivery:task.${status}`)).toBeVisible();

/** Taps through each of these steps, confirming the expected cash of one that closes the order. */
export async function tapSteps(app, ...statuses) {
  for (const status of statuses) {
    await app.button(`delivery:next.${status}`).click();
    if (['delivered', 'returned'].includes(status)) await app.button(`delivery:confirm.${status}.action`).click();
    else await expectTask(app, status);
  }
}

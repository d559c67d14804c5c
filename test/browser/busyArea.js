import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { acceptedOrder, postOrder, stepTo } from '../support/orders.js';

export const near = (north, east) => ({ lat: HOME_POSITION.lat + north / 1000, lng: HOME_POSITION.lng + east / 1000 });

/** The home area in the middle of a day: an order on the road, one that nobody can carry, and one that closed short. */
export async function busyArea(server) {
  const stuck = await postOrder(server, { at: near(-14, 6), storeName: 'سوبر ماركت النور', weightKg: 400 });
  await server.advance(6 * 60);

  const rider = await server.newCaptain({ name: 'أحمد سمير' });
  const first = await acceptedOrder(server, rider, { at: near(4, -14) });
  const short = await stepTo(rider, first, 'delivered', { cashEgp: 230, note: 'العميل معهوش فكة' });
  const onTheRoad = await acceptedOrder(server, rider, { at: near(2, -16), storeName: 'صيدلية الشفاء' });
  await stepTo(rider, onTheRoad, 'picked_up');
  for (const [north, east] of [
    [3, -11],
    [7, -12],
    [9, -6],
  ]) {
    await server.advance(20);
    await rider.moveTo(near(north, east));
  }

  await (await server.newCaptain({ name: 'Mina Fawzy', vehicleType: 'bicycle' })).goOnline(near(14, 12));
  const resting = await (await server.newCaptain({ name: 'حسام علي', vehicleType: 'car' })).goOnline(near(-15, -12));
  await resting.api.startBreak({ body: { minutes: 15 } });
  return { rider, stuck, short, onTheRoad };
}

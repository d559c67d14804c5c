import { needsPhoto } from '@sekka/core/rules/orders/orderSteps.js';
import { DAY } from '@sekka/core/rules/time.js';
import { apiClient } from '../../test/support/apiClient.js';
import { drawDocument } from '../backend/drawDocument.js';
import { makeCaptain } from '../backend/makeCaptain.js';

/** The simulated captains, with the Cairo hours that each usually works. Maadi has too few, and loses orders at night. */
export const FLEET = [
  { name: 'مصطفى رجب', areaName: 'Nasr City', hours: [9, 16] },
  { name: 'إسلام عادل', areaName: 'Nasr City', hours: [17, 24], declines: true },
  { name: 'مينا جرجس', areaName: 'Nasr City', hours: [13, 22], vehicleType: 'car' },
  { name: 'عمرو صبحي', areaName: 'Downtown', hours: [10, 18], owes: true },
  { name: 'طارق منصور', areaName: 'Downtown', hours: [16, 23] },
  { name: 'سيد عرفة', areaName: 'Heliopolis', hours: [11, 19] },
  { name: 'نادر سمير', areaName: 'Heliopolis', hours: [16, 23] },
  { name: 'هاني شكري', areaName: 'Maadi', hours: [11, 18] },
].map((member, index) => ({ ...member, phone: `+2010000001${index}0` }));

export const isSimulated = ({ phone }) => FLEET.some((member) => member.phone === phone);

let parcel;

/** Signs a member of the fleet in, after creating them if need be. A rider calls the same routes as the app. */
export async function signInRider({ url, services }, member) {
  const { areas, auth, captains, presence, secrets } = services;
  const { phone, name, vehicleType = 'motorbike', areaName } = member;
  const hire = async () => {
    const { id } = (await areas.list({ limit: 100 })).items.find(({ nameEn }) => nameEn === areaName);
    return makeCaptain(services, { phone, name, vehicleType, areaId: id });
  };
  const captain = (await captains.findByPhone(phone)) ?? (await hire());
  const caller = await secrets.readToken((await auth.signIn(captain, 'ar')).accessToken, 'captain');
  // This token outlasts any move of the dev clock.
  const token = await secrets.signToken(caller, 3650 * DAY);
  const api = apiClient(url, { token: () => token });

  const rider = {
    ...member,
    api,
    id: captain.id,
    area: await areas.getWithShape(captain.areaId),
    become: (availability) => api.setAvailability({ body: { availability } }),
    answer: (offer, response) => api.answerOffer({ params: offer, body: { response } }),

    /** The second fix confirms the first, so that a jump is believed. */
    moveTo(position) {
      rider.position = position;
      for (const fix of [position, position]) presence.positions.record(captain.id, fix);
      return presence.positions.flush();
    },

    async takeStep(order, status) {
      const file = needsPhoto(status) && (await (parcel ??= drawDocument('parcel')));
      const photo = file && (await api.uploadPhoto({ file }));
      return api.takeStep({ params: order, body: { status, ...photo } });
    },

    acknowledge: (order) => order.news && api.acknowledgeOrder({ params: order, body: { news: order.news } }),
  };
  return rider;
}

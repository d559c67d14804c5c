import { HOME_POSITION } from '../../dev/backend/seeds/areas.js';
import { acceptedOrder, stepTo } from '../support/orders.js';
import { expect } from './fixtures.js';

/** About 800 m from the store of a test order. */
export const ON_THE_WAY = { lat: HOME_POSITION.lat + 0.003, lng: HOME_POSITION.lng - 0.008 };

/** The ledger of one delivered test order. */
export const PAID_ONCE = [
  ['earning', 40],
  ['commission', -4],
  ['cash_adjust', -50],
];

/** An order with long texts and large sums. */
export const LONG_ORDER = {
  storeName: 'هايبر ماركت أولاد عبد الرحمن للمواد الغذائية والمنظفات، فرع الحي العاشر',
  storeAddress: '118 شارع الشهيد أحمد الزمر، أمام محطة الأتوبيس، الحي العاشر، مدينة نصر',
  dropAddress:
    'عمارة 14 ب، شارع عبد الرزاق السنهوري متفرع من مكرم عبيد، خلف مستشفى حسبو، الدور السابع شقة 28، مدينة نصر',
  dropNote: 'قصاد الجامع، البوابة الحديد السودا. الأسانسير عطلان، ومتضربش الجرس عشان في بيبي نايم',
  customerName: 'عبد الرحمن محمد عبد المقصود',
  earningEgp: 1234.5,
  cashToStoreEgp: 12345,
  cashToCollectEgp: 12480.5,
  weightKg: 17.5,
  items: Array.from({ length: 12 }, (_, index) => ({ name: `زيت عباد الشمس ${index + 1} لتر`, qty: index + 1 })),
};

/** The app of a captain who is waiting for orders. The remaining options are those of `open`. */
export async function openOnline({ server, open, ...options }) {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 10 } });
  const captain = await (await server.newCaptain()).goOnline(ON_THE_WAY);
  const app = await open({ as: captain, phone: { position: ON_THE_WAY }, ...options });
  await expect(app.button('home:goOffline')).toBeVisible();
  return { app, captain };
}

/** The app of a captain whose order, posted with `fields`, has reached `status`. */
export async function openDelivery({ server, open, ...options }, status = 'accepted', fields = {}) {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 10 } });
  const captain = await server.newCaptain();
  const accepted = await acceptedOrder(server, captain, fields);
  const order = status === 'accepted' ? accepted : await stepTo(captain, accepted, status);
  const app = await open({ as: captain, phone: { position: ON_THE_WAY }, ...options });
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

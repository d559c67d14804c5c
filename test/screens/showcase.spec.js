// An ordinary working day, for the pictures that dev/assets/makeShowcase.js puts together.
import { seedPromotions } from '../../dev/backend/seeds/promotions.js';
import { sampleShifts } from '../../dev/backend/seeds/shifts.js';
import { near } from '../browser/busyArea.js';
import { ON_THE_WAY, openDelivery } from '../browser/delivering.js';
import { expect, test, walk } from '../browser/walk.js';
import { MOBILE_WALLET } from '../support/money.js';
import { acceptedOrder, deliveredOrder, postOrder, stepTo } from '../support/orders.js';
import { checkedIn } from '../support/shifts.js';

const CAST = {
  ar: {
    name: 'أحمد سمير',
    order: { dropNote: 'جنب صيدلية النور، البوابة التانية' },
  },
  en: {
    name: 'Youssef Adel',
    order: {
      storeName: 'Koshary El Hara',
      storeAddress: '12 Abbas El Akkad St',
      dropAddress: '45 Makram Ebeid St, 3rd floor',
      dropNote: 'Next to El Nour pharmacy, second gate',
      items: [
        { name: 'Large koshary', qty: 2 },
        { name: 'Rice pudding', qty: 2 },
        { name: 'Hibiscus juice', qty: 1 },
      ],
    },
  },
};
const PREPAID = { cashToStoreEgp: 0, cashToCollectEgp: 0 };
// prettier-ignore
const ON_THE_ROAD = [
  { name: 'Ahmed Samir', storeName: 'El Shifa Pharmacy', status: 'picked_up', store: [2, -20], now: [8, -13] },
  { name: 'Mina Fawzy', storeName: 'Koshary El Hara', status: 'accepted', store: [5, 3], now: [11, -1] },
  { name: 'Hossam Ali', storeName: 'Corner Bakery', status: 'picked_up', store: [-17, -16], now: [-10, -8] },
  { name: 'Omar Khaled', storeName: 'Nile Grill', status: 'accepted', store: [-7, 12], now: [-12, 21] },
];
// prettier-ignore
const FREE = [[19, -8], [-6, -22], [12, 21]];

test.use({ serverOptions: { startAt: '2027-03-04T08:50:00Z' } });

async function halfwayThroughShift(server, { name, order }) {
  await server.ops.opsUpdateSettings({ body: { commissionPct: 10 } });
  await seedPromotions(server.services);
  const captain = await server.newCaptain({ name });
  await captain.api.setPayoutMethod({ body: MOBILE_WALLET });
  await checkedIn(server, captain, { start: '2027-03-04T09:00:00Z', hours: 5, guaranteedMinEgp: 380 });
  for (const earningEgp of [55, 42.5, 70, 47.5, 60]) {
    await server.advance(28 * 60);
    await deliveredOrder(server, captain, { ...order, ...PREPAID, earningEgp });
  }
  await sampleShifts(server.services);
  await captain.api.readNotifications();
  return captain.goOnline(ON_THE_WAY);
}

async function lunchRush(server) {
  for (const [index, { name, storeName, status, store, now }] of ON_THE_ROAD.entries()) {
    const captain = await server.newCaptain({ name });
    const order = await acceptedOrder(server, captain, { at: near(...store), storeName, externalId: `A-104${index}` });
    if (status !== order.status) await stepTo(captain, order, status);
    await captain.moveTo(near(...now));
  }
  await postOrder(server, { at: near(-20, 4), storeName: 'El Nour Market', externalId: 'A-1047', weightKg: 60 });
  for (const place of FREE) await (await server.newCaptain()).goOnline(near(...place));
}

walk((language) => {
  const order = { ...CAST[language].order, externalId: 'A-1042', earningEgp: 55 };

  test('a working day', async ({ server, open, shot }) => {
    const captain = await halfwayThroughShift(server, CAST[language]);
    const app = await open({ as: captain, phone: { position: ON_THE_WAY } });
    await app.tab('shell:tabs.Wallet').click();
    await expect(app.button('wallet:trips')).toBeVisible();
    await shot('wallet');
    await app.tab('shell:tabs.Shifts').click();
    await app.page.getByRole('radio').nth(1).click();
    await expect(app.button('shifts:book.action')).toHaveCount(3);
    await shot('shifts');
    await app.tab('shell:tabs.Home').click();
    await expect(app.text('home:online.looking.title')).toBeVisible();
    await shot('home');

    await postOrder(server, order);
    await expect(app.button('offer:accept')).toBeVisible();
    await shot('offer');
  });

  test('a delivery', async ({ server, open, shot }) => {
    await openDelivery({ server, open }, 'picked_up', order);
    await shot('delivery');
  });

  test('the live board', async ({ server, openConsole, shot }) => {
    await lunchRush(server);
    const desk = await openConsole({ as: 'admin' });
    await expect(desk.page.getByRole('button', { name: ON_THE_ROAD[0].storeName })).toBeVisible();
    await shot('board');
  });
});

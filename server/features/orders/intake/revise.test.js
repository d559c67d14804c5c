import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { orderAtRevision } from '@sekka/core/rules/orders/orderRevisions.js';
import { eventually } from '../../../../test/support/eventually.js';
import {
  acceptedOrder,
  answerOffer,
  offerOf,
  orderBody,
  postOrder,
  stepTo,
  workingCaptain,
} from '../../../../test/support/orders.js';
import { startTestServer } from '../../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const change = ({ id }, body) => server.platform.platformChangeOrder({ params: { id }, body });
const detailOf = ({ id }, staff = server.ops) => staff.opsGetOrder({ params: { id } });

test('an address that is corrected after pickup is pushed to the captain and kept in the timeline', async () => {
  const captain = await workingCaptain(server);
  const accepted = await acceptedOrder(server, captain, { dropNote: 'الدور 3', customerName: 'منى' });
  const order = await stepTo(captain, accepted, 'picked_up');
  const to = { dropLat: order.dropLat + 0.01, dropAddress: '7 شارع الطيران', dropNote: null, earningEgp: 52.5 };
  const changed = await change(order, { ...to, customerPhone: '٠١٢ ٢٢٢٢ ٣٣٣٣' });
  assert.deepEqual(changed, { ...changed, ...to, revision: 2, customerPhone: '+201222223333', customerName: 'منى' });

  const pushed = await captain.socket.next('status', ({ order }) => order?.revision === 2);
  assert.deepEqual([pushed.order.dropLat, pushed.order.changedFrom.dropAddress], [to.dropLat, order.dropAddress]);
  const [notice] = (await captain.api.listNotifications()).items;
  assert.deepEqual(notice.link, { to: 'delivery', id: order.id });
  assert.doesNotMatch(JSON.stringify(notice), /الطيران|1222223333/);

  const { actor, change: kept } = (await detailOf(order)).timeline.at(-1);
  assert.deepEqual([actor, kept.from.earningEgp, kept.to.earningEgp], ['platform', 40, 52.5]);
  const { items } = await server.ops.opsListOrders({ query: { q: '01222223333' } });
  assert.deepEqual(
    items.map(({ id }) => id),
    [order.id],
  );
});

test('a change withdraws the pending offer, which is not missed, and the order is offered as it now is', async () => {
  const captain = await workingCaptain(server);
  const order = await postOrder(server, { at: captain.area.centre });
  const offer = await offerOf(captain, order);
  await change(order, { earningEgp: 25 });
  await assert.rejects(answerOffer(captain, offer, 'accepted'), { status: 409 });
  await eventually(async () => assert.equal((await offerOf(captain, order)).order.earningEgp, 25));
  const { response, missed } = (await detailOf(order)).offers.find(({ id }) => id === offer.id);
  assert.deepEqual([response, missed], ['expired', false]);
});

test('what a captain has been promised, or has paid, cannot be changed under them', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  const refusals = [
    [{ earningEgp: 39.99, dropNote: 'x' }, 'pay_cannot_fall'],
    [{ storeName: 'Another' }, 'field_is_fixed'],
    [{ externalId: 'Another' }, 'field_is_fixed'],
    [{ dropAdress: 'A misspelt name' }, 'invalid_request'],
    [{ dropAddress: null }, 'invalid_request'],
    [{ customerPhone: 'N/A' }, 'invalid_phone'],
    [{ dropLat: order.dropLng, dropLng: order.dropLat }, 'drop_swapped'],
  ];
  for (const [body, code] of refusals) await assert.rejects(change(order, body), { code });
  assert.equal((await change(order, { cashToStoreEgp: 210 })).revision, 2);
  const picked = await stepTo(captain, order, 'picked_up');
  await assert.rejects(change(order, { cashToStoreEgp: 200 }), { status: 409, code: 'store_already_paid' });
  await stepTo(captain, picked, 'delivered');
  await assert.rejects(change(order, { dropNote: 'x' }), { status: 409, code: 'order_closed' });
});

test('a store may run late past the promised time, but no new promise may come before the order is ready', async () => {
  const order = await postOrder(server, { readyAt: '2027-03-02T09:00:00Z', deliverBy: '2027-03-02T09:30:00Z' });
  assert.equal((await change(order, { readyAt: '2027-03-02T09:45:00Z' })).revision, 2);
  await assert.rejects(change(order, { deliverBy: '2027-03-02T09:40:00Z' }), { code: 'promised_before_ready' });
});

test('a repeated change is one revision, simultaneous ones all count, and the first post still repeats', async () => {
  const body = orderBody({ readyAt: '2027-03-01T09:00:00+00:00' });
  const order = await postOrder(server, body);
  assert.equal((await change(order, body)).revision, 1);
  await Promise.all([1, 2, 3].map(() => change(order, { items: [{ name: 'عيش', qty: 0.125 }] })));
  await Promise.all(
    [{ dropNote: 'جنب الصيدلية' }, { weightKg: 3 }, { cashToCollectEgp: 0 }].map((each) => change(order, each)),
  );

  const now = await postOrder(server, body);
  assert.deepEqual([now.revision, now.items[0].qty, now.weightKg, now.cashToCollectEgp], [5, 0.125, 3, 0]);
  const first = orderAtRevision(await server.services.orders.get(order.id), 1);
  assert.deepEqual([first.items, first.dropNote, first.cashToCollectPiastres], [body.items, null, 25_000]);
});

test("support's change is audited, and neither the log nor finance sees the customer's phone or code", async () => {
  const [support, finance] = [await server.newStaff('support'), await server.newStaff('finance')];
  const order = await postOrder(server, { deliveryCode: 'ZQ123' });
  const body = { customerPhone: '01233334444', deliveryCode: 'QZ987', earningEgp: 45 };
  const changed = await support.opsChangeOrder({ params: { id: order.id }, body });
  assert.doesNotMatch(JSON.stringify(changed), /ZQ123|QZ987/);

  const [logged] = (await server.ops.opsListAudit({ query: { action: 'opsChangeOrder' } })).items;
  assert.deepEqual([logged.staffId, logged.subjectName], [support.member.id, order.externalId]);
  assert.deepEqual(logged.details, {
    changed: ['customerPhone', 'earningEgp', 'hasCode'],
    earningEgp: 45,
    was: { earningEgp: 40 },
  });

  const seen = [await detailOf(order, finance), await finance.opsListOrders()];
  assert.doesNotMatch(JSON.stringify(seen), /1233334444|1112345678|\/track\//);
});

import { screen } from '@testing-library/react-native';
import { lostReply } from '../../../test/doubles/memoryServer.js';
import { anOffer, anOrder, inSeconds } from '../../../test/doubles/records.js';
import { happen, tap, wait } from '../../../test/doubles/renderApp.js';
import { renderDelivery, sees, seesNo, tapInTurn } from '../../../test/doubles/renderDelivery.js';

const MONEY_LINE = /get your 200\sEGP back before you leave/;
const cancelled = (fields) => ({
  status: 'cancelled',
  news: 'cancelled',
  cancelledAt: inSeconds(0),
  closedAt: inSeconds(0),
  paidEgp: 0,
  ...fields,
});
const sentBack = (fields) => ({ status: 'returning', sentBack: true, news: 'sent_back', ...fields });
const stallUploads = (server) => server.on('uploadPhoto', () => Promise.reject(lostReply()));

test.each([
  ['accepted', cancelled(), /No pay was added/],
  ['at_store', cancelled({ paidEgp: 18 }), '+18 EGP'],
  ['at_store', cancelled({ cancelReason: 'customer_changed_mind' }), 'The customer changed their mind'],
  ['at_store', cancelled({ released: true, news: 'released' }), 'Support took this order off you'],
  ['picked_up', sentBack({ cancelledAt: inSeconds(0), news: 'cancelled' }), /You still get your full 36/],
])('a cancellation at %s with the socket down is told on reconnecting', async (status, change, words) => {
  const { server, setSignal } = await renderDelivery({ status });
  await happen(() => setSignal(false));
  server.setOrder(change);
  await happen(() => setSignal(true));
  sees(words);
});

test('on Home a cancellation has its pay and its money line, until it is acknowledged with no signal', async () => {
  const { server, restart } = await renderDelivery({ status: 'at_store' });
  await tap('Back');
  await wait(1000);
  await happen(() => server.setOrder(cancelled({ paidEgp: 18 })));
  [/18\sEGP was added to your wallet/, MONEY_LINE].forEach(sees);

  server.reachable = false;
  const restarted = await restart();
  sees(MONEY_LINE);
  await tapInTurn('Got it');
  const { setSignal } = await restarted.restart();
  seesNo(MONEY_LINE);
  await happen(() => setSignal(true));
  seesNo(MONEY_LINE);
  expect(server.order.news).toBeNull();
});

test('the money line shows on the next offer, and is still there once that is accepted', async () => {
  const { server } = await renderDelivery({ status: 'at_store' });
  const offer = anOffer({ order: { externalId: 'B-7' } });
  server.on('answerOffer', () => {
    const { order } = server.change({ offer: null, order: anOrder({ id: offer.orderId, externalId: 'B-7' }) });
    return { ...offer, response: 'accepted', order };
  });
  await happen(() => server.setOrder(cancelled({ paidEgp: 18 })));
  await happen(() => server.socket.push('offer', offer));
  sees(/Your earlier order: The order was cancelled.*get your 200/);

  await tapInTurn('Accept order');
  [/Order A-1042 from Koshary El Nasr/, MONEY_LINE].forEach(sees);
  expect(screen.getByRole('button', { name: 'Got it' })).toBeOnTheScreen();
});

test("operations' Return is told with no notification, and its banner stays after the dialog", async () => {
  const { server } = await renderDelivery({ status: 'picked_up' });
  await happen(() => server.setOrder(sentBack()));
  await tapInTurn('Got it');
  ['Support called this order back', 'Take it back to the store', /The store gives you back 200/].forEach(sees);
});

describe('steps that are still on the phone decide the instruction', () => {
  test('a pickup turns a cancellation into a return, which pays in full', async () => {
    const { server } = await renderDelivery({ status: 'at_store', steps: ['at_store'] });
    stallUploads(server);
    await tapInTurn('Take pickup photo');
    await happen(() => server.setOrder(cancelled({ paidEgp: 18 })));
    await happen(() => server.socket.push('offer', anOffer()));
    [/Do not pick it up/, 'New order'].forEach(seesNo);

    await tapInTurn('Got it', 'Take return photo', 'The store has it back');
    ['Order returned', '36 EGP'].forEach(sees);
  });

  test('a handover outranks a return', async () => {
    const { server } = await renderDelivery({ status: 'at_customer' });
    stallUploads(server);
    await tapInTurn('Take drop-off photo', 'Confirm delivery');
    await happen(() => server.setOrder(sentBack({ cancelledAt: inSeconds(0), news: 'cancelled' })));
    sees('Order delivered');
    seesNo(/Take it back/);
  });

  test('a pickup outranks a release', async () => {
    const { server } = await renderDelivery();
    server.on('takeStep', () => Promise.reject(lostReply()));
    await tapInTurn('I’m at the store', 'Take pickup photo');
    await happen(() => server.setOrder(cancelled({ released: true, news: 'released', customerPhone: null })));
    ['Go to the customer', 'Call customer'].forEach(sees);
    seesNo('Support took this order off you');
    await tapInTurn('I’m at the customer', 'Take drop-off photo', 'Confirm delivery');
    sees('Order delivered');
  });
});

test('an order that is called back at the door can still be recorded as handed over', async () => {
  const { server } = await renderDelivery({ status: 'at_customer', steps: ['at_store', 'picked_up', 'at_customer'] });
  await tapInTurn('Take drop-off photo');
  await happen(() => server.setOrder(sentBack()));
  await tapInTurn('Got it', 'I had already handed it over', 'Confirm delivery');
  expect(server.order).toMatchObject({ status: 'delivered', cashConfirmedEgp: 250 });
});

test('a second captain is told not to pay, and has no pickup to take', async () => {
  const { server } = await renderDelivery({ status: 'at_store', arrivedAt: inSeconds(0), commissionPct: 10 });
  await happen(() => server.setOrder({ goodsElsewhere: true, news: 'other_captain' }));
  await tapInTurn('Got it');
  sees(/Do not pay the store/);
  ['Pay the store', 'Take pickup photo'].forEach(seesNo);
  await tapInTurn('Hand it back');
  sees(/You get 18\sEGP/);
  await tapInTurn('Give it to another captain');
  expect(server.order.handBackReason).toBe('other');
});

test('the open screen follows a settlement', async () => {
  const { server } = await renderDelivery({ status: 'at_store' });
  await happen(() => server.setOrder(cancelled()));
  sees(/No pay was added/);
  await happen(() => server.setOrder({ settledAs: 'delivered', news: 'settled', paidEgp: 36, cashConfirmedEgp: 240 }));
  ['Order delivered', '+36 EGP', '−40 EGP', '−4 EGP'].forEach(sees);
  [/No pay was added/, MONEY_LINE, 'Missing cash'].forEach(seesNo);
});

test("an old notification opens its own order's receipt", async () => {
  const { server, services } = await renderDelivery();
  const old = anOrder({ externalId: 'OLD-1', status: 'returned', closedAt: inSeconds(-10), paidEgp: 36 });
  server.on('getOrder', old);
  await happen(() =>
    services.notifier.store.setState({ tapped: { id: old.id, link: { to: 'delivery', id: old.id } } }),
  );
  ['Trip receipt', 'Order OLD-1'].forEach(sees);
});

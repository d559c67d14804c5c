import { Order } from '@sekka/core/contract/orders.js';
import { applyStep, isActive } from '@sekka/core/rules/orders/orderSteps.js';
import fc from 'fast-check';
import { aCaptain, anOrder } from '../../../test/doubles/records.js';
import { buildServices, elapse } from '../../../test/doubles/startServices.js';
import { stepEntry } from './actions.js';
import { present } from './present.js';
import { NO_FACTS, reduce } from './reducer.js';

const STEPS = ['at_store', 'picked_up', 'at_customer', 'delivered'];
const stampAt = (at) => ({ at, askedAt: -Infinity, heardAt: 0 });

test('whatever order frames, replies and confirmations arrive in, the screen never goes back a step', () => {
  const accepted = Order.parse(anOrder());
  const entries = STEPS.map((status) => ({
    id: status,
    ...stepEntry(accepted, { status, occurredAt: accepted.acceptedAt }),
  }));
  const copies = entries.reduce((all, { request }) => [...all, applyStep(all.at(-1), request.body)], [accepted]);
  const events = [
    ...copies.map((order, at) => ({ type: 'orderRead', order, stamp: stampAt(at) })),
    ...copies.map((order, at) => ({
      type: 'stateRead',
      state: { order: isActive(order) ? order : null, news: [] },
      stamp: stampAt(at + 0.5),
    })),
  ];

  const staysDelivered = fc.property(fc.shuffledSubarray(events), fc.nat(STEPS.length), (arrived, sent) => {
    const confirmations = entries.slice(0, sent).map((entry) => ({ type: 'entryConfirmed', entry }));
    const queued = { type: 'queueChanged', entries: entries.slice(sent) };
    let facts = [events[0], ...confirmations, queued].reduce(reduce, NO_FACTS);
    for (const event of arrived) {
      facts = reduce(facts, event);
      expect(present(facts).order.steps).toEqual(STEPS);
    }
    const heardTheEnd = arrived.some(({ order }) => order?.status === 'delivered');
    expect(present(facts).phase).toBe(heardTheEnd ? 'closed' : 'uploading');
  });
  fc.assert(staysDelivered, { seed: 3, numRuns: 300 });
});

test('an order and a step that release 1.0.0 saved open with no signal', async () => {
  const { services, phone, setSignal } = buildServices();
  const captain = aCaptain({ availability: 'on_delivery' });
  const order = anOrder({ status: 'at_store' });
  const entry = (status) => ({
    id: status,
    lane: `order:${order.id}`,
    route: 'takeStep',
    request: { params: { id: order.id }, body: { status, occurredAt: order.acceptedAt } },
    photo: null,
    meta: {},
    createdAt: order.acceptedAt,
    refusal: null,
  });
  const save = (key, content) => phone.storage.set(key, JSON.stringify({ version: 1, ...content }));
  save('config', { value: { minVersion: '1.0.0', waitMinutes: 10, minCalls: 2 } });
  save(`live:${captain.id}`, { value: { captain, order, offer: null, break: null, updatedAt: 1, error: null } });
  save(`delivery:${captain.id}`, { value: { order, isOver: false, confirmed: [entry('at_store')], ticked: [0] } });
  save(`outbox:${captain.id}:0`, { entries: [entry('picked_up')] });
  setSignal(false);
  await services.start();
  await elapse();

  const shown = { phase: 'active', ticked: [0], notices: [], order: { ...order, status: 'picked_up' } };
  expect(services.delivery.store.getState()).toMatchObject(shown);
  expect(services.availability.store.getState().availability).toBe('on_delivery');
  expect((await services.delivery.takeStep({ status: 'at_customer' })).request.body.revision).toBe(1);
});

test('reading an earlier order that has to be taken back does not displace the open one', () => {
  const open = Order.parse(anOrder({ status: 'at_store' }));
  const acceptedAt = new Date(Date.parse(open.acceptedAt) - 600_000).toISOString();
  const earlier = { ...open, id: 'earlier', acceptedAt, status: 'cancelled', returnDue: true };
  const facts = [
    { type: 'stateRead', state: { order: open, news: [] }, stamp: stampAt(1) },
    { type: 'itemToggled', index: 0 },
    { type: 'orderRead', order: earlier, stamp: stampAt(2) },
  ].reduce(reduce, NO_FACTS);
  expect(present(facts)).toMatchObject({ order: { id: open.id }, ticked: [0] });

  const afterwards = reduce(facts, { type: 'stateRead', state: { order: earlier, news: [] }, stamp: stampAt(3) });
  expect(present(afterwards).order.id).toBe('earlier');
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { addMinutes } from 'date-fns/addMinutes';
import {
  acceptedOrder,
  deliveredOrder,
  orderBody,
  postOrder,
  stepTo,
  workingCaptain,
} from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { openSocket } from '../../../test/support/socketClient.js';

const server = await startTestServer();
after(server.stop);
const support = await server.newStaff('support');

const idsOf = (records) => records.map(({ id }) => id);
const search = async (query) => idsOf((await support.opsListOrders({ query })).items);

test("an area's board puts emergencies first, then stuck orders", async () => {
  const area = await server.newArea();
  const calm = await acceptedOrder(server, await workingCaptain(server, { area }));
  const stuck = await postOrder(server, { at: area.centre, weightKg: 500 });
  await server.advance(6 * 60);
  const hurt = await workingCaptain(server, { area });
  const crashed = await acceptedOrder(server, hurt);
  await server.services.alerts.raise({ kind: 'accident', key: hurt.id, captainId: hurt.id, areaId: area.id });
  await deliveredOrder(server, await workingCaptain(server, { area }));
  await acceptedOrder(server, await workingCaptain(server));

  const board = await support.opsGetBoard({ params: area });
  assert.deepEqual(idsOf(board.orders), idsOf([crashed, stuck, calm]));
  assert.deepEqual([board.captains[0].id, board.alerts[0].kind], [hurt.id, 'accident']);
  assert.deepEqual(idsOf(board.captains.filter(({ silent }) => silent)), [calm.captainId]);

  const counts = {
    online: 1,
    free: 1,
    onBreak: 0,
    onDelivery: 2,
    scheduled: 0,
    searching: 1,
    active: 2,
    stuck: 1,
    emergencies: 1,
  };
  assert.deepEqual((await support.opsGetBoardSummary()).items[0], { areaId: area.id, ...counts });
});

/** Moves the clock while every phone goes on sending its position. */
const spend = (minutes) => server.api.devMoveClock({ body: { advanceSeconds: minutes * 60, keepPositions: true } });

test('an order that overruns a stage is soon late, then late and first, and raises one alert', async () => {
  const slow = await workingCaptain(server);
  const { area } = slow;
  const pickedUp = await stepTo(slow, await acceptedOrder(server, slow), 'picked_up');
  const read = () => support.opsGetBoard({ params: area });
  const lateness = async () => (await read()).orders.map((order) => order.lateness);

  // The ride of 2.4 km should take 7.2 minutes, and may take 15 more.
  await spend(17);
  assert.deepEqual(await lateness(), [null]);
  await spend(1);
  assert.deepEqual(await lateness(), ['soon']);
  await spend(84);
  await acceptedOrder(server, await workingCaptain(server, { area }));
  const { counts, orders, alerts } = await read();
  assert.deepEqual(
    [counts.stuck, orders[0].id, orders[0].lateness, alerts[0].kind],
    [1, pickedUp.id, 'late', 'order_late'],
  );

  const atTheDoor = await stepTo(slow, pickedUp, 'at_customer');
  await spend(30);
  await stepTo(slow, atTheDoor, 'delivered');
  const raised = await server.db('alerts').where({ orderId: pickedUp.id });
  assert.deepEqual(
    raised.map(({ resolvedAt }) => resolvedAt !== null),
    [true],
  );
});

test('an order that cannot keep its promise comes before an older one, and is late once the time has passed', async () => {
  const area = await server.newArea();
  const calm = await acceptedOrder(server, await workingCaptain(server, { area }));
  const deliverBy = addMinutes(server.now(), 8).toISOString();
  const promised = await acceptedOrder(server, await workingCaptain(server, { area }), { deliverBy });
  const read = async () =>
    (await support.opsGetBoard({ params: area })).orders.map(({ id, lateness }) => [id, lateness]);
  assert.deepEqual(await read(), [
    [promised.id, 'soon'],
    [calm.id, null],
  ]);
  await spend(8);
  assert.deepEqual((await read())[0], [promised.id, 'late']);
  assert.deepEqual(await server.db('alerts').where({ areaId: area.id }).pluck('order_id'), [promised.id]);
});

test('an order that nobody has taken is also held to its promise', async () => {
  const area = await server.newArea();
  await postOrder(server, { at: area.centre });
  await postOrder(server, { at: area.centre, deliverBy: addMinutes(server.now(), 2).toISOString() });
  async function read() {
    const { orders, counts } = await support.opsGetBoard({ params: area });
    return [...orders.map(({ lateness }) => lateness), counts.stuck];
  }
  assert.deepEqual(await read(), ['soon', null, 0]);
  await spend(2);
  assert.deepEqual(await read(), ['late', null, 1]);
});

test('scheduled orders are listed apart, a backlog is counted but cut short, and all areas can be read at once', async () => {
  const [area, other] = [await server.newArea(), await server.newArea()];
  const readyAt = addMinutes(server.now(), 90).toISOString();
  const [here, there] = await Promise.all(
    [area, other].map(({ centre }) => postOrder(server, { at: centre, readyAt })),
  );
  await Promise.all(Array.from({ length: 55 }, () => postOrder(server, { at: area.centre })));

  const { counts, orders, scheduled } = await support.opsGetBoard({ params: area });
  assert.deepEqual([counts.searching, counts.scheduled, orders.length, idsOf(scheduled)], [55, 1, 50, [here.id]]);
  const whole = await support.opsGetWholeBoard();
  assert.deepEqual([whole.counts.scheduled, idsOf(whole.scheduled).sort()], [2, [here.id, there.id].sort()]);
});

test('an order is found by its number, id, store or customer, however they are typed', async () => {
  const order = await postOrder(server, {
    externalId: 'WEB-77120',
    storeName: 'صيدلية الأمل',
    customerPhone: '01298765432',
  });
  for (const q of ['web-77120', '٧٧١٢٠', 'صيدليه الامل', 'صيدل', '+20 129 876 5432', '٠١٢٩٨٧٦٥٤٣٢', order.id]) {
    assert.deepEqual(await search({ q }), [order.id], q);
  }
  for (const q of ['WEB-9', "' | !:* & (", '%']) assert.deepEqual(await search({ q }), [], q);
});

test('the list is paged and filtered, and an order shows its whole story', async () => {
  const captain = await workingCaptain(server, { name: 'Hany Fawzy' });
  const older = await deliveredOrder(server, captain);
  const newer = await acceptedOrder(server, captain);
  for (const filter of [{ captainId: captain.id }, { areaId: captain.area.id }]) {
    const { items, nextCursor } = await support.opsListOrders({ query: { ...filter, limit: 1 } });
    assert.deepEqual([...idsOf(items), ...(await search({ ...filter, cursor: nextCursor }))], [newer.id, older.id]);
    assert.deepEqual(await search({ ...filter, status: 'delivered' }), [older.id]);
    assert.deepEqual(await search({ ...filter, status: 'accepted' }), [newer.id]);
  }

  const { timeline, offers, trail, captainName } = await support.opsGetOrder({ params: older });
  assert.equal(
    timeline.map(({ sequence, status }) => `${sequence} ${status}`).join(', '),
    '1 offered, 2 accepted, 3 at_store, 4 picked_up, 5 at_customer, 6 delivered',
  );
  assert.equal(timeline.at(-1).photoKey, older.dropPhotoKey);
  assert.deepEqual([captainName, offers[0].response, trail.length], ['Hany Fawzy', 'accepted', 1]);
});

test('support creates and cancels an order by hand and hears of both; finance may not', async () => {
  const socket = await openSocket(server.url, await support.token());
  const order = await support.opsCreateOrder({ body: orderBody({ externalId: '', storePhone: '' }) });
  assert.match(order.externalId, /^OPS-\d{8}$/);
  await support.opsCancelOrder({ params: order, body: { reason: 'Entered twice' } });
  for (const status of ['offered', 'cancelled']) {
    const frame = await socket.next('order_changed', ({ id }) => id === order.id);
    assert.deepEqual(frame, { id: order.id, areaId: order.areaId, status });
  }
  await assert.rejects((await server.newStaff('finance')).opsCancelOrder({ params: order }), { status: 403 });
});

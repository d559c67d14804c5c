import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import * as orders from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { bookedShift } from '../../../test/support/shifts.js';
import { alertsOf, captainWrites, resolveTicket, threadOf, ticketsOf } from '../../../test/support/tickets.js';

const server = await startTestServer();
after(server.stop);

const report = (captain, body, idempotencyKey) => captain.api.createReport({ body, idempotencyKey });

test('a report opens one ticket with its order and photo, and shows in the thread', async () => {
  const captain = await orders.workingCaptain(server);
  const { id: orderId, externalId, storeName } = await orders.acceptedOrder(server, captain);
  const body = { category: 'store_closed', note: 'قافل', orderId, photoKey: await captain.uploadPhoto() };
  const key = randomUUID();
  const [ticket, repeat] = await Promise.all([report(captain, body, key), report(captain, body, key)]);

  assert.deepEqual(repeat, { ...ticket, ...body, ticketStatus: 'open', about: { order: { externalId, storeName } } });
  await assert.rejects(report(captain, body), { code: 'photo_already_used' });
  assert.deepEqual(
    (await threadOf(captain)).map((message) => message.ticket),
    [ticket],
  );
  assert.deepEqual(await alertsOf(server, captain), []);
});

test("a question carries its wallet row and that row's order, and nothing of another captain's is taken", async () => {
  const [captain, other] = [await orders.workingCaptain(server), await server.newCaptain()];
  const order = await orders.deliveredOrder(server, captain);
  const [row] = (await captain.api.listTransactions({ query: { type: 'commission' } })).items;
  const question = { category: 'question', note: 'Why?' };

  const ticket = await report(captain, { ...question, transactionId: row.id });
  assert.equal(ticket.orderId, order.id);
  assert.deepEqual(ticket.about.transaction, { type: 'commission', amountEgp: -4, createdAt: row.createdAt });

  for (const theirs of [{ transactionId: row.id }, { orderId: order.id }, { photoKey: await captain.uploadPhoto() }]) {
    await assert.rejects(report(other, { ...question, ...theirs }), { status: 404 });
  }
  for (const wrong of [{ note: ' ' }, { note: 'x'.repeat(2001) }, { category: 'emergency' }]) {
    await assert.rejects(report(other, { ...question, ...wrong }), { status: 400 });
  }
  assert.deepEqual(await ticketsOf(server, other), []);
});

test('an accident raises an alert and goes first; resolving it closes the alert and forgets the place', async () => {
  const captain = await orders.workingCaptain(server);
  await report(captain, { category: 'vehicle_issue', position: captain.area.centre });
  const accident = await report(captain, { category: 'accident' });

  const [alert] = await alertsOf(server, captain);
  assert.deepEqual(alert, { ...alert, kind: 'accident', areaId: captain.area.id, ...captain.area.centre });
  assert.deepEqual(
    (await ticketsOf(server, captain, 'waiting')).map(({ category, position }) => [category, position]),
    [
      ['accident', captain.area.centre],
      ['vehicle_issue', null],
    ],
  );
  assert.equal((await resolveTicket(server, accident)).position, null);
  assert.deepEqual(await alertsOf(server, captain), []);
});

test('each queue pages to its end with no ticket twice', async () => {
  const captain = await server.newCaptain();
  const ids = [];
  for (let made = 0; made < 3; made += 1) ids.push((await report(captain, { category: 'item_missing' })).id);
  for (const [status, expected] of Object.entries({ waiting: ids, open: ids.toReversed() })) {
    const list = (cursor) => server.ops.opsListTickets({ query: { status, captainId: captain.id, limit: 2, cursor } });
    const first = await list();
    const listed = [...first.items, ...(await list(first.nextCursor)).items].map(({ id }) => id);
    assert.deepEqual(listed, expected);
  }
});

test('cash that differs opens a ticket with both amounts', async () => {
  const captain = await orders.workingCaptain(server);
  const order = await orders.acceptedOrder(server, captain);
  await orders.stepTo(captain, order, 'delivered', { cashEgp: 230, note: 'معاهوش فكة' });

  const [{ category, note, orderId, about }, ...others] = await ticketsOf(server, captain, 'waiting');
  assert.deepEqual([category, note, orderId, others], ['cash_difference', 'معاهوش فكة', order.id, []]);
  assert.deepEqual(about.cash, { expectedEgp: 250, confirmedEgp: 230 });
});

test('all the steps that arrive after a cancellation share one ticket', async () => {
  const captain = await orders.workingCaptain(server);
  const order = await orders.acceptedOrder(server, captain);
  await orders.cancelOrder(server, order);
  for (const status of ['at_store', 'picked_up', 'at_customer']) await orders.takeStep(captain, order, status);

  const opened = (await ticketsOf(server, captain)).map(({ category, orderId }) => [category, orderId]);
  assert.deepEqual(opened, [['late_step', order.id]]);
});

test("a message that followed a report on the phone joins that report's ticket, whatever came between", async () => {
  const captain = await server.newCaptain();
  const ticket = await report(captain, { category: 'store_closed', clientId: 'first' });
  const other = await report(captain, { category: 'vehicle_issue' });
  assert.equal((await captainWrites(captain, 'Hello?', { ticketClientId: 'given up' })).ticketId, other.id);
  assert.equal((await captainWrites(captain, 'Still shut', { ticketClientId: 'first' })).ticketId, ticket.id);
});

test("a question about a shift carries its booking, needs words, and cannot name another's", async () => {
  const captain = await server.newCaptain();
  const { id: bookingId, shift } = await bookedShift(server, captain);
  const question = { category: 'question', note: 'Why no guarantee?', bookingId };
  const ticket = await report(captain, question);
  assert.deepEqual(
    [ticket.bookingId, ticket.about.shift.start, ticket.about.shift.id],
    [bookingId, shift.start, shift.id],
  );
  await assert.rejects(report(captain, { ...question, note: '' }), { status: 400 });
  await assert.rejects(report(await server.newCaptain(), question), { status: 404 });
});

test('finance reads the tickets about money, and no others', async () => {
  const [captain, finance] = [await server.newCaptain(), await server.newStaff('finance')];
  const question = await report(captain, { category: 'question', note: 'Where is my bonus?' });
  await captainWrites(captain, 'Between us');
  const accident = await report(captain, { category: 'accident' });
  const { items } = await finance.opsListTickets({ query: { captainId: captain.id } });
  assert.deepEqual(items, [await finance.opsGetTicket({ params: question })]);
  assert.equal(items[0].preview, question.note);
  await assert.rejects(finance.opsGetTicket({ params: accident }), { status: 404 });
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { startTestServer } from '../../../test/support/server.js';
import { openSocket } from '../../../test/support/socketClient.js';
import { agentWrites, captainWrites, resolveTicket, threadOf, ticketsOf } from '../../../test/support/tickets.js';

const server = await startTestServer();
after(server.stop);

test('general chat is a ticket with no order, which waits until support answers', async () => {
  const captain = await server.newCaptain();
  const [phone, desk] = [await captain.connect(), await openSocket(server.url, await server.ops.token())];
  phone.send('chat_send', { clientId: 'first', body: ' <b>الفلوس</b> موصلتش ' });
  assert.equal((await phone.next('chat')).clientId, 'first');
  assert.equal((await desk.next('chat')).body, '<b>الفلوس</b> موصلتش');
  const [ticket] = await ticketsOf(server, captain, 'waiting');
  assert.deepEqual([ticket.category, ticket.orderId, ticket.captainName], ['general', null, captain.name]);

  await agentWrites(server, captain, 'بنراجعها');
  const answer = await phone.next('chat');
  assert.deepEqual([answer.sender, answer.ticketId, answer.read], ['agent', ticket.id, false]);
  assert.deepEqual(await ticketsOf(server, captain, 'waiting'), []);
  assert.equal((await ticketsOf(server, captain, 'open'))[0].preview, 'بنراجعها');
});

test('one clientId makes one message, by frame and by REST at once, and each captain has their own', async () => {
  const [captain, other] = [await server.newCaptain(), await server.newCaptain()];
  const phone = await captain.connect();
  const body = { clientId: randomUUID(), body: 'Hello' };
  phone.send('chat_send', body);
  const replies = await Promise.all([captain, captain, other].map(({ api }) => api.sendChatMessage({ body })));

  assert.deepEqual(await phone.next('chat'), replies[0]);
  assert.deepEqual(await threadOf(captain), [replies[1]]);
  assert.deepEqual(await threadOf(other), [replies[2]]);
  assert.equal((await ticketsOf(server, captain)).length, 1);
});

test('a message joins the ticket last spoken of; once that is resolved it opens another, unless it names it', async () => {
  const captain = await server.newCaptain();
  const report = await captain.api.createReport({ body: { category: 'vehicle_issue', note: '' } });
  assert.equal((await captainWrites(captain, 'A flat tyre')).ticketId, report.id);
  await Promise.all([resolveTicket(server, report), resolveTicket(server, report)]);
  assert.notEqual((await captainWrites(captain, 'Something else')).ticketId, report.id);
  assert.deepEqual(
    (await threadOf(captain)).map(({ kind, ticket }) => [kind, ticket?.ticketStatus]),
    [
      ['opened', 'resolved'],
      ['text', undefined],
      ['resolved', 'resolved'],
      ['text', undefined],
    ],
  );

  await captainWrites(captain, 'Flat again', { ticketId: report.id });
  assert.equal((await ticketsOf(server, captain, 'waiting')).length, 2);
  await assert.rejects(captainWrites(await server.newCaptain(), 'Hi', { ticketId: report.id }), { status: 404 });
});

test('the thread pages, gives what came after a message, and is read only as far as it was seen', async () => {
  const captain = await server.newCaptain();
  const sent = [await captainWrites(captain, '1')];
  for (const body of ['2', '3', '4']) sent.push(await agentWrites(server, captain, body));
  const list = (query) => captain.api.listChatMessages({ query });
  const bodies = ({ items }) => items.map(({ body }) => body).join('');

  const first = await list({ limit: 3 });
  assert.deepEqual([bodies(first), first.unreadCount], ['432', 3]);
  assert.equal(bodies(await list({ cursor: first.nextCursor })), '1');
  assert.equal(bodies(await list({ after: sent[1].seq })), '43');
  assert.deepEqual(await captain.api.readChat({ body: { upTo: sent[2].seq } }), { unreadCount: 1 });
  await assert.rejects(list({ cursor: 'nonsense' }), { status: 400 });
});

test('a message holds 2,000 characters, across processes too, and neither more nor none', async (t) => {
  const second = await startTestServer({ databaseUrl: server.databaseUrl });
  t.after(second.stop);
  const captain = await server.newCaptain();
  const [phone, desk] = [await captain.connect(), await openSocket(second.url, await second.ops.token())];
  const longest = 'ش'.repeat(2000);
  for (const [clientId, body] of Object.entries({ long: `${longest}ش`, blank: ' \n', fits: longest })) {
    phone.send('chat_send', { clientId, body });
  }
  assert.equal((await desk.next('chat')).body, longest);
  assert.deepEqual([(await phone.next('error')).ref, (await phone.next('error')).ref], ['long', 'blank']);
  assert.equal((await threadOf(captain)).length, 1);
});

test('typing is told both ways, and finance has no part in the chat', async () => {
  const captain = await server.newCaptain();
  const [agent, finance] = [await server.newStaff('support'), await server.newStaff('finance')];
  const phone = await captain.connect();
  const desk = await openSocket(server.url, await agent.token());
  const financeDesk = await openSocket(server.url, await finance.token());

  phone.send('typing', { captainId: randomUUID() });
  assert.deepEqual(await desk.next('typing'), { captainId: captain.id, sender: 'captain' });
  desk.send('typing', { captainId: captain.id });
  assert.equal((await phone.next('typing')).sender, 'agent');
  await captainWrites(captain, 'Private');
  await desk.next('chat');

  financeDesk.send('typing', { captainId: captain.id });
  assert.equal((await financeDesk.next('error')).code, 'forbidden');
  assert.deepEqual(
    financeDesk.frames.filter(({ type }) => ['chat', 'typing'].includes(type)),
    [],
  );
  assert.deepEqual((await finance.opsListTickets()).items, []);
});

test('applicants, and rejected and suspended captains, can chat', async () => {
  const captains = [await server.newApplicant(), await server.newApplicant(), await server.newCaptain()];
  const why = ({ id }) => ({ params: { id }, body: { reason: 'Papers' } });
  await server.ops.opsRejectCaptain(why(captains[1]));
  await server.ops.opsSuspendCaptain(why(captains[2]));
  for (const captain of [...captains, await server.signIn('01098765432')]) {
    assert.equal((await captainWrites(captain, 'Why?')).body, 'Why?');
  }
});

test('a completed deletion erases the tickets and the chat, and nobody can write to it again', async () => {
  const captain = await server.newCaptain();
  await captain.api.createReport({ body: { category: 'other', note: 'My address' } });
  await agentWrites(server, captain, 'Your address');
  await captain.api.requestDeletion();
  await server.ops.opsEraseCaptain({ params: captain });

  assert.deepEqual(await ticketsOf(server, captain), []);
  assert.deepEqual((await server.ops.opsListChatMessages({ params: captain })).items, []);
  assert.doesNotMatch(JSON.stringify(await server.db('auditEntries')), /Your address/);
  await assert.rejects(agentWrites(server, captain, 'Hello?'), { status: 404 });
});

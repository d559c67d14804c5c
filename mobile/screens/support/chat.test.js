import { screen } from '@testing-library/react-native';
import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { happen, renderApp, tap, type, wait } from '../../../test/doubles/renderApp.js';
import { aChatMessage, aTicket, feedHandlers } from '../../../test/doubles/supportRecords.js';

const FIELD = 'Write a message';

async function goToChat() {
  await tap(/^Notifications/);
  await tap(/^Support/);
}

async function openChat(messages = []) {
  function sendChatMessage({ body }) {
    const sent = () => messages.find(({ clientId }) => clientId === body.clientId);
    if (!sent()) messages.push(aChatMessage({ ...body, sender: 'captain' }));
    return sent();
  }
  const app = await renderApp({
    handlers: { ...feedHandlers('listChatMessages', 'readChat', messages), sendChatMessage },
  });
  await goToChat();
  const agentSends = (fields) =>
    happen(() => messages.push(aChatMessage(fields)) && app.server.socket.push('chat', messages.at(-1)));
  return { ...app, messages, sendChatMessage, agentSends };
}

async function write(text) {
  await type(FIELD, text);
  await tap('Send');
}

test('a message whose reply is lost shows once, and is sent once the signal is back', async () => {
  const { server, setSignal, messages, sendChatMessage } = await openChat();
  await happen(() => setSignal(false));
  await write('Where is my transfer?');
  expect(screen.getByText('Waiting for a signal')).toBeOnTheScreen();

  server.on('sendChatMessage', (call) => sendChatMessage(call) && Promise.reject(lostReply()));
  await happen(() => setSignal(true));
  await wait(5000);
  expect(screen.getAllByText('Where is my transfer?')).toHaveLength(1);

  server.on('sendChatMessage', sendChatMessage);
  await wait(60_000);
  expect(screen.getAllByText('Where is my transfer?')).toHaveLength(1);
  expect(screen.getByText(/^Sent /)).toBeOnTheScreen();
  expect(messages).toHaveLength(1);
});

test('a refused message says why, holds back the next, and can be sent again', async () => {
  const { server, messages, sendChatMessage } = await openChat();
  server.on('sendChatMessage', () => Promise.reject(refusal('not_found')));
  await write('One');
  await write('Two');
  expect(screen.getByText('Not sent. We could not find that.')).toBeOnTheScreen();
  expect(server.socket.sentOf('chat_send').map(({ body }) => body)).toEqual(['One']);

  server.on('sendChatMessage', sendChatMessage);
  await tap('Try again');
  expect(messages.map(({ body }) => body)).toEqual(['One', 'Two']);
});

test('a draft outlives a restart and a failed save, and one that is too long is kept but not sent', async () => {
  const { restart, phone } = await openChat();
  await type(FIELD, 'Half a thought');
  await restart();
  await goToChat();

  phone.adapters.storage.setItem = () => Promise.reject(new Error('The disk is full'));
  await tap('Send');
  await tap('OK');
  expect(screen.getByLabelText(FIELD)).toHaveDisplayValue('Half a thought');

  await type(FIELD, 'x'.repeat(2001));
  expect(screen.getByText(/2,?000/)).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send' })).toBeDisabled();
});

test('typing is told sparingly, and shown until it stops', async () => {
  const { server } = await openChat();
  for (const text of ['H', 'He', 'Hey']) await type(FIELD, text);
  expect(server.socket.sentOf('typing')).toHaveLength(1);

  await happen(() => server.socket.push('typing', { captainId: server.state.captain.id, sender: 'agent' }));
  expect(screen.getByText('Typing…')).toBeOnTheScreen();
  await wait(5000);
  expect(screen.queryByText('Typing…')).toBeNull();
});

test('an answer is read at once on screen, and notifies only off it', async () => {
  const { server, phone, messages, agentSends } = await openChat();
  const reads = server.callsTo('listChatMessages').length;
  await agentSends({ body: 'On its way' });
  expect(screen.getByText('On its way')).toBeOnTheScreen();
  expect([messages[0].read, phone.notifications.size]).toEqual([true, 0]);
  expect(server.callsTo('listChatMessages')).toHaveLength(reads);

  await happen(() => phone.setOnScreen(false));
  await agentSends({ body: 'It has arrived' });
  expect([messages[1].read, phone.notifications.get('chat').body]).toEqual([false, 'It has arrived']);
  await happen(() => phone.setOnScreen(true));
  expect([messages[1].read, phone.notifications.size]).toEqual([true, 0]);
});

test("a ticket's card follows it as it is resolved and opened again", async () => {
  const ticket = aTicket({ category: 'store_closed' });
  const { agentSends } = await openChat([aChatMessage({ sender: 'captain', kind: 'opened', ticket })]);
  await agentSends({ kind: 'resolved', ticket });
  expect(screen.getByText('Resolved')).toBeOnTheScreen();
  await agentSends({ ticketId: ticket.id, body: 'One more thing' });
  expect(screen.getByText('With support')).toBeOnTheScreen();
});

test('messages written after a report with a photo wait for it, and name it as their ticket', async () => {
  const { server, services, setSignal } = await openChat();
  await happen(() => setSignal(false));
  const report = { category: 'store_closed', note: '' };
  await happen(() => services.tickets.report(report, { about: {}, photoUri: 'file:///shut.jpg' }));
  await write('One');
  await write('Two');

  server.on('uploadPhoto', () => new Promise((resolve) => setTimeout(resolve, 20_000, { fileKey: 'shut.jpg' })));
  server.on('createReport', aTicket(report));
  await happen(() => setSignal(true));
  await wait(10_000);
  expect(screen.getAllByText('Goes after your report')).toHaveLength(2);
  expect([...server.callsTo('sendChatMessage'), ...server.socket.sentOf('chat_send')]).toEqual([]);

  await wait(20_000);
  const { clientId } = server.callsTo('createReport')[0].body;
  expect(server.callsTo('sendChatMessage').map(({ body }) => [body.body, body.ticketClientId])).toEqual([
    ['One', clientId],
    ['Two', clientId],
  ]);
});

test('a report whose photo will not upload can go without it, and its message follows', async () => {
  const { server, services, phone, messages } = await openChat();
  server.on('uploadPhoto', () => Promise.reject(refusal('unavailable')));
  server.on('createReport', aTicket());
  await happen(() =>
    services.tickets.report({ category: 'store_closed' }, { about: {}, photoUri: 'file:///shut.jpg' }),
  );
  await write('Hello?');
  await tap('Send it without the photo');
  expect(server.callsTo('createReport').map(({ body }) => body.photoKey)).toEqual([undefined]);
  expect([messages.length, phone.files.size]).toEqual([1, 0]);
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { startTestServer } from '../../test/support/server.js';
import { captainWrites } from '../../test/support/tickets.js';
import { supportAgent } from './supportAgent.js';
import { ANSWERS } from './supportAnswers.js';

test('the simulated agent types, answers in the language it is written to in, and resolves when thanked', async (t) => {
  const server = await startTestServer();
  t.after(supportAgent({ server, ops: server.ops, isOn: () => true }));
  t.after(server.stop);
  const captain = await server.newCaptain();
  const phone = await captain.connect();
  const answer = () => phone.next('chat', ({ sender }) => sender === 'agent');

  await captain.api.createReport({ body: { category: 'store_closed' } });
  await phone.next('typing');
  assert.equal((await answer()).body, ANSWERS.store_closed.ar);
  await captainWrites(captain, 'Thanks');
  assert.equal((await answer()).body, ANSWERS.goodbye.en);
  assert.equal((await answer()).kind, 'resolved');
});

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { createMessages } from '../../mobile/components/ui/messages.js';

test('dialogs wait their turn, and each caller gets its own answer', async () => {
  const { dialog, store } = createMessages();
  const answers = Promise.all([dialog.confirm({ title: 'First' }), dialog.confirm({ title: 'Second' })]);

  store.getState().dialogs[0].onAnswer(false);
  store.getState().dialogs[0].onAnswer(true);

  assert.deepEqual(await answers, [false, true]);
  assert.deepEqual(store.getState().dialogs, []);
});

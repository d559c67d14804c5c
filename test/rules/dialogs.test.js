import assert from 'node:assert/strict';
import { mock, test } from 'node:test';
import { createMessages } from '../../mobile/context/messages.js';

test('dialogs wait their turn, and each caller gets its own answer', async () => {
  const { dialog, store } = createMessages();
  const answers = Promise.all([dialog.confirm({ title: 'First' }), dialog.confirm({ title: 'Second' })]);

  store.getState().dialogs[0].onAnswer(false);
  store.getState().dialogs[0].onAnswer(true);

  assert.deepEqual(await answers, [false, true]);
  assert.deepEqual(store.getState().dialogs, []);
});

test('a blocking dialog outlasts its button and the back button', () => {
  const { dialog, store } = createMessages();
  const onConfirm = mock.fn();
  const remove = dialog.block({ title: 'Update', onConfirm });

  for (const confirmed of [false, true]) store.getState().dialogs[0].onAnswer(confirmed);
  assert.equal(onConfirm.mock.callCount(), 1);
  assert.equal(store.getState().dialogs.length, 1);

  remove();
  assert.equal(store.getState().dialogs.length, 0);
});

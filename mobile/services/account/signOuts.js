import { SECOND } from '@sekka/core/rules/time.js';
import pLimit from 'p-limit';
import { ignore } from '../../utils/ignore.js';
import { backoffMs, createAlarm } from '../../utils/retry.js';

const KEY = 'unsentSignOuts';
const LONGEST_WAIT_MS = 15 * SECOND;

/**
 * Sign-outs that the server has not heard of. Until it does, the captain is still online there and is offered orders,
 * so their tokens stay in the secure store, across restarts, for this one use. `send(signIn)` tells the server.
 */
export function createSignOuts({ secureStore, send }) {
  const nextTry = createAlarm();
  const inTurn = pLimit(1);
  let unsent = [];
  let failures = 0;

  const save = () =>
    (unsent.length ? secureStore.set(KEY, JSON.stringify(unsent)) : secureStore.remove(KEY)).catch(ignore);

  /** A 401 means that the server has ended the sign-in already. */
  const isSettled = (signIn) =>
    send(signIn).then(
      () => true,
      (error) => error.status === 401,
    );

  async function sendEach() {
    for (const signIn of unsent) {
      if (await isSettled(signIn)) unsent = unsent.filter((other) => other !== signIn);
      await save();
    }
    if (unsent.length) nextTry.set(backoffMs(failures++, LONGEST_WAIT_MS), sendAll);
    else failures = 0;
  }

  const sendAll = () => inTurn(sendEach);

  return {
    sendAll,
    sendIfDue: nextTry.ringIfDue,

    add(signIn) {
      unsent = [...unsent, signIn];
      return save();
    },

    async load() {
      unsent = (await secureStore.get(KEY).then(JSON.parse).catch(ignore)) ?? [];
    },

    stop: nextTry.clear,
  };
}

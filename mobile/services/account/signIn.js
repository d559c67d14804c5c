import { actingOnce } from '@sekka/core/client/actingOnce.js';
import { CODE } from '@sekka/core/contract/auth.js';
import { createStore } from 'zustand/vanilla';

/** The way from a phone number to a session. Captains leave the app to read the SMS, so the code they await is saved. */
export function createSignIn({ adapters, api, clock, session, storage }) {
  /** `sent` is `{ phone, inviteCode, resendAt, expiresAt, triesLeft }`. */
  const store = createStore(() => ({ sent: null }));
  const saved = storage.cache('sentCode', 1);
  // A code works once, so after a lost reply only the same key can still sign in with it.
  const verifyCode = actingOnce(api.verifyCode, adapters.newId);
  // After a lost reply the same key gets the first answer, and no second SMS is sent.
  const requestCode = actingOnce(api.requestCode, adapters.newId);

  function keep(sent) {
    store.setState({ sent });
    return sent ? saved.write(sent) : saved.remove();
  }

  async function sendCode(body) {
    let reply = await requestCode({ body });
    // A repeated request gets the first one's reply. If that code has already expired, a new one is asked for.
    if (Date.parse(reply.expiresAt) <= clock.now()) reply = await requestCode({ body });
    await keep({ ...body, ...reply, triesLeft: CODE.tries });
  }

  session.store.subscribe(({ status }) => status === 'signedIn' && store.getState().sent && keep(null));

  return {
    store,

    /** Takes the clean phone and invite code. It resolves once there is a code to type. */
    async requestCode(body) {
      try {
        await sendCode(body);
      } catch (error) {
        const { sent } = store.getState();
        if (error.code !== 'resend_too_soon' || sent?.phone !== body.phone || Date.parse(sent.resendAt) < clock.now()) {
          throw error;
        }
        // The code that this phone has just asked for is still good. The server checked the new invite code before it
        // refused, and is given it again with the sign-in code.
        await keep({ ...sent, ...body });
      }
    },

    resendCode() {
      const { phone, inviteCode } = store.getState().sent;
      return sendCode({ phone, inviteCode });
    },

    async verify(code) {
      const { sent } = store.getState();
      try {
        await session.signIn(await verifyCode({ body: { phone: sent.phone, inviteCode: sent.inviteCode, code } }));
      } catch (error) {
        if (error.code === 'wrong_code') await keep({ ...sent, triesLeft: error.details.triesLeft });
        if (error.code === 'too_many_tries') await keep({ ...sent, triesLeft: 0 });
        throw error;
      }
    },

    load: async () => store.setState({ sent: await saved.read() }),

    start() {
      if (Date.parse(store.getState().sent?.expiresAt) < clock.now()) keep(null);
    },
  };
}

import { actingOnce } from '@sekka/core/client/actingOnce.js';
import { CODE } from '@sekka/core/contract/auth.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { createStore } from 'zustand/vanilla';

/** The way from a phone number to a session. Captains leave the app to read the SMS, so the code they await is saved. */
export function createSignIn({ adapters, api, clock, session, storage }) {
  /** `sent` is `{ phone, inviteCode, resendAt, expiresAt, triesLeft }`. */
  const store = createStore(() => ({ sent: null }));
  const saved = storage.cache('sentCode', 1);
  // A code works once, so after a lost reply only the same key can still sign in with it.
  const verifyCode = actingOnce(api.verifyCode, adapters.newId);

  function keep(sent) {
    store.setState({ sent });
    return sent ? saved.write(sent) : saved.remove();
  }

  session.store.subscribe(({ status }) => status === 'signedIn' && store.getState().sent && keep(null));

  return {
    store,

    /** Takes the clean phone and invite code. */
    async requestCode(body) {
      try {
        await keep({ ...body, ...(await api.requestCode({ body })), triesLeft: CODE.tries });
      } catch (error) {
        // A code is already on its way, perhaps from a request whose reply was lost, so go on to take it.
        if (error.code !== 'resend_too_soon') throw error;
        const { sent } = store.getState();
        const resendAt = new Date(clock.now() + error.details.retryAfterSeconds * SECOND).toISOString();
        await keep({
          triesLeft: CODE.tries,
          expiresAt: resendAt,
          ...(sent?.phone === body.phone && sent),
          ...body,
          resendAt,
        });
      }
    },

    async verify(code) {
      const { sent } = store.getState();
      try {
        await session.signIn(await verifyCode({ body: { phone: sent.phone, code } }));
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

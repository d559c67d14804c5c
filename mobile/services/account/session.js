import { ApiError } from '@sekka/core/client/ApiError.js';
import { errorMessage, routes } from '@sekka/core/contract/app.js';
import { SIGN_OUT_REASONS } from '@sekka/core/contract/auth.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { packSession, SESSION_KEY, unpackSession } from './savedSession.js';
import { createSignOuts } from './signOuts.js';

/** Who is signed in, and their tokens. Only the captain or the server's own rejection ends a sign-in. */
export function createSession({ adapters: { network, secureStore }, http, i18n, lifecycle }) {
  const store = createStore(() => ({
    /** 'starting', 'signedOut' or 'signedIn'. It turns to 'signedIn' once every service has loaded the captain's data. */
    status: 'starting',
    captainId: null,
    /** Why the server ended the last sign-in: one of `SIGN_OUT_REASONS`, or 'token_expired'. */
    endedBecause: null,
  }));
  let current = null;
  let stopListening = ignore;

  const post = (route, request) => http.send({ ...request, route, url: route.path });
  const signedOutError = () =>
    new ApiError({ status: 401, code: 'unauthorized', message: errorMessage('unauthorized', i18n.language) });

  // With a secure store that cannot write, the sign-in still lasts until the app is closed.
  const save = (signIn) => secureStore.set(SESSION_KEY, packSession(signIn)).catch(ignore);

  async function begin(signIn) {
    current = signIn;
    await lifecycle.openAll(signIn.captainId);
    if (current === signIn) store.setState({ status: 'signedIn', captainId: signIn.captainId, endedBecause: null });
  }

  async function end(signIn, endedBecause) {
    if (!signIn || signIn !== current) return;
    current = null;
    store.setState({ status: 'signedOut', captainId: null, endedBecause });
    await Promise.all([secureStore.remove(SESSION_KEY).catch(ignore), lifecycle.closeAll({ signedOut: true })]);
  }

  async function refresh(signIn) {
    try {
      const { data } = await post(routes.refreshTokens, { body: { refreshToken: signIn.refreshToken } });
      // Saved before use, because using the new pair is what retires the old one.
      if (signIn === current) await save({ ...signIn, ...data });
      Object.assign(signIn, data);
    } catch (error) {
      if (error.status === 401) end(signIn, SIGN_OUT_REASONS.includes(error.code) ? error.code : 'token_expired');
      throw error;
    } finally {
      signIn.refreshing = null;
    }
  }

  async function sendAs(signIn, send) {
    const { accessToken } = signIn;
    try {
      return await send(accessToken);
    } catch (error) {
      if (error.status !== 401) throw error;
      if (signIn.accessToken === accessToken) await (signIn.refreshing ??= refresh(signIn));
      return send(signIn.accessToken);
    }
  }

  const signOuts = createSignOuts({
    secureStore,
    send: (signIn) => sendAs(signIn, (token) => post(routes.signOut, { token })),
  });
  lifecycle.onResume(signOuts.sendAll);
  lifecycle.onWake(signOuts.sendIfDue);

  return {
    store,

    async restore() {
      const signIn = await secureStore.get(SESSION_KEY).then(unpackSession).catch(ignore);
      if (signIn) await begin(signIn);
      else store.setState({ status: 'signedOut' });
    },

    /** Takes the reply of `verifyCode`. */
    async signIn({ captain, accessToken, refreshToken }) {
      const signIn = { captainId: captain.id, accessToken, refreshToken };
      await save(signIn);
      await begin(signIn);
    },

    /** Works with no signal. Its promise ends once the server has been told, or could not be yet. */
    async signOut() {
      const signIn = current;
      if (!signIn) return;
      const { accessToken, refreshToken } = signIn;
      await Promise.all([signOuts.add({ accessToken, refreshToken }), end(signIn, null)]);
      await signOuts.sendAll();
    },

    /** For what cannot go through the API client: the socket, and private images. */
    accessToken: () => current?.accessToken ?? null,

    /** Calls `send(token)`, and once more if the token had expired. A reply to a sign-in that has ended is dropped. */
    async withToken(send) {
      const signIn = current;
      if (!signIn) throw signedOutError();
      const reply = await sendAs(signIn, send);
      if (signIn !== current) throw signedOutError();
      return reply;
    },

    load: signOuts.load,

    start() {
      stopListening = network.onChange((isConnected) => isConnected && signOuts.sendAll());
      signOuts.sendAll();
    },

    stop() {
      stopListening();
      signOuts.stop();
      current = null;
    },
  };
}

import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { SERVER_TIME_HEADER } from '@sekka/core/contract/general.js';
import { packSession, SESSION_KEY } from '@sekka/mobile/services/account/savedSession.js';
import axios from 'axios';
import { WebSocket } from 'ws';
import { createFakePhone } from '../doubles/fakePhone.js';

const PATIENCE_MS = 180_000;

const lose = () => Promise.reject(new Error('Network Error'));
const fail = (now) => ({
  status: 503,
  headers: { [SERVER_TIME_HEADER]: now().toISOString() },
  data: { error: { code: 'unavailable', message: 'The service is not ready.' } },
});

/** What can befall a request. `send` really sends it. */
export const FAULTS = {
  none: ({ send }) => send(),
  dropped: lose,
  lostReply: ({ send }) => send().then(lose),
  failedBefore: ({ now }) => fail(now),
  failedAfter: ({ send, now }) => send().then(() => fail(now)),
  expiredToken: ({ send, expiredToken }) => send(expiredToken),
  /** The phone gives up while the request is on its way, so its repeat races it. */
  overtaken: ({ send }) => Promise.race([send(), lose()]),
  killedInFlight: ({ send, kill }) => Promise.race([send(), kill().then(lose)]),
  killedOnReply: ({ send, kill }) => send().finally(() => void kill()),
};

/**
 * The services that `build` makes, on the real server. Each write takes the next of `phone.faults`, and
 * `met` counts them. A killed app can neither save nor send from that instant, and a new one starts on what it left.
 */
export async function startUnreliablePhone({ server, captain, met, build }) {
  const http = axios.getAdapter('http');
  const { secrets } = server.services;
  const expiredToken = await secrets.signToken(await secrets.readToken(captain.tokens.accessToken, 'captain'), -60_000);
  const phone = Object.assign(createFakePhone({ apiUrl: server.url }), { faults: [], position: captain.area.centre });
  phone.secrets.set(SESSION_KEY, packSession({ captainId: captain.id, ...captain.tokens }));
  // Here a photo's address is its bytes.
  phone.adapters.files.formPart = async (name) => new File([phone.files.get(name)], name, { type: 'image/jpeg' });

  function carry(request) {
    const fault = (request.method === 'post' && phone.faults.shift()) || 'none';
    const send = (token) =>
      http(token ? { ...request, headers: request.headers.concat({ Authorization: `Bearer ${token}` }) } : request);
    met[fault] = (met[fault] ?? 0) + 1;
    return FAULTS[fault]({ send, expiredToken, kill: phone.kill, now: server.now });
  }

  async function launch() {
    const app = { isAlive: true };
    const whileAlive =
      (work) =>
      async (...values) =>
        app.isAlive ? work(...values) : lose();
    const mortal = (adapter) =>
      Object.fromEntries(Object.entries(adapter).map(([name, work]) => [name, whileAlive(work)]));
    const { files, secureStore, storage } = phone.adapters;
    app.services = build({
      ...phone.adapters,
      files: mortal(files),
      secureStore: mortal(secureStore),
      storage: mortal(storage),
      http: whileAlive(carry),
      openSocket: (url, token) => new WebSocket(url, { headers: { authorization: `Bearer ${token}` } }),
    });
    await app.services.start();
    return app;
  }

  function end(app) {
    app.isAlive = false;
    return app.services.stop();
  }

  /** A promise of the app that is running, as `{ services, isAlive }`. */
  phone.app = launch();
  phone.kill = () => (phone.app = phone.app.then(end).then(launch));
  const gps = setInterval(() => phone.moveTo(phone.position), 5000);
  phone.switchOff = () => phone.app.then(end).finally(() => clearInterval(gps));

  /** Meanwhile the system keeps reporting a connection, which cuts each backoff short. */
  phone.until = async (holds) => {
    const deadline = Date.now() + PATIENCE_MS;
    while (!(await phone.app.then(async (app) => (await holds(app.services)) && app.isAlive))) {
      if (Date.now() > deadline) assert.fail(`The phone is stuck with ${[...phone.storage].join('\n')}`);
      phone.reportNetwork(true);
      await sleep(40);
    }
  };
  return phone;
}

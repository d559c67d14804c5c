import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { elapse, startServices } from '../../../test/doubles/startServices.js';
import { SESSION_KEY, unpackSession } from './savedSession.js';

const statusOf = ({ session }) => session.store.getState().status;

test('ten calls that meet an expired token cause one refresh', async () => {
  const { services, server, phone } = await startServices();
  server.expireToken();
  const replies = await Promise.all(Array.from({ length: 10 }, () => services.api.getMe()));

  expect(replies).toEqual(Array(10).fill(server.state.captain));
  expect(server.callsTo('refreshTokens')).toHaveLength(1);
  expect(unpackSession(phone.secrets.get(SESSION_KEY))).toMatchObject(server.tokens());
});

test.each([
  ['times out', lostReply()],
  ['meets a failing server', refusal('internal')],
  ['is rate limited', refusal('rate_limited')],
])('a refresh that %s signs nobody out', async (_, failure) => {
  const { services, server } = await startServices();
  server.expireToken();
  server.on('refreshTokens', () => Promise.reject(failure));
  await expect(services.api.getMe()).rejects.toMatchObject({ retryable: true });
  expect(statusOf(services)).toBe('signedIn');

  server.on('refreshTokens', server.tokens);
  await expect(services.api.getMe()).resolves.toEqual(server.state.captain);
});

test('a refresh that the server rejects signs out, for good', async () => {
  const { services, server, phone } = await startServices();
  server.expireToken();
  server.on('refreshTokens', () => Promise.reject(refusal('unauthorized')));
  await expect(services.api.getMe()).rejects.toMatchObject({ status: 401 });

  expect(services.session.store.getState()).toMatchObject({ status: 'signedOut', endedBecause: 'token_expired' });
  expect(statusOf((await startServices({ phone, server })).services)).toBe('signedOut');
});

test("a 401 from a carrier's top-up page is no signal, and signs nobody out", async () => {
  const { server, phone } = await startServices();
  const intercepted = { ...server, http: async () => ({ status: 401, data: '<h1>Top up</h1>', headers: {} }) };
  const { services } = await startServices({ phone, server: intercepted });

  await expect(services.api.getMe()).rejects.toMatchObject({ offline: true });
  expect(statusOf(services)).toBe('signedIn');
});

test('an upload that is retried after a refresh still carries its file, name, type and key', async () => {
  const { services, server, phone } = await startServices({ handlers: { uploadPhoto: { fileKey: 'kept' } } });
  const file = await phone.adapters.files.keep('file:///pickup.jpg');
  server.expireToken();
  await services.api.uploadPhoto({ file, idempotencyKey: 'once' });

  const attempts = server.callsTo('uploadPhoto');
  expect(attempts).toHaveLength(2);
  for (const attempt of attempts) {
    expect([attempt.file.name, attempt.file.type]).toEqual([file, 'image/jpeg']);
    expect(await attempt.file.text()).toBe('file:///pickup.jpg');
    expect(attempt.headers['Idempotency-Key']).toBe('once');
  }
});

test('signing out tells the server, even with an expired token, and saves no new one', async () => {
  const { services, server, phone } = await startServices();
  server.expireToken();
  await services.session.signOut();

  expect(server.callsTo('signOut').at(-1).headers.Authorization).toBe(`Bearer ${server.tokens().accessToken}`);
  expect(phone.secrets.size).toBe(0);
  expect(server.socket.isOpen()).toBe(false);
});

test('a reply that comes after signing out is dropped', async () => {
  const { services, server } = await startServices();
  let answer;
  server.on('getMe', () => new Promise((resolve) => (answer = resolve)));
  const call = services.api.getMe();
  await elapse();
  await services.session.signOut();
  answer(server.state.captain);

  await expect(call).rejects.toMatchObject({ code: 'unauthorized' });
  expect(services.live.store.getState().captain).toBeNull();
});

test('a sign-out with no signal reaches the server later, through a restart and a failing server', async () => {
  const { services, server, phone, setSignal } = await startServices({ captain: { availability: 'online' } });
  setSignal(false);
  await services.session.signOut();
  await services.stop();
  const restarted = await startServices({ phone, server });
  expect(statusOf(restarted.services)).toBe('signedOut');

  server.expireToken();
  server.on('signOut', () => Promise.reject(refusal('unavailable')));
  setSignal(true);
  await elapse(10_000);
  expect(phone.secrets.size).toBe(1);

  const signOut = jest.fn(() => ({ ok: true }));
  server.on('signOut', signOut);
  await elapse(60_000);
  expect(signOut).toHaveBeenCalledTimes(1);
  expect(phone.secrets.size).toBe(0);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { apiClient } from '../../../test/support/apiClient.js';
import { eventually } from '../../../test/support/eventually.js';
import { startTestServer } from '../../../test/support/server.js';
import { createLogger } from '../../adapters/logger.js';

const server = await startTestServer({ logger: createLogger('silent') });
after(server.stop);
const { api } = server;

let numbers = 0;
const newPhone = () => `+20111000${String(++numbers).padStart(4, '0')}`;
const refresh = (refreshToken) => api.refreshTokens({ body: { refreshToken } });

async function sentCode(phone = newPhone()) {
  await api.requestCode({ body: { phone } });
  const code = await server.lastCode(phone);
  return { phone, code, wrong: code === '000000' ? '000001' : '000000' };
}

test('a number and a code typed in Arabic digits sign in as the E.164 number', async () => {
  await api.requestCode({ body: { phone: '٠١٠١٢٣٤٥٦٧٨' } });
  const code = (await server.lastCode('+201012345678')).replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);
  const { captain } = await api.verifyCode({ body: { phone: '٠١٠١٢٣٤٥٦٧٨', code } });
  assert.equal(captain.phone, '+201012345678');
  assert.equal(captain.status, 'pending_docs');
});

test('a code works once, lasts five minutes, and is not stored as typed', async () => {
  const first = await sentCode();
  assert.doesNotMatch(JSON.stringify(await server.db('signInCodes')), new RegExp(`"${first.code}"|\\${first.phone}`));
  await api.verifyCode({ body: first });
  await assert.rejects(api.verifyCode({ body: first }), { status: 400, code: 'code_expired' });

  const second = await sentCode();
  await server.advance(301);
  await assert.rejects(api.verifyCode({ body: second }), { status: 400, code: 'code_expired' });
});

test('of twenty wrong codes sent at once five are judged, and then even the right one is refused', async () => {
  const { phone, code, wrong } = await sentCode();
  const guess = (_, at) =>
    api.verifyCode({ body: { phone, code: wrong }, idempotencyKey: at % 2 ? `try-${at}` : undefined });
  const refusals = (await Promise.allSettled(Array.from({ length: 20 }, guess))).map(({ reason }) => reason);
  const judged = refusals.filter(({ status }) => status === 400);
  assert.deepEqual(judged.map(({ triesLeft }) => triesLeft).sort(), [0, 1, 2, 3, 4]);
  assert.equal(refusals.filter(({ status }) => status === 429).length, 15);
  await assert.rejects(api.verifyCode({ body: { phone, code } }), { status: 429, code: 'too_many_tries' });
});

test('a number gets one code a minute, five an hour and ten a day', async () => {
  const phone = newPhone();
  for (let hour = 0; hour < 2; hour++) {
    for (let sent = 0; sent < 5; sent++) {
      await sentCode(phone);
      await assert.rejects(sentCode(phone), { status: 429, code: 'resend_too_soon' });
      await server.advance(60);
    }
    await assert.rejects(sentCode(phone), { status: 429, code: 'too_many_codes' });
    await server.advance(3600);
  }
  await assert.rejects(sentCode(phone), { code: 'too_many_codes' });
  await server.advance(24 * 3600);
  await sentCode(phone);
});

test('a repeated request for a code gets the first answer and sends one SMS', async () => {
  const request = { body: { phone: newPhone() }, idempotencyKey: 'again' };
  const [first, second] = await Promise.all([api.requestCode(request), api.requestCode(request)]);
  assert.deepEqual(second, first);
  assert.equal(server.services.sms.sent.filter(({ phone }) => phone === first.phone).length, 1);
});

test('a gateway failure is told and does not start the resend wait', async (t) => {
  const phone = newPhone();
  t.mock.method(server.services.sms, 'send', () => Promise.reject(new Error('gateway down')), { times: 1 });
  await assert.rejects(sentCode(phone), { status: 503, code: 'sms_failed' });
  await api.verifyCode({ body: await sentCode(phone) });
});

test('a gateway that may have sent the code keeps the code and the resend wait', async (t) => {
  const { send } = server.services.sms;
  const noAnswer = Object.assign(new Error('timed out'), { maybeSent: true });
  t.mock.method(server.services.sms, 'send', (sms) => send(sms).then(() => Promise.reject(noAnswer)));
  const sent = await sentCode();
  await assert.rejects(sentCode(sent.phone), { code: 'resend_too_soon' });
  await api.verifyCode({ body: sent });
});

test('the invite code that binds is the last one given, and an emptied one binds nobody', async () => {
  const { id, inviteCode } = await server.newCaptain();
  async function invitedBy(withCodes, withVerify) {
    const phone = newPhone();
    for (const given of withCodes) {
      await server.advance(60);
      await api.requestCode({ body: { phone, inviteCode: given } });
    }
    const body = { phone, code: await server.lastCode(phone), inviteCode: withVerify };
    return (await api.verifyCode({ body })).captain.invitedBy;
  }
  assert.equal(await invitedBy([''], inviteCode), id);
  assert.equal(await invitedBy([inviteCode], ''), null);
  assert.equal(await invitedBy([inviteCode, '']), null);
  assert.equal(await invitedBy([inviteCode, undefined]), id);
});

test('a wrong invite code is told before any SMS, and a right one binds only a new account', async () => {
  const [inviter, other, phone] = [await server.newCaptain(), await server.newCaptain(), newPhone()];
  await assert.rejects(server.signIn(phone, 'NOSUCH'), { status: 400, code: 'invalid_invite_code' });
  assert.ok(server.services.sms.sent.every((sms) => sms.phone !== phone));

  assert.equal((await server.signIn(phone, ` ${inviter.inviteCode.toLowerCase()} `)).invitedBy, inviter.id);
  await server.advance(60);
  assert.equal((await server.signIn(phone, other.inviteCode)).invitedBy, inviter.id);
});

test('an access token lasts 15 minutes and a refresh token 60 days', async () => {
  const { tokens } = await server.newCaptain();
  const withoutRenewal = apiClient(server.url, { token: () => tokens.accessToken });
  await server.advance(14 * 60);
  await withoutRenewal.getMe();
  await server.advance(61);
  await assert.rejects(withoutRenewal.getMe(), { status: 401, code: 'token_expired' });
  await server.advance(60 * 24 * 3600);
  await assert.rejects(refresh(tokens.refreshToken), { status: 401 });
});

test('a refresh token works until its successor is used', async () => {
  const { tokens } = await server.newCaptain();
  const lost = await refresh(tokens.refreshToken);
  const received = await refresh(tokens.refreshToken);
  await refresh(received.refreshToken);
  await assert.rejects(refresh(tokens.refreshToken), { status: 401 });
  await assert.rejects(refresh(lost.refreshToken), { status: 401 });
});

test('the newest sign-in wins, and the old phone is told why', async () => {
  const old = await server.newCaptain();
  const socket = await old.connect();
  const fresh = await server.signIn(old.phone);
  assert.deepEqual(await socket.closed, { code: 4001, reason: 'signed_in_elsewhere' });
  await assert.rejects(old.api.getMe(), { status: 401, code: 'signed_in_elsewhere' });
  await assert.rejects(refresh(old.tokens.refreshToken), { status: 401, code: 'signed_in_elsewhere' });
  assert.equal((await fresh.api.getMe()).id, old.id);
});

test('signing out ends the tokens, goes offline and erases the position', async () => {
  const captain = await (await server.newCaptain()).goOnline();
  await captain.api.signOut();
  await assert.rejects(captain.api.getMe(), { status: 401 });
  assert.equal((await server.services.captains.get(captain.id)).availability, 'offline');
  assert.equal(await server.services.presence.positions.latest(captain.id), undefined);
});

test('a late copy of an old refresh that crosses the next one signs nobody out', async () => {
  const { db } = server;
  const captain = await server.newCaptain();
  const old = captain.tokens.refreshToken;
  const successor = (await refresh(old)).refreshToken;
  const blocked = (count) =>
    eventually(async () => {
      await db.raw('select pg_stat_clear_snapshot()');
      const waiting = await db('pgStatActivity').whereRaw("datname = current_database() and wait_event_type = 'Lock'");
      assert.equal(waiting.length, count);
    });

  // Both have read their token by the time that the session is let go.
  const [next, late] = await db.transaction(async () => {
    await db('sessions').where({ captainId: captain.id }).forUpdate();
    const first = refresh(successor);
    await blocked(1);
    const second = refresh(old).catch((error) => error);
    await blocked(2);
    return [first, second];
  });
  assert.equal((await late).status, 401);
  assert.ok((await refresh((await next).refreshToken)).accessToken);
});

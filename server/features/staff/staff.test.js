import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SOCKET_SIGNED_OUT } from '@sekka/core/contract/general.js';
import { STAFF_LOGIN } from '../../../dev/backend/logins.js';
import { apiClient } from '../../../test/support/apiClient.js';
import { startTestServer } from '../../../test/support/server.js';
import { openSocket } from '../../../test/support/socketClient.js';

const server = await startTestServer();
after(server.stop);

const OLD = STAFF_LOGIN.password;
const NEW = 'كلمة سر طويلة كفاية';

async function signIn({ email }, password = OLD) {
  const { accessToken } = await server.api.opsSignIn({ body: { email, password } });
  return apiClient(server.url, { token: () => accessToken });
}
const change = ({ id }, body, admin = server.ops) => admin.opsUpdateStaff({ params: { id }, body });
const socketOf = async (staff) => openSocket(server.url, await staff.token());

test('right passwords sent at once all sign in, and of wrong ones five are judged', async () => {
  const { member } = await server.newStaff('support');
  async function refusalsOf(password) {
    const outcomes = await Promise.allSettled(Array.from({ length: 7 }, () => signIn(member, password)));
    return outcomes.flatMap(({ reason }) => reason?.code ?? []).sort();
  }
  assert.deepEqual(await refusalsOf(OLD), []);
  assert.deepEqual(await refusalsOf(NEW), [...Array(2).fill('too_many_sign_ins'), ...Array(5).fill('wrong_password')]);
});

test('a new colleague signs in with their address in any case, and no answer or row holds the password', async () => {
  const body = { email: ' Mona@Sekka.Test ', name: 'منى', role: 'finance', password: NEW };
  const mona = await server.ops.opsCreateStaff({ body });
  assert.deepEqual(await (await signIn({ email: 'MONA@sekka.test' }, NEW)).opsGetMe(), mona);
  assert.match((await server.db('staff').where({ id: mona.id }).first()).passwordHash, /^scrypt:/);

  await assert.rejects(server.ops.opsCreateStaff({ body }), { status: 409, code: 'email_taken' });
  await assert.rejects(server.ops.opsCreateStaff({ body: { ...body, password: 'short' } }), { code: 'weak_password' });
});

test('five wrong passwords lock an address, known or not, until 15 minutes pass', async () => {
  const { member } = await server.newStaff('support');
  for (const who of [member, { email: 'nobody@sekka.test' }]) {
    const codes = await Promise.all([1, 2, 3, 4, 5, 6].map(() => signIn(who, 'a guess').catch(({ code }) => code)));
    assert.deepEqual(codes.sort(), ['too_many_sign_ins', ...Array(5).fill('wrong_password')]);
  }
  await assert.rejects(signIn(member), { status: 429 });
  await server.advance(15 * 60);
  await signIn(member);
});

test('changing a password needs the current one, and ends every other sign-in', async () => {
  const staff = await server.newStaff('finance');
  const socket = await socketOf(staff);
  const changeFrom = (currentPassword) => staff.opsChangePassword({ body: { currentPassword, password: NEW } });
  await assert.rejects(changeFrom('a guess'), { status: 400, code: 'wrong_current_password' });
  assert.equal((await server.db('staffSignInTries').where({ email: staff.member.email }).first()).tries, 1);

  const { accessToken } = await changeFrom(OLD);
  await apiClient(server.url, { token: () => accessToken }).opsGetMe();
  await assert.rejects(staff.opsGetMe(), { status: 401 });
  assert.equal((await socket.closed).code, SOCKET_SIGNED_OUT);
  await assert.rejects(signIn(staff.member), { code: 'wrong_password' });
});

test("an admin's reset signs the colleague out and lifts their lock", async () => {
  const staff = await server.newStaff('support');
  const { id, email } = staff.member;
  await server.db('staffSignInTries').insert({ email, tries: 9, resetsAt: '2100-01-01' });
  await server.ops.opsResetPassword({ params: { id }, body: { password: NEW } });
  await assert.rejects(staff.opsGetMe(), { status: 401 });

  const again = await signIn(staff.member, NEW);
  await again.opsSignOut();
  await assert.rejects(again.opsGetMe(), { status: 401 });
});

test('deactivation reaches a socket on another process at once, and old tokens stay dead after it', async (t) => {
  const other = await startTestServer({ databaseUrl: server.databaseUrl });
  t.after(other.stop);
  const staff = await server.newStaff('support');
  const socket = await openSocket(other.url, await staff.token());

  await change(staff.member, { active: false });
  assert.equal((await socket.closed).code, SOCKET_SIGNED_OUT);
  await assert.rejects(signIn(staff.member), { code: 'wrong_password' });
  await change(staff.member, { active: true });
  await assert.rejects(staff.opsGetMe(), { status: 401 });
  await signIn(staff.member);
});

test('a new role holds on the next request, and the socket of the old role is closed', async () => {
  const staff = await server.newStaff('admin');
  const socket = await socketOf(staff);
  await staff.opsListStaff();
  await change(staff.member, { role: 'finance' });
  await assert.rejects(staff.opsListStaff(), { status: 403 });
  assert.equal((await socket.closed).code, SOCKET_SIGNED_OUT);
  assert.equal((await staff.opsGetMe()).role, 'finance');
});

test('the last admin cannot be lost, even when two step down at the same moment', async () => {
  for (const body of [{ active: false }, { role: 'support' }]) {
    await assert.rejects(change(server.ops.member, body), { status: 409, code: 'last_admin' });
  }
  const admins = [server.ops, await server.newStaff('admin')];
  const outcomes = await Promise.allSettled(admins.map((admin) => change(admin.member, { role: 'support' }, admin)));
  assert.deepEqual(outcomes.map(({ reason }) => reason?.code).sort(), ['last_admin', undefined]);
});

test('an open socket ends with its 12-hour token', async () => {
  const socket = await socketOf(await server.newStaff('support'));
  await server.advance(12 * 3600);
  assert.deepEqual(await socket.closed, { code: SOCKET_SIGNED_OUT, reason: 'token_expired' });
});

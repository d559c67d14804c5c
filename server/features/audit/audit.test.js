import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../test/support/server.js';

// Ten minutes to midnight in Cairo.
const server = await startTestServer({ startAt: '2027-03-01T21:50:00Z' });
after(server.stop);

const entries = async (query) => (await server.ops.opsListAudit({ query })).items;
const actions = async (query) => (await entries(query)).map(({ action }) => action);

test('changes and sign-ins are recorded without their secrets, and refusals and reads are not', async () => {
  const body = { email: 'hany@sekka.test', name: 'Hany', role: 'support', password: 'a long enough secret' };
  const hany = await server.ops.opsCreateStaff({ body });
  await assert.rejects(server.ops.opsCreateStaff({ body }), { status: 409 });
  await server.ops.opsListStaff();
  await server.api.opsSignIn({ body });

  const [signIn, created, ...rest] = await entries();
  assert.deepEqual([signIn.action, signIn.staffName, rest], ['opsSignIn', 'Hany', []]);
  assert.deepEqual([created.action, created.subjectId, created.subjectName], ['opsCreateStaff', hany.id, 'Hany']);
  assert.deepEqual(created.details, { email: body.email, name: 'Hany', role: 'support' });
});

test('the log is filtered by person, action and Cairo day, and walked by its cursor', async () => {
  await server.advance(20 * 60);
  await server.ops.opsUpdateSettings({ body: { minCalls: 3 } });
  assert.deepEqual(await actions({ date: '2027-03-01' }), ['opsSignIn', 'opsCreateStaff']);
  assert.deepEqual(await actions({ date: '2027-03-02' }), ['opsUpdateSettings']);
  assert.deepEqual(await actions({ staffId: server.ops.member.id }), ['opsUpdateSettings', 'opsCreateStaff']);
  assert.deepEqual(await actions({ action: 'opsSignIn' }), ['opsSignIn']);

  const { nextCursor: cursor } = await server.ops.opsListAudit({ query: { limit: 1 } });
  assert.deepEqual(await actions({ cursor }), ['opsSignIn', 'opsCreateStaff']);
});

test("a deletion keeps who did what, and none of the captain's name or what was written of them", async () => {
  const captain = await server.newCaptain();
  const params = { id: captain.id };
  await server.ops.opsUpdateCaptain({ params, body: { name: 'Samir Fouad' } });
  await server.ops.opsSuspendCaptain({ params, body: { reason: 'Samir lent out his account' } });
  assert.equal((await entries({ captainId: captain.id }))[0].captainName, 'Samir Fouad');

  await captain.api.requestDeletion();
  await server.ops.opsEraseCaptain({ params });
  assert.deepEqual(await actions({ captainId: captain.id }), [
    'opsEraseCaptain',
    'opsSuspendCaptain',
    'opsUpdateCaptain',
  ]);
  assert.doesNotMatch(JSON.stringify(await server.db('auditEntries')), /Samir/);
});

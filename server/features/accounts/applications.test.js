import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import fc from 'fast-check';
import { putDocument as put, reviewDocument } from '../../../test/support/documents.js';
import { eventually } from '../../../test/support/eventually.js';
import { startTestServer } from '../../../test/support/server.js';
import { decisionSms } from './messages.js';

const server = await startTestServer();
after(server.stop);
const { ops } = server;

const documentsOf = async (captain) => (await captain.api.listDocuments()).items;
const statusesOf = async (captain) => (await documentsOf(captain)).map(({ status }) => status);
const review = (...verdict) => reviewDocument(server, ...verdict);

test('an application needs the terms, a profile and each document of its vehicle', async () => {
  const captain = await server.signIn('01055500001');
  const { submitDocuments, acceptTerms, updateMe } = captain.api;
  await assert.rejects(submitDocuments(), { code: 'terms_not_accepted' });
  await acceptTerms();
  await assert.rejects(submitDocuments(), { code: 'profile_incomplete' });
  await updateMe({ body: { name: 'Omar Fathy', vehicleType: 'car', areaId: server.homeArea.id } });
  const licence = await put(captain, 'vehicle_licence');
  for (const kind of ['id_front', 'id_back']) await put(captain, kind);
  await assert.rejects(submitDocuments(), { code: 'documents_incomplete' });
  await put(captain, 'personal_photo');

  await updateMe({ body: { vehicleType: 'bicycle' } });
  await assert.rejects(put(captain, 'vehicle_licence'), { code: 'document_not_needed' });
  assert.equal((await submitDocuments()).status, 'under_review');
  assert.equal((await submitDocuments()).status, 'under_review');
  assert.deepEqual(await statusesOf(captain), ['uploaded', 'uploaded', 'uploaded']);
  await assert.rejects(put(captain, 'id_front'), { code: 'document_locked' });
  await eventually(() => assert.rejects(captain.api.getPhoto({ params: licence }), { status: 404 }));
});

test("a document takes only the captain's own unused photo, and a repeat changes nothing", async () => {
  const captain = await server.newCaptain({ status: 'pending_docs' });
  const front = await put(captain, 'id_front');
  assert.deepEqual(await put(captain, 'id_front', front.fileKey), front);
  await assert.rejects(put(captain, 'id_back', front.fileKey), { code: 'photo_already_used' });
  const another = await server.newCaptain();
  await assert.rejects(put(captain, 'id_back', await another.uploadPhoto()), { status: 404 });
});

test('a rejected applicant learns why with the decision, and retakes only what was rejected', async () => {
  const captain = await server.newApplicant();
  const socket = await captain.connect();
  const params = { id: captain.id };
  await assert.rejects(ops.opsRejectCaptain({ params }), { code: 'rejection_needs_reason' });
  await assert.rejects(review(captain, 'id_back', { status: 'rejected', reason: ' ' }), { status: 400 });
  await review(captain, 'id_front', { status: 'approved' });
  const rejected = await review(captain, 'id_back', { status: 'rejected', reason: 'Blurred' });
  assert.deepEqual(await statusesOf(captain), ['approved', 'uploaded', 'uploaded', 'uploaded']);
  await assert.rejects(ops.opsApproveCaptain({ params }), { code: 'document_rejected' });

  await ops.opsRejectCaptain({ params });
  await socket.next('status', (state) => state.captain.status === 'rejected');
  assert.deepEqual((await socket.next('notification')).link, { to: 'documents' });
  assert.equal((await documentsOf(captain))[1].rejectReason, 'Blurred');
  await assert.rejects(captain.api.submitDocuments(), { code: 'documents_incomplete' });
  await assert.rejects(put(captain, 'id_front'), { code: 'document_locked' });
  await assert.rejects(put(captain, 'id_back', rejected.fileKey), { code: 'photo_already_used' });

  await put(captain, 'id_back');
  await captain.api.submitDocuments();
  await ops.opsApproveCaptain({ params });
  await socket.next('status', (state) => state.captain.status === 'approved');
  assert.deepEqual(await statusesOf(captain), ['approved', 'approved', 'approved', 'approved']);
  await assert.rejects(captain.goOnline(), { code: 'training_required' });
});

test('a rejected applicant who changes name and vehicle has the ID checked again, and needs a new licence', async () => {
  const captain = await server.newApplicant();
  for (const kind of ['id_front', 'id_back', 'vehicle_licence']) await review(captain, kind);
  await assert.rejects(captain.api.updateMe({ body: { name: 'Someone Else' } }), { code: 'name_locked' });
  await ops.opsRejectCaptain({ params: captain, body: { reason: 'Check your details' } });
  await captain.api.updateMe({ body: { name: captain.name } });
  assert.deepEqual(await statusesOf(captain), ['approved', 'approved', 'approved', 'uploaded']);

  for (const name of ['12', '١٢', '. .', 'ـــ']) {
    await assert.rejects(captain.api.updateMe({ body: { name } }), { code: 'invalid_name' });
  }
  await captain.api.updateMe({ body: { name: 'Someone Else', vehicleType: 'car' } });
  assert.deepEqual(await statusesOf(captain), ['uploaded', 'uploaded', 'missing', 'uploaded']);
  await assert.rejects(captain.api.submitDocuments(), { code: 'documents_incomplete' });
  for (const kind of ['id_front', 'vehicle_licence']) await put(captain, kind);
  await captain.api.submitDocuments();
  await ops.opsApproveCaptain({ params: captain });
  await assert.rejects(captain.api.updateMe({ body: { name: 'A Third Name' } }), { status: 409, code: 'name_locked' });
  assert.equal((await captain.api.updateMe({ body: { name: 'Someone Else', theme: 'dark' } })).theme, 'dark');
});

test("each decision goes by SMS in the captain's language, in one message", async () => {
  const captain = await server.newApplicant({ language: 'en' });
  const texts = () => server.services.sms.sent.filter(({ phone }) => phone === captain.phone).map(({ text }) => text);
  await ops.opsRejectCaptain({ params: captain, body: { reason: 'Blurred' } });
  await eventually(() => assert.deepEqual(texts(), [decisionSms.rejected.en]));
  await captain.api.submitDocuments();
  await ops.opsApproveCaptain({ params: captain });
  await eventually(() => assert.deepEqual(texts(), [decisionSms.approved.en, decisionSms.rejected.en]));
  assert.ok(Object.values(decisionSms).every(({ ar, en }) => ar.length <= 70 && en.length <= 70));
});

test('the queue is oldest first, and of two decisions at once only one counts', async () => {
  const [first, second] = [await server.newApplicant(), await server.newApplicant()];
  const queue = async () => (await ops.opsListApplications()).items.map(({ id }) => id).slice(-2);
  assert.deepEqual(await queue(), [first.id, second.id]);

  const decision = { params: { id: first.id }, body: { reason: 'The name differs from the ID' } };
  await ops.opsRejectCaptain(decision);
  assert.equal((await first.api.getMe()).statusReason, decision.body.reason);
  await first.api.submitDocuments();
  assert.deepEqual(await queue(), [second.id, first.id]);

  const both = await Promise.allSettled([ops.opsApproveCaptain(decision), ops.opsRejectCaptain(decision)]);
  assert.deepEqual(both.map(({ reason }) => reason?.code).sort(), ['captain_status_changed', undefined]);
});

test('in whatever order the captain and staff act, nobody works without every document of their vehicle', async () => {
  const decide = (route) => (captain) => ops[route]({ params: captain, body: { reason: 'Checked' } });
  const changeVehicle = (vehicleType) => (captain) => captain.api.updateMe({ body: { vehicleType } });
  const actions = {
    approve: decide('opsApproveCaptain'),
    reject: decide('opsRejectCaptain'),
    suspend: decide('opsSuspendCaptain'),
    reinstate: decide('opsReinstateCaptain'),
    submit: (captain) => captain.api.submitDocuments(),
    rejectId: (captain) => review(captain, 'id_front', { status: 'rejected', reason: 'Blurred' }),
    retakeId: (captain) => put(captain, 'id_front'),
    addLicence: (captain) => put(captain, 'vehicle_licence'),
    chooseCar: changeVehicle('car'),
    chooseBicycle: changeVehicle('bicycle'),
    correctToCar: (captain) => ops.opsUpdateCaptain({ params: captain, body: { vehicleType: 'car' } }),
    correctToBicycle: (captain) => ops.opsUpdateCaptain({ params: captain, body: { vehicleType: 'bicycle' } }),
    acceptLicence: (captain) => review(captain, 'vehicle_licence'),
  };
  const stories = fc.array(fc.constantFrom('approve', 'submit', ...Object.keys(actions)), {
    minLength: 10,
    maxLength: 14,
  });
  let approvals = 0;

  const holds = fc.asyncProperty(stories, async (story) => {
    const captain = await server.newApplicant({ vehicleType: 'bicycle' });
    for (const name of story) {
      await actions[name](captain).catch((error) => assert.equal(error.status, 409));
      const { status, vehicleType } = await ops.opsGetApplication({ params: captain });
      if (status !== 'approved') continue;
      approvals += 1;
      const documents = await server.services.documents.of({ id: captain.id, vehicleType });
      assert.ok(documents.every((document) => document.status === 'approved'));
    }
  });
  await fc.assert(holds, { seed: 3, numRuns: 8 });
  assert.ok(approvals > 0);
});

test('documents page like any other list', async () => {
  const captain = await server.newCaptain();
  const list = (query) => captain.api.listDocuments({ query });
  const first = await list({ limit: 2 });
  const second = await list({ limit: 2, cursor: first.nextCursor });
  assert.deepEqual([...first.items, ...second.items], await documentsOf(captain));
  assert.equal(second.nextCursor, null);
  await assert.rejects(list({ cursor: 'nonsense' }), { status: 400, code: 'invalid_cursor' });
});

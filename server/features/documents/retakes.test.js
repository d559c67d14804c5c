import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { putDocument, recordIdentity, reviewDocument, reviewedCaptain } from '../../../test/support/documents.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { ops } = server;

const LICENCE = 'vehicle_licence';
const titlesOf = async (captain) => (await captain.api.listNotifications()).items.map(({ title }) => title);
const kindsIn = async (list, captain) => (await list()).items.find(({ id }) => id === captain.id)?.kinds;

async function changeVehicle({ id }, vehicleType) {
  const file = await ops.opsUpdateCaptain({ params: { id }, body: { vehicleType } });
  return [file.status, file.vehicleType, file.pendingVehicleType];
}

test('a cyclist given a motorbike keeps working and is told why a licence is needed, and changing back undoes it', async () => {
  const captain = await (await reviewedCaptain(server, {}, { vehicleType: 'bicycle', language: 'en' })).goOnline();
  assert.deepEqual(await changeVehicle(captain, 'motorbike'), ['approved', 'bicycle', 'motorbike']);
  assert.equal((await captain.api.getMe()).availability, 'online');
  assert.equal((await titlesOf(captain))[0], "Photograph your motorbike's licence");
  await putDocument(captain, LICENCE);
  assert.deepEqual(await kindsIn(ops.opsListRetakes, captain), [LICENCE]);

  assert.deepEqual(await changeVehicle(captain, 'bicycle'), ['approved', 'bicycle', null]);
  assert.equal(await kindsIn(ops.opsListRetakes, captain), undefined);
  assert.equal((await captain.api.listDocuments()).items.length, 3);
});

test("a motorbike's licence does not serve a car, and still serves the motorbike afterwards", async () => {
  const captain = await reviewedCaptain(server);
  assert.deepEqual(await changeVehicle(captain, 'car'), ['approved', 'motorbike', 'car']);
  await putDocument(captain, LICENCE);
  await reviewDocument(server, captain, LICENCE, { status: 'rejected', reason: 'That is the old one' });
  assert.equal((await putDocument(captain, LICENCE)).earlierRejectReason, 'That is the old one');
  await reviewDocument(server, captain, LICENCE);
  const { vehicleType, pendingVehicleType } = await captain.api.getMe();
  assert.deepEqual([vehicleType, pendingVehicleType], ['car', null]);
  assert.deepEqual(await changeVehicle(captain, 'motorbike'), ['approved', 'motorbike', null]);
});

test('a vehicle corrected during the review keeps the application in the queue', async () => {
  const [cyclist, rider] = [await server.newApplicant({ vehicleType: 'bicycle' }), await server.newApplicant()];
  assert.deepEqual(await changeVehicle(cyclist, 'car'), ['under_review', 'car', null]);
  await assert.rejects(ops.opsApproveCaptain({ params: cyclist }), { code: 'document_missing' });
  await changeVehicle(cyclist, 'bicycle');
  await ops.opsApproveCaptain({ params: cyclist });
  await changeVehicle(rider, 'car');
  assert.equal((await ops.opsApproveCaptain({ params: rider })).vehicleType, 'car');
});

test('from 30 days before an expiry the captain is asked once, retakes it and works on; staff see it lapse', async () => {
  const expiries = { licenceExpiresOn: '2027-04-10', idExpiresOn: '2027-04-11' };
  const captain = await reviewedCaptain(server, expiries, { language: 'en' });
  await server.setClock('2027-03-10T21:59:00Z');
  await assert.rejects(putDocument(captain, LICENCE), { code: 'document_locked' });
  await server.setClock('2027-03-10T22:01:00Z');
  await server.advance(3600);
  assert.deepEqual(await titlesOf(captain), ['Your vehicle licence expires soon', 'You are approved']);

  await server.setClock('2027-04-10T12:00:00Z');
  assert.equal(await kindsIn(ops.opsListLapsed, captain), undefined);
  await server.setClock('2027-04-11T12:00:00Z');
  assert.deepEqual(await kindsIn(ops.opsListLapsed, captain), [LICENCE]);
  assert.deepEqual((await titlesOf(captain)).slice(0, -2), [
    'Your vehicle licence has expired',
    'Your ID expires soon',
  ]);

  await putDocument(captain, LICENCE);
  await assert.rejects(putDocument(captain, LICENCE), { code: 'document_locked' });
  await captain.goOnline();
  const old = { fileKey: (await ops.opsGetApplication({ params: captain })).documents[2].earlierFileKey };
  await (await ops.opsGetPhoto({ params: old })).blob();
  await assert.rejects(reviewDocument(server, captain, LICENCE), { code: 'document_expired' });
  await recordIdentity(server, captain, { licenceExpiresOn: '2030-04-10' });
  await reviewDocument(server, captain, LICENCE);
  assert.equal(await kindsIn(ops.opsListLapsed, captain), undefined);
  await assert.rejects(ops.opsGetPhoto({ params: old }), { status: 404 });

  await putDocument(captain, 'id_back');
  await assert.rejects(reviewDocument(server, captain, 'id_back'), { code: 'expiry_not_renewed' });
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { acceptedOrder, stepTo, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { ops, services } = server;

const search = async (query) => (await ops.opsListCaptains({ query })).items.map(({ id }) => id);
const openAlerts = async ({ id }) => (await ops.opsListAlerts()).items.filter(({ captainId }) => captainId === id);
const pay = ({ id }, amountPiastres) =>
  services.wallet.post([{ captainId: id, type: 'bonus', amountPiastres, sourceKey: `${id}:${amountPiastres}` }]);

test('a suspended captain goes offline and sees why, until reinstated', async () => {
  const captain = await (await server.newCaptain()).goOnline();
  const params = { id: captain.id };
  await ops.opsSuspendCaptain({ params, body: { reason: 'A customer complaint' } });
  const { captain: told } = await captain.socket.next('status', (state) => state.captain.status === 'suspended');
  assert.deepEqual([told.availability, told.statusReason], ['offline', 'A customer complaint']);
  await assert.rejects(captain.goOnline(), { code: 'suspended' });
  assert.equal((await captain.api.submitDocuments()).status, 'suspended');

  assert.equal((await ops.opsReinstateCaptain({ params })).statusReason, null);
  await captain.goOnline();
  const { id } = await server.newApplicant();
  await assert.rejects(ops.opsReinstateCaptain({ params: { id } }), { code: 'captain_status_changed' });
});

test('an order in hand outlasts a suspension, and holds off a deletion and a change of vehicle', async () => {
  const captain = await workingCaptain(server);
  const order = await acceptedOrder(server, captain);
  const params = { id: captain.id };
  await ops.opsSuspendCaptain({ params, body: { reason: 'A customer complaint' } });
  await captain.api.requestDeletion();
  await assert.rejects(ops.opsEraseCaptain({ params }), { code: 'captain_on_delivery' });
  await assert.rejects(ops.opsUpdateCaptain({ params, body: { vehicleType: 'car' } }), { code: 'captain_on_delivery' });
  await captain.api.withdrawDeletion();

  assert.equal((await stepTo(captain, order, 'delivered')).paidEgp, 36);
  const { availability, vehicleType } = await captain.api.getMe();
  assert.deepEqual([availability, vehicleType], ['offline', 'motorbike']);
});

test('a captain is found by name or phone, however it is typed', async () => {
  const captain = await server.signIn('01277654321');
  await captain.api.updateMe({ body: { name: 'أُسامة عبد الرحمن مصطفى' } });
  const names = ['اسامه', 'مصطفي أسا', 'عبدالرحمن', ' عبد  الرح '];
  const phones = ['0127 765', '+20 127 765 4321', '+20 0127765', '0020-1277', '٠١٢٧٧٦٥٤٣٢١', '\u202a7654321\u202c'];
  for (const typed of [...names, ...phones]) assert.deepEqual(await search({ search: typed }), [captain.id], typed);

  await ops.opsUpdateCaptain({ params: { id: captain.id }, body: { name: 'Abdelrahman El-Sayed' } });
  for (const typed of ['ABDEL rahman', 'elsayed']) assert.deepEqual(await search({ search: typed }), [captain.id]);
  for (const typed of ['اسامه', "':* | !", '%', 'abdelrahman hany'])
    assert.deepEqual(await search({ search: typed }), []);
  assert.deepEqual(await search({ search: 'sayed', status: 'approved' }), []);
});

test('a deletion request raises one alert, and withdrawing it closes the alert', async () => {
  const captain = await server.newCaptain();
  const { deletionRequestedAt } = await captain.api.requestDeletion();
  assert.equal((await captain.api.requestDeletion()).deletionRequestedAt, deletionRequestedAt);
  assert.equal((await openAlerts(captain)).length, 1);
  assert.deepEqual(await search({ deletionRequested: true }), [captain.id]);

  assert.equal((await captain.api.withdrawDeletion()).deletionRequestedAt, null);
  assert.deepEqual(await openAlerts(captain), []);
  await assert.rejects(ops.opsEraseCaptain({ params: { id: captain.id } }), { code: 'deletion_not_requested' });
});

test('a deletion waits for a zero balance, then erases the identity and keeps the ledger', async () => {
  const captain = await server.newApplicant({ name: 'Sherif Mounir' });
  const params = { id: captain.id };
  const [front] = (await captain.api.listDocuments()).items;
  await captain.api.requestDeletion();
  await pay(captain, 1250);
  await assert.rejects(ops.opsEraseCaptain({ params }), { code: 'balance_not_zero', balanceEgp: 12.5 });
  assert.ok((await (await captain.api.getPhoto({ params: front })).blob()).size);

  await pay(captain, -1250);
  const erased = await ops.opsEraseCaptain({ params });
  assert.deepEqual([erased.name, erased.phone, Boolean(erased.erasedAt)], [null, null, true]);
  await assert.rejects(captain.api.getMe(), { status: 401, code: 'account_deleted' });
  await eventually(() => assert.rejects(ops.opsGetPhoto({ params: front }), { status: 404 }));
  assert.ok((await ops.opsGetApplication({ params })).documents.every(({ status }) => status === 'missing'));
  assert.ok((await ops.opsListApplications()).items.every(({ id }) => id !== captain.id));
  for (const typed of ['Sherif', captain.phone]) assert.deepEqual(await search({ search: typed }), []);
  assert.deepEqual(await openAlerts(captain), []);
  assert.equal((await server.db('walletTransactions').where({ captainId: captain.id })).length, 2);

  await assert.rejects(ops.opsUpdateCaptain({ params, body: { name: 'Sherif Mounir' } }), { code: 'captain_erased' });
  assert.notEqual((await server.signIn(captain.phone)).id, captain.id);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { SAMPLE_PROMOTIONS } from '../../../dev/backend/seeds/promotions.js';
import { captainWith } from '../../../test/support/money.js';
import { acceptedOrder, workingCaptain } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';
import { openSocket } from '../../../test/support/socketClient.js';

const server = await startTestServer();
after(server.stop);

const { ops } = server;
const last = async (action) => (await ops.opsListAudit({ query: { action } })).items[0];
const march = (day, hour) => `2027-03-0${day}T${hour}:00:00.000Z`;

test('a setting shows its old value, and colleagues hear of the change', async () => {
  const socket = await openSocket(server.url, await (await server.newStaff('finance')).token());
  await ops.opsUpdateSettings({ body: { minCalls: 3 } });
  assert.deepEqual((await last('opsUpdateSettings')).details, { minCalls: 3, was: { minCalls: 2 } });
  assert.deepEqual(await socket.next('changed'), { topic: 'config' });
});

test('payouts say which batch, whose transfer and how much, and each failed one names its captain', async () => {
  const captains = await Promise.all([105, 205, 305].map((balance) => captainWith(server, balance)));
  const [first, ...others] = await Promise.all(captains.map((captain) => captain.api.requestTransfer()));
  await ops.opsGetPayoutFile({ params: await ops.opsCreatePayoutBatch() });
  await ops.opsRecordTransferResult({ params: first, body: { status: 'paid' } });
  const file = Buffer.from(['transfer_id,status', ...others.map(({ id }) => `${id},failed`)].join('\n'));
  await ops.opsImportPayoutResults({ file });

  for (const action of ['opsCreatePayoutBatch', 'opsGetPayoutFile']) {
    assert.deepEqual((await last(action)).details, { number: 1, transfersCount: 3, totalEgp: 600 });
  }
  const { captainId, details } = await last('opsRecordTransferResult');
  assert.deepEqual([captainId, details], [captains[0].id, { status: 'paid', amountEgp: 100 }]);
  const imported = await last('opsImportPayoutResults');
  assert.deepEqual(imported.details, { paidCount: 0, paidEgp: 0, failedCount: 2, failedEgp: 500 });

  const captainsOf = (records) => records.map((record) => record.captainId).sort();
  assert.deepEqual(captainsOf((await ops.opsListAlerts()).items), captainsOf(others));
});

test('shifts say where, when and for how much', async () => {
  const areaId = server.homeArea.id;
  const terms = { guaranteedMinEgp: 300, perTripBonusEgp: 10, capacity: 5 };
  const shifts = [3, 4].map((day) => ({ ...terms, start: march(day, 10), end: march(day, 14) }));
  const { items } = await ops.opsPublishShifts({ body: { areaId, shifts } });
  await ops.opsCancelShift({ params: items[0] });

  const which = { areaId, start: march(3, 10) };
  const week = { ...which, end: march(4, 14), shiftsCount: 2, guaranteedMinEgp: [300] };
  assert.deepEqual((await last('opsPublishShifts')).details, week);
  assert.deepEqual((await last('opsCancelShift')).details, { ...which, end: march(3, 14), guaranteedMinEgp: 300 });
});

test('a removed promotion keeps its title, and new terms their version', async () => {
  const body = { ...SAMPLE_PROMOTIONS[0], startsAt: march(1, 10), endsAt: march(5, 10) };
  await ops.opsDeletePromotion({ params: await ops.opsCreatePromotion({ body }) });
  assert.equal((await last('opsDeletePromotion')).subjectName, body.titleAr);

  const { version } = await ops.opsPublishTerms({ body: { textAr: 'شروط جديدة', textEn: 'New terms' } });
  assert.deepEqual((await last('opsPublishTerms')).details, { version });
});

test('a release names the captain who lost the order', async () => {
  const captain = await workingCaptain(server);
  const { externalId } = await ops.opsReleaseOrder({ params: await acceptedOrder(server, captain), body: {} });
  const { captainId, subjectName } = await last('opsReleaseOrder');
  assert.deepEqual([captainId, subjectName], [captain.id, externalId]);
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { startTestServer } from '../../../test/support/server.js';
import { createLogger } from '../../adapters/logger.js';

const server = await startTestServer({ logger: createLogger('silent') });
after(server.stop);

let numbers = 0;
const askForCode = () => server.api.requestCode({ body: { phone: `0112000${String(++numbers).padStart(4, '0')}` } });
const alertKinds = async () => (await server.ops.opsListAlerts()).items.map(({ kind }) => kind);
const setBudget = (smsPerDay) => server.ops.opsUpdateSettings({ body: { smsPerDay } });

test("no more than the day's budget is sent, admins hear before and when it runs out, and it starts again", async (t) => {
  await setBudget(10);
  t.mock.method(server.services.sms, 'send', () => Promise.reject(new Error('refused')), { times: 3 });
  for (let refused = 0; refused < 3; refused++) await assert.rejects(askForCode(), { code: 'sms_failed' });
  for (let sent = 0; sent < 7; sent++) await askForCode();
  assert.deepEqual(await alertKinds(), []);
  await askForCode();
  assert.deepEqual(await alertKinds(), ['sms_budget_low']);

  const crowd = await Promise.allSettled(Array.from({ length: 6 }, askForCode));
  assert.deepEqual(
    crowd.flatMap(({ reason }) => reason?.code ?? []),
    Array(4).fill('sms_budget_spent'),
  );
  assert.equal(server.services.sms.sent.length, 10);
  assert.deepEqual(await alertKinds(), ['sms_budget_spent', 'sms_budget_low']);

  await setBudget(11);
  await askForCode();
  await assert.rejects(askForCode(), { status: 429 });
  await server.setClock('2027-03-01T22:00:00Z');
  await askForCode();
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { eventually } from '../../../test/support/eventually.js';
import { startTestServer } from '../../../test/support/server.js';
import { openSocket } from '../../../test/support/socketClient.js';

const server = await startTestServer();
after(server.stop);

const [support, finance] = await Promise.all(['support', 'finance'].map(server.newStaff));
const captain = await server.newCaptain({ name: 'Omar Nabil' });
const raise = (kind, key = kind) => server.services.alerts.raise({ kind, key, captainId: captain.id });
const kindsFor = async (staff) => (await staff.opsListAlerts()).items.map(({ kind }) => kind);

test('each role is told of its own alerts alone, once each and the most urgent first', async () => {
  const socket = await openSocket(server.url, await finance.token());
  for (const kind of ['order_unassigned', 'emergency', 'emergency', 'payout_failed']) await raise(kind);

  assert.equal((await socket.next('alert')).kind, 'payout_failed');
  assert.deepEqual(await kindsFor(support), ['emergency', 'order_unassigned']);
  assert.deepEqual(await kindsFor(finance), ['payout_failed']);
  assert.deepEqual(await kindsFor(server.ops), ['emergency', 'order_unassigned', 'payout_failed']);
});

test('an alert names whom to call, and its link still opens once it is handled', async () => {
  const [emergency] = (await support.opsListAlerts()).items;
  assert.deepEqual([emergency.captainName, emergency.captainPhone], ['Omar Nabil', captain.phone]);

  const request = { params: { id: emergency.id } };
  await assert.rejects(finance.opsGetAlert(request), { status: 404 });
  await assert.rejects(finance.opsResolveAlert(request), { status: 404 });
  const { resolvedAt } = await support.opsResolveAlert(request);
  assert.deepEqual(await support.opsGetAlert(request), { ...emergency, resolvedAt });
  assert.deepEqual(await kindsFor(support), ['order_unassigned']);
});

test('mail goes to the addresses in settings, with a link and nothing personal', async () => {
  await server.ops.opsUpdateSettings({ body: { alertEmails: ['night@sekka.test'] } });
  await raise('accident');
  const [{ id }] = (await support.opsListAlerts()).items;
  const mails = await eventually(async () => {
    const sent = (await server.api.devMail()).items.filter(({ text }) => text.includes(`/console/alerts?id=${id}`));
    assert.deepEqual(
      sent.map(({ to }) => to),
      ['night@sekka.test'],
    );
    return sent;
  });
  assert.doesNotMatch(JSON.stringify(mails), new RegExp(`Omar|${captain.phone.slice(3)}`));
});

test('a closed alert forgets where the captain was', async () => {
  const { id: captainId } = await server.newCaptain();
  await server.services.alerts.raise({ kind: 'order_silent', key: 'placed', captainId, lat: 30.05, lng: 31.34 });
  const open = (await support.opsListAlerts()).items.find((alert) => alert.captainId === captainId);
  const closed = await support.opsResolveAlert({ params: open });
  assert.deepEqual([open.lat, closed.lat, closed.lng], [30.05, null, null]);
});

import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import { PLATFORM_KEY } from '../../dev/backend/logins.js';
import { apiClient } from '../support/apiClient.js';
import { captainWith } from '../support/money.js';
import { answerOffer, offerOf, postOrder } from '../support/orders.js';
import { startTestServer } from '../support/server.js';
import { bookedShift } from '../support/shifts.js';

const server = await startTestServer();
after(server.stop);

const routesWhere = (matches) => Object.keys(routes).filter((name) => matches(routes[name]));
const pathsOf = (names) => [...new Set(names.map((name) => routes[name].path))].sort();
const ANY = { params: { id: randomUUID(), kind: 'id_front', fileKey: 'any.jpg', language: 'ar' } };

test('only these routes are open to all', () => {
  assert.deepEqual(pathsOf(routesWhere(({ auth }) => auth === 'open')), [
    ...['/areas', '/areas/:id', '/auth/otp', '/auth/refresh', '/auth/verify', '/config', '/governorates', '/healthz'],
    ...[
      '/legal/:page',
      '/openapi.json',
      '/ops/sign-in',
      '/readyz',
      '/terms',
      '/track/:token',
      '/track/fonts/:script',
      '/training/posters/:fileKey',
      '/training/videos/:fileKey',
    ],
  ]);
});

test('no other route answers without the right kind of token', async () => {
  const { accessToken, refreshToken } = (await server.newCaptain()).tokens;
  const unsigned = `${Buffer.from('{"alg":"none"}').toString('base64url')}.${accessToken.split('.')[1]}.`;
  const holders = [
    [null, []],
    [refreshToken, []],
    [unsigned, []],
    [accessToken, ['captain']],
    [PLATFORM_KEY, ['platform']],
    [await server.ops.token(), ['staff', 'operator']],
  ];
  for (const [token, opens] of holders) {
    const api = apiClient(server.url, { token: () => token });
    for (const name of routesWhere(({ auth }) => auth !== 'open' && !opens.includes(auth))) {
      await assert.rejects(api[name](ANY), { status: 401 }, name);
    }
  }
});

const ADMINS_OWN = /^\/ops\/(staff|audit|platform-keys|areas|terms|training|lessons|questions)/;
const NOT_ITS_OWN = {
  support: /payout|deposits|pay-ins|adjustments|exports\/(?!orders)|\/result$/,
  finance: /^\/ops\/(applications|media|orders\/:id\/|board|shifts\/week)|messages|approve|suspend|erase/,
};

for (const [role, others] of Object.entries(NOT_ITS_OWN)) {
  test(`${role} is refused what is not its own`, async () => {
    const api = await server.newStaff(role);
    const isClosed = ({ path, roles }) => ADMINS_OWN.test(path) || others.test(path) || !roles.includes(role);
    for (const name of ['opsUpdateSettings', ...routesWhere((route) => route.auth === 'staff' && isClosed(route))]) {
      await assert.rejects(api[name](ANY), { status: 403 }, name);
    }
  });
}

test("no captain reads or changes another's records or files", async () => {
  const owner = await (await captainWith(server, 500)).goOnline();
  const offer = await offerOf(owner, await postOrder(server));
  const { order } = await answerOffer(owner, offer, 'accepted');
  const fileKey = await owner.uploadPhoto();
  const booking = await bookedShift(server, owner);
  const transfer = await owner.api.requestTransfer();
  const [row] = (await owner.api.listTransactions()).items;
  const report = { category: 'other', note: 'A note' };
  const ticket = await owner.api.createReport({ body: report });

  const at = ({ id }, body) => ({ params: { id }, body });
  const attempts = [
    ['getPhoto', { params: { fileKey } }],
    ['answerOffer', at(offer, { response: 'accepted' })],
    ['getOrder', at(order)],
    ['takeStep', at(order, { status: 'at_store' })],
    ['recordCall', at(order)],
    ['checkCode', at(order, { code: '1234' })],
    ['sayNotReady', at(order)],
    ['handBack', at(order, { reason: 'other' })],
    ['acknowledgeOrder', at(order)],
    ['getBooking', at(booking)],
    ['cancelBooking', at(booking)],
    ['checkIn', at(booking)],
    ['getTransfer', at(transfer)],
    ['createReport', { body: { ...report, orderId: order.id } }],
    ['createReport', { body: { ...report, transactionId: row.id } }],
    ['createReport', { body: { ...report, photoKey: fileKey } }],
    ['sendChatMessage', { body: { clientId: 'one', body: 'Hello', ticketId: ticket.id } }],
    ['putDocument', { ...ANY, body: { fileKey } }],
  ];
  const other = await server.newCaptain({ status: 'pending_docs' });
  for (const [name, request] of attempts) await assert.rejects(other.api[name](request), { status: 404 }, name);

  const namesARecord = ({ auth, params }) => auth === 'captain' && params;
  const untried = routesWhere(namesARecord).filter((name) => !attempts.some(([tried]) => tried === name));
  assert.deepEqual(pathsOf(untried), ['/areas/:id/demand', '/training/lessons/:id/progress'], 'These belong to nobody');

  const owned = new RegExp([owner, order, booking, transfer, row, ticket].map(({ id }) => id).join('|'));
  for (const name of routesWhere(({ auth, method, params }) => auth === 'captain' && method === 'get' && !params)) {
    assert.doesNotMatch(JSON.stringify(await other.api[name]({ query: { captainId: owner.id } })), owned, name);
  }
});

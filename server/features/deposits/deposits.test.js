import assert from 'node:assert/strict';
import { randomUUID } from 'node:crypto';
import { after, test } from 'node:test';
import { balanceOf, captainWith, correct, deposit, erase, sendPayIn } from '../../../test/support/money.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const record = ({ id }, body) => server.ops.opsRecordDeposit({ params: { id }, body: { amountEgp: 120.5, ...body } });
const reverse = (params, body) => server.ops.opsReverseDeposit({ params, body });
const queueOf = async ({ id }) => (await server.ops.opsListPayIns()).items.filter(({ captainId }) => captainId === id);

test('a receipt counts once, however it is typed and whoever it is for', async () => {
  const [captain, other] = [await captainWith(server, -300), await server.newCaptain()];
  const row = await record(captain, { receipt: ' ab-١٢٣ ' });
  assert.deepEqual([row.type, row.reason, row.amountEgp, row.receipt], ['cash_adjust', 'deposit', 120.5, 'ab-123']);
  for (const receipt of ['AB 123', 'AB123']) await assert.rejects(record(other, { receipt }), { code: 'receipt_used' });
  await assert.rejects(record(captain, { receipt: '--' }), { status: 400 });
  await assert.rejects(record(captain, { receipt: 'C1', amountEgp: 0 }), { status: 400 });
  await assert.rejects(record({ id: randomUUID() }, { receipt: 'C1' }), { status: 404 });
  assert.equal((await server.ops.opsGetWallet({ params: captain })).balanceEgp, -179.5);

  const tries = await Promise.allSettled([captain, other].map((each) => record(each, { receipt: 'D-9' })));
  assert.deepEqual(tries.map(({ status }) => status).sort(), ['fulfilled', 'rejected']);
});

test('12-345 and 123-45 are two receipts, and 12345 could be either', async () => {
  const captain = await server.newCaptain();
  for (const receipt of ['12-345', '123-45']) await record(captain, { receipt });
  await assert.rejects(record(captain, { receipt: '123 ٤٥' }), { code: 'receipt_used' });
  await assert.rejects(record(captain, { receipt: '12345' }), { code: 'receipt_unclear', message: /12-345/ });
  assert.equal(await balanceOf(captain), 241);
});

test('a deposit of 150,000 for 1,500 is undone with the transfer of it, and its receipt can be used again', async () => {
  const captain = await captainWith(server, -1500);
  const mistake = await record(captain, { receipt: 'M-1', amountEgp: 150_000 });
  const transfer = await captain.api.requestTransfer();
  const [first, again] = await Promise.all([1, 2].map(() => reverse(mistake, { note: 'Typed two zeros too many' })));

  assert.deepEqual(again, first);
  assert.deepEqual(
    [first.amountEgp, first.reason, first.note],
    [-150_000, 'deposit_reversal', 'Typed two zeros too many'],
  );
  assert.equal(await balanceOf(captain), -1500);
  const { status, calledOff } = await captain.api.getTransfer({ params: transfer });
  assert.deepEqual([status, calledOff, (await captain.api.getTransferQuote()).lastFailure], ['failed', true, null]);

  const right = await record(captain, { receipt: 'M-1', amountEgp: 1500 });
  await assert.rejects(record(captain, { receipt: 'M-1' }), { code: 'receipt_used' });
  await assert.rejects(reverse(first), { status: 404 });
  const { items } = await server.ops.opsListTransactions({ params: captain });
  const isReversed = ({ id }) => items.find((row) => row.id === id).reversed;
  assert.deepEqual([mistake, right].map(isReversed), [true, false]);
  assert.equal(await balanceOf(captain), 0);
});

test('a reversal leaves a transfer alone when the wallet still holds the deposit', async () => {
  const captain = await captainWith(server, 500);
  const transfer = await captain.api.requestTransfer();
  await reverse(await deposit(server, captain, 80));
  assert.equal((await captain.api.getTransfer({ params: transfer })).status, 'requested');
  assert.equal(await balanceOf(captain), 0);
});

test('a reversal leaves alone a transfer that was asked for before the deposit', async () => {
  const captain = await captainWith(server, 500);
  const transfer = await captain.api.requestTransfer();
  await correct(server, captain, -300);
  await server.advance(60);
  await reverse(await deposit(server, captain, 3000));
  assert.equal((await captain.api.getTransfer({ params: transfer })).status, 'requested');
  assert.equal(await balanceOf(captain), -300);
});

test("a captain's receipt moves the wallet once, when finance confirms it", async () => {
  const captain = await captainWith(server, -900, { language: 'en' });
  const finance = await server.newStaff('finance');
  const params = await sendPayIn(captain, 600);
  const [queued] = await queueOf(captain);
  assert.deepEqual([queued.reference, queued.balanceEgp, queued.mayBeRepeat], [captain.inviteCode, -900, false]);
  assert.equal((await finance.opsGetPayInPhoto({ params })).headers.get('content-type'), 'image/jpeg');

  const tries = await Promise.allSettled([finance, server.ops].map((staff) => staff.opsConfirmPayIn({ params })));
  assert.deepEqual(tries.map(({ value, reason }) => value?.status ?? reason.code).sort(), [
    'confirmed',
    'pay_in_decided',
  ]);
  assert.equal(await balanceOf(captain), -300);
  assert.match((await captain.api.listNotifications()).items[0].body, /You now owe .*300/);

  await sendPayIn(captain, 600);
  assert.equal((await queueOf(captain))[0].mayBeRepeat, true);
});

test('finance can confirm another amount, or turn a receipt down with a reason', async () => {
  const captain = await captainWith(server, -90);
  const [short, blurred] = [await sendPayIn(captain, 900), await sendPayIn(captain, 40)];
  await server.ops.opsConfirmPayIn({ params: short, body: { amountEgp: 90 } });
  await assert.rejects(erase(server, captain), { code: 'pay_in_waiting' });
  await server.ops.opsRejectPayIn({ params: blurred, body: { reason: 'Nothing arrived' } });

  const seen = (await captain.api.listPayIns()).items.map(({ status, amountEgp, reason }) => [
    status,
    amountEgp,
    reason,
  ]);
  assert.deepEqual(seen, [
    ['rejected', 40, 'Nothing arrived'],
    ['confirmed', 90, null],
  ]);
  assert.equal(await balanceOf(captain), 0);
  await erase(server, captain);
  assert.deepEqual(await server.db('payIns').where({ captainId: captain.id }), []);
});

test('a photo serves one receipt, and only five can wait', async () => {
  const captain = await server.newCaptain();
  const body = { amountEgp: 10, photoKey: await captain.uploadPhoto() };
  await captain.api.sendPayIn({ body });
  await assert.rejects(captain.api.sendPayIn({ body }), { code: 'photo_already_used' });
  for (const amountEgp of [1, 2, 3, 4]) await sendPayIn(captain, amountEgp);
  await assert.rejects(sendPayIn(captain, 5), { code: 'too_many_pay_ins' });
});

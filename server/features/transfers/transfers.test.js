import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { IBAN, balanceOf, captainWith, deposit, erase, recordResult } from '../../../test/support/money.js';
import { ledgerOf } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer({ startAt: '2027-03-02T08:00:00Z' });
after(server.stop);

const inboxOf = async (captain) => (await captain.api.listNotifications()).items;

test('a payout method is taken as people type it, and a wrong one is named', async () => {
  const { api } = await server.newCaptain();
  const save = (body) => api.setPayoutMethod({ body });
  assert.equal(await api.getPayoutMethod(), null);

  assert.equal((await save({ kind: 'instapay', handle: ' Ahmed.Ali @InstaPay' })).handle, 'ahmed.ali@instapay');
  assert.equal((await save({ kind: 'mobile_wallet', handle: '٠١٠ ١٢٣٤-٥٦٧٨', iban: IBAN })).handle, '+201012345678');
  const bank = await save({ kind: 'bank', bankName: 'بنك مصر', iban: 'eg38 0019 0005 0000 0000 2631 8000 2' });
  assert.deepEqual([bank.iban, bank.bankName, bank.handle], [IBAN, 'بنك مصر', null]);

  await assert.rejects(save({ kind: 'bank', iban: IBAN.replace(/2$/, '3') }), { status: 400, code: 'invalid_iban' });
  await assert.rejects(save({ kind: 'instapay', handle: 'ahmed@gmail.com' }), { code: 'invalid_instapay' });
  await assert.rejects(save({ kind: 'mobile_wallet', handle: 'ahmed@instapay' }), { code: 'invalid_phone' });
  await assert.rejects(save({ kind: 'bank' }), { status: 400 });
  await assert.rejects(save({ kind: 'cheque' }), { status: 400 });
  assert.deepEqual(await api.getPayoutMethod(), bank);
});

test('a change of payout method is notified, masked; saving the same one is not', async () => {
  const captain = await captainWith(server, 0, { language: 'en' });
  await captain.api.setPayoutMethod({ body: { kind: 'mobile_wallet', handle: '+20 101 234 5678' } });
  await captain.api.setPayoutMethod({ body: { kind: 'bank', iban: IBAN } });
  const shown = (await inboxOf(captain)).map(({ body }) => /go to (.*)\. If/.exec(body)[1]);
  assert.deepEqual(shown, ['EG38 •••• 0002', '010 •••• 5678']);
});

test('a next-day transfer of 500 posts -495 and -5, once, and keeps its destination', async () => {
  const captain = await captainWith(server, 500);
  const tries = await Promise.allSettled([1, 2, 3, 4, 5].map(() => captain.api.requestTransfer()));
  assert.equal(tries.filter(({ reason }) => reason?.code === 'transfer_pending').length, 4);
  // prettier-ignore
  assert.deepEqual(await ledgerOf(server, captain), [['cash_adjust', 500], ['transfer', -495], ['transfer_fee', -5]]);

  await captain.api.setPayoutMethod({ body: { kind: 'bank', iban: IBAN } });
  const [{ id, status, arrivesOn, destination }] = (await captain.api.listTransfers()).items;
  assert.deepEqual([status, arrivesOn, destination.masked], ['requested', '2027-03-03', '010 •••• 5678']);
  await assert.rejects((await server.newCaptain()).api.getTransfer({ params: { id } }), { status: 404 });
});

test('it needs a balance above the fee and a payout method, as its quote says beforehand', async () => {
  const cases = [
    [await captainWith(server, -20), 'balance_below_fee'],
    [await captainWith(server, 5), 'balance_below_fee'],
    [await captainWith(server, 50, { method: null }), 'payout_method_required'],
  ];
  for (const [captain, code] of cases) {
    assert.equal((await captain.api.getTransferQuote()).refusal, code);
    await assert.rejects(captain.api.requestTransfer(), { status: 409, code });
    assert.equal((await ledgerOf(server, captain)).length, 1);
  }
  assert.equal((await (await captainWith(server, 5.01)).api.requestTransfer()).amountEgp, 0.01);
});

test('figures that changed after the captain saw them are not charged', async (t) => {
  const captain = await captainWith(server, 100);
  const quoted = await captain.api.getTransferQuote();
  await server.ops.opsUpdateSettings({ body: { nextDayFeeEgp: 0 } });
  t.after(() => server.ops.opsUpdateSettings({ body: { nextDayFeeEgp: 5 } }));

  await assert.rejects(captain.api.requestTransfer({ body: { quoted } }), { code: 'quote_changed' });
  await captain.api.requestTransfer({ body: { quoted: await captain.api.getTransferQuote() } });
  assert.deepEqual((await ledgerOf(server, captain)).slice(1), [['transfer', -100]]);
});

test('a failure returns the amount and the fee once, each under its own type, and tells both sides', async () => {
  const captain = await captainWith(server, 500, { language: 'en' });
  const transfer = await captain.api.requestTransfer();
  const failure = { status: 'failed', reason: 'Wallet limit reached' };
  await Promise.all([1, 2, 3].map(() => recordResult(server, transfer, failure)));
  await assert.rejects(recordResult(server, transfer, { status: 'paid' }), { code: 'transfer_settled' });

  // prettier-ignore
  assert.deepEqual((await ledgerOf(server, captain)).slice(3), [['transfer', 495], ['transfer_fee', 5]]);
  assert.equal((await captain.api.getTransfer({ params: transfer })).failureReason, failure.reason);
  const told = (await inboxOf(captain)).filter(({ body }) => /500\sEGP is back/.test(body));
  assert.equal(told.length, 1);
  const alerts = (await server.ops.opsListAlerts()).items.filter(({ captainId }) => captainId === captain.id);
  assert.equal(alerts.map(({ kind }) => kind).join(), 'payout_failed');
  assert.equal((await captain.api.requestTransfer()).amountEgp, 495);
});

test('a paid transfer stays paid, and only finance records one', async () => {
  const captain = await captainWith(server, 80);
  const transfer = await captain.api.requestTransfer();
  const support = { ops: await server.newStaff('support') };
  await assert.rejects(recordResult(support, transfer, { status: 'paid' }), { status: 403 });

  const socket = await captain.connect();
  assert.equal((await recordResult(server, transfer, { status: 'paid', reference: 'FT-1' })).reference, 'FT-1');
  await socket.next('wallet');
  await assert.rejects(recordResult(server, transfer, { status: 'failed' }), { code: 'transfer_settled' });
  assert.equal(await balanceOf(captain), 0);
  await deposit(server, captain, 10);
  assert.equal((await captain.api.requestTransfer()).amountEgp, 5);
});

test('erasing waits for a pending transfer, then leaves no account number behind', async () => {
  const captain = await captainWith(server, 80, { method: { kind: 'bank', bankName: 'CIB', iban: IBAN } });
  const transfer = await captain.api.requestTransfer();
  await assert.rejects(erase(server, captain), { code: 'transfer_pending' });
  await recordResult(server, transfer, { status: 'paid' });
  await erase(server, captain);

  const [kept] = (await server.ops.opsListTransfers({ query: { captainId: captain.id } })).items;
  assert.deepEqual([kept.amountEgp, kept.destination], [75, { kind: 'bank', bankName: null, masked: null }]);
  assert.deepEqual(await server.db('payoutMethods').where({ captainId: captain.id }), []);
});

test('nothing more goes to an account that the bank calls closed, and any other failure leaves a warning', async () => {
  const [closed, unlucky] = [await captainWith(server, 500), await captainWith(server, 500)];
  await recordResult(server, await closed.api.requestTransfer(), { status: 'failed', reason: 'Account closed' });
  await recordResult(server, await unlucky.api.requestTransfer(), { status: 'failed', reason: 'Bank closed today' });
  await server.advance(8 * 24 * 3600);

  assert.deepEqual([await balanceOf(closed), await closed.api.getPayoutMethod()], [500, null]);
  assert.equal((await closed.api.getTransferQuote()).lastFailure.failureReason, 'Account closed');
  const [retried] = (await server.ops.opsListTransfers({ query: { captainId: unlucky.id } })).items;
  assert.deepEqual([retried.kind, retried.failedLastTime], ['weekly', true]);
  assert.ok((await unlucky.api.getTransferQuote()).lastFailure);

  await closed.api.setPayoutMethod({ body: { kind: 'bank', iban: IBAN } });
  await recordResult(server, retried, { status: 'paid' });
  for (const captain of [closed, unlucky]) assert.equal((await captain.api.getTransferQuote()).lastFailure, null);
});

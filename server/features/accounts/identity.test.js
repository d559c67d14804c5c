import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { putDocument, recordIdentity, reviewedCaptain } from '../../../test/support/documents.js';
import { IBAN, captainWith, erase } from '../../../test/support/money.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);
const { db, ops } = server;

const record = (captain, body) => recordIdentity(server, captain, body);
const suspend = (captain) => ops.opsSuspendCaptain({ params: captain, body: { reason: 'Kept the cash' } });
const move = (captain, phone, more) =>
  ops.opsMoveCaptain({ params: captain, body: { phone, reason: 'Lost SIM', ...more } });
const payTo = (captain, body) => captain.api.setPayoutMethod({ body });
const matchesOf = async (captain) =>
  (await ops.opsGetApplication({ params: captain })).matches.map(({ id, status, on }) => [id, status, on]);

test('a suspended captain who applies again on a new SIM is matched by ID, plate and payout account', async () => {
  const old = await reviewedCaptain(server, { nationalId: '29805150101234', plate: 'س ص ع 1234' });
  await payTo(old, { kind: 'bank', iban: IBAN });
  await suspend(old);
  const again = await server.newApplicant();
  assert.deepEqual(await matchesOf(again), []);

  await record(again, { nationalId: '٢٩٨٠٥١٥ ٠١٠١٢٣٤' });
  assert.deepEqual(await matchesOf(again), [[old.id, 'suspended', ['national_id']]]);
  await payTo(again, { kind: 'bank', iban: IBAN });
  const { identity } = await record(again, { plate: '١٢٣٤ سصع', idExpiresOn: '2031-01-31' });
  assert.deepEqual(identity, {
    hasNationalId: true,
    plate: 'س ص ع 1234',
    idExpiresOn: '2031-01-31',
    licenceExpiresOn: null,
  });
  assert.deepEqual(await matchesOf(again), [[old.id, 'suspended', ['national_id', 'payout_account', 'plate']]]);
});

test("an applicant's number matches a wallet that another captain was once paid to", async () => {
  const [old, applicant] = [await captainWith(server, 100), await server.newApplicant()];
  await payTo(old, { kind: 'mobile_wallet', handle: applicant.phone });
  await old.api.requestTransfer();
  await payTo(old, { kind: 'instapay', handle: 'other@instapay' });
  assert.deepEqual(await matchesOf(applicant), [[old.id, 'approved', ['payout_account']]]);
});

test('no table holds the ID number, and a deletion erases its hash unless the captain was suspended', async () => {
  const numbers = { left: '29001010100011', suspended: '29001010100022' };
  const left = await reviewedCaptain(server, { nationalId: numbers.left });
  const suspended = await reviewedCaptain(server, { nationalId: numbers.suspended });
  await suspend(suspended);
  for (const table of await db('pgTables').where({ schemaname: 'public' }).pluck('tablename')) {
    assert.equal(await db({ t: table }).whereRaw("t::text ~ '290010101000'").first(), undefined, table);
  }

  for (const captain of [left, suspended]) await erase(server, captain);
  const applicant = await server.newApplicant();
  assert.deepEqual((await record(applicant, { nationalId: numbers.left })).matches, []);
  const [match] = (await record(applicant, { nationalId: numbers.suspended })).matches;
  assert.deepEqual([match.id, match.name, match.status], [suspended.id, null, 'suspended']);
});

test('what cannot be so is refused, and a new photo of the ID clears what was read from the old', async () => {
  const captain = await server.newApplicant();
  await assert.rejects(record(captain, { nationalId: '1234' }), { status: 400, code: 'invalid_national_id' });
  await assert.rejects(record(captain, { nationalId: '30903020101234' }), { code: 'under_age' });
  await record(captain, { nationalId: '30903010101234', idExpiresOn: '2027-02-28' });
  await assert.rejects(ops.opsApproveCaptain({ params: captain }), { code: 'document_expired' });

  await ops.opsRejectCaptain({ params: captain, body: { reason: 'Your ID has expired' } });
  await putDocument(captain, 'id_front');
  const { identity } = await ops.opsGetApplication({ params: captain });
  assert.deepEqual([identity.hasNationalId, identity.idExpiresOn], [false, null]);
});

test('a moved account keeps its money, and the old number opens an empty one and is paid nothing', async () => {
  const captain = await (await captainWith(server, 300)).goOnline();
  await payTo(captain, { kind: 'mobile_wallet', handle: captain.phone });
  await captain.api.requestTransfer();
  const { phone, availability } = await move(captain, '٠١٢٠٠٠٠٠٠٧٧');
  assert.deepEqual([phone, availability], ['+201200000077', 'offline']);
  assert.deepEqual(await captain.socket.closed, { code: 4001, reason: 'account_moved' });
  await assert.rejects(captain.api.getMe(), { status: 401, code: 'account_moved' });

  const [owner, stranger] = [await server.signIn(phone), await server.signIn(captain.phone)];
  assert.deepEqual([owner.id, (await owner.api.getWallet()).balanceEgp], [captain.id, 300]);
  assert.deepEqual([stranger.status, (await stranger.api.getWallet()).balanceEgp], ['pending_docs', 0]);
  assert.equal(await owner.api.getPayoutMethod(), null);

  const [{ details }] = (await ops.opsListAudit({ query: { captainId: captain.id, action: 'opsMoveCaptain' } })).items;
  assert.deepEqual([details.oldNumber, details.newNumber, details.reason], [captain.phone, phone, 'Lost SIM']);
});

test('an account moves onto a number only if it is free, or holds an unsent sign-up that support gives up', async () => {
  const [captain, other] = [await server.newCaptain(), await server.newApplicant()];
  const begun = await server.signIn('01200000088');
  await assert.rejects(move(captain, captain.phone), { code: 'same_number' });
  await assert.rejects(move(captain, other.phone, { replacesSignUp: true }), { code: 'number_taken' });
  await assert.rejects(move(captain, begun.phone), { code: 'number_has_sign_up' });
  assert.equal((await move(captain, begun.phone, { replacesSignUp: true })).phone, begun.phone);
  await assert.rejects(begun.api.getMe(), { status: 401, code: 'account_moved' });
});

import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { balanceOf, erase } from '../../../test/support/money.js';
import { acceptedOrder, cancelOrder, deliveredOrder, ledgerOf, stepTo } from '../../../test/support/orders.js';
import { startTestServer } from '../../../test/support/server.js';

const server = await startTestServer();
after(server.stop);

const UNPAID = { earningEgp: 0, cashToStoreEgp: 0, cashToCollectEgp: 0 };

/** Signs up with the inviter's code, and is ready to work. */
async function invitedBy({ inviteCode }, phone) {
  const captain = Object.assign(await server.signIn(phone, inviteCode), { area: await server.newArea() });
  const ready = { status: 'approved', trainingPassed: true, vehicleType: 'motorbike', areaId: captain.area.id };
  await server.services.captains.update(captain.id, ready);
  return captain;
}

const onboard = (phone, inviteCode) => server.platform.platformRecordPartner({ body: { phone, inviteCode } });

test("the inviter is rewarded once, on the invitee's first delivery", async () => {
  const inviter = await server.newCaptain({ language: 'en' });
  const invitee = await invitedBy(inviter, '01011110001');
  await cancelOrder(server, await stepTo(invitee, await acceptedOrder(server, invitee), 'at_store'));
  const { items, ...totals } = await inviter.api.listReferrals();
  assert.deepEqual([items[0].status, items[0].inviteePhone, items[0].rewardEgp], ['pending', '+201011110001', 100]);
  assert.deepEqual(totals, { nextCursor: null, captainsCount: 1, partnersCount: 0, earnedEgp: 0 });

  await deliveredOrder(server, invitee);
  await deliveredOrder(server, invitee);
  assert.deepEqual(await ledgerOf(server, inviter), [['referral_reward', 100]]);
  assert.equal((await inviter.api.listReferrals()).earnedEgp, 100);
  assert.match((await inviter.api.listNotifications()).items[0].body, /first delivery, so 100\sEGP/);
  assert.equal((await inviter.api.getWallet()).todayEarningsEgp, 0);
});

test('a partner is rewarded once for its phone, however it is written and whoever reports it', async () => {
  const [inviter, rival] = [await server.newCaptain(), await server.newCaptain()];
  const code = inviter.inviteCode;
  const reports = await Promise.all([
    onboard('02 2260 1234', code),
    onboard('+20222601234', code.toLowerCase()),
    server.ops.opsRecordPartner({ body: { phone: '٠٢٢٢٦٠١٢٣٤', inviteCode: code } }),
  ]);
  assert.equal(new Set(reports.map(({ id }) => id)).size, 1);

  await assert.rejects(onboard('0222601234', rival.inviteCode), { status: 409, code: 'partner_already_invited' });
  await assert.rejects(onboard(inviter.phone, code), { code: 'self_invite' });
  await assert.rejects(onboard('0222609999', 'NOSUCH'), { code: 'unknown_inviter' });
  assert.deepEqual([await balanceOf(inviter), await balanceOf(rival)], [250, 0]);
});

test('an erased phone is forgotten, and still earns one reward at most', async () => {
  const inviter = await server.newCaptain();
  const phone = '01011110002';
  for (const delivers of [false, true, true]) {
    const invitee = await invitedBy(inviter, phone);
    if (delivers) await deliveredOrder(server, invitee, UNPAID);
    await erase(server, invitee);
    await server.advance(61);
  }
  assert.equal(await balanceOf(inviter), 100);
  const kept = await server.db('referrals').where({ inviterId: inviter.id });
  assert.equal(kept.length, 1);
  assert.doesNotMatch(JSON.stringify(kept), /1011110002/);
});

test('an erased inviter is paid nothing', async () => {
  const inviter = await server.newCaptain();
  const invitee = await invitedBy(inviter, '01011110003');
  await erase(server, inviter);
  await deliveredOrder(server, invitee);
  await assert.rejects(onboard('0222608888', inviter.inviteCode), { code: 'unknown_inviter' });
  assert.deepEqual(await ledgerOf(server, inviter), []);
});

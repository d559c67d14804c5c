import { HOUR } from '@sekka/core/rules/time.js';
import { PAY_IN_PLACES } from '../../dev/backend/seeds/payIn.js';
import { expect, test, walk } from '../browser/walk.js';
import { openWallet } from '../browser/wallet.js';
import { IBAN, MOBILE_WALLET, captainWith, deposit, recordResult, sendPayIn, tip } from '../support/money.js';
import { acceptedOrder, cancelOrder, stepTo, workingCaptain } from '../support/orders.js';
import { checkedIn } from '../support/shifts.js';

test.use({ serverOptions: { startAt: '2027-03-07T09:00:00Z' } });

/** Sunday to Thursday: a shift and a trip each day, two transfers and two invites. */
async function busyWeek(server) {
  const captain = await workingCaptain(server);
  await captain.api.setPayoutMethod({ body: MOBILE_WALLET });
  await server.signIn('01098765432', captain.inviteCode);
  await server.platform.platformRecordPartner({ body: { phone: '01223344556', inviteCode: captain.inviteCode } });

  async function trip(fields) {
    const order = await stepTo(captain, await acceptedOrder(server, captain, fields), 'picked_up');
    await server.advance(9 * 60);
    return stepTo(captain, order, 'delivered');
  }

  for (const guaranteedMinEgp of [300, 420, 180, 510]) {
    await checkedIn(server, captain, { guaranteedMinEgp });
    await trip({ storeName: 'صيدلية النور', earningEgp: 52.5 });
    await server.advance((24 * HOUR) / 1000);
  }
  await recordResult(server, await captain.api.requestTransfer(), { status: 'paid', reference: 'FT2706611204' });
  await deposit(server, captain, 1264.5);
  await recordResult(server, await captain.api.requestTransfer(), { status: 'failed', reason: 'المحفظة وصلت لحدها' });
  const stopped = await acceptedOrder(server, captain, { storeName: 'Corner Bakery' });
  await cancelOrder(server, await stepTo(captain, stopped, 'at_store'));
  await captain.api.acknowledgeOrder({ params: stopped, body: { news: 'cancelled' } });
  await tip(server, await trip(), 15);
  await captain.goOffline();
  return captain;
}

walk(() => {
  test('a working week', async ({ server, open, shot }) => {
    test.slow();
    const app = await openWallet(open, await busyWeek(server));
    const back = () => app.button('back').click();
    await expect(app.rows('cashHeld').first()).toBeVisible();
    await shot('wallet');

    await app.button('transfers:nextDay.request').click();
    await expect(app.text('transfers:nextDay.youGet')).toBeVisible();
    await shot('next-day');
    await app.button('close').click();

    await app.rows('cashHeld').first().click();
    await expect(app.text('delivery:money.up')).toBeAttached();
    await shot('row');
    await app.button('wallet:open.trip').click();
    await expect(app.text('trips:receipt.earned')).toBeVisible();
    await shot('receipt');
    await app.text('trips:receipt.took').scrollIntoViewIfNeeded();
    await shot('receipt-end');
    await back();

    await app.button('wallet:trips').click();
    await expect(app.text('trips:week.current')).toBeVisible();
    await shot('trips');
    await back();

    await app.radio('wallet:types.referral_reward').click();
    await app.rows('partnerReward').click();
    await app.button('wallet:open.invite').click();
    await expect(app.text('invite:earned')).toBeVisible();
    await shot('invite');
    await back();

    await app.button('transfers:title').click();
    await expect(app.text('transfers:status.failed')).toBeVisible();
    await shot('transfers');
    await app.button('transfers:failure.fix').click();
    await app.radio('transfers:method.bank.name').click();
    await app.field('transfers:method.bank.field').fill(IBAN);
    await shot('payout-method');
  });

  test('a debt near the cash limit, and nothing else', async ({ server, open, shot }) => {
    await server.ops.opsUpdateSettings({ body: PAY_IN_PLACES });
    const app = await openWallet(open, await captainWith(server, -1640, { method: null }));
    await expect(app.text('wallet:addMethod')).toBeVisible();
    await shot('owing');
    await app.button('wallet:payIn.open').click();
    await shot('pay-in');
    await app.field('wallet:payIn.amount').fill('1500');
    await app.holding(app.t('wallet:payIn.photo')).click();
    await app.button('outbox:retake').scrollIntoViewIfNeeded();
    await shot('pay-in-receipt');
    await app.button('wallet:payIn.send').click();
    await expect(app.text('wallet:payIn.waiting', { amount: app.format.money(1500) }).first()).toBeVisible();
    await shot('pay-in-waiting');

    await app.button('transfers:nextDay.request').click();
    await shot('next-day-refused');
    await app.button('ok').click();
    await app.button('wallet:trips').click();
    await expect(app.text('trips:empty.title')).toBeVisible();
    await shot('no-trips');
  });

  test("finance's receipts and corrections", async ({ server, openConsole, shot }) => {
    const captain = await captainWith(server, -1640, { name: 'أسامة يحيى' });
    for (const amountEgp of [900, 350, 350]) await sendPayIn(captain, amountEgp);
    const desk = await openConsole({ as: 'finance', path: 'receipts' });
    await expect(desk.page.locator('main img')).toHaveCount(3);
    await shot('receipts');
    await desk.shown(captain.name).first().click();
    await desk.button('money:correction.action').click();
    await desk.field('amount').fill('24');
    await shot('correction');
  });
});

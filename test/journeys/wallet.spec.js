import { errorMessage } from '@sekka/core/contract/app.js';
import { expect, test } from '../browser/fixtures.js';
import { expectStripFromTheRight } from '../browser/strips.js';
import { openWallet } from '../browser/wallet.js';
import { IBAN, captainWith, deposit, recordResult } from '../support/money.js';
import { deliveredOrder, workingCaptain } from '../support/orders.js';

// A Saturday morning.
test.use({ serverOptions: { startAt: '2027-03-06T08:00:00Z' } });

test('a delivery shows in the wallet, explains itself, and is still there with no network', async ({
  server,
  open,
}) => {
  const captain = await workingCaptain(server);
  const order = await deliveredOrder(server, captain);
  await captain.goOffline();
  const app = await openWallet(open, captain, { timezoneId: 'Pacific/Honolulu' });
  const signed = (egp) => app.format.money(egp, { signed: true });

  await expect(app.figureOf('wallet:youOwe')).toHaveText(app.format.money(14));
  await expect(app.rows('earning')).toContainText(signed(40));
  await expect(app.rows('commission')).toContainText(signed(-4));
  await expect(app.rows('cashHeld')).toContainText(signed(-50));
  await expect(app.rows('earning')).toContainText(new RegExp(`10:\\d\\d.*${order.storeName}`));

  await app.radio('wallet:types.cash_adjust').click();
  await expect(app.rows('earning')).toBeHidden();
  await app.rows('cashHeld').click();
  await expect(app.text('wallet:rows.cashHeld.why')).toBeVisible();
  await app.button('wallet:open.trip').click();
  await expect(app.figureOf('trips:receipt.earned')).toHaveText(app.format.money(36));
  await expect(app.figureOf('delivery:money.down')).toHaveText(signed(-14));
  await expect(app.figureOf('trips:cash.inPocket')).toHaveText(app.format.money(50));

  await app.page.waitForFunction(() => JSON.stringify(localStorage).includes('timeline'));
  await app.phone.set({ network: false });
  await app.restart();
  await expect(app.holding(app.t('wallet:todayEarnings'))).toContainText(app.format.money(36));
  await app.tab('shell:tabs.Wallet').click();
  await expect(app.figureOf('wallet:youOwe')).toHaveText(app.format.money(14));
  await expect(app.rows('cashHeld')).toContainText(signed(-50));
});

test('a captain adds a bank, asks for a transfer, sees it fail and come back, and is paid on Sunday', async ({
  server,
  open,
  clock,
}) => {
  const captain = await captainWith(server, 500, { method: null });
  const app = await openWallet(open, captain);
  const { money } = app.format;

  await app.button('transfers:nextDay.request').click();
  await app.button('transfers:nextDay.addMethod').click();
  await app.radio('transfers:method.bank.name').click();
  await app.field('transfers:method.bank.field').fill(IBAN.replace(/2$/, '3'));
  await expect(app.shown(errorMessage('invalid_iban', app.language))).toBeVisible();
  await app.button('back').click();
  await app.button('cancel').click();
  await app.field('transfers:method.bank.field').fill('eg٣٨ ٠٠١٩ ٠٠٠٥ ٠٠٠٠ ٠٠٠٠ ٢٦٣١ ٨٠٠٠ ٢');
  await app.button('save').click();
  await expect(app.methodRow).toContainText('EG38 •••• 0002');

  await app.button('transfers:nextDay.request').click();
  await expect(app.text('transfers:nextDay.wait.tomorrow')).toBeVisible();
  await app.button('transfers:nextDay.confirm', { amount: money(495) }).click();
  await expect(app.sheet).toBeHidden();
  await expect(app.figureOf('wallet:balance')).toHaveText(money(0));

  const [transfer] = (await captain.api.listTransfers()).items;
  await recordResult(server, transfer, { status: 'failed', reason: 'عطل في البنك' });
  await expect(app.figureOf('wallet:balance')).toHaveText(money(500));
  await app.rows('transferBack').click();
  await expect(app.sheet).toContainText('عطل في البنك');
  await app.button('close').click();

  await clock.set('2027-03-07T04:00:00Z');
  await expect(app.rows('weekly')).toContainText(money(-500));
  expect(await app.page.evaluate(() => JSON.stringify(localStorage))).not.toContain(IBAN);
});

test('in Arabic the filters start at the right, and the last one can be reached', async ({ server, open }) => {
  await expectStripFromTheRight(await openWallet(open, await server.newCaptain(), { language: 'ar', size: 'small' }));
});

test('a wallet row can be questioned, which opens a ticket about it', async ({ server, open }) => {
  const captain = await server.newCaptain();
  const row = await deposit(server, captain, 150);
  const app = await openWallet(open, captain);
  await app.rows('deposit').click();
  await expect(app.sheet).toContainText(row.receipt);
  await app.button('wallet:question').click();
  await app.field('support:question.note').fill('أنا ورّدت 200');
  await app.button('support:report.send').click();

  const tickets = async () => (await server.ops.opsListTickets({ query: { captainId: captain.id } })).items;
  await expect.poll(tickets).toMatchObject([{ category: 'question', transactionId: row.id }]);
});

test('Home warns at the cash limit, and stops once cash is handed in', async ({ server, open }) => {
  const captain = await captainWith(server, -2000);
  const app = await open({ as: captain });
  await expect(app.text('wallet:limit.reached')).toBeVisible();
  await deposit(server, captain, 100);
  await expect(app.text('wallet:limit.near')).toBeVisible();
  await deposit(server, captain, 1000);
  await expect(app.button('wallet:payIn.open')).toBeHidden();
});

test('the invite code is copied and shared, and whoever uses it is listed', async ({ server, open }) => {
  const captain = await server.newCaptain();
  const { inviteCode } = captain;
  await server.platform.platformRecordPartner({ body: { phone: '01223344556', inviteCode } });
  const app = await openWallet(open, captain);
  await app.rows('partnerReward').click();
  await app.button('wallet:open.invite').click();
  await expect(app.figureOf('invite:earned')).toHaveText(app.format.money(250));

  await app.button('invite:shareCode').click();
  await expect.poll(async () => (await app.phone.get()).shared.join()).toContain(inviteCode);
  await app.button('copy').click();
  await expect.poll(() => app.page.evaluate(() => navigator.clipboard.readText())).toBe(inviteCode);
  await server.signIn('01098765432', inviteCode);
  await expect(app.shown('010 •••• 5432')).toBeVisible();
});

test('10,000 transactions scroll to the end with a bounded number of rows mounted', async ({ server, open }) => {
  test.slow();
  const captain = await server.newCaptain();
  const row = (_, at) => ({
    captainId: captain.id,
    type: at ? 'earning' : 'bonus',
    amountPiastres: 1,
    sourceKey: `${at}`,
  });
  await server.services.wallet.post(Array.from({ length: 10_000 }, row));
  const app = await openWallet(open, captain);
  // The largest pages that the server gives, so that the test needs a fifth of the requests.
  await app.page.route(/wallet\/transactions/, (route) =>
    route.continue({
      url: route
        .request()
        .url()
        .replace(/limit=\d+/, 'limit=100'),
    }),
  );

  const titles = { row: app.t('wallet:rows.earning.title'), oldest: app.t('wallet:rows.bonus.title') };
  const mostMounted = await app
    .rows('earning')
    .first()
    .evaluate(async (first, { row, oldest }) => {
      let list = first;
      while (getComputedStyle(list).overflowY !== 'auto') list = list.parentElement;
      let most = 0;
      while (!list.textContent.includes(oldest)) {
        list.scrollTop = list.scrollHeight;
        await new Promise((resolve) => setTimeout(resolve, 30));
        most = Math.max(most, list.textContent.split(row).length - 1);
      }
      return most;
    }, titles);

  expect(mostMounted).toBeGreaterThan(5);
  expect(mostMounted).toBeLessThan(80);
});

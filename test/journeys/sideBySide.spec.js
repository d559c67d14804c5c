import { readFile } from 'node:fs/promises';
import { parse } from 'csv-parse/sync';
import { stringify } from 'csv-stringify/sync';
import { tapSteps } from '../browser/delivering.js';
import { expect, test } from '../browser/fixtures.js';
import { answerQuiz, openQuiz, openTraining } from '../browser/signingUp.js';
import { goToChat, writeToSupport } from '../browser/supporting.js';
import { MOBILE_WALLET } from '../support/money.js';

// A Tuesday morning, far from the weekly payout.
test.use({ serverOptions: { startAt: '2027-03-02T08:00:00Z' } });

async function fill(desk, prefix, typed) {
  for (const [name, text] of Object.entries(typed)) await desk.field(`${prefix}.${name}`).fill(text);
}

async function markedPaid(download) {
  const rows = parse(await readFile(await download.path()), { bom: true, columns: true });
  const text = stringify(
    rows.map((row) => ({ ...row, status: 'paid' })),
    { header: true },
  );
  return { name: 'results.csv', mimeType: 'text/csv', buffer: Buffer.from(text) };
}

test('what operations does in the console reaches the phone beside it, with no reload', async ({
  server,
  open,
  openConsole,
}) => {
  test.slow();
  const captain = await server.newApplicant({ name: 'كريم عادل' });
  const desk = await openConsole({ as: 'admin', path: 'applications' });
  const app = await open({ as: captain });
  const reloads = [];
  for (const { page } of [desk, app]) page.on('load', () => reloads.push(page.url()));

  await test.step('review an applicant', async () => {
    await expect(app.text('documents:review.title')).toBeVisible();
    await desk.shown(captain.name).click();
    await desk.button('applications:approve').click();
    await openTraining(app);
    await openQuiz(app);
    await answerQuiz(app, server, { right: 10 });
    await app.button('training:passed.action').click();
  });

  await test.step('publish a shift', async () => {
    await app.tab('shell:tabs.Shifts').click();
    await desk.goTo('shifts');
    await desk.button('shifts:week.open').click();
    await fill(desk, 'shifts:field', {
      from: '6 م',
      to: '10 م',
      capacity: '5',
      guaranteedMinEgp: '300',
      perTripBonusEgp: '10',
    });
    await desk.page.getByRole('radio', { name: desk.t('shifts:conditions.none') }).check();
    await desk.button('shifts:week.submit').click();
    await expect(app.text('shifts:spots', { count: 5 })).toBeVisible();
  });

  await test.step('create an order', async () => {
    await app.tab('shell:tabs.Home').click();
    await app.button('home:goOnline').click();
    await desk.goTo('board');
    await desk.button('orders:create.title').click();
    await fill(desk, 'orders:create', { storePin: '30.057, 31.341', dropPin: '30.07, 31.35' });
    await fill(desk, 'orders:fields', {
      storeName: 'كشري الميدان',
      dropAddress: '9 شارع الطيران',
      customerPhone: '01112345678',
      earningEgp: '60',
    });
    await desk.button('orders:create.submit').click();
    await app.button('offer:accept').click();
    await tapSteps(app, 'at_store', 'picked_up', 'at_customer', 'delivered');
    await expect(desk.text('orderStatus.delivered')).toBeVisible();
    await app.button('done').click();
  });

  await test.step('answer a chat', async () => {
    await goToChat(app);
    await writeToSupport(app, 'فلوسي هتوصل إمتى؟');
    await desk.goTo('support');
    await desk.panel('support:tickets').shown(captain.name).click();
    await desk.field('support:reply').fill('اطلب تحويل وهيوصلك بكرة');
    await desk.field('support:reply').press('Enter');
    await expect(app.shown('اطلب تحويل وهيوصلك بكرة')).toBeVisible();
  });

  await test.step('pay a batch', async () => {
    await app.button('back').click();
    await expect(app.field('support:chat.field')).toBeHidden();
    await app.button('back').click();
    await app.tab('shell:tabs.Wallet').click();
    await app.button('transfers:title').click();
    await captain.api.setPayoutMethod({ body: MOBILE_WALLET });
    await captain.api.requestTransfer({ body: {} });
    await expect(app.text('transfers:status.requested')).toBeVisible();

    await desk.goTo('payouts');
    await desk.button('payouts:export.action').click();
    const download = desk.page.waitForEvent('download');
    await desk.dialog().button('payouts:export.confirm').click();
    await desk.page.locator('input[type=file]').setInputFiles(await markedPaid(await download));
    await desk.button('payouts:import.confirm', { count: 1 }).click();
    await expect(app.text('transfers:status.paid')).toBeVisible();
    // 60 earned, less 6 of commission and the fee of 5.
    expect((await captain.api.listTransfers()).items).toMatchObject([{ amountEgp: 49 }]);
  });

  await test.step('switch maintenance on', async () => {
    await desk.goTo('settings');
    await desk.button('settings:maintenance.start').click();
    await desk.field('settings:maintenance.back').fill('2/3/2027 13:45');
    await desk.dialog().button('settings:maintenance.start').click();
    await expect(app.text('shell:maintenance.title')).toBeVisible();
    await expect(app.shown(/1:45/)).toBeVisible();
  });

  expect(reloads).toEqual([]);
});

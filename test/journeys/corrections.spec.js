import sharp from 'sharp';
import { expect, test } from '../browser/fixtures.js';
import { openWallet } from '../browser/wallet.js';
import { balanceOf, captainWith, tip } from '../support/money.js';
import { deliveredOrder, workingCaptain } from '../support/orders.js';

const SMALL = { size: 'compact' };

test('a tip reaches the wallet whole, in view on a small phone, and shows on the receipt', async ({ server, open }) => {
  const captain = await workingCaptain(server);
  const order = await deliveredOrder(server, captain);
  await captain.goOffline();
  const app = await openWallet(open, captain, SMALL);
  await expect(app.rows('cashHeld')).toBeInViewport({ ratio: 0.9 });

  await tip(server, order, 20);
  await expect(app.figureOf('wallet:balance')).toHaveText(app.format.money(6));
  await expect(app.rows('tip')).toBeInViewport({ ratio: 0.9 });
  await app.rows('tip').click();
  await expect(app.sheet).toContainText(app.t('wallet:rows.tip.why'));
  await app.button('wallet:open.trip').click();
  await expect(app.text('trips:receipt.title')).toBeVisible();
  await expect(app.text('wallet:rows.tip.title')).toBeVisible();
});

test('a large correction is confirmed twice, and the captain reads its note', async ({ server, open, openConsole }) => {
  const captain = await server.newCaptain();
  const app = await openWallet(open, captain, SMALL);
  const desk = await openConsole({ as: 'finance', path: `captains/${captain.id}` });
  await desk.button('money:correction.action').click();
  await desk.field('amount').fill('٦٠٠');
  await desk.field('money:note').fill('فرق شيفت الجمعة');
  await desk.dialog().button('money:correction.action').click();
  const question = desk.dialog('money:correction.large.add', { name: captain.name, amount: app.format.money(600) });
  await expect(question.text('money:after.holds', { amount: app.format.money(600) })).toBeVisible();
  expect(await balanceOf(captain)).toBe(0);
  await question.button('confirm').click();

  await app.rows('correctionUp').click();
  await expect(app.sheet).toContainText('فرق شيفت الجمعة');
  expect(await balanceOf(captain)).toBe(600);
});

test('a deposit above the debt asks again, shows once after a lost reply, and can be reversed', async ({
  server,
  openConsole,
  guard,
}) => {
  const captain = await captainWith(server, -1500);
  const desk = await openConsole({ as: 'finance', language: 'en', path: `captains/${captain.id}` });
  const form = desk.dialog('money:deposit.title');
  async function send() {
    await form.button('money:deposit.title').click();
    await desk.page.getByRole('button', { name: /^Record .*150,000/ }).click();
  }
  await desk.button('money:deposit.title').click();
  await desk.field('amount').fill('150,000');
  await desk.field('money:deposit.receipt').fill('R-1');

  guard.allow(/ERR_FAILED/);
  await desk.page.route('**/deposits', (route) => route.fetch().then(() => route.abort()), { times: 1 });
  await send();
  await expect(desk.page.getByRole('group', { name: 'Balance' })).toContainText('148,500');
  await expect(form.shown(/will have .*148,500/)).toBeVisible();
  await send();
  await expect(desk.text('money:deposit.done')).toBeVisible();

  await desk.button('money:reverse.action').click();
  await desk.dialog().button('money:reverse.action').click();
  await expect(desk.text('money:reverse.reversed')).toBeVisible();
  expect(await balanceOf(captain)).toBe(-1500);
});

test('a receipt sent with no signal reaches finance, who confirms it with one click', async ({
  server,
  open,
  openConsole,
}) => {
  await server.ops.opsUpdateSettings({ body: { payInWallet: '٠١٠١٢٣٤٥٦٧٨' } });
  const captain = await captainWith(server, -1640);
  const app = await openWallet(open, captain, SMALL);
  await app.button('wallet:payIn.open').click();
  await expect(app.shown('010 1234 5678')).toBeVisible();
  await expect(app.shown(captain.inviteCode)).toBeVisible();

  await app.phone.set({ network: false });
  await app.field('wallet:payIn.amount').fill('١٬٥٠٠');
  await app.button('wallet:payIn.send').click();
  await expect(app.text('wallet:payIn.noPhoto')).toBeVisible();
  const screenshot = sharp({ create: { width: 720, height: 1600, channels: 3, background: 'white' } }).png();
  const picker = app.page.waitForEvent('filechooser');
  await app.holding(app.t('wallet:payIn.screenshot')).click();
  await (await picker).setFiles({ name: 'transfer.png', mimeType: 'image/png', buffer: await screenshot.toBuffer() });
  await expect(app.button('outbox:retake')).toBeVisible();
  await app.button('wallet:payIn.send').click();
  await expect(app.text('wallet:youOwe')).toBeVisible();
  await expect(app.text('outbox:kept')).toBeVisible();
  await app.phone.set({ network: true });

  const desk = await openConsole({ as: 'finance', path: 'receipts' });
  await desk.button('receipts:accept', { amount: app.format.money(1500) }).click();
  await expect(app.figureOf('wallet:youOwe')).toHaveText(app.format.money(140));
});

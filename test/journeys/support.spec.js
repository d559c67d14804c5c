import { TOKEN_KEY } from '@sekka/console/services/storageKeys.js';
import { openDelivery } from '../browser/delivering.js';
import { expect, test } from '../browser/fixtures.js';
import { photoNumber } from '../browser/photoNumber.js';
import { buttonWith, goToChat, sendEmergency, writeToSupport } from '../browser/supporting.js';
import { agentWrites, alertsOf, threadOf, ticketsOf } from '../support/tickets.js';

test('a report with a photo, made with no signal, survives a kill behind the camera and a restart', async ({
  server,
  open,
}) => {
  const { app, captain, order } = await openDelivery({ server, open }, 'at_store');
  await app.phone.set({ network: false, camera: 'killed' });
  await app.button('delivery:reportProblem').click();
  await app.radio('support:category.store_closed').click();
  await app.field('support:report.optionalNote').fill('الباب مقفول');
  await buttonWith(app, 'support:report.addPhoto').click();
  await expect.poll(async () => (await app.phone.get()).photoToRecover).toBeTruthy();

  await app.restart();
  await expect(app.field('support:report.optionalNote')).toHaveValue('الباب مقفول');
  await expect(app.button('support:report.removePhoto')).toBeVisible();
  await app.button('support:report.send').click();
  await expect(app.text('outbox:kept')).toBeVisible();

  await app.restart();
  await expect(app.button('delivery:reportProblem')).toBeVisible();
  expect(await ticketsOf(server, captain)).toEqual([]);
  await app.phone.set({ network: true });
  await expect
    .poll(() => ticketsOf(server, captain))
    .toMatchObject([{ category: 'store_closed', note: 'الباب مقفول', orderId: order.id }]);
  const [{ photoKey }] = await ticketsOf(server, captain);
  expect(await photoNumber(captain, photoKey)).toBe(1);
});

test('a captain and an agent chat across a lost signal, and each message shows once', async ({
  server,
  open,
  openConsole,
}) => {
  const captain = await server.newCaptain();
  const desk = await openConsole({ as: 'support', path: 'support' });
  const app = await open({ as: captain });
  const log = desk.within(desk.page.getByRole('log'));
  await goToChat(app);
  await writeToSupport(app, '<b>فين التحويل؟</b>');
  await desk.panel('support:tickets').shown(captain.name).click();
  await expect(log.shown('<b>فين التحويل؟</b>')).toBeVisible();

  const keepsTyping = (field, sign) =>
    expect(async () => {
      await field.press('a');
      await expect(sign).toBeVisible({ timeout: 1000 });
    }).toPass();
  await keepsTyping(app.field('support:chat.field'), desk.text('support:typing'));
  await keepsTyping(desk.field('support:reply'), app.text('support:chat.typing'));

  await app.phone.set({ network: false });
  await writeToSupport(app, 'حد معايا؟');
  await expect(app.text('support:chat.waiting')).toBeVisible();
  await desk.field('support:reply').fill('هيوصلك النهارده');
  await desk.field('support:reply').press('Enter');
  await expect(log.shown('هيوصلك النهارده')).toBeVisible();

  await app.phone.set({ network: true });
  await expect(log.shown('حد معايا؟')).toBeVisible();
  await desk.button('support:resolve.action').click();
  await expect(app.text('support:chat.resolved', { number: 1001 })).toBeVisible();
  const said = ['<b>فين التحويل؟</b>', 'هيوصلك النهارده', 'حد معايا؟'];
  for (const text of said) await expect(app.shown(text)).toHaveCount(1);
  expect((await threadOf(captain)).map(({ body }) => body)).toEqual([...said, '']);
});

test('a tapped notification opens the chat, whose history loads as it is scrolled', async ({ server, open }) => {
  const captain = await server.newCaptain();
  for (let number = 1; number <= 45; number += 1) await agentWrites(server, captain, `رسالة ${number}.`);
  const app = await open({ as: captain });
  await expect(app.button('labelWithCount', { label: app.t('inbox:title'), number: 45 })).toBeVisible();

  await app.phone.set({ onScreen: false });
  await agentWrites(server, captain, 'ورقك اتقبل');
  await app.tapNotification();
  await expect(app.shown('ورقك اتقبل')).toBeInViewport();
  await expect.poll(async () => (await captain.api.listChatMessages()).unreadCount).toBe(0);

  await app.shown('ورقك اتقبل').hover();
  await expect(async () => {
    await app.page.mouse.wheel(0, -900);
    await expect(app.shown('رسالة 1.')).toBeInViewport({ timeout: 300 });
  }).toPass({ intervals: [100] });
});

test('with no signal an emergency still calls, and says that the alert is sent only once it is', async ({
  server,
  open,
}) => {
  const { app, captain, order } = await openDelivery({ server, open }, 'picked_up');
  const position = { lat: 30.04441, lng: 31.23571 };
  await app.button('emergency:title').click();
  await app.phone.set({ network: false });
  await app.phone.set({ position });
  await buttonWith(app, 'emergency:ambulance').click();
  await buttonWith(app, 'emergency:police').click();
  expect((await app.phone.get()).opened).toEqual(['tel:123', 'tel:122']);

  await sendEmergency(app);
  await expect(app.text('emergency:waiting.title')).toBeVisible();
  expect(await alertsOf(server, captain)).toEqual([]);

  await app.phone.set({ network: true });
  await expect(app.text('emergency:sent.title')).toBeVisible();
  expect(await alertsOf(server, captain)).toMatchObject([{ kind: 'emergency', orderId: order.id, ...position }]);
  await app.button('emergency:write').click();
  await expect(app.text('support:category.emergency')).toBeVisible();
  await expect(app.page.getByRole('dialog')).toHaveCount(0);
});

test("a second emergency rings again, resolving asks if the captain is safe, and a draft is its agent's own", async ({
  server,
  openConsole,
}) => {
  const captain = await server.newCaptain();
  const raise = (body) => captain.api.raiseEmergency({ body });
  const tenMinutesAgo = new Date(server.now() - 600_000).toISOString();
  const first = await raise({ position: { lat: 30.05, lng: 31.33 }, positionAt: tenMinutesAgo });
  for (let others = 0; others < 6; others++) await captain.api.createReport({ body: { category: 'item_missing' } });
  const desk = await openConsole({
    as: 'support',
    language: 'en',
    path: `support?ticket=${first.id}`,
    viewport: { width: 1100, height: 800 },
  });
  await expect(desk.shown(/The position is from 10\smin/)).toBeVisible();
  await expect(desk.text('support:queue.resolved')).toBeInViewport({ ratio: 1 });
  await desk.button('alerts:silence').click();
  await raise({ position: { lat: 30.06, lng: 31.34 } });
  await expect(desk.button('alerts:silence')).toBeVisible();

  await desk.button('support:resolve.action').click();
  await desk.dialog('alerts:safe.title').button('confirm').click();
  await expect(desk.button('support:resolve.action')).toBeHidden();
  await expect(desk.link('alerts:respond')).toBeVisible();

  await desk.field('support:reply').fill('Half an answer');
  await desk.page.reload();
  await expect(desk.field('support:reply')).toHaveValue('Half an answer');
  const colleague = await (await server.newStaff('support')).token();
  await desk.page.evaluate((signIn) => localStorage.setItem(...signIn), [TOKEN_KEY, colleague]);
  await desk.page.reload();
  await expect(desk.field('support:reply')).toHaveValue('');
});

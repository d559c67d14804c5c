import { openDelivery } from '../browser/delivering.js';
import { buttonWith, goToChat, writeToSupport } from '../browser/supporting.js';
import { expect, test, walk } from '../browser/walk.js';
import { openWallet } from '../browser/wallet.js';
import { deliveredOrder } from '../support/orders.js';
import { agentWrites, resolveTicket, ticketsOf } from '../support/tickets.js';

const TALK = {
  ar: ['المحل منزّل الباب ومحدش بيرد', 'بكلّمهم دلوقتي. استنى مكانك دقيقتين ومتدفعش حاجة.', 'تمام، مستني', 'فتحوا، شكرًا'],
  en: [
    'The shutter is down and nobody answers',
    'I am calling them now. Wait two minutes, and pay nothing.',
    'OK, waiting',
    'They opened, thanks',
  ],
};

walk((language) => {
  const [note, answer, reply, thanks] = TALK[language];

  test('a report and its chat, on the phone and in the console', async ({ server, open, openConsole, shot }) => {
    const { app, captain } = await openDelivery({ server, open }, 'at_store');
    await app.button('delivery:reportProblem').click();
    await expect(app.text('support:report.what')).toBeVisible();
    await shot('report');
    await app.radio('support:category.accident').click();
    await shot('report-accident');
    await app.button('support:report.change').click();
    await app.radio('support:category.store_closed').click();
    await app.field('support:report.optionalNote').fill(note);
    await buttonWith(app, 'support:report.addPhoto').click();
    await expect(app.button('support:report.removePhoto')).toBeVisible();
    await shot('report-filled');

    await app.button('support:report.send').click();
    await expect(app.text('support:ticket.open')).toBeVisible();
    await agentWrites(server, captain, answer);
    await expect(app.shown(answer)).toBeVisible();
    await writeToSupport(app, reply);
    await expect.poll(() => ticketsOf(server, captain, 'waiting')).toHaveLength(1);
    server.services.hub.toCaptain(captain.id, 'typing', { captainId: captain.id, sender: 'agent' });
    await shot('chat');

    const [ticket] = await ticketsOf(server, captain);
    const desk = await openConsole({ as: 'support', path: `support?ticket=${ticket.id}` });
    await expect(desk.page.getByAltText(desk.t('support:ticketPhoto'))).toBeVisible();
    await expect(desk.button('orders:open')).toBeVisible();
    await shot('console');

    await resolveTicket(server, ticket);
    await expect(app.text('support:ticket.resolved')).toBeAttached();
    await app.phone.set({ network: false });
    await writeToSupport(app, thanks);
    await expect(app.text('support:chat.waiting')).toBeVisible();
    await app.field('support:chat.field').fill(answer);
    await shot('chat-no-signal', app.page);
  });

  test('a question about a wallet row', async ({ server, open, shot }) => {
    const captain = await server.newCaptain();
    await deliveredOrder(server, captain);
    const app = await openWallet(open, captain);
    await app.rows('commission').click();
    await app.button('wallet:question').click();
    await app.field('support:question.note').fill(language === 'ar' ? 'العمولة دي بتاعة إيه؟' : 'What is this for?');
    await shot('question');
    await app.button('support:report.send').click();
    await expect(app.text('support:ticket.open')).toBeVisible();
    await expect(app.text('wallet:types.commission')).toBeVisible();
  });

  test('an empty chat', async ({ server, open, shot }) => {
    const app = await open({ as: await server.newCaptain() });
    await expect(app.button('inbox:title')).toBeVisible();
    await app.phone.set({ network: false });
    await goToChat(app);
    await expect(app.field('support:chat.field')).toBeVisible();
    await expect(app.text('noNetwork.text')).toBeVisible();
    await shot('chat-not-loaded');
    await app.phone.set({ network: true });
    await expect(app.text('support:chat.empty.title')).toBeVisible();
    await shot('chat-empty');
  });

  test('the emergency', async ({ server, open, shot }) => {
    const { app } = await openDelivery({ server, open }, 'picked_up');
    await app.button('emergency:title').click();
    await shot('emergency');
    await app.phone.set({ network: false });
    await app.button('emergency:alert').click();
    await shot('emergency-confirm');
    await app.button('emergency:confirm.yes').click();
    await expect(app.text('emergency:waiting.title')).toBeVisible();
    await shot('emergency-waiting');
    await app.phone.set({ network: true });
    await expect(app.text('emergency:sent.title')).toBeVisible();
    await shot('emergency-sent');
  });
});

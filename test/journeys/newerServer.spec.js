import { framesToApp } from '@sekka/core/contract/app.js';
import { openOnline, tapSteps } from '../browser/delivering.js';
import { expect, test } from '../browser/fixtures.js';
import { findScreenFaults, settle } from '../browser/screenChecks.js';
import { findRoute } from '../doubles/memoryServer.js';
import { deposit, MOBILE_WALLET } from '../support/money.js';
import { fromNewerServer } from '../support/newerServer.js';
import { postOrder } from '../support/orders.js';
import { bookedShift } from '../support/shifts.js';

test.use({ language: 'en', serverOptions: { samples: true } });

/** Puts a proxy between the page and the server, which rewrites every reply and frame. */
async function behindProxy(page) {
  await page.route('**/*', async (call) => {
    const request = call.request();
    const schema = findRoute(request.method().toLowerCase(), new URL(request.url()).pathname)?.route.response;
    if (!schema) return call.continue();
    const response = await call.fetch();
    const json = await response.json();
    await call.fulfill({ response, json: response.ok() ? fromNewerServer(schema, json) : json });
  });
  await page.routeWebSocket(/\/ws/, (phoneSide) => {
    phoneSide.connectToServer().onMessage((text) => {
      const { type, data } = JSON.parse(text);
      phoneSide.send(JSON.stringify({ type: 'added_later', data }));
      phoneSide.send(JSON.stringify({ type, data: fromNewerServer(framesToApp[type], data) }));
    });
  });
}

test('the app works with a server that adds unknown fields and values to every reply', async ({ server, open }) => {
  test.slow();
  const { app, captain } = await openOnline({ server, open });
  await captain.api.setPayoutMethod({ body: MOBILE_WALLET });
  await deposit(server, captain, 300);
  await captain.api.requestTransfer();
  await bookedShift(server, captain);
  await server.signIn('01098765432', captain.inviteCode);
  const [{ id: transactionId }] = (await captain.api.listTransactions()).items;
  await captain.api.createReport({ body: { category: 'question', note: 'What is this fee?', transactionId } });
  await behindProxy(app.page);
  await app.restart();

  await expect(app.text('home:online.looking.title')).toBeVisible();
  const order = await postOrder(server);
  await app.button('offer:accept').click();
  await tapSteps(app, 'at_store', 'picked_up', 'at_customer', 'delivered');
  await expect.poll(async () => (await captain.api.getOrder({ params: order })).status).toBe('delivered');
  await app.button('done').click();

  const neutral = app.shown(/^Other\b/).first();
  async function shows(locator) {
    await expect(locator).toBeAttached();
    await settle(app.page);
    expect(await findScreenFaults(app.page)).toEqual([]);
    expect(await app.page.locator('body').innerText()).not.toContain('added_later');
  }
  async function visit(label, locator = neutral) {
    await app.page
      .getByRole('button', { name: app.t(label) })
      .last()
      .click();
    await shows(locator);
    await app.button('back').click();
  }

  await app.tab('shell:tabs.Shifts').click();
  await app.text('shifts:view.mine').click();
  await shows(neutral);
  await app.tab('shell:tabs.Wallet').click();
  await shows(app.text('wallet:rows.other.title'));
  await visit('transfers:title');
  await app.tab('shell:tabs.Account').click();
  await shows(neutral);
  for (const label of ['trips:title', 'invite:title', 'documents:title', 'account:support']) await visit(label);
  await visit('transfers:method.title', app.text('transfers:method.bank.name'));
  await visit('inbox:title', app.shown((await captain.api.listNotifications()).items[0].title).first());
  await app.page.unrouteAll({ behavior: 'ignoreErrors' });
});

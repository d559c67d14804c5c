import { SERVER_TIME_HEADER } from '@sekka/core/contract/general.js';
import { expect, test, walk } from '../browser/walk.js';

const LIST_PATHS = /^\/(wallet|wallet\/transactions|shifts|notifications|ops\/orders)$/;
const isList = ({ pathname }) => LIST_PATHS.test(pathname);
const neverAnswer = () => {};
// Without the server's time, the app would take the reply for a proxy's and report no network.
const failAs = (server) => (route) =>
  route.fulfill({ status: 500, headers: { [SERVER_TIME_HEADER]: server.now().toISOString() } });

/** From Home, opens each of the main lists and calls `look(name)` there. */
async function visitLists(app, look) {
  await app.button('inbox:title').click();
  await look('inbox');
  await app.button('back').click();
  for (const tab of ['Wallet', 'Shifts']) {
    await app.tab(`shell:tabs.${tab}`).click();
    await look(tab.toLowerCase());
  }
  await app.tab('shell:tabs.Home').click();
}

walk(() => {
  test('lists that are loading', async ({ server, open, shot }) => {
    const app = await open({ as: await server.newCaptain(), phone: { network: false } });
    await app.page.route(isList, neverAnswer);
    await app.phone.set({ network: true });
    for (const tab of ['Wallet', 'Shifts']) {
      await app.tab(`shell:tabs.${tab}`).click();
      await expect(app.page.getByRole('progressbar', { name: app.t('loading') })).toBeVisible();
      await shot(`${tab.toLowerCase()}-loading`);
    }
  });

  test('lists that fail, have no network, and are empty', async ({ server, open, guard, shot }) => {
    guard.allow(/status of 500/);
    const app = await open({ as: await server.newCaptain(), phone: { network: false } });
    await app.page.route(isList, failAs(server));
    await app.phone.set({ network: true });
    await visitLists(app, async (list) => {
      await expect(app.text('failed.title')).toBeVisible();
      await shot(`${list}-error`);
    });

    await app.phone.set({ network: false });
    await visitLists(app, async (list) => {
      await app.button('retry').click();
      await expect(app.text('noNetwork.text')).toBeVisible();
      await shot(`${list}-no-network`);
    });

    await app.page.unrouteAll();
    await app.phone.set({ network: true });
    await app.tab('shell:tabs.Shifts').click();
    await expect(app.text('shifts:emptyWeek.title')).toBeVisible();
    await shot('shifts-empty');
    await app.tab('shell:tabs.Wallet').click();
    await app.text('wallet:empty.text').scrollIntoViewIfNeeded();
    await shot('wallet-empty');
    await app.button('transfers:title').click();
    await expect(app.text('transfers:empty.title')).toBeVisible();
    await shot('transfers-empty');
  });

  test('a list of the console that fails, and is empty', async ({ server, openConsole, guard, shot }) => {
    guard.allow(/status of 500/);
    const desk = await openConsole({ as: 'support', path: 'alerts' });
    await desk.page.route(isList, failAs(server));
    await desk.goTo('orders');
    await expect(desk.text('failed')).toBeVisible();
    await shot('console-error');
    await desk.page.unrouteAll();
    await desk.page.reload();
    await expect(desk.text('orders:empty.title')).toBeVisible();
    await shot('console-empty');
  });
});

import { errorMessage } from '@sekka/core/contract/index.js';
import { STAFF_LOGIN } from '../../dev/backend/logins.js';
import { expect, test } from '../browser/fixtures.js';

const NEW_PASSWORD = 'three quiet bicycles';

async function signIn(desk, { email, password }) {
  await desk.field('email').fill(email);
  await desk.field('shell:signIn.password').fill(password);
  await desk.button('shell:signIn.submit').click();
}

const pagesOffered = (desk) =>
  desk.page
    .getByRole('navigation')
    .getByRole('link')
    .evaluateAll((links) => links.map((link) => link.href.split('/').at(-1)));

test('a link leads through sign-in to its page, and the password, language and sign-out hold', async ({
  server,
  openConsole,
}) => {
  const desk = await openConsole({ path: 'keys' });
  await signIn(desk, { ...STAFF_LOGIN, password: 'a guess' });
  await expect(desk.shown(errorMessage('wrong_password', 'ar'))).toBeVisible();
  await signIn(desk, STAFF_LOGIN);
  await expect(desk.heading('keys:title')).toBeVisible();

  const account = desk.page.getByRole('button', { name: server.ops.member.name });
  await account.click();
  await desk.menuItem('shell:password.change').click();
  await desk.field('shell:password.current').fill(STAFF_LOGIN.password);
  await desk.field('shell:password.new').fill(NEW_PASSWORD);
  await desk.button('save').click();
  await expect(desk.text('shell:password.changed')).toBeVisible();
  await expect(account).toContainText(desk.t('shell:live'));

  await account.click();
  await desk.menuItem('shell:signOut').click();
  await signIn(desk, { ...STAFF_LOGIN, password: NEW_PASSWORD });
  await account.click();
  await desk.menuItem('shell:otherLanguage').click();
  await desk.page.reload();
  await expect(desk.page.getByRole('heading', { name: 'Platform keys' })).toHaveCSS('direction', 'ltr');
});

test('each role is offered its own pages, and a new role or a deactivation holds with no reload', async ({
  server,
  openConsole,
}) => {
  const admin = await openConsole({ as: server.ops, path: 'staff' });
  await admin.button('staff:create.title').click();
  await admin.field('name').fill('Mona');
  await admin.field('email').fill('mona@sekka.test');
  await admin.field('staff:create.password').fill(NEW_PASSWORD);
  await admin.button('save').click();
  const menu = admin.button('staff:actionsFor', { name: 'Mona' });
  await menu.click();

  const mona = await openConsole({ path: 'settings' });
  await signIn(mona, { email: 'mona@sekka.test', password: NEW_PASSWORD });
  await expect(mona.text('shell:notAllowed.title')).toBeVisible();
  const forSupport = [
    'board',
    'alerts',
    'support',
    'orders',
    'applications',
    'captains',
    'shifts',
    'cash',
    'reports',
    'promotions',
  ];
  expect(await pagesOffered(mona)).toEqual(forSupport);

  await admin.menuItem('staff:change.title').click();
  await admin.field('role.finance').check();
  await admin.button('save').click();
  await expect
    .poll(() => pagesOffered(mona))
    .toEqual(['alerts', 'support', 'orders', 'captains', 'shifts', 'payouts', 'cash', 'receipts', 'reports']);

  await menu.click();
  await admin.menuItem('staff:deactivate.action').click();
  await admin.dialog().button('staff:deactivate.action').click();
  await expect(mona.text('shell:signIn.ended')).toBeVisible();

  await admin.goTo('audit');
  await admin.field('audit:what').selectOption('opsUpdateStaff');
  await expect(admin.row('Mona').scope).toHaveText([new RegExp(admin.t('no')), new RegExp(admin.t('role.finance'))]);
});

test('a platform key is shown once, and can be revoked', async ({ server, openConsole }) => {
  const desk = await openConsole({ as: 'admin', path: 'keys' });
  await desk.button('keys:create').click();
  await desk.field('name').fill('Storefront');
  await desk.button('save').click();
  const key = await desk.shown(/^sekka_/).innerText();
  const headers = { authorization: `Bearer ${key}` };
  const statusWithKey = async () => (await fetch(`${server.url}/platform/orders/none`, { headers })).status;
  expect(await statusWithKey()).toBe(404);

  await desk.button('keys:shown.kept').click();
  await expect(desk.shown(key)).toBeHidden();
  await desk.row('Storefront').button('keys:revoke.action').click();
  await desk.dialog().button('keys:revoke.action').click();
  await expect(desk.row('Storefront').text('keys:revoked')).toBeVisible();
  expect(await statusWithKey()).toBe(401);
});

test('with no connection a form keeps its text and says so, and the console catches up by itself', async ({
  server,
  openConsole,
}) => {
  const desk = await openConsole({ as: 'admin', path: 'keys' });
  let isDown = false;
  let line;
  await desk.page.routeWebSocket('**/ws', (socket) => (isDown ? socket.close() : (line = socket).connectToServer()));
  await desk.page.route('**/ops/**', (route) => (isDown ? route.abort() : route.continue()));
  await desk.page.reload();
  await desk.button('keys:create').click();
  await desk.field('name').fill('Storefront');

  isDown = true;
  await line.close();
  await desk.button('save').click();
  await expect(desk.dialog().text('offline')).toBeVisible();
  await desk.field('name').press('Escape');
  await desk.button('discard.cancelLabel').click();
  await expect(desk.field('name')).toHaveValue('Storefront');
  await expect(desk.text('shell:lineLost')).toBeVisible();

  await server.services.alerts.raise({ kind: 'emergency', key: 'help', captainId: (await server.newCaptain()).id });
  isDown = false;
  await expect(desk.text('alerts:kinds.emergency.title')).toBeVisible();
  await expect(desk.text('shell:lineLost')).toBeHidden();
});

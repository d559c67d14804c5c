import { spawn } from 'node:child_process';
import { randomInt } from 'node:crypto';
import { once } from 'node:events';
import { expect, test } from '@playwright/test';
import { dropDatabase } from '../../dev/backend/postgres.js';
import { freePort } from '../../dev/launcher/children.js';
import { ROOT } from '../../dev/tools.js';
import { createGuard } from '../browser/guard.js';
import { findScreenFaults } from '../browser/screenChecks.js';
import { throwawayDatabaseUrl } from '../support/server.js';

function runDev(env) {
  const child = spawn(process.execPath, ['dev/start.js'], {
    cwd: ROOT,
    env: { ...process.env, FORCE_COLOR: '0', ...env },
  });
  const run = { printed: '', ended: once(child, 'close'), interrupt: () => child.kill('SIGINT') };
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (text) => (run.printed += text));
  return run;
}

test('with no PostgreSQL it says in one line what to set', async () => {
  const dev = runDev({ DATABASE_URL: `postgres://nobody@127.0.0.1:${await freePort()}/none` });
  expect(await dev.ended).toEqual([1, null]);
  expect(dev.printed).toMatch(/^Cannot use PostgreSQL .* set DATABASE_URL.*\n$/);
});

async function deliverAnOrder({ page, app, press, tap }) {
  for (const kind of ['Camera', 'Location', 'Notifications'])
    await page.getByLabel(kind, { exact: true }).selectOption('Allowed');
  await press('Ready to work 01000000001');
  await tap('Go online');
  await tap('Accept order');
  await press('To the store');
  await expect(app.getByText('Very close')).toBeVisible();
  await tap('I’m at the store');

  await page.getByRole('switch', { name: 'Cut the network' }).click();
  await expect(app.getByText('No internet')).toBeVisible();
  for (const step of ['Take pickup photo', 'I’m at the customer', 'Take drop-off photo', 'Confirm delivery'])
    await tap(step);
  await page.getByRole('switch', { name: 'Cut the network' }).click();
  await expect(app.getByText('Your pay is in your wallet.')).toBeVisible();

  const exceptions = page.getByRole('region', { name: 'Exceptions' });
  await press('Tip my last order');
  await expect(exceptions).toContainText('Tipped 15 EGP');
  await press('Correct its pay');
  await expect(exceptions).toContainText('Added 12 EGP');

  await press('Send one with a delivery code');
  await tap('Accept order');
  await tap('I’m at the store');
  for (const change of ['Change the address', 'Raise the cash']) {
    await press(change);
    await tap('I have seen the change');
  }
  await press('Wait 16 minutes');
  await expect(app.getByText('Waiting pay so far')).toBeVisible();
  await press('Cancel my order');
  await expect(app.getByRole('heading', { name: 'The order was cancelled' })).toBeVisible();
}

async function playOperations({ page, app, press }) {
  for (const action of ['Suspend me', 'Reinstate me']) await press(action);
  const maintenance = page.getByRole('switch', { name: 'Maintenance' });
  await maintenance.click();
  await expect(app.getByText('Closed for maintenance')).toBeVisible();
  await expect(maintenance).toBeChecked();
  await maintenance.click();
  await expect(app.getByText('Closed for maintenance')).toBeHidden();
  await press('To next Sunday');
  await expect(page.getByRole('region', { name: 'Clock' })).toContainText(/Sunday.*12:0/);
}

async function startAfresh({ page, app, press, tap }) {
  await press('Fresh install');
  await app.getByRole('textbox', { name: 'Mobile number' }).fill('01112345678');
  await tap('Send code');
  await expect(page.getByRole('button', { name: /Last SMS code, to 01112345678 \d{6}/ })).toBeVisible();
  expect(await findScreenFaults(page)).toEqual([]);
}

async function narrowTheWindow({ page, press }) {
  await page.setViewportSize({ width: 390, height: 844 });
  expect(await page.locator('iframe').boundingBox()).toEqual({ x: 0, y: 0, width: 390, height: 844 });
  await press('Dev panel');
  const [opsConsole] = await Promise.all([page.waitForEvent('popup'), page.getByText('Open the console').click()]);
  await expect(opsConsole.locator('[type=password]')).toBeVisible();
}

async function tryEverything(page, url) {
  const app = page.frameLocator('iframe');
  const pressIn = (place) => (name) => place.getByRole('button', { name }).click();
  await page.goto(url);
  for (const part of [deliverAnOrder, playOperations, startAfresh, narrowTheWindow]) {
    await test.step(part.name, () => part({ page, app, press: pressIn(page), tap: pressIn(app) }));
  }
}

test('one address gives the app, the dev panel and the console, and Ctrl-C ends it', async ({ page }) => {
  const guard = createGuard();
  guard.watch(page);
  // The port is opened only after the bundling, so it lies below the range that the system hands out meanwhile.
  const [port, databaseUrl] = [randomInt(26_000, 32_000), throwawayDatabaseUrl()];
  const url = `http://127.0.0.1:${port}`;
  const dev = runDev({ PORT: port, DATABASE_URL: databaseUrl });
  try {
    await Promise.race([expect.poll(() => dev.printed, { timeout: 0 }).toContain(url), dev.ended]);
    expect(dev.printed.match(/http:\S+/g), dev.printed).toEqual([url]);
    await tryEverything(page, url);
    expect(guard.faults()).toEqual([]);
  } finally {
    dev.interrupt();
    await dev.ended;
    await dropDatabase(databaseUrl);
  }
  expect(await dev.ended).toEqual([0, null]);
});

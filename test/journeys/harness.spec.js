import { expect, test } from '../browser/fixtures.js';
import { createGuard } from '../browser/guard.js';
import { openApp } from '../browser/openApp.js';
import { findScreenFaults } from '../browser/screenChecks.js';

test('the guard reports errors and requests to other machines, and lets refusals pass', async ({ page }) => {
  const guard = createGuard();
  guard.watch(page);
  // Every request is answered here with the status that its path names, so none is sent.
  await page.route('**', (route, request) =>
    route.fulfill({ status: Number(request.url().slice(-3)) || 204, contentType: 'text/html', body: '' }),
  );
  await page.goto('http://localhost/200');

  await page.evaluate(async () => {
    for (const url of ['/409', '/500', 'http://elsewhere.invalid/200']) await fetch(url);
    console.error('logged');
    Promise.reject(new Error('thrown'));
  });

  const expected = ['left loopback', 'status of 500', 'logged', 'thrown'];
  await expect.poll(() => guard.faults().sort()).toEqual(expected.map((words) => expect.stringContaining(words)));
});

test('a warm phone keeps nothing of the one before it at the same address, and is guarded', async ({
  previewBuild: _built,
  server,
  warmPhone,
}) => {
  const earlier = await openApp(warmPhone, server.url, { phone: { network: false } });
  await earlier.page.evaluate(() => {
    localStorage.left = 'behind';
    return new Promise((resolve) => (indexedDB.open('left').onsuccess = () => resolve()));
  });
  await earlier.page.close();

  const { page, phone } = await openApp(warmPhone, server.url, {});
  expect((await phone.get()).network).toBe(true);
  const names = async () => [...Object.keys(localStorage), ...(await indexedDB.databases()).map(({ name }) => name)];
  expect(await page.evaluate(names)).not.toContain('left');

  const guard = createGuard();
  guard.watch(page);
  await page.evaluate(() => void setTimeout(window.simulatedPhone.set, 0, null));
  await expect.poll(guard.faults).toEqual([expect.stringMatching(/^Uncaught: TypeError.*\/_expo\//s)]);
  await page.close();
});

test('the screen checks find what is unreadable, untranslated or too wide', async ({ page }) => {
  await page.setViewportSize({ width: 320, height: 568 });
  await page.setContent(`
    <html lang="en"><title>Faults</title><body><div style="overflow: hidden">
      <p style="color: #ddd">Pale</p>
      <p>wallet.balance</p><p>under_review</p><p>Due: undefined</p>
      <p style="white-space: nowrap; width: 400px">Clipped</p>
      <div style="overflow-x: auto" tabindex="0"><p style="width: 400px">Scrolls</p></div>
    </div></body></html>`);

  expect(await findScreenFaults(page)).toEqual([
    expect.stringMatching(/^color-contrast: .*Pale/),
    'raw key or value: wallet.balance',
    'raw key or value: under_review',
    'raw key or value: Due: undefined',
    'wider than 320: Clipped',
  ]);
});

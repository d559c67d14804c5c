import { readFile } from 'node:fs/promises';
import http from 'node:http';
import express from 'express';
import { listen } from '../support/ports.js';
import { PREVIEW_BUILD } from './builds.js';

/**
 * Compiling the app's script is over a third of the cost of starting it. Chromium keeps compiled code in a page's
 * process, by the script's address. So a worker serves the script from one address, keeps one process alive with a
 * blank page, and opens each test's first phone in it. Every test still has its own page, origin and storage.
 */
export async function startWarmPhone(browser) {
  const app = express()
    .get('/blank', (_request, response) => response.send('<title>Blank</title>'))
    .use(
      express.static(PREVIEW_BUILD, {
        maxAge: '1d',
        setHeaders: (response) => response.set('access-control-allow-origin', '*'),
      }),
    );
  const files = http.createServer(app);
  const filesUrl = `http://127.0.0.1:${await listen(files)}`;
  let kept;

  async function keep(options) {
    if (kept?.options === JSON.stringify(options)) return kept;
    await kept?.context.close();
    const context = await browser.newContext(options);
    const blank = await context.newPage();
    await blank.goto(`${filesUrl}/blank`);
    kept = { options: JSON.stringify(options), context, devTools: await context.newCDPSession(blank) };
    return kept;
  }

  return {
    /** A test server's middleware. */
    servePreview: express
      .Router()
      .get('/', async (_request, response) => {
        const html = await readFile(`${PREVIEW_BUILD}/index.html`, 'utf8');
        response.send(html.replace('src="/_expo/', `crossorigin src="${filesUrl}/_expo/`));
      })
      .use(express.static(PREVIEW_BUILD)),

    /** As `browser.newPage`, but only one page may be open at a time. */
    async newPage({ viewport, colorScheme, storageState, baseURL: _ofOneTest, ...options }) {
      const { context, devTools } = await keep(options);
      const [{ origin, localStorage: items }] = storageState.origins;
      // An earlier test's server may have had the same port.
      await devTools.send('Storage.clearDataForOrigin', { origin, storageTypes: 'local_storage,indexeddb' });
      const page = await context.newPage();
      await page.setViewportSize(viewport);
      await page.emulateMedia({ colorScheme });
      await page.addInitScript((first) => first.forEach(({ name, value }) => (localStorage[name] ??= value)), items);
      return page;
    },

    async stop() {
      await kept?.context.close();
      files.close();
    },
  };
}

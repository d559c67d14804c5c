import { test as base, expect } from '@playwright/test';
import { DAY } from '@sekka/core/rules/time.js';
import { startTestServer } from '../support/server.js';
import { buildConsole, buildPreview } from './builds.js';
import { createGuard } from './guard.js';
import { oncePerRun } from './oncePerRun.js';
import { openApp } from './openApp.js';
import { openConsole } from './openConsole.js';
import { startWarmPhone } from './warmPhone.js';

/**
 * Gives the captain's sign-in to a phone. Two holders of one refresh token would sign each other out, so the test's own
 * client carries on with an access token that outlasts any move of the clock.
 */
async function handOver(captain, { secrets }) {
  const signIn = { captain: await captain.api.getMe(), ...captain.tokens };
  const caller = await secrets.readToken(signIn.accessToken, 'captain');
  captain.tokens.accessToken = await secrets.signToken(caller, 3650 * DAY);
  return signIn;
}

export const test = base.extend({
  language: ['ar', { option: true }],
  theme: ['light', { option: true }],
  /** For `startTestServer`: `startAt`, `samples`, `adapters`. */
  serverOptions: [{}, { option: true }],

  previewBuild: oncePerRun('preview', buildPreview),
  consoleBuild: oncePerRun('console', buildConsole),

  warmPhone: [
    async ({ browser }, provide) => {
      const warmPhone = await startWarmPhone(browser);
      await provide(warmPhone);
      await warmPhone.stop();
    },
    { scope: 'worker' },
  ],

  async server({ serverOptions, warmPhone }, provide) {
    const server = await startTestServer({ middleware: warmPhone.servePreview, ...serverOptions });
    await provide(server);
    await server.stop();
  },

  /** Every page of a test comes from here, so that the guard sees it and it closes before the server. */
  async windows({ browser, server }, provide) {
    const guard = createGuard();
    const pages = [];
    await provide({
      guard,
      apps: [],
      newestPage: () => pages.at(-1),
      async newPage(options, from = browser) {
        const page = await from.newPage({ baseURL: server.url, ...options });
        guard.watch(page);
        pages.push(page);
        return page;
      },
    });
    const faults = guard.faults();
    await Promise.all(pages.map((page) => page.close()));
    expect(faults, 'What the browser reported').toEqual([]);
  },

  guard: ({ windows }, provide) => provide(windows.guard),

  /** `open({ as: captain, ...options })`: each call is another phone. */
  async open({ previewBuild: _built, windows, warmPhone, server, language, theme }, provide) {
    const unused = [warmPhone];
    const phones = { newPage: (options) => windows.newPage(options, unused.pop()) };
    await provide(async ({ as, ...options } = {}) => {
      // The app takes its language from the account.
      await as?.api.updateMe({ body: { language: options.language ?? language } });
      const signIn = as && (await handOver(as, server.services));
      const app = await openApp(phones, server.url, { language, theme, as: signIn, ...options });
      windows.apps.push(app);
      return app;
    });
  },

  /** `openConsole({ as, path })`: `as` is a role, or a member from `server.newStaff`. Without it, nobody is signed in. */
  openConsole: ({ consoleBuild: _built, windows, server, language, theme }, provide) =>
    provide(async ({ as, ...options } = {}) => {
      const staff = typeof as === 'string' ? await server.newStaff(as) : as;
      return openConsole(windows, server.url, { language, theme, token: await staff?.token(), ...options });
    }),

  /** Moves the server's clock, and has each phone on screen notice, as it would after lying in a pocket. */
  async clock({ server, windows }, provide) {
    const thenWakePhones = (move) => async (to) => {
      await move(to);
      for (const app of windows.apps.filter(({ page }) => !page.isClosed())) {
        if ((await app.phone.get()).onScreen) await app.leaveAndReturn();
      }
    };
    await provide({ advance: thenWakePhones(server.advance), set: thenWakePhones(server.setClock) });
  },
});

/** Runs the tests that `define` declares once in each language. */
export function inBothLanguages(define) {
  for (const language of ['ar', 'en']) {
    test.describe(`@${language}`, () => {
      test.use({ language });
      define(language);
    });
  }
}

export { expect };

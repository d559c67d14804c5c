import { createI18n } from '@sekka/mobile/locales/i18n.js';
import { NEW_PHONE, patched, PHONE_KEY, signedInAs } from '../../dev/preview/phoneState.js';
import { wordsOf } from './words.js';

export const SIZES = {
  regular: { width: 390, height: 844 },
  compact: { width: 360, height: 640 },
  small: { width: 320, height: 568 },
};

/** A status bar and a gesture bar. A regular phone has a notch as well. */
const SAFE_AREAS = {
  regular: { top: 47, bottom: 34 },
  compact: { top: 24, bottom: 24 },
  small: { top: 20, bottom: 0 },
};

const sessions = new WeakMap();

/** Gives a page the size and the safe areas of one of the `SIZES`. */
export async function becomePhone(page, size) {
  if (!sessions.has(page)) sessions.set(page, await page.context().newCDPSession(page));
  await sessions.get(page).send('Emulation.setSafeAreaInsetsOverride', { insets: SAFE_AREAS[size] });
  await page.setViewportSize(SIZES[size]);
}

const ALL_GRANTED = { camera: 'granted', location: 'granted', notifications: 'granted' };

function driverOf(page, language) {
  const t = wordsOf(createI18n(language));
  // Screens that are under the present one stay in the page.
  const inFront = (locator) => locator.and(page.locator(':visible:not([aria-hidden=true] *, [inert] *)'));
  const role = (name) => (key, values) => page.getByRole(name, { name: t(key, values), exact: true });

  const phone = {
    get: () => page.evaluate(() => window.simulatedPhone.get()),
    set: (changes) => page.evaluate((patch) => window.simulatedPhone.set(patch), changes),
  };

  return {
    page,
    phone,
    language,
    t,
    text: (key, values) => inFront(page.getByText(t(key, values), { exact: true })),
    field: role('textbox'),
    button: role('button'),
    link: role('link'),
    radio: role('radio'),
    tab: (key) => page.getByRole('tab', { name: t(key) }),
    /** Text that is not the app's own wording: a store's name, an amount. */
    shown: (text) => inFront(page.getByText(text)),
    /** The same phone, after the captain has changed the language. */
    in: (other) => driverOf(page, other),

    tapNotification: () => page.locator('#notifications > .opens-app').last().dispatchEvent('click'),
    restart: () => page.reload(),
    async leaveAndReturn() {
      await phone.set({ onScreen: false });
      await phone.set({ onScreen: true });
    },
  };
}

/**
 * Starts the app on a simulated phone of its own. With `as`, a reply of /auth/verify, it is signed in and has every
 * permission; without, it is a fresh install. `phone` is any part of dev/preview/phoneState.js, and the remaining
 * options are Playwright's, for the browser context.
 */
export async function openApp(browser, url, options) {
  const { as, language = 'ar', theme = 'light', size = 'regular', phone = {}, ...contextOptions } = options;
  const installed = patched(NEW_PHONE, as ? { ...signedInAs(as), permissions: ALL_GRANTED } : {});
  const state = patched(installed, { deviceLanguage: language, showsBanners: false, ...phone });
  const localStorage = [{ name: PHONE_KEY, value: JSON.stringify({ state, version: 0 }) }];

  const page = await browser.newPage({
    viewport: SIZES[size],
    colorScheme: theme,
    timezoneId: 'Africa/Cairo',
    reducedMotion: 'reduce',
    permissions: ['clipboard-read', 'clipboard-write'],
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...contextOptions,
  });
  if (!contextOptions.viewport) await becomePhone(page, size);
  await page.goto(url);
  return driverOf(page, language);
}

import { createI18n } from '@sekka/console/locales/i18n.js';
import { TOKEN_KEY } from '@sekka/console/services/storageKeys.js';
import { wordsOf } from './words.js';

function driverOf(page, scope, language) {
  const t = wordsOf(createI18n(language));
  const role = (name) => (key, values) => scope.getByRole(name, { name: t(key, values), exact: true });
  const within = (locator) => driverOf(page, locator, language);

  return {
    page,
    scope,
    language,
    t,
    text: (key, values) => scope.getByText(t(key, values), { exact: true }),
    field: (key, values) =>
      scope.getByLabel(t(key, values), { exact: true }).and(page.locator('input, textarea, select')),
    button: role('button'),
    link: role('link'),
    heading: role('heading'),
    tab: role('tab'),
    menuItem: (key) => page.getByRole('menuitem', { name: t(key) }),
    /** Text that is not the console's own wording: a captain's name, an amount. */
    shown: (text) => scope.getByText(text),

    /** Each of these gives the same driver, for one part of the page. */
    within,
    dialog: (titleKey, values) => within(page.getByRole('dialog', titleKey && { name: t(titleKey, values) })),
    panel: (titleKey, values) => within(role('region')(titleKey, values)),
    row: (text) => within(scope.getByRole('row').filter({ hasText: text })),

    goTo: (name) => page.getByRole('navigation').locator(`[href="/console/${name}"]`).click(),
  };
}

/** The console at `path`, signed in when there is a `token`. The remaining options are Playwright's, for the context. */
export async function openConsole(browser, url, { token, path = '', language, theme, ...contextOptions }) {
  const localStorage = token ? [{ name: TOKEN_KEY, value: token }] : [];
  const page = await browser.newPage({
    viewport: { width: 1280, height: 800 },
    locale: language,
    colorScheme: theme,
    // Far from Cairo, whose clock the console must show wherever it is opened.
    timezoneId: 'America/Denver',
    reducedMotion: 'reduce',
    storageState: { cookies: [], origins: [{ origin: new URL(url).origin, localStorage }] },
    ...contextOptions,
  });
  await page.goto(`${url}/console/${path}`);
  return driverOf(page, page, language);
}

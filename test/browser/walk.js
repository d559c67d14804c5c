import path from 'node:path';
import { PICTURES } from './contactSheets.js';
import { expect, inBothLanguages, test as journey } from './fixtures.js';
import { becomePhone, SIZES } from './openApp.js';
import { findOverflow, findScreenFaults, settle } from './screenChecks.js';

/** Calls `look(size)` at each smaller size. The console's pages are left as they are. */
async function onSmallerPhones(page, sizes, look) {
  const own = Object.keys(SIZES).find((size) => SIZES[size].width === page.viewportSize().width);
  if (!own) return;
  for (const size of sizes) {
    await becomePhone(page, size);
    await settle(page);
    await look(size);
  }
  await becomePhone(page, own);
  await settle(page);
}

async function check(page, name) {
  await settle(page);
  const faults = await findScreenFaults(page);
  await onSmallerPhones(page, ['small'], async () => faults.push(...(await findOverflow(page))));
  // Soft, so that one walk reports the faults of all its screens.
  expect.soft(faults, `The screen "${name}"`).toEqual([]);
}

async function photograph(page, pathOf) {
  for (const colorScheme of ['dark', 'light']) {
    await page.emulateMedia({ colorScheme });
    await settle(page);
    await page.screenshot({ path: pathOf(colorScheme) });
  }
  await onSmallerPhones(page, ['compact', 'small'], (size) => page.screenshot({ path: pathOf(size) }));
}

export const test = journey.extend({
  savesPictures: [false, { option: true }],
  deviceScaleFactor: ({ savesPictures }, provide) => provide(savesPictures ? 2 : 1),

  /** `shot(name)` looks at the page that was opened last, and `shot(name, page)` at another. */
  async shot({ windows, language, savesPictures }, provide, { file }) {
    const feature = path.basename(file, '.spec.js');
    await provide(async (name, page = windows.newestPage()) => {
      const pathOf = (variant) => path.join(PICTURES, feature, name, `${language}-${variant}.png`);
      await (savesPictures ? photograph(page, pathOf) : check(page, name));
    });
  },
});

/** Runs the tests that `define` declares in Arabic with the light theme, and in English with the dark one. */
export const walk = (define) =>
  inBothLanguages((language) => {
    test.use({ theme: language === 'ar' ? 'light' : 'dark' });
    define(language);
  });

export { expect };

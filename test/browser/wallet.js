import { formats } from '@sekka/server/kernel/formats.js';

/** The app on its Wallet tab, with a few more locators and the `format` of its language. */
export async function openWallet(open, captain, options) {
  const app = await open({ as: captain, ...options });
  await app.tab('shell:tabs.Wallet').click();
  const holding = (text) => app.page.getByRole('button').filter({ has: app.page.getByText(text, { exact: true }) });
  return {
    ...app,
    format: formats[app.language],
    sheet: app.page.getByRole('dialog'),
    /** The rows and cards that hold this text. */
    holding,
    rows: (kind) => holding(app.t(`wallet:rows.${kind}.title`)),
    methodRow: holding(app.t('transfers:method.title')),
    /** The figure that follows a caption. */
    figureOf: (key) => app.text(key).first().locator('xpath=following-sibling::*[1]'),
  };
}

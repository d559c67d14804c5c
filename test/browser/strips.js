import { expect } from '@playwright/test';

/** The one strip of chips on a small Arabic screen starts at the right, and scrolls leftwards to its last chip. */
export async function expectStripFromTheRight({ page }) {
  const chips = page.getByRole('radio');
  await page.getByRole('radiogroup').evaluate((strip) => strip.scrollIntoView({ block: 'center' }));
  await expect(chips.first()).toBeInViewport({ ratio: 1 });
  expect((await chips.first().boundingBox()).x).toBeGreaterThan(200);
  await expect(chips.last()).not.toBeInViewport();
  await chips.first().hover();
  await page.mouse.wheel(-2000, 0);
  await expect(chips.last()).toBeInViewport({ ratio: 1 });
}

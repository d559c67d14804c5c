import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { signIn } from '../browser/signIn.js';
import { scrollTerms } from '../browser/signingUp.js';

inBothLanguages(() => {
  test('1. a fresh install signs in to the terms, and Agree waits for their end', async ({ server, open }) => {
    const app = await open();
    await signIn(app, server, '01012345678');
    const agree = app.button('signup:terms.agree');
    await expect(app.text('signup:terms.title')).toBeVisible();
    await expect(agree).toBeDisabled();

    await scrollTerms(app, 400);
    await expect(app.text('signup:terms.title')).not.toBeInViewport();
    await expect(agree).toBeDisabled();

    await scrollTerms(app, 10_000);
    await agree.click();
    await expect(app.text('signup:profile.title')).toBeVisible();
    expect((await server.services.captains.findByPhone('+201012345678')).termsVersion).toBe(1);
  });
});

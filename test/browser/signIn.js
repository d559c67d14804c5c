import { parseMobile } from '@sekka/core/rules/typing.js';
import { expect } from './fixtures.js';

/** From the Phone screen to Verify. Gives the code that the SMS holds. */
export async function askForCode(app, server, phone) {
  await app.field('auth:phone.number').fill(phone);
  await app.button('auth:phone.send').click();
  await expect(app.field('auth:verify.code')).toBeVisible();
  return server.lastCode(parseMobile(phone));
}

export async function signIn(app, server, phone) {
  const code = await askForCode(app, server, phone);
  await app.field('auth:verify.code').fill(code);
}

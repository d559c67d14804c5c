import { askForCode } from '../browser/signIn.js';
import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('signing in', async ({ server, open, shot }) => {
    const app = await open();
    await expect(app.text('auth:phone.title')).toBeVisible();
    await shot('phone');

    await app.field('auth:phone.number').fill('010 1234 5678');
    await app.field('auth:phone.inviteCode').fill('NOBODY');
    await app.button('auth:phone.send').click();
    await expect(app.page.getByRole('alert')).toBeVisible();
    await shot('wrong-invite');

    await app.field('auth:phone.inviteCode').fill('');
    const code = await askForCode(app, server, '010 1234 5678');
    await app.field('auth:verify.code').fill('482');
    await shot('verify');

    await app.field('auth:verify.code').fill(code === '000000' ? '111111' : '000000');
    await expect(app.text('auth:verify.wrong')).toBeVisible();
    await shot('wrong-code');
  });
});

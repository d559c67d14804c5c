import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('sign-in', async ({ openConsole, shot }) => {
    const desk = await openConsole();
    await desk.button('shell:signIn.submit').click();
    await shot('sign-in');
  });

  test('staff', async ({ openConsole, shot }) => {
    const desk = await openConsole({ as: 'admin', path: 'staff' });
    await expect(desk.text('staff:you')).toBeVisible();
    await shot('staff');
    await desk.button('staff:create.title').click();
    await desk.dialog().button('save').click();
    await shot('new-staff');
  });
});

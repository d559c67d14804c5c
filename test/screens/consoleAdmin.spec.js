import { expect, test, walk } from '../browser/walk.js';

walk(() => {
  test('sign-in', async ({ openConsole, shot }) => {
    const desk = await openConsole();
    await desk.button('shell:signIn.submit').click();
    await shot('sign-in');
  });

  test('staff, keys, settings and the audit log', async ({ server, openConsole, shot }) => {
    const desk = await openConsole({ as: server.ops, path: 'staff' });
    await expect(desk.text('staff:you')).toBeVisible();
    await shot('staff');
    await desk.button('staff:create.title').click();
    await desk.dialog().button('save').click();
    await shot('new-staff');
    await desk.button('cancel').click();

    await desk.goTo('keys');
    await desk.button('keys:create').click();
    await desk.field('name').fill('Storefront');
    await desk.button('save').click();
    await desk.button('keys:shown.kept').click();
    await expect(desk.shown('Storefront')).toBeVisible();
    await shot('keys');

    await desk.goTo('settings');
    await desk.field('settings:fields.nextDayFeeEgp.label').fill('7.5');
    await shot('settings');
    await desk.button('save').click();
    await desk.button('settings:maintenance.start').click();
    await shot('maintenance');
    await desk.dialog().button('settings:maintenance.start').click();

    await desk.goTo('audit');
    await expect(desk.row(desk.t('audit:did.opsUpdateSettings')).scope).toHaveCount(2);
    await desk.page.getByRole('button', { name: server.ops.member.name }).click();
    await shot('audit');
  });
});

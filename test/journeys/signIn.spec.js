import { expect, inBothLanguages, test } from '../browser/fixtures.js';
import { askForCode, signIn } from '../browser/signIn.js';
import { acceptedOrder } from '../support/orders.js';

const inArabicDigits = (text) => text.replace(/\d/g, (digit) => '٠١٢٣٤٥٦٧٨٩'[digit]);

inBothLanguages((language) => {
  test('a captain signs in through a wrong code and a restart, works, and stops', async ({ server, open, clock }) => {
    const captain = await server.newCaptain({ language });
    const position = () => server.services.presence.positions.latest(captain.id);
    const app = await open();

    const code = await askForCode(app, server, inArabicDigits(captain.phone.replace('+2', '')));
    await app.field('auth:verify.code').pressSequentially(code === '000000' ? '111111' : '000000');
    await expect(app.text('auth:verify.wrong')).toBeVisible();
    await app.restart();
    await expect(app.text('auth:verify.triesLeft', { count: 4 })).toBeVisible();
    await app.field('auth:verify.code').pressSequentially(inArabicDigits(code));

    await app.button('home:goOnline').click();
    await app.button('continue').click();
    await expect(app.text('permissions:notifications.title')).toBeVisible();
    await app.button('notNow').click();
    await expect(app.text('home:online.looking.title')).toBeVisible();
    await expect.poll(position).toBeDefined();

    await app.button('home:goOffline').click();
    expect(await app.phone.get()).toMatchObject({ sharingLocation: false, awake: false });
    await expect.poll(position).toBeUndefined();

    // The access token is long dead by now.
    await clock.advance(24 * 3600);
    await app.restart();
    await app.button('home:goOnline').click();
    await expect(app.text('home:online.looking.title')).toBeVisible();
  });
});

test('the newest sign-in wins: the old phone is told why, and the order resumes on the new one', async ({
  server,
  open,
}) => {
  const captain = await server.newCaptain();
  const order = await acceptedOrder(server, captain);
  const oldPhone = await open({ as: captain, language: 'en' });
  await expect(oldPhone.shown(order.storeName).first()).toBeVisible();

  const newPhone = await open({ phone: { permissions: { location: 'granted' } } });
  await signIn(newPhone, server, captain.phone);

  await expect(newPhone.shown(order.storeName).first()).toBeVisible();
  await expect(oldPhone.shown(/opened on another phone/)).toBeVisible();
  await expect(oldPhone.field('auth:phone.number')).toBeVisible();
  expect((await oldPhone.phone.get()).sharingLocation).toBe(false);
  expect((await newPhone.phone.get()).sharingLocation).toBe(true);
});

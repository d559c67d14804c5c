import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../../../test/doubles/fakePhone.js';
import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { happen, renderApp, tap, type, wait } from '../../../test/doubles/renderApp.js';

const expectHome = () => expect(screen.getByRole('button', { name: 'Go online' })).toBeOnTheScreen();

async function askForCode(options) {
  const app = await renderApp({ signedIn: false, ...options });
  await type('Mobile number', '010 1234 5678');
  await tap('Send code');
  return app;
}

test('a number and a code typed in Arabic-Indic digits sign in', async () => {
  const { server, services } = await renderApp({ signedIn: false, captain: { phone: '' } });
  await type('Mobile number', '٠١٠١٢٣٤٥٦٧٨');
  await tap('Send code');
  await type('Verification code', '٤٨٢٩١٣');

  expect(server.callsTo('verifyCode')[0].body).toEqual({ phone: '+201012345678', code: '482913', inviteCode: '' });
  expect(services.live.store.getState().captain.phone).toBe('+201012345678');
  expectHome();
});

test('a number that is no Egyptian mobile is refused before anything is sent', async () => {
  const { server } = await renderApp({ signedIn: false });
  await type('Mobile number', '013 1234 5678');
  await tap('Send code');

  expect(screen.getByText(/Enter an Egyptian mobile number/)).toBeOnTheScreen();
  expect(server.callsTo('requestCode')).toEqual([]);
});

test('a wrong invite code is told until it is changed', async () => {
  const { server } = await renderApp({ signedIn: false });
  server.on('requestCode', () => Promise.reject(refusal('invalid_invite_code')));
  await type('Mobile number', '1012345678');
  await type('Invite code (optional)', 'ab 12');
  await tap('Send code');
  expect(screen.getByText(/That invite code is not right/)).toBeOnTheScreen();

  await type('Invite code (optional)', '');
  expect(screen.queryByText(/That invite code is not right/)).toBeNull();
});

test('a whole pasted SMS gives its code', async () => {
  const { server } = await askForCode();
  await type('Verification code', 'Your Sekka code is 482913. It lasts 5 minutes.');
  expect(server.callsTo('verifyCode')[0].body.code).toBe('482913');
});

test('closing the app on Verify keeps the number, the wait and the tries left', async () => {
  const app = await askForCode({
    handlers: { verifyCode: () => Promise.reject(refusal('wrong_code', { triesLeft: 4 })) },
  });
  await type('Verification code', '000000');
  expect(screen.getByText('That code is not right.')).toBeOnTheScreen();
  await wait(20_000);

  await app.restart();
  expect(screen.getByText('010 1234 5678')).toBeOnTheScreen();
  expect(screen.getByText('4 tries left')).toBeOnTheScreen();
  expect(screen.getByRole('button', { name: 'Send a new code in 0:40' })).toBeDisabled();
});

test('after the last try only a new code goes on, and that waits for the minute to pass', async () => {
  const { server } = await askForCode({
    handlers: { verifyCode: () => Promise.reject(refusal('wrong_code', { triesLeft: 0 })) },
  });
  await type('Verification code', '000000');
  expect(screen.getByText(/Too many wrong tries/)).toBeOnTheScreen();
  expect(screen.getByLabelText('Verification code')).toBeDisabled();

  await wait(60_000);
  await tap('Send a new code');
  expect(server.callsTo('requestCode')).toHaveLength(2);
  expect(screen.getByLabelText('Verification code')).toBeEnabled();
});

test('a code typed with no signal stays, and is sent with one tap', async () => {
  const { setSignal } = await askForCode();
  await happen(() => setSignal(false));
  await type('Verification code', '482913');
  expect(screen.getByText(/We could not connect/)).toBeOnTheScreen();

  await happen(() => setSignal(true));
  await tap('Confirm');
  expectHome();
});

const tooSoon = () => Promise.reject(refusal('resend_too_soon', { retryAfterSeconds: 35 }));

test.each([
  ['added', '', 'KRM482'],
  ['removed', 'KRM482', ''],
])('an invite code %s within the minute goes with the code that is on its way', async (_, before, after) => {
  const { server } = await renderApp({ signedIn: false });
  await type('Mobile number', '010 1234 5678');
  await type('Invite code (optional)', before);
  await tap('Send code');
  server.on('requestCode', tooSoon);
  await tap('Change');
  await wait(1000);
  await type('Invite code (optional)', after);
  await tap('Send code');
  await type('Verification code', '482913');
  expect(server.callsTo('verifyCode')[0].body.inviteCode).toBe(after);
});

test('when no SMS was sent and this phone awaits none, it says so and asks for no code', async () => {
  await askForCode({ handlers: { requestCode: tooSoon } });
  expect(screen.getByText(/we sent no new one/)).toBeOnTheScreen();
  expect(screen.queryByLabelText('Verification code')).toBeNull();
});

test('asking again after a lost reply repeats its key, so it gets the code that was sent', async () => {
  const { server } = await askForCode({ handlers: { requestCode: () => Promise.reject(lostReply()) } });
  await tap('Send code');
  const [first, second] = server.callsTo('requestCode').map(({ headers }) => headers['Idempotency-Key']);
  expect([second, typeof second]).toEqual([first, 'string']);
});

test('a secure store that throws leads to the Phone screen, and signing in still works', async () => {
  const phone = createFakePhone();
  const fail = () => Promise.reject(new Error('Could not decrypt the value'));
  phone.adapters.secureStore = { get: fail, set: fail, remove: fail };

  await askForCode({ phone });
  await type('Verification code', '482913');
  expectHome();
});

test('the chosen language outlasts a restart, and reaches the account', async () => {
  const app = await renderApp({ signedIn: false });
  await tap('العربية');
  await app.restart();
  expect(app.phone.isRtl).toBe(true);

  await type('رقم الموبايل', '01012345678');
  await tap('ابعت الكود');
  await type('كود التأكيد', '482913');
  expect(app.server.callsTo('requestCode')[0].headers['Accept-Language']).toBe('ar');
  expect(app.server.state.captain.language).toBe('ar');
});

test.each([
  ['signed_in_elsewhere', /opened on another phone/],
  ['account_deleted', /Your account has been deleted/],
  ['account_moved', /moved your account to your new number/],
])('a sign-in that ends as %s says why, and leaves nothing of the captain behind', async (reason, words) => {
  const { server, phone } = await renderApp({ captain: { availability: 'online' } });
  server.expireToken();
  server.on('refreshTokens', () => Promise.reject(refusal(reason)));
  await happen(() => server.socket.drop(4001, reason));
  await wait(2000);

  expect(screen.getByText(words)).toBeOnTheScreen();
  expect(phone.gps).toBeNull();
  expect(phone.secrets.size).toBe(0);
  expect([...phone.storage.values()].join()).not.toMatch(/Karim|Maadi/);
});

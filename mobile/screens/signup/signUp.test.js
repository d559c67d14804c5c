import { fireEvent, screen } from '@testing-library/react-native';
import { refusal } from '../../../test/doubles/memoryServer.js';
import { anArea, anOrder, inSeconds } from '../../../test/doubles/records.js';
import { happen, renderApp, tap, type, wait } from '../../../test/doubles/renderApp.js';

const termsOf = (version) => ({ version, textAr: 'نص', textEn: `Text ${version}`, publishedAt: inSeconds(-60) });
const agree = () => screen.getByRole('button', { name: 'I agree' });

const layOut = (text, { frame, content }) =>
  happen(() => {
    fireEvent(text, 'layout', { nativeEvent: { layout: { height: frame } } });
    fireEvent(text, 'contentSizeChange', 390, content);
  });

const HELWAN = anArea({ id: '11111111-2c64-4e1f-8a70-3b5c9e2d4f02', nameAr: 'حلوان', nameEn: 'Helwan' });
const SHUBRA = anArea({ id: '22222222-2c64-4e1f-8a70-3b5c9e2d4f02', nameAr: 'شبرا', nameEn: 'Shubra', open: false });
const PLACES = {
  listGovernorates: {
    items: [
      { id: 1, nameAr: 'القاهرة', nameEn: 'Cairo' },
      { id: 24, nameAr: 'أسوان', nameEn: 'Aswan' },
    ],
    nextCursor: null,
  },
  listAreas: ({ query }) =>
    query.cursor ? { items: [HELWAN], nextCursor: null } : { items: [SHUBRA, anArea()], nextCursor: 'more' },
};

test('terms that fit can be agreed at once, and ones that changed meanwhile must be read anew', async () => {
  const { server } = await renderApp({
    captain: { status: 'pending_docs', termsVersion: null },
    handlers: { getTerms: termsOf(1), acceptTerms: () => Promise.reject(refusal('terms_changed')) },
  });
  await layOut(await screen.findByText('Text 1'), { frame: 600, content: 600 });
  expect(agree()).toBeEnabled();

  server.on('getTerms', termsOf(2));
  await tap('I agree');
  await layOut(await screen.findByText('Text 2'), { frame: 600, content: 2000 });
  expect(agree()).toBeDisabled();
});

test('new terms wait until the delivery is over and the captain is offline', async () => {
  const { server } = await renderApp({
    captain: { availability: 'on_delivery' },
    state: { order: anOrder() },
    handlers: { getTermsVersion: { version: 2 } },
  });
  await happen(() => server.socket.push('terms', { version: 2 }));
  await happen(() => server.change({ captain: { availability: 'online' }, order: null }));
  expect(screen.queryByText('Our terms have changed')).toBeNull();

  await happen(() => server.change({ captain: { availability: 'offline' } }));
  expect(await screen.findByText('Our terms have changed')).toBeOnTheScreen();
});

test('the profile names what is missing, and keeps what was typed through a failed save and a restart', async () => {
  const captain = { status: 'pending_docs', name: null, vehicleType: null, areaId: null };
  const { server, setSignal, restart } = await renderApp({ captain, handlers: PLACES });
  await tap('Continue');
  for (const problem of [/Enter your full name/, /Choose where/, /Choose what/]) {
    expect(screen.getByText(problem)).toBeOnTheScreen();
  }

  await type('Full name', '  Nader   Fawzy ');
  await tap(/Bicycle/, 'radio');
  await tap('Choose an area');
  await tap('Helwan', 'radio');
  await happen(() => setSignal(false));
  await tap('Continue');
  await happen(() => setSignal(true));
  await restart();
  await tap('Continue');
  expect(server.state.captain).toMatchObject({ name: 'Nader Fawzy', vehicleType: 'bicycle', areaId: HELWAN.id });
  expect(await screen.findByText('Your documents')).toBeOnTheScreen();
});

test('the area picker searches both languages, greys what is closed, and explains a refusal', async () => {
  const { server } = await renderApp({ handlers: PLACES });
  await tap(/Maadi/);
  for (const name of [/Shubra/, /Aswan/]) expect(await screen.findByRole('radio', { name })).toBeDisabled();
  for (const typed of ['معادى', 'EL MAADI', 'القاهره المعادي']) {
    await type('Search', typed);
    expect(screen.getByRole('radio')).toHaveTextContent(/Maadi/);
  }

  await type('Search', 'hel');
  server.on('updateMe', () => Promise.reject(refusal('area_closed')));
  await tap('Helwan', 'radio');
  expect(screen.getByText('That area is not open yet.')).toBeOnTheScreen();
  await tap('OK');

  server.on('updateMe', ({ body }) => server.change({ captain: body }).captain);
  await tap('Helwan', 'radio');
  await wait(500);
  expect(screen.getByText('Your area is now Helwan.')).toBeOnTheScreen();
});

test('leaving an edit of the profile asks first, and what was given up does not come back', async () => {
  const { server } = await renderApp({ captain: { status: 'rejected' }, handlers: PLACES });
  await tap(/Edit your details/);
  await type('Full name', 'Somebody Else');
  await tap('Back');
  await tap('Leave');
  await wait(1000);

  await tap(/Edit your details/);
  expect(screen.getByLabelText('Full name')).toHaveDisplayValue('Karim Adel');
  await type('Full name', 'Karim  Adel Aly');
  await tap('Save');
  await wait(1000);
  expect(server.state.captain.name).toBe('Karim Adel Aly');
  expect(screen.queryByLabelText('Full name')).toBeNull();
});

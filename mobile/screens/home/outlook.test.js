import { randomUUID } from 'node:crypto';
import { screen } from '@testing-library/react-native';
import { aBreak, aCaptain, anArea, inSeconds } from '../../../test/doubles/records.js';
import { happen, renderApp, tap, type, wait } from '../../../test/doubles/renderApp.js';

const ONLINE = { availability: 'online' };
const INSIDE = { lat: 29.96, lng: 31.26 };
// prettier-ignore
const polygon = { type: 'Polygon', coordinates: [[[31.2, 29.9], [31.4, 29.9], [31.4, 30.1], [31.2, 30.1], [31.2, 29.9]]] };
const MAADI = anArea({ polygon });
const DOKKI = anArea({ id: randomUUID(), nameEn: 'Dokki' });
const getArea = ({ params }) => [MAADI, DOKKI].find(({ id }) => id === params.id);
const pageOf = (...items) => ({ items, nextCursor: null });
const places = {
  getArea,
  listAreas: pageOf(MAADI, DOKKI),
  listGovernorates: pageOf({ id: 1, nameAr: 'القاهرة', nameEn: 'Cairo' }),
};
const expectText = (text) => expect(screen.getByText(text)).toBeOnTheScreen();

function aBooking(startsInSeconds, fields) {
  const times = { start: inSeconds(startsInSeconds), end: inSeconds(startsInSeconds + 3600) };
  const terms = { guaranteedMinEgp: 300, perTripBonusEgp: 10, minAttendancePct: 80, maxPassedOffers: 3 };
  const shift = { id: randomUUID(), areaId: MAADI.id, capacity: 5, booked: 1, ...times, ...terms };
  return {
    ...{ id: randomUUID(), shiftId: shift.id, captainId: aCaptain().id, status: 'booked', shift },
    ...{ checkedInAt: null, cutShortAt: null, absence: null, guaranteeLoss: null },
    ...{ tripsCount: 0, earnedEgp: 0, attendancePct: 0, minutesAway: 0, passedOffers: 0, topUpEgp: 300, bonusEgp: 0 },
    ...fields,
  };
}

test.each([
  [/^You are 173\skm from Maadi$/, { lat: 31.2, lng: 29.92 }, 'Change area'],
  ['Your phone is giving a mock location', { ...INSIDE, mocked: true }, 'Try again'],
  ['Your GPS signal is too weak', { ...INSIDE, accuracy: 3000 }, 'Try again'],
])('Home says "%s" until a good fix comes', async (title, fix, wayOut) => {
  const { phone } = await renderApp({ captain: ONLINE, handlers: places });
  await happen(() => [fix, fix].forEach((each) => phone.gps.onPosition(each)));
  expectText(title);
  expect(screen.getByRole('button', { name: wayOut })).toBeEnabled();
  expect(screen.queryByText('Looking for orders')).toBeNull();

  await happen(() => phone.gps.onPosition(INSIDE));
  expectText('Looking for orders');
});

test('an area that closes leads to the picker', async () => {
  const { server } = await renderApp({ handlers: places });
  server.on('getArea', { ...MAADI, open: false });
  await happen(() => server.socket.push('area_closed', { areaId: MAADI.id }));
  expectText('Maadi is closed');
  await tap('Change area');
  expectText('Where will you work?');
});

test('a captain sets the most cash to front in Arabic digits, and Home says what that leaves out', async () => {
  const { server } = await renderApp({ captain: ONLINE, handlers: places });
  await tap(/Cash for stores/);
  await tap('Save');
  expect(server.callsTo('updateMe')).toEqual([]);
  await type('The most you can pay', '٣٥٠');
  await tap('Save');
  expectText(/pay the store up to 350\sEGP/);

  await tap(/Cash for stores/);
  await tap('Remove the limit');
  expect(server.callsTo('updateMe').map(({ body }) => body)).toEqual([{ maxFrontEgp: 350 }, { maxFrontEgp: null }]);
});

test.each([
  [600, 1],
  [3600, 0],
])('with a shift starting in %i s, going online checks in %i times', async (startsIn, times) => {
  const booking = aBooking(startsIn);
  const { server } = await renderApp({ handlers: { ...places, listBookings: pageOf(booking), checkIn: booking } });
  await tap('Go online');
  expect([server.state.captain.availability, server.callsTo('checkIn').length]).toEqual(['online', times]);
});

test('with two shifts back to back, Home shows where the first stands and the check-in of the second', async () => {
  const first = aBooking(-3000, { status: 'checked_in', minutesAway: 4, passedOffers: 2 });
  await renderApp({ captain: ONLINE, handlers: { ...places, listBookings: pageOf(first, aBooking(600)) } });
  for (const text of ['Away 4 of 12 min', 'Passed 2 of 3', 'Check in', /we check you in/]) expectText(text);
});

test('leaving the area of a booking asks first, and its card then says where it is', async () => {
  const { server } = await renderApp({ handlers: { ...places, listBookings: pageOf(aBooking(86_400)) } });
  await tap(/Karim/);
  await tap(/Dokki/, 'radio');
  expect(server.callsTo('updateMe')).toEqual([]);
  await tap('Change my area');
  expectText('Change your area back to Maadi to check in.');
});

test.each([
  ['quiet, and the other is near', true, 30.2, true],
  ['busy', false, 30.2, false],
  ['quiet, and the other is in another city', true, 31.2, false],
])("an area short of captains, when the captain's own is %s", async (_, isOwnAreaQuiet, lat, isOnHome) => {
  const getShortages = { areas: [{ areaId: DOKKI.id, waitingOrders: 4, lat, lng: 31.3 }], isOwnAreaQuiet };
  await renderApp({ handlers: { ...places, getShortages } });
  await wait(0);
  expect(Boolean(screen.queryByText('Dokki needs captains'))).toBe(isOnHome);
  await tap(/Karim/);
  expect(screen.getByRole('radio', { name: /Dokki/ })).toHaveTextContent(/4 orders waiting/);
});

test.each([
  ['2027-01-10T21:55:00Z', 'You are back online.'],
  ['2027-01-10T22:01:00Z', 'You are back online, with 14 minutes returned.'],
])('a break from %s that ends just after midnight in Cairo says "%s"', async (startedAt, text) => {
  jest.setSystemTime(Date.parse('2027-01-10T22:02:00Z'));
  const running = aBreak({ startedAt });
  const endBreak = { ...running, endedAt: '2027-01-10T22:02:00Z' };
  await renderApp({ captain: { availability: 'on_break' }, state: { break: running }, handlers: { endBreak } });
  await tap('End break');
  expectText(text);
});

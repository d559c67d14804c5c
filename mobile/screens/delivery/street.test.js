import { screen } from '@testing-library/react-native';
import { View } from 'react-native';
import { lostReply } from '../../../test/doubles/memoryServer.js';
import { inSeconds } from '../../../test/doubles/records.js';
import { happen, tap, wait } from '../../../test/doubles/renderApp.js';
import { renderDelivery, sees, tapInTurn } from '../../../test/doubles/renderDelivery.js';

const STORE = '29.9602,31.2569';
const DOOR = '29.9711,31.2765';
const Tiles = (props) => <View testID="tiles" {...props} />;

test('Navigate leads to the store, the customer, and the store again on a return', async () => {
  const { phone, server } = await renderDelivery();
  const trip = {
    accepted: STORE,
    at_store: STORE,
    picked_up: DOOR,
    at_customer: DOOR,
    no_answer_wait: DOOR,
    returning: STORE,
  };
  for (const [status, place] of Object.entries(trip)) {
    await happen(() => server.setOrder({ status }));
    await tap('Navigate');
    const url = process.env.EXPO_OS === 'ios' ? `https://maps.apple.com/?daddr=${place}` : `geo:${place}?q=${place}`;
    expect(phone.opened.pop()).toBe(url);
  }
});

test('each contact opens in one tap, and the request for a pin is in Arabic', async () => {
  const { phone } = await renderDelivery({ status: 'picked_up', storeName: 'Fish & Chips #1' });
  await tapInTurn('Call customer', 'Call store', 'WhatsApp', 'Ask for a pin');
  expect(phone.opened.slice(0, 3)).toEqual(['tel:+201112223334', 'tel:+20223580000', 'https://wa.me/201112223334']);
  expect(new URL(phone.opened[3]).searchParams.get('text')).toMatch(/من Fish & Chips #1\. ممكن اللوكيشن/);
});

test.each([
  ['Call customer', /dial it yourself\.\s01112223334/],
  ['WhatsApp', /message it yourself\.\s01112223334/],
  ['Navigate', new RegExp(DOOR)],
])('when %s really fails, there is something to copy', async (button, words) => {
  const { phone } = await renderDelivery({ status: 'picked_up' });
  phone.adapters.links.open = () => Promise.reject(new Error('No activity found'));
  await tap(button);
  sees(words);
  expect(screen.getByRole('button', { name: 'Copy' })).toBeOnTheScreen();
});

test('our own pins show until the tiles load, and again when they fail', async () => {
  const { phone, restart } = await renderDelivery();
  phone.adapters.MapView = Tiles;
  await restart();
  const tiles = () => screen.getByTestId('tiles', { includeHiddenElements: true }).props;
  expect(
    tiles()
      .pins.map(({ id }) => id)
      .sort(),
  ).toEqual(['captain', 'customer', 'store']);
  expect(screen.queryByTestId('tiles')).toBeNull();
  await happen(tiles().onReady);
  expect(screen.getByTestId('tiles')).toBeVisible();
  await happen(tiles().onFail);
  expect(screen.queryByTestId('tiles')).toBeNull();
});

test('with no signal the wait runs from the tap, asks for the missing call, and ends in a return', async () => {
  const { server, setSignal } = await renderDelivery({ status: 'at_customer' });
  await happen(() => setSignal(false));
  await tapInTurn('Customer not answering', 'Call customer');
  await wait(590_000);
  expect(screen.getByRole('button', { name: 'Return to the store' })).toBeDisabled();
  await wait(10_000);
  await tap('Return to the store');
  sees('Call once more first');
  await tapInTurn('Call now', 'Return to the store', 'Start the return', 'Take return photo', 'The store has it back');

  await happen(() => setSignal(true));
  expect(server.order).toMatchObject({ status: 'returned', callsCount: 2, cashConfirmedEgp: 200 });
});

test('a call whose reply is lost counts once', async () => {
  const { server } = await renderDelivery({ status: 'no_answer_wait', waitStartedAt: inSeconds(0) });
  server.on('recordCall', () => server.setOrder({ callsCount: 1 }) && Promise.reject(lostReply()));
  await tap('Call customer');
  sees('Calls: 1 of 2');
});

test('a second tap on Call within 5 seconds is not a second call', async () => {
  const { server, phone } = await renderDelivery({ status: 'no_answer_wait', waitStartedAt: inSeconds(0) });
  for (const pause of [0, 100, 4000]) await wait(pause).then(() => tap('Call customer'));
  expect([server.order.callsCount, phone.opened.length]).toEqual([1, 1]);
  await tapInTurn('Call customer');
  expect([server.order.callsCount, phone.opened.length]).toEqual([2, 2]);
});

describe('go offline after this order, chosen with no signal', () => {
  async function chosen(status) {
    const app = await renderDelivery({ status });
    await happen(() => app.setSignal(false));
    await tap('Go offline after this order', 'switch');
    return app;
  }

  test('stops the GPS at the door, and reaches the server before the last step', async () => {
    const { server, phone, setSignal } = await chosen('at_customer');
    await tapInTurn('Take drop-off photo', 'Confirm delivery');
    expect(phone.gps).toBeNull();
    await happen(() => setSignal(true));
    const writes = server.calls.map(({ name }) => name).filter((name) => ['updateMe', 'takeStep'].includes(name));
    expect(writes).toEqual(['updateMe', 'takeStep']);
    expect(server.state.captain.availability).toBe('offline');
    expect(phone.gps).toBeNull();
  });

  test('holds when the order was cancelled first', async () => {
    const { server, setSignal } = await chosen('accepted');
    server.setOrder({ status: 'cancelled', cancelledAt: inSeconds(0), paidEgp: 0 });
    await happen(() => setSignal(true));
    expect(server.state.captain.availability).toBe('offline');
  });
});

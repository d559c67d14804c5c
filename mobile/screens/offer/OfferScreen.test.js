import { screen } from '@testing-library/react-native';
import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { anOffer, anOrder, inSeconds } from '../../../test/doubles/records.js';
import { happen, renderApp, tap, wait } from '../../../test/doubles/renderApp.js';

async function offered(before) {
  const app = await renderApp({ captain: { availability: 'online' } });
  await before?.(app);
  const offer = anOffer();
  await happen(() => app.server.socket.push('offer', (app.server.state.offer = offer)));

  function assign() {
    const { order } = app.server.change({ offer: null, order: anOrder({ id: offer.orderId }) });
    return { ...offer, response: 'accepted', order };
  }
  app.server.on('answerOffer', ({ body }) => (body.response === 'accepted' ? assign() : { ...offer, ...body }));
  return { ...app, offer, answers: () => app.server.callsTo('answerOffer').map(({ body }) => body.response) };
}

test('it sounds, ignores a thumb that was already coming down, and one tap opens the delivery', async () => {
  const { phone, answers } = await offered();
  expect(phone.sounding).toBe(true);
  await tap('Accept order');
  expect(answers()).toEqual([]);

  await wait(1000);
  await tap('Accept order');
  expect(answers()).toEqual(['accepted']);
  expect(screen.getByRole('button', { name: 'I’m at the store' })).toBeOnTheScreen();
  expect(phone.sounding).toBe(false);
});

test('it counts down from 30 and ends as missed, with no word from the server', async () => {
  const { phone } = await offered();
  expect(screen.getByLabelText('30 seconds left')).toBeOnTheScreen();
  await wait(29_000);
  expect(screen.getByLabelText('1 second left')).toBeOnTheScreen();
  await wait(1000);
  expect(screen.queryByText('New order')).toBeNull();
  expect(screen.getByText(/You missed an order/)).toBeOnTheScreen();
  expect(phone.sounding).toBe(false);
});

test('it covers an open modal, which is still there after a decline', async () => {
  const { answers } = await offered(({ phone, services }) => {
    phone.permissions.camera = 'undetermined';
    return happen(() => services.permissions.ask('camera'));
  });
  await wait(1000);
  await tap('Decline');
  expect(answers()).toEqual(['declined']);
  expect(screen.queryByText('New order')).toBeNull();
  expect(screen.getByRole('button', { name: 'Not now' })).toBeOnTheScreen();
});

test('accepting it closes a sheet that was open under it', async () => {
  await offered(async () => {
    await tap('Emergency');
    expect(screen.getByRole('button', { name: 'Close' })).toBeOnTheScreen();
  });
  await wait(1000);
  await tap('Accept order');
  expect(screen.getByRole('button', { name: 'I’m at the store' })).toBeOnTheScreen();
  expect(screen.queryByLabelText('Close', { includeHiddenElements: true })).toBeNull();
});

test('off screen it is a notification on the offer channel, which goes when the offer is withdrawn', async () => {
  const { phone, server, offer } = await offered((app) => happen(() => app.phone.setOnScreen(false)));
  expect(phone.notifications.get(offer.id)).toMatchObject({ offer: true, title: 'New order: you keep 36\u00a0EGP' });
  expect(phone.sounding).toBe(false);

  await happen(() => server.socket.push('offer_expired', { id: offer.id, missed: false }));
  expect(phone.notifications.size).toBe(0);
  expect(screen.getByText(/does not count as missed/)).toBeOnTheScreen();
});

test('accepting with no signal says so, and is never sent later', async () => {
  const { setSignal, answers } = await offered();
  await happen(() => setSignal(false));
  await wait(1000);
  await tap('Accept order');
  expect(screen.getByText(/That did not get through/)).toBeOnTheScreen();
  await happen(() => setSignal(true));
  await wait(60_000);
  expect(answers()).toEqual([]);
});

test('an acceptance whose reply is lost still opens the delivery', async () => {
  const { server, offer } = await offered();
  server.on('answerOffer', () => {
    Object.assign(server.state, { offer: null, order: anOrder({ id: offer.orderId }) });
    server.state.captain.availability = 'on_delivery';
    throw lostReply();
  });
  await wait(1000);
  await tap('Accept order');
  await wait(1000);
  expect(screen.queryByText('New order')).toBeNull();
  expect(screen.getByRole('button', { name: 'I’m at the store' })).toBeOnTheScreen();
});

test("a late acceptance shows the server's message", async () => {
  const { server } = await offered();
  server.on('answerOffer', () => Promise.reject(refusal('offer_expired')));
  await wait(1000);
  await tap('Accept order');
  expect(screen.getByText('This offer is no longer available.')).toBeOnTheScreen();
});

test('a decline in a signal drop reaches the server, even after a restart, and the offer does not come back', async () => {
  const { setSignal, answers, restart, server } = await offered();
  await happen(() => setSignal(false));
  await wait(1000);
  await tap('Decline');
  server.reachable = true;
  await restart();
  expect(answers()).toEqual(['declined']);
  expect(screen.queryByText('New order')).toBeNull();
});

test('a decline that comes too late leaves nothing in the queue', async () => {
  const { server, services, answers } = await offered();
  server.on('answerOffer', () => Promise.reject(refusal('offer_expired')));
  await wait(1000);
  await tap('Decline');
  expect(answers()).toEqual(['declined']);
  expect(services.outbox.store.getState().entries).toEqual([]);
});

test('it shows when the order is ready and due, and a trip that includes the wait for it', async () => {
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  const { server } = await renderApp({ captain: { availability: 'online' } });
  const order = { readyAt: inSeconds(3600), deliverBy: inSeconds(5400), distanceKm: 4 };
  await happen(() => server.socket.push('offer', anOffer({ order })));
  // An hour until it is ready, 2 minutes to leave, 12 to ride and 4 at the door.
  for (const words of [/Ready at 1:00\sPM/, /Due 1:30\sPM/, /About 1 h 18 min in all/]) {
    expect(screen.getByText(words)).toBeOnTheScreen();
  }
});

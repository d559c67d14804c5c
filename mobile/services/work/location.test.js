import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { aBreak, anOrder } from '../../../test/doubles/records.js';
import { buildServices, elapse, startServices } from '../../../test/doubles/startServices.js';

const ONLINE = { captain: { availability: 'online' } };
const isSharing = (phone) => phone.gps !== null;

test('nothing is shared while offline, and going online sends a position at once', async () => {
  const { services, server, phone } = await startServices();
  expect([isSharing(phone), phone.awake]).toEqual([false, false]);

  await services.availability.goOnline();
  expect(server.socket.sentOf('location')).toEqual([phone.position]);
  expect(phone.awake).toBe(true);
});

test('sharing goes on through a break and a delivery', async () => {
  const { server, phone } = await startServices(ONLINE);
  const { gps } = phone;
  server.change({ captain: { availability: 'on_break' }, break: aBreak() });
  phone.moveTo({ lat: 30.1, lng: 31.1 });
  server.change({ captain: { availability: 'on_delivery' }, break: null, order: anOrder() });
  phone.moveTo({ lat: 30.2, lng: 31.2 });

  expect(server.socket.sentOf('location').slice(-2)).toMatchObject([{ lat: 30.1 }, { lat: 30.2 }]);
  expect(phone.gps).toBe(gps);
});

test('going offline stops it before the server has answered, and a late fix is not sent', async () => {
  const { services, server, phone } = await startServices(ONLINE);
  const { gps } = phone;
  const sent = server.socket.sent.length;
  services.availability.goOffline();

  expect([isSharing(phone), phone.awake]).toEqual([false, false]);
  gps.onPosition({ lat: 30, lng: 31 });
  expect(server.socket.sent).toHaveLength(sent);
});

test('signing out with no signal stops it', async () => {
  const { services, phone, setSignal } = await startServices(ONLINE);
  setSignal(false);
  await services.session.signOut();
  expect(isSharing(phone)).toBe(false);
});

test('a suspended captain shares until the order in hand is done', async () => {
  const { server, phone } = await startServices({
    captain: { availability: 'on_delivery' },
    state: { order: anOrder() },
  });
  server.change({ captain: { status: 'suspended' } });
  expect(isSharing(phone)).toBe(true);

  server.change({ order: null });
  expect(isSharing(phone)).toBe(false);
});

test('positions from a time with no signal are never sent', async () => {
  const { server, phone, setSignal } = await startServices(ONLINE);
  const sent = server.socket.sentOf('location');
  setSignal(false);
  phone.moveTo({ lat: 30, lng: 31 });
  await elapse(60_000);
  setSignal(true);
  await elapse();

  expect(server.socket.isOpen()).toBe(true);
  expect(server.socket.sentOf('location')).toEqual(sent);
});

test('going online with a lost reply leaves the captain offline on both sides', async () => {
  const { services, server, phone } = await startServices();
  server.on('setAvailability', ({ body }) => {
    Object.assign(server.state.captain, body);
    if (body.availability === 'online') throw lostReply();
    return server.state.captain;
  });
  await expect(services.availability.goOnline()).rejects.toMatchObject({ offline: true });
  await elapse();

  expect(server.state.captain.availability).toBe('offline');
  expect(isSharing(phone)).toBe(false);
});

test('a wish to go offline that meets an accepted order waits for that order', async () => {
  const { services, server, phone, setSignal } = await startServices(ONLINE);
  setSignal(false);
  server.change({ captain: { availability: 'on_delivery' }, order: anOrder() });
  server.on('setAvailability', () => Promise.reject(refusal('on_delivery')));
  await services.availability.goOffline();
  setSignal(true);
  await elapse();

  expect(server.state.captain.offlineAfterOrder).toBe(true);
  expect(isSharing(phone)).toBe(true);
});

test('a captain who has finished an order with no signal can stop sharing', async () => {
  const { services, phone, setSignal } = await startServices({
    captain: { availability: 'on_delivery' },
    state: { order: anOrder({ status: 'at_customer' }) },
  });
  setSignal(false);
  await services.delivery.takeStep({ status: 'delivered', photoUri: 'file:///door.jpg', cashEgp: 250 });
  await services.availability.goOffline();
  expect(isSharing(phone)).toBe(false);
});

test('an app that must be updated leaves dispatch, at once or after the order in hand', async () => {
  const free = await startServices(ONLINE);
  const busy = await startServices({ captain: { availability: 'on_delivery' }, state: { order: anOrder() } });
  busy.server.on('setAvailability', () => Promise.reject(refusal('on_delivery')));
  for (const { server } of [free, busy]) server.changeConfig({ minVersion: '2.0.0' });
  await elapse();

  expect(free.server.state.captain.availability).toBe('offline');
  expect(busy.server.state.captain.offlineAfterOrder).toBe(true);
  expect(busy.server.callsTo('updateMe')).toHaveLength(1);
  expect([isSharing(free.phone), isSharing(busy.phone)]).toEqual([false, true]);
});

describe('a fix', () => {
  const place = { lat: 30, lng: 31 };
  const HOUR = 3_600_000;

  test('is sent with its accuracy, mock flag and age, and is dated from when it was taken', async () => {
    const { services, server, phone } = await startServices(ONLINE);
    phone.moveTo({ ...place, accuracy: 12.4, mocked: true, takenAt: Date.now() - 40_000 });
    expect(server.socket.sentOf('location').at(-1)).toEqual({ ...place, accuracy: 13, mocked: true, ageMs: 40_000 });
    expect(services.location.store.getState()).toEqual({
      position: place,
      fixedAt: services.clock.now() - 40_000,
      problem: 'mocked',
    });
  });

  test.each([
    ["the phone's clock", 0],
    ["the satellites' clock", -3 * HOUR],
  ])('stamped by %s has its true age on a phone that is three hours fast', async (_, stampOffset) => {
    const { server, phone } = await startServices(ONLINE);
    jest.setSystemTime(Date.now() + 3 * HOUR);
    phone.moveTo({ ...place, takenAt: Date.now() + stampOffset - 2000 });
    expect(server.socket.sentOf('location').at(-1).ageMs).toBe(2000);
  });

  test('that is vague never moves the pin, and two in a row are a weak signal', async () => {
    const { services, phone } = await startServices(ONLINE);
    const after = (fix) => (phone.moveTo(fix), services.location.store.getState());
    after(place);
    expect(after({ lat: 0, lng: 0 })).toMatchObject({ position: place, problem: null });
    expect(after({ lat: 30.3, lng: 31, accuracy: 17_000 })).toMatchObject({ position: place, problem: 'weak' });
    expect(after(place).problem).toBeNull();
    await elapse(60_000);
    expect(services.location.store.getState().problem).toBe('weak');
  });
});

test("a working captain whose app was killed is told so, in their own language, and an offline one isn't", async () => {
  async function noticesAfterKill(options) {
    const { services, phone, server } = await startServices(options);
    await services.preferences.choose({ language: 'ar' });
    await elapse();
    buildServices({ phone, server });
    await phone.restoreLocationTask();
    return [...phone.notifications.values()].map(({ title }) => title);
  }
  expect(await noticesAfterKill(ONLINE)).toEqual(['موبايلك قفل كابتن سِكّة']);
  expect(await noticesAfterKill()).toEqual([]);
});

import { QueryObserver } from '@tanstack/query-core';
import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { anOrder } from '../../../test/doubles/records.js';
import { elapse, startServices } from '../../../test/doubles/startServices.js';

const hasNetwork = ({ connectivity }) => connectivity.store.getState().online;

describe('the socket', () => {
  test('pings only when the line has been quiet', async () => {
    const { server } = await startServices();
    for (let frames = 0; frames < 5; frames += 1) {
      await elapse(20_000);
      server.change({});
    }
    expect(server.socket.sentOf('ping')).toHaveLength(0);

    await elapse(60_000);
    expect(server.socket.sentOf('ping')).toHaveLength(2);
    expect(server.socket.attempts).toBe(1);
  });

  test('replaces a line that died without closing, and catches up on what it missed', async () => {
    const { services, server } = await startServices({ state: { order: anOrder() } });
    server.socket.silent = true;
    server.state.order = null;
    await elapse(35_000);

    expect(server.socket.attempts).toBe(2);
    expect(services.delivery.store.getState().isOpenOnServer).toBe(false);
  });

  test('renews an expired token and comes back', async () => {
    const { server } = await startServices();
    server.expireToken();
    server.socket.drop();
    await elapse(1000);

    expect(server.callsTo('refreshTokens')).toHaveLength(1);
    expect(server.socket.isOpen()).toBe(true);
  });

  test('backs off while the server is away, and returns at once with the signal', async () => {
    const { server, setSignal } = await startServices();
    setSignal(false);
    await elapse(120_000);
    expect(server.socket.attempts).toBeGreaterThan(8);
    expect(server.socket.attempts).toBeLessThan(22);

    setSignal(true);
    await elapse();
    expect(server.socket.isOpen()).toBe(true);
  });

  test('reconnects on the next position while timers are paused off screen', async () => {
    const { server, phone } = await startServices({ captain: { availability: 'online' } });
    phone.setOnScreen(false);
    server.socket.drop();
    jest.clearAllTimers();
    await elapse(3_600_000);
    expect(server.socket.isOpen()).toBe(false);

    phone.moveTo({ lat: 30, lng: 31 });
    await elapse();
    expect(server.socket.sentOf('location').at(-1)).toEqual({ lat: 30, lng: 31 });
  });

  test('counts the time that a locked phone slept, which its monotonic timer does not', async () => {
    const { server, phone } = await startServices({ captain: { availability: 'online' } });
    phone.setOnScreen(false);
    server.socket.drop();
    jest.setSystemTime(Date.now() + 10_000);
    phone.moveTo({ lat: 30, lng: 31 });
    await elapse();
    expect(server.socket.isOpen()).toBe(true);
  });

  test.each([
    ['a resync', '{"type":"resync","data":{}}', 1],
    ['a frame that breaks the contract', '{"type":"offer","data":{"id":7}}', 1],
    ['text that is not JSON', '<html>', 1],
    ['a frame from a newer server', '{"type":"novelty","data":{}}', 0],
  ])('takes %s in its stride', async (_, text, catchUps) => {
    const { services, server } = await startServices();
    const before = server.callsTo('catchUp').length;
    server.socket.pushText(text);
    await elapse();

    expect(server.callsTo('catchUp')).toHaveLength(before + catchUps);
    expect(services.live.store.getState().offer).toBeNull();
  });
});

test('a reconnect costs one call, and the wallet on screen is read again only if its balance moved', async () => {
  const wallet = { balanceEgp: 10, nextPayoutAt: new Date(), today: '2027-03-01', todayEarningsEgp: 0 };
  const { services, server } = await startServices({ handlers: { getWallet: wallet } });
  const screen = new QueryObserver(services.queries.client, {
    queryKey: ['getWallet', {}],
    queryFn: () => ({ ...wallet }),
  });
  screen.subscribe(() => {});
  async function reconnect() {
    server.calls.length = 0;
    server.socket.drop();
    await elapse(10_000);
    return [server.calls.map(({ name }) => name), screen.getCurrentQuery().state.dataUpdateCount];
  }

  expect(await reconnect()).toEqual([['catchUp'], 1]);
  wallet.balanceEgp = 50;
  expect(await reconnect()).toEqual([['catchUp'], 2]);
});

test('a catch-up that fails is made again', async () => {
  const { services, server } = await startServices();
  server.on('getState', () => Promise.reject(refusal('unavailable')));
  server.socket.push('resync', {});
  await elapse();
  server.on('getState', () => ({
    ...server.state,
    captain: { ...server.state.captain, name: 'Omar' },
    at: new Date(),
  }));
  await elapse(1000);
  expect(services.live.store.getState().captain.name).toBe('Omar');
});

test('a frame leaves a long list that is off screen with its first page, to be read again', async () => {
  const { services, server } = await startServices();
  const { client, refreshOn } = services.queries;
  const key = ['listOrders', {}, 'pages'];
  client.setQueryData(key, { pages: ['first', 'second'], pageParams: [null, 'next'] });
  refreshOn('status', ['listOrders']);
  server.change({});
  await elapse();

  expect(client.getQueryState(key)).toMatchObject({ isInvalidated: true, data: { pages: ['first'] } });
});

describe('connectivity', () => {
  test('is online when NetInfo says no but the server answers', async () => {
    const { services, phone } = await startServices();
    phone.reportNetwork(false);
    await elapse();
    expect(hasNetwork(services)).toBe(true);
  });

  test('is offline when NetInfo says yes but the server is silent, and recovers with no word from NetInfo', async () => {
    const { services, server, phone } = await startServices({ signedIn: false });
    const cameOnline = jest.fn();
    services.connectivity.onOnline(cameOnline);
    server.reachable = false;
    await services.config.refresh();
    phone.reportNetwork(true);
    await elapse(60_000);
    expect(hasNetwork(services)).toBe(false);

    server.reachable = true;
    await elapse(30_000);
    expect(hasNetwork(services)).toBe(true);
    expect(cameOnline).toHaveBeenCalledTimes(1);
  });

  test('a listener whose one request keeps failing, while all others pass, is called ever more rarely', async () => {
    const { services, server } = await startServices();
    server.on('getWallet', () => Promise.reject(lostReply()));
    const read = () => services.api.getWallet().catch(() => services.config.refresh());
    services.connectivity.onOnline(read);
    read();
    await elapse(10_000);
    expect(server.callsTo('getWallet').length).toBeGreaterThan(2);
    expect(server.callsTo('getWallet').length).toBeLessThan(8);
  });

  test('makes no call in an idle hour', async () => {
    const { server } = await startServices({ captain: { availability: 'online' } });
    const before = server.calls.length;
    await elapse(3_600_000);
    expect(server.calls).toHaveLength(before);
  });
});

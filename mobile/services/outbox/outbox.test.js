import { randomUUID } from 'node:crypto';
import { lostReply, refusal } from '../../../test/doubles/memoryServer.js';
import { serverWithOrder } from '../../../test/doubles/orderServer.js';
import { elapse, startServices } from '../../../test/doubles/startServices.js';
import { aTicket } from '../../../test/doubles/supportRecords.js';

const MINUTE = 60_000;
const failing = (error) => () => Promise.reject(error);

async function start(options) {
  const app = await startServices({ server: serverWithOrder(), ...options });
  const { outbox } = app.services;
  const { server, phone } = app;
  return {
    ...app,
    outbox,
    add: (status, more) =>
      outbox.add({ lane: 'a', route: 'takeStep', request: { params: server.order, body: { status } }, ...more }),
    sent: () => server.callsTo('takeStep').map(({ body }) => body.status),
    states: () => outbox.store.getState().entries.map(({ state }) => state),
    restart: () => app.services.stop().then(() => start({ server, phone })),
  };
}

const withPhoto = (more) => ({ photo: { uri: 'file:///cache/shot.jpg', field: 'fileKey' }, ...more });

test('pickup, drop-off and problem photos taken with no signal each reach their own request once, after a restart', async () => {
  const before = await start();
  before.setSignal(false);
  const entries = [
    await before.add('picked_up', withPhoto()),
    await before.add('delivered', withPhoto()),
    await before.outbox.add({
      lane: 'b',
      route: 'createReport',
      request: { body: { category: 'store_closed', note: 'Shutters down' } },
      photo: { uri: 'file:///cache/shop.jpg', field: 'photoKey' },
    }),
  ];

  const { server, phone, setSignal, states } = await before.restart();
  server.on('createReport', aTicket());
  expect(states()).toEqual(['waiting', 'waiting', 'waiting']);
  setSignal(true);
  await elapse();

  const photoByStep = server.callsTo('takeStep').map(({ body }) => [body.status, body.fileKey]);
  const [pickup, dropOff, problem] = entries.map(({ photo }) => photo.name);
  expect(photoByStep).toEqual([
    ['picked_up', pickup],
    ['delivered', dropOff],
  ]);
  expect(server.callsTo('createReport')).toMatchObject([{ body: { photoKey: problem } }]);
  expect(server.callsTo('uploadPhoto')).toHaveLength(3);
  expect(states()).toEqual([]);
  expect(phone.files.size).toBe(0);
});

test.each([
  ['a lost reply', lostReply()],
  ['a 500', refusal('internal')],
  ['a 429', refusal('rate_limited')],
])('%s is retried on a timer, with one key and one upload, ahead of the later entries', async (_, error) => {
  const { server, add, sent, states } = await start();
  server.on('takeStep', failing(error));
  const { id } = await add('picked_up', withPhoto());
  await add('at_customer');
  await elapse(5 * MINUTE);

  const keys = server.callsTo('takeStep').map(({ headers }) => headers['Idempotency-Key']);
  expect(new Set(keys)).toEqual(new Set([id]));
  expect(keys.length).toBeGreaterThan(5);
  expect(keys.length).toBeLessThan(60);

  server.on('takeStep', server.order);
  await elapse(MINUTE);
  expect(sent().slice(-2)).toEqual(['picked_up', 'at_customer']);
  expect(server.callsTo('uploadPhoto')).toHaveLength(1);
  expect(states()).toEqual([]);
});

test('the queue drains while the system wrongly says offline, and retries while it wrongly says online', async () => {
  const { server, phone, add, sent } = await start();
  phone.reportNetwork(false);
  await add('at_store');
  await elapse();
  expect(sent()).toEqual(['at_store']);

  server.reachable = false;
  phone.reportNetwork(true);
  await add('picked_up');
  await elapse(MINUTE);
  server.reachable = true;
  await elapse(MINUTE);
  expect(sent()).toEqual(['at_store', 'picked_up']);
});

test('another lane does not wait behind a slow photo', async () => {
  const { server, add, sent, states } = await start();
  server.on('uploadPhoto', () => new Promise(() => {}));
  await add('picked_up', withPhoto());
  await add('at_customer');
  await add('at_store', { lane: 'urgent' });
  await elapse();
  expect(sent()).toEqual(['at_store']);
  expect(states()).toEqual(['sending', 'waiting']);
});

test('a refusal halts its lane, also through a restart, until the photo is retaken', async () => {
  const before = await start();
  before.server.on('uploadPhoto', failing(refusal('not_an_image')));
  const { id, photo } = await before.add('picked_up', withPhoto());
  await before.add('at_customer');
  await elapse(MINUTE);

  const { outbox, server, phone, sent, states } = await before.restart();
  expect(states()).toEqual(['refused', 'waiting']);
  expect(outbox.store.getState().entries[0].refusal.message).toMatch('Take the photo again');
  expect(server.callsTo('uploadPhoto')).toHaveLength(1);

  server.on('uploadPhoto', ({ file }) => ({ fileKey: file.name }));
  await outbox.retry(id, { photoUri: 'file:///cache/again.jpg' });
  await elapse();
  expect(sent()).toEqual(['picked_up', 'at_customer']);
  expect(server.callsTo('takeStep')[0].body.fileKey).not.toBe(photo.name);
  expect(phone.files.size).toBe(0);
});

test('a photo whose file is gone is refused, not retried for ever', async () => {
  const { outbox, phone, add, setSignal } = await start();
  setSignal(false);
  await add('picked_up', withPhoto());
  await elapse();
  phone.files.clear();
  setSignal(true);
  await elapse();
  expect(outbox.store.getState().entries[0].refusal.code).toBe('unknown_photo');
});

test('on a full phone a new entry rejects and is not sent, and the saved ones still go', async () => {
  const { phone, add, sent, states, setSignal } = await start();
  setSignal(false);
  await add('at_store');
  await add('picked_up');
  phone.adapters.storage.setItem = failing(new Error('Disk full'));
  await expect(add('delivered', withPhoto())).rejects.toThrow('Disk full');
  setSignal(true);
  await elapse(MINUTE);
  expect(sent()).toEqual(['at_store', 'picked_up']);
  expect(states()).toEqual([]);
  expect(phone.files.size).toBe(0);
});

test("a queue outlives sign-out, and is never sent under another captain's name", async () => {
  const { services, server, add, sent, states, setSignal } = await start();
  const signIn = (id) => services.session.signIn({ captain: { id }, ...server.tokens() });
  setSignal(false);
  await add('at_store');
  await services.session.signOut();
  setSignal(true);
  await signIn(randomUUID());
  await elapse(MINUTE);
  expect([...sent(), ...states()]).toEqual([]);

  await services.session.signOut();
  await signIn(server.state.captain.id);
  await elapse();
  expect(sent()).toEqual(['at_store']);
});

test.each([
  ['damaged', '{"version":1,"entr'],
  ['from a newer app', '{"version":2,"entries":[]}'],
])('a stored queue that is %s is left as it is, and work goes on', async (_, text) => {
  const first = await start();
  const key = `outbox:${first.server.state.captain.id}:0`;
  first.phone.storage.set(key, text);
  const second = await first.restart();
  second.setSignal(false);
  await second.add('at_store');

  const { outbox, phone, sent, setSignal } = await second.restart();
  setSignal(true);
  await elapse();
  expect(sent()).toEqual(['at_store']);
  expect(outbox.store.getState().hasUnreadable).toBe(true);
  expect(phone.storage.get(key)).toBe(text);
});

test('a storage that cannot be read at launch is not written over, and is read again', async () => {
  const before = await start();
  const { storage } = before.phone.adapters;
  const { getItem } = storage;
  before.setSignal(false);
  await before.add('at_store');
  storage.getItem = (key) => (key.startsWith('outbox') ? Promise.reject(new Error('Busy')) : getItem(key));

  const { add, sent, setSignal } = await before.restart();
  setSignal(true);
  await expect(add('picked_up')).rejects.toThrow('Busy');
  storage.getItem = getItem;
  await elapse(MINUTE);
  expect(sent()).toEqual(['at_store']);
});

test('an entry that this version cannot read is kept, and costs the others nothing', async () => {
  const first = await start();
  const key = `outbox:${first.server.state.captain.id}:0`;
  first.setSignal(false);
  const readable = await first.add('at_store');
  const foreign = { ...readable, id: randomUUID(), route: 'aRouteOfAnotherVersion' };
  first.phone.storage.set(key, JSON.stringify({ version: 1, entries: [foreign, readable] }));

  const { outbox, phone, sent, setSignal } = await first.restart();
  setSignal(true);
  await elapse();
  expect(sent()).toEqual(['at_store']);
  expect(outbox.store.getState().hasUnreadable).toBe(true);
  expect(JSON.parse(phone.storage.get(key)).entries).toMatchObject([{ id: foreign.id, route: foreign.route }]);
});

test('a 200 that cannot be read confirms the write, and the lane goes on', async () => {
  const server = serverWithOrder();
  const { http } = server;
  server.http = async (request) => ({ ...(await http(request)), ...(/steps$/.test(request.url) && { data: '[7]' }) });
  const { add, sent, states } = await start({ server });
  await add('at_store');
  await add('picked_up', withPhoto());
  await elapse(MINUTE);
  expect(sent()).toEqual(['at_store', 'picked_up']);
  expect(states()).toEqual([]);
});

test('an upload whose 200 cannot be read is not sent for ever: the captain is told, and the photo is kept', async () => {
  const server = serverWithOrder();
  const { http } = server;
  let garbled = { data: '{}' };
  server.http = async (request) => ({ ...(await http(request)), ...(request.url === '/media' && garbled) });
  const { add, outbox, sent } = await start({ server });
  const { id } = await add('picked_up', withPhoto());
  await elapse(5 * MINUTE);
  expect(server.callsTo('uploadPhoto')).toHaveLength(1);
  expect(outbox.store.getState().entries[0].refusal.message).toMatch(/update the app/i);

  garbled = null;
  await outbox.retry(id);
  await elapse();
  expect(sent()).toEqual(['picked_up']);
});

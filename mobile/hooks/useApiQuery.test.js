import { screen } from '@testing-library/react-native';
import { createMemoryServer, lostReply, refusal } from '../../test/doubles/memoryServer.js';
import { aBreak, anOrder } from '../../test/doubles/records.js';
import { happen, renderApp, tap, wait } from '../../test/doubles/renderApp.js';
import { Button, QueryView, Text } from '../components/ui/index.js';
import { useApiMutation } from './useApiMutation.js';
import { useApiQuery } from './useApiQuery.js';
import { usePagedQuery } from './usePagedQuery.js';

const pageOf = (storeName, nextCursor = null) => ({ items: [anOrder({ storeName })], nextCursor });

function LastTrip() {
  return <QueryView query={useApiQuery('listOrders')}>{({ items }) => <Text>{items[0].storeName}</Text>}</QueryView>;
}

test('with no network a screen has its last data, marked as such, restart after restart', async () => {
  let app = await renderApp({ ui: <LastTrip />, handlers: { listOrders: pageOf('Abou Tarek') } });
  await happen(() => app.setSignal(false));
  for (let restarts = 0; restarts < 2; restarts += 1) {
    await wait(2000);
    app = await app.restart();
    expect(screen.getByText('Abou Tarek')).toBeOnTheScreen();
    expect(screen.getByText(/Saved data/)).toBeOnTheScreen();
  }

  app.server.on('listOrders', pageOf('El Abd'));
  await happen(() => app.setSignal(true));
  expect(screen.getByText('El Abd')).toBeOnTheScreen();
  expect(screen.queryByText(/Saved data/)).toBeNull();
});

test("saved data is dated by the server's clock, on a phone that is three hours fast", async () => {
  jest.setSystemTime(Date.parse('2027-03-01T11:00:00Z'));
  const server = createMemoryServer({ handlers: { listOrders: pageOf('Abou Tarek') } });
  server.aheadMs = -3 * 3_600_000;
  const { setSignal } = await renderApp({ ui: <LastTrip />, server });
  await happen(() => setSignal(false));
  expect(screen.getByText(/Saved data.*10:00\sAM/)).toBeOnTheScreen();
});

test('a frame that crosses the first load still refreshes it', async () => {
  const { services, server } = await renderApp({
    ui: <LastTrip />,
    handlers: { listOrders: () => new Promise(() => {}) },
  });
  services.queries.refreshOn('status', ['listOrders']);
  server.on('listOrders', pageOf('El Abd'));
  await happen(() => server.change({}));
  expect(screen.getByText('El Abd')).toBeOnTheScreen();
});

test('a list pages by its cursor, and only its first page is saved', async () => {
  function Trips() {
    const { data, fetchNextPage } = usePagedQuery('listOrders');
    return <Button label={`${data?.pages.length} pages`} onPress={() => fetchNextPage()} />;
  }
  const listOrders = ({ query }) => (query.cursor === 'next' ? pageOf('El Abd') : pageOf('Abou Tarek', 'next'));
  const { phone } = await renderApp({ ui: <Trips />, handlers: { listOrders } });
  await tap('1 pages');
  await wait(2000);

  expect(screen.getByText('2 pages')).toBeOnTheScreen();
  expect([...phone.storage.values()].join().match(/Abou Tarek|El Abd/g)).toEqual(['Abou Tarek']);
});

test('a retry keeps its idempotency key until the server gives a verdict', async () => {
  function StartBreak() {
    const { mutate } = useApiMutation('startBreak');
    return <Button label="Start" onPress={() => mutate({ body: { minutes: 15 } })} />;
  }
  const { server } = await renderApp({ ui: <StartBreak /> });
  for (const failure of [lostReply(), refusal('internal'), null, null]) {
    server.on('startBreak', () => (failure ? Promise.reject(failure) : aBreak()));
    await tap('Start');
  }

  const [first, ...others] = server.callsTo('startBreak').map(({ headers }) => headers['Idempotency-Key']);
  expect(others.map((key) => key === first)).toEqual([true, true, false]);
});

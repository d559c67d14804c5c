import { screen } from '@testing-library/react-native';
import { createFakePhone } from '../../test/doubles/fakePhone.js';
import { serverWithOrder } from '../../test/doubles/orderServer.js';
import { renderApp } from '../../test/doubles/renderApp.js';
import stored from '../../test/upgrade/phone-1.0.0.json';

const expectNothingRaw = () =>
  expect(
    screen
      .queryAllByText(/NaN|undefined|added_later|{{|stopped working/, { includeHiddenElements: true })
      .map(({ props }) => props.children),
  ).toEqual([]);

test.each([
  ['order', 'status'],
  ['order', 'news'],
  ['captain', 'status'],
  ['captain', 'availability'],
])("in mid-delivery, an unknown %s's %s leaves the order in the captain's hands", async (record, field) => {
  const server = serverWithOrder({ status: 'picked_up' });
  const { http } = server;
  const withNovelty = (name, value) => (name === record && value ? { ...value, [field]: 'added_later' } : value);
  server.http = async (request) => {
    const reply = await http(request);
    return { ...reply, data: JSON.stringify(JSON.parse(reply.data, withNovelty)) };
  };
  const { services, phone } = await renderApp({ server });

  expect(services.delivery.store.getState().phase).toBe('active');
  expect(phone.gps).not.toBeNull();
  expect(screen.getAllByText(server.order.dropAddress, { includeHiddenElements: true })).not.toEqual([]);
  expectNothingRaw();
});

test.each([0, 1, 2, 3])(
  'just updated from 1.0.0, with no signal and %i steps queued, the order opens',
  async (steps) => {
    const phone = createFakePhone({ appVersion: '1.1.0' });
    for (const part of ['secrets', 'files', 'storage']) phone[part] = new Map(Object.entries(stored[part]));
    const queueKey = `outbox:${stored.captainId}:0`;
    const queue = JSON.parse(phone.storage.get(queueKey));
    phone.storage.set(queueKey, JSON.stringify({ ...queue, entries: queue.entries.slice(0, steps) }));
    const { services } = await renderApp({ phone, server: Object.assign(serverWithOrder(), { reachable: false }) });

    const next = ['at_store', 'picked_up', 'at_customer', 'delivered'][steps];
    expect(screen.getByRole('button', { name: services.i18n.t(`delivery:next.${next}`) })).toBeOnTheScreen();
    expectNothingRaw();
  },
);

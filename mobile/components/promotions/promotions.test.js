import { screen } from '@testing-library/react-native';
import { randomUUID } from 'node:crypto';
import { SAMPLE_PROMOTIONS } from '../../../dev/backend/seeds/promotions.js';
import { inSeconds } from '../../../test/doubles/records.js';
import { happen, renderApp, wait } from '../../../test/doubles/renderApp.js';

const [sample] = SAMPLE_PROMOTIONS;

test('a promotion appears when it is published, and leaves when it ends even with no signal', async () => {
  const { server, setSignal } = await renderApp();
  expect(screen.queryByText('See details')).toBeNull();

  const promotion = { ...sample, id: randomUUID(), startsAt: inSeconds(0), endsAt: inSeconds(10) };
  server.on('listPromotions', { items: [promotion], nextCursor: null });
  await happen(() => server.socket.push('promotions_changed', {}));
  expect(await screen.findByText(sample.titleEn)).toBeOnTheScreen();

  await happen(() => setSignal(false));
  await wait(11_000);
  expect(screen.queryByText(sample.titleEn)).toBeNull();
});

test('a change of area reads the promotions again', async () => {
  const { server } = await renderApp();
  await happen(() => server.change({ captain: { areaId: randomUUID() } }));
  expect(server.callsTo('listPromotions')).toHaveLength(2);
});

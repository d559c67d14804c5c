import { shiftDate } from '@sekka/core/rules/time.js';
import { anOrder } from '../../../test/doubles/records.js';
import { renderApp, tap } from '../../../test/doubles/renderApp.js';
import { sees } from '../../../test/doubles/renderDelivery.js';

const NOTHING = { earningsEgp: 0, parts: [], trips: 0, onlineMinutes: 0, perHourEgp: null };

test('the list follows the chosen week and day, and a trip across midnight is under the day that it ended', async () => {
  jest.setSystemTime(new Date('2027-01-11T10:00:00Z'));
  const trip = anOrder({ status: 'delivered', acceptedAt: '2027-01-07T21:50:00Z', closedAt: '2027-01-07T22:10:00Z' });
  const getEarnings = ({ query: { weeksAgo } }) => ({
    ...NOTHING,
    hasEarlier: true,
    days: Array.from({ length: 7 }, (_, day) => ({ ...NOTHING, date: shiftDate('2027-01-10', day - 7 * weeksAgo) })),
  });
  const listOrders = ({ query }) => ({ items: query.from < '2027-01-10' ? [trip] : [], nextCursor: null });
  const { server } = await renderApp({ handlers: { getEarnings, listOrders } });
  const asked = () => server.callsTo('listOrders').at(-1).query;

  await tap('Account', 'tab');
  await tap(/Trips and earnings/);
  expect(asked()).toMatchObject({ from: '2027-01-10', to: '2027-01-16' });
  sees('No trips in this week');

  await tap('The week before');
  expect(asked()).toMatchObject({ from: '2027-01-03', to: '2027-01-09' });
  sees(/Fri, 8\sJan/);
  await tap(/Fri, 8\sJan/, 'checkbox');
  expect(asked()).toMatchObject({ from: '2027-01-08', to: '2027-01-08' });
});

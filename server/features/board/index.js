import { createLateness } from './lateness.js';
import { createLiveBoard } from './live.js';
import { boardQueries } from './queries.js';

export const needs = [
  'db',
  'clock',
  'eachApart',
  'alerts',
  'areas',
  'captains',
  'dispatch',
  'orders',
  'presence',
  'settings',
  'uptime',
];

export function create(services) {
  const queries = boardQueries(services);
  const lateness = createLateness(services, queries);
  const live = createLiveBoard(services, queries, lateness);
  return {
    routes: {
      opsGetBoardSummary: live.summary,
      opsGetWholeBoard: () => live.of(null),
      opsGetBoard: ({ params }) => live.of(params.id),
    },
    due: [{ name: 'watch-lateness', everySeconds: 15, run: lateness.watch }],
  };
}

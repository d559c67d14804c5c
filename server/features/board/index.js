import { createLiveBoard } from './live.js';

export const needs = ['db', 'clock', 'alerts', 'areas', 'captains', 'orders', 'presence', 'settings'];

export function create(services) {
  const live = createLiveBoard(services);
  return {
    routes: {
      opsGetBoardSummary: live.summary,
      opsGetBoard: ({ params }) => live.ofArea(params.id),
    },
  };
}

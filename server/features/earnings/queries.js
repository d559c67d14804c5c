import { DAY } from '@sekka/core/rules/time.js';

// Orders are indexed by when they were accepted, and none is carried for this long.
const LONGEST_TRIP_MS = 7 * DAY;

export const tripQueries = (orders) => ({
  finishedBetween: (captainId, [from, to]) =>
    orders
      .tripsView()
      .where({ captainId })
      .whereIn('paidAs', ['delivered', 'returned'])
      .whereBetween('acceptedAt', [new Date(from - LONGEST_TRIP_MS), to])
      .where('closedAt', '>=', from)
      .where('closedAt', '<', to)
      .select('closedAt'),
});

import { HOUR } from '@sekka/core/rules/time.js';
import { useApiQuery } from '../useApiQuery.js';

const SLOW_TO_CHANGE = { staleTime: 6 * HOUR };

/** `{ ordersPerDay, level }` by area id, for the areas that have enough history. */
export const useDemand = () => useApiQuery('getDemand', {}, SLOW_TO_CHANGE).data?.areas;

/** Each weekday's usual orders by hour, for the weekdays that have enough history. */
export const useWeekdayDemand = (id) =>
  useApiQuery('getAreaDemand', { params: { id } }, SLOW_TO_CHANGE).data?.weekdays ?? [];

import { HOUR, MINUTE } from '@sekka/core/rules/time.js';
import { useApiQuery } from '../useApiQuery.js';
import { useLive } from '../useAppData.js';

const SLOW_TO_CHANGE = { staleTime: 6 * HOUR };
const NO_SHORTAGE = { areas: [], isOwnAreaQuiet: false };

/** `{ ordersPerDay, level }` by area id, for the areas that have enough history. */
export const useDemand = () => useApiQuery('getDemand', {}, SLOW_TO_CHANGE).data?.areas;

/** Each weekday's usual orders by hour, for the weekdays that have enough history. */
export const useWeekdayDemand = (id) =>
  useApiQuery('getAreaDemand', { params: { id } }, SLOW_TO_CHANGE).data?.weekdays ?? [];

/** The areas that are short of captains now. An answer that has grown old is not shown. */
export function useShortages(enabled = true) {
  const areaId = useLive((live) => live.captain.areaId ?? undefined);
  const options = { enabled, refetchInterval: 3 * MINUTE, staleTime: 4 * MINUTE };
  const { data, isStale } = useApiQuery('getShortages', { query: { areaId } }, options);
  return (enabled && !isStale && data) || NO_SHORTAGE;
}

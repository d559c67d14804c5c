import { allPages } from '@sekka/core/client/allPages.js';
import { useApiQuery, useFormat } from '../../hooks/index.js';
import { api } from '../../services/api.js';

/** A query of all the shifts that start in an area in the seven Cairo days from a date. */
export function useWeekShifts(areaId, firstDate) {
  const [from, to] = useFormat()
    .calendar.rangeOf(firstDate, 7)
    .map((instant) => instant.toISOString());
  const query = { areaId, from, to };
  return useApiQuery('opsListShifts', { query }, { queryFn: () => allPages(api.opsListShifts, query) });
}

import { DAY } from '@sekka/core/rules/time.js';
import { useFormat } from '../context/FormatContext.js';
import { useApiQuery } from './useApiQuery.js';

/** An area's name in the captain's language, once it is known. */
export function useAreaName(id) {
  const format = useFormat();
  const { data } = useApiQuery('getArea', { params: { id }, query: { polygons: false } }, { staleTime: DAY });
  return data && format.localized(data);
}

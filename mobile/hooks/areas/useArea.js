import { DAY } from '@sekka/core/rules/time.js';
import { useApiQuery } from '../useApiQuery.js';

/** One area without its shape, once it has been read. */
export const useArea = (id) =>
  useApiQuery('getArea', { params: { id }, query: { polygons: false } }, { staleTime: DAY }).data;

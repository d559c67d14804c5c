import { allPages } from '@sekka/core/client/allPages.js';
import { useServices } from '../../context/ServicesContext.js';
import { useApiQuery } from '../useApiQuery.js';

/** One query of `{ areas, governorates }`, all of each, without shapes. */
export function useAreas() {
  const { api } = useServices();
  async function queryFn() {
    const lists = [allPages(api.listAreas, { polygons: false }), allPages(api.listGovernorates)];
    const [areas, governorates] = await Promise.all(lists);
    return { areas, governorates };
  }
  return useApiQuery('listAreas', 'all', { queryFn });
}

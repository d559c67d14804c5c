import { allPages } from '@sekka/core/client/allPages.js';
import { useQuery } from '@tanstack/react-query';
import { api } from '../services/api.js';
import { useApiQuery } from './useApiQuery.js';
import { useFormat } from './useFormat.js';
import { useFrame } from './useFrame.js';

/** Every area without its shape, the governorates, and the name of either by its id. */
export function useAreas() {
  const { localized } = useFormat();
  const query = useQuery({
    queryKey: ['listAreas', 'all'],
    queryFn: () => allPages(api.listAreas, { polygons: false }),
  });
  useFrame('changed', ({ topic }) => topic === 'areas' && query.refetch({ cancelRefetch: false }));
  const areas = query.data ?? [];
  const governorates = useApiQuery('listGovernorates', {}, { staleTime: 'static' }).data?.items ?? [];
  const nameIn = (records) => (id) => localized(records.find((record) => record.id === id) ?? {});
  return { query, areas, governorates, areaName: nameIn(areas), governorateName: nameIn(governorates) };
}

export const useAreaShape = (id) =>
  useApiQuery('getArea', { params: { id } }, { enabled: Boolean(id), refetchInterval: false }).data?.polygon;

import { MINUTE } from '@sekka/core/rules/time.js';
import { useMemo } from 'react';
import { useServices } from '../../context/ServicesContext.js';
import { useApiQuery } from '../useApiQuery.js';
import { useLive } from '../useAppData.js';
import { useServerTime } from '../useCountdown.js';
import { useFrame } from '../useFrame.js';

/** The promotions that are running in the captain's area. One that ends leaves by itself, with or without a signal. */
export function usePromotions() {
  const { queries } = useServices();
  const areaId = useLive(({ captain }) => captain?.areaId);
  const { data } = useApiQuery('listPromotions', {}, { queryKey: ['listPromotions', areaId], staleTime: 30 * MINUTE });
  useFrame('promotions_changed', () => queries.refresh(['listPromotions']));
  // They come in the order in which they end.
  const ended = useServerTime((now) => data?.items.filter(({ endsAt }) => Date.parse(endsAt) <= now).length);
  return useMemo(() => data?.items.slice(ended) ?? [], [data, ended]);
}

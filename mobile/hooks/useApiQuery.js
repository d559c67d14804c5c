import { useQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext.js';
import { useIsOnScreen } from './useIsOnScreen.js';

/**
 * TanStack's `useQuery` on a route: `useApiQuery('getOrder', { params: { id } })`. With no network it gives the last
 * `data` beside the `error`. A screen that is not in front spends no data, and catches up when it is shown.
 */
export function useApiQuery(routeName, request = {}, options = {}) {
  const { api } = useServices();
  return useQuery({
    queryKey: [routeName, request],
    queryFn: () => api[routeName](request),
    subscribed: useIsOnScreen(),
    ...options,
  });
}

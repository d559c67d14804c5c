import { useInfiniteQuery } from '@tanstack/react-query';
import { useServices } from '../context/ServicesContext.js';
import { useIsOnScreen } from './useIsOnScreen.js';

const PAGE_ROWS = 20;

/** `useApiQuery` for a list route. Hand it to `PagedList`. */
export function usePagedQuery(routeName, request = {}, options = {}) {
  const { api } = useServices();
  return useInfiniteQuery({
    queryKey: [routeName, request, 'pages'],
    queryFn: ({ pageParam }) =>
      api[routeName]({ ...request, query: { limit: PAGE_ROWS, ...request.query, cursor: pageParam ?? undefined } }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    subscribed: useIsOnScreen(),
    ...options,
  });
}

import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '../services/api.js';
import { useFrame } from './useFrame.js';

const PAUSE_MS = 400;

/** A burst of frames costs one read, and a read that is under way is never cut short by the next. */
function useRefreshOn(frameTypes, { refetch, isFetching, isEnabled, dataUpdatedAt }) {
  const [isBehind, setBehind] = useState(false);
  useFrame(frameTypes, () => setBehind(true));
  useEffect(() => {
    if (!isBehind || isFetching || !isEnabled) return;
    const catchUp = () => {
      setBehind(false);
      refetch();
    };
    const timer = setTimeout(catchUp, dataUpdatedAt + PAUSE_MS - Date.now());
    return () => clearTimeout(timer);
  }, [isBehind, isFetching, isEnabled, dataUpdatedAt, refetch]);
}

/** TanStack's `useQuery` on a route. `refreshOn` names the frames that make it read again. */
export function useApiQuery(routeName, request = {}, { refreshOn = [], ...options } = {}) {
  const query = useQuery({
    queryKey: [routeName, request],
    queryFn: ({ signal }) => api[routeName]({ ...request, signal }),
    ...options,
  });
  useRefreshOn(refreshOn, query);
  return query;
}

/** The same for a list route. It adds `items`, the rows of every page so far. */
export function usePagedQuery(routeName, request = {}, { refreshOn = [], ...options } = {}) {
  const query = useInfiniteQuery({
    queryKey: [routeName, request, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api[routeName]({ ...request, query: { ...request.query, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: request.params ? undefined : keepPreviousData,
    ...options,
  });
  useRefreshOn(refreshOn, query);
  const { data } = query;
  return { ...query, items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]) };
}

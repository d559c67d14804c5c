import { SECOND } from '@sekka/core/rules/time.js';
import { keepPreviousData, useInfiniteQuery, useQuery } from '@tanstack/react-query';
import { useEffect, useMemo, useState } from 'react';
import { api } from '../services/api.js';
import { useFrame } from './useFrame.js';

// The least time between two reads: after a frame about this very query, and after any change at all.
const PAUSE_MS = { own: 400, general: 2 * SECOND };
// This catches whatever no frame announces, so no page can stay out of date.
const POLL_MS = 15 * SECOND;

/** A burst of frames costs one read, and a read that is under way is never cut short by the next. */
function useRefreshOn(frameTypes, pauseMs, { refetch, isFetching, isEnabled, dataUpdatedAt }, matters = () => true) {
  const [isBehind, setBehind] = useState(false);
  useFrame(frameTypes, (data) => matters(data) && setBehind(true));
  useEffect(() => {
    if (!isBehind || isFetching || !isEnabled) return;
    const catchUp = () => {
      setBehind(false);
      refetch({ cancelRefetch: false });
    };
    const timer = setTimeout(catchUp, dataUpdatedAt + pauseMs - Date.now());
    return () => clearTimeout(timer);
  }, [isBehind, isFetching, isEnabled, dataUpdatedAt, pauseMs, refetch]);
}

function useLive(useRead, request, { refreshOn = [], refreshIf, live = !request.query?.search, ...options }) {
  const isLive = live && options.staleTime !== 'static';
  const query = useRead({ refetchInterval: isLive && POLL_MS, ...options });
  useRefreshOn(isLive ? refreshOn : [], PAUSE_MS.own, query, refreshIf);
  useRefreshOn(isLive ? ['changed'] : [], PAUSE_MS.general, query);
  return query;
}

/**
 * TanStack's `useQuery` on a route. It keeps itself up to date, unless it is a search or is given `live: false`.
 * `refreshOn` names the frames that make it read again at once, and `refreshIf(data)` can narrow them down.
 */
export const useApiQuery = (routeName, request = {}, options = {}) =>
  useLive(useQuery, request, {
    queryKey: [routeName, request],
    queryFn: ({ signal }) => api[routeName]({ ...request, signal }),
    ...options,
  });

/** The same for a list route. It adds `items`, the rows of every page so far. */
export function usePagedQuery(routeName, request = {}, options = {}) {
  const query = useLive(useInfiniteQuery, request, {
    queryKey: [routeName, request, 'pages'],
    queryFn: ({ pageParam: cursor, signal }) =>
      api[routeName]({ ...request, query: { ...request.query, cursor }, signal }),
    initialPageParam: null,
    getNextPageParam: (page) => page.nextCursor,
    placeholderData: request.params ? undefined : keepPreviousData,
    ...options,
  });
  const { data } = query;
  return { ...query, items: useMemo(() => data?.pages.flatMap((page) => page.items) ?? [], [data]) };
}

import { QueryClient } from '@tanstack/react-query';
import { session } from './session.js';

export const queryClient = new QueryClient({
  defaultOptions: {
    queries: { networkMode: 'always', retry: (failures, error) => failures < 1 && error.status >= 500 },
    mutations: { networkMode: 'always' },
  },
});

/** Reads again what is on screen, or only what is under one key. */
export async function refresh(queryKey) {
  const filter = { queryKey, predicate: (query) => !query.isStatic() };
  // A first load that is still under way may bring data from before the change, so it is cancelled and made again.
  await queryClient.cancelQueries(filter);
  await queryClient.invalidateQueries(filter);
}

session.onChange(() => (session.token() ? refresh() : queryClient.clear()));

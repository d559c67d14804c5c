import { actingOnce } from '@sekka/core/client/actingOnce.js';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { useServices } from '../context/ServicesContext.js';

/**
 * TanStack's `useMutation` on a route: `mutate({ params, body })`. `refreshes` names the routes that it changes.
 * Trying again after a lost reply repeats the idempotency key, so it never acts twice.
 */
export function useApiMutation(routeName, { refreshes = [], ...options } = {}) {
  const { adapters, api, queries } = useServices();
  const write = useMemo(() => actingOnce(api[routeName], adapters.newId), [adapters, api, routeName]);
  // Also after a refusal, which often means that the screen was out of date.
  const mutationFn = (request) => write(request).finally(() => void queries.refresh(refreshes));
  return useMutation({ mutationFn, ...options });
}

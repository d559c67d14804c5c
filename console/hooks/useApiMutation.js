import { actingOnce } from '@sekka/core/client/actingOnce.js';
import { useMutation } from '@tanstack/react-query';
import { useMemo } from 'react';
import { api } from '../services/api.js';
import { refresh } from '../services/queries.js';
import { toast } from '../utils/messages.jsx';

const newKey = () => crypto.getRandomValues(new Uint32Array(4)).join('-');

/**
 * TanStack's `useMutation` on a route: `mutate({ params, body, file })`. It toasts `done` or the refusal, and then
 * reads again whatever is on screen.
 */
export function useApiMutation(routeName, { done, onSuccess, ...options } = {}) {
  return useMutation({
    mutationFn: useMemo(() => actingOnce(api[routeName], newKey), [routeName]),
    onSuccess(reply, request) {
      if (done) toast(done);
      return onSuccess?.(reply, request);
    },
    onError: (error) => toast(error.message, 'danger'),
    // The page is read again after a refusal too, since that often means that it was out of date.
    onSettled: () => void refresh(),
    ...options,
  });
}

import { isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { useApiQuery, useFrame } from '../../hooks/index.js';
import { refresh } from '../../services/queries.js';

/** An order that follows its own changes, and its captain's position while it is on the road. */
export function useOrder(id) {
  const request = { params: { id } };
  useFrame('order_changed', (changed) => changed.id === id && refresh(['opsGetOrder', request]));
  return useApiQuery('opsGetOrder', request, {
    refetchInterval: ({ state }) => Boolean(state.data) && isActive(state.data) && 10 * SECOND,
  });
}

import { isUnknown } from '@sekka/core/client/tolerant.js';
import { DAY, MINUTE } from '@sekka/core/rules/time.js';
import { useApiQuery } from '../useApiQuery.js';
import { useLive } from '../useAppData.js';

// A frame says when an area closes, but none says when it opens again.
const staleTime = ({ state }) => (state.data?.open ? DAY : MINUTE);

const withoutUnknownShape = (area) => (isUnknown(area.polygon?.type) ? { ...area, polygon: undefined } : area);

/** The captain's area with a light outline, once it is known. */
export function useOwnArea() {
  const id = useLive((live) => live.captain.areaId);
  return useApiQuery('getArea', { params: { id }, query: { thin: true } }, { staleTime, select: withoutUnknownShape })
    .data;
}

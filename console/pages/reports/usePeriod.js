import { reportQuery } from '@sekka/core/contract/ops/reports.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useFormat, useNow, useUrlParam } from '../../hooks/index.js';

/** The dates and the area of the report, which live in the address. `problem` is the code of what is wrong with them. */
export function usePeriod() {
  const today = useFormat().calendar.dateOf(useNow(60));
  const [from, setFrom] = useUrlParam('from', shiftDate(today, -6));
  const [to, setTo] = useUrlParam('to', today);
  const [areaId, setAreaId] = useUrlParam('area');
  const problem = reportQuery.safeParse({ from, to }).error?.issues[0].message;
  return { today, period: { from, to, areaId }, problem, setFrom, setTo, setAreaId };
}

/** The address of the orders behind a figure. `outcome` may also be 'posted', or nothing for all that closed. */
export function ordersBehind({ from, to, areaId }, outcome) {
  const closed = outcome !== 'posted' && { dated: 'closed', ...(outcome && { status: outcome }) };
  return `/orders?${new URLSearchParams({ from, to, ...(areaId && { area: areaId }), ...closed })}`;
}

import { reportQuery } from '@sekka/core/contract/ops/reports.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { useFormat, useNow, useUrlParam } from '../../hooks/index.js';

/** The ready-made periods. The longer ones end yesterday, so that whole days are compared with whole days. */
export function spansUpTo(today) {
  const finished = (days) => ({ from: shiftDate(today, -days), to: shiftDate(today, -1) });
  return { today: { from: today, to: today }, week: finished(7), fourWeeks: finished(28), year: finished(365) };
}

/** The dates and the area of the report, which live in the address. `problem` is the code of what is wrong with them. */
export function usePeriod() {
  const today = useFormat().calendar.dateOf(useNow(60));
  const { week } = spansUpTo(today);
  const [from, setFrom] = useUrlParam('from', week.from);
  const [to, setTo] = useUrlParam('to', week.to);
  const [areaId, setAreaId] = useUrlParam('area');
  const problem = reportQuery.safeParse({ from, to }).error?.issues[0].message;
  return { today, period: { from, to, areaId }, problem, setFrom, setTo, setAreaId };
}

/** The address of the orders behind a figure. `outcome` may also be 'posted', or nothing for all that closed. */
export function ordersBehind({ from, to, areaId }, outcome) {
  const closed = outcome !== 'posted' && { dated: 'closed', ...(outcome && { status: outcome }) };
  return `/orders?${new URLSearchParams({ from, to, ...(areaId && { area: areaId }), ...closed })}`;
}

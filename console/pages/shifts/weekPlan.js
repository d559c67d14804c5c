import { ShiftTerms } from '@sekka/core/contract/ops/shifts.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import * as z from 'zod';

export const NEW_SLOT = {
  from: null,
  to: null,
  capacity: null,
  guaranteedMinEgp: null,
  perTripBonusEgp: null,
  minAttendancePct: null,
};

export const WeekPlan = z.object({
  dates: z.array(z.string()).min(1),
  slots: z.array(ShiftTerms.extend({ from: z.string(), to: z.string() })),
});

/** The plan's shifts that have not ended, or none while it is unfinished. An end before the start is the next day's. */
export function shiftsOf(plan, calendar, now) {
  if (!WeekPlan.safeParse(plan).success) return [];
  const at = (date, time) => calendar.instantAt(date, ...time.split(':').map(Number)).toISOString();
  const onDate = (date) =>
    plan.slots.map(({ from, to, ...terms }) => ({
      ...terms,
      start: at(date, from),
      end: at(to > from ? date : shiftDate(date, 1), to),
    }));
  return plan.dates.flatMap(onDate).filter(({ end }) => Date.parse(end) > now);
}

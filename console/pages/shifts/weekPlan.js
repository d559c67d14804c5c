import { ShiftTerms } from '@sekka/core/contract/ops/shifts.js';
import { USUAL_CONDITIONS, hasConditions } from '@sekka/core/rules/shifts/guarantee.js';
import { sumEgp } from '@sekka/core/rules/money.js';
import { HOUR, shiftDate } from '@sekka/core/rules/time.js';
import * as z from 'zod';

/**
 * A plan is `dates` and `slots`, and each date gets a shift from each slot. A slot's `capacity` serves every date that
 * has no number of its own in `spotsOn`, where 0 leaves the date out.
 */

export const NEW_SLOT = {
  from: null,
  to: null,
  capacity: null,
  spotsOn: {},
  guaranteedMinEgp: null,
  perTripBonusEgp: null,
  conditions: null,
  ...USUAL_CONDITIONS,
};

/** A longer shift that runs past midnight is nearly always an afternoon hour typed as a morning one. */
const LONGEST_NIGHT_MINUTES = 12 * 60;
const MINUTES_A_DAY = 24 * 60;
const NO_CONDITIONS = { minAttendancePct: null, maxPassedOffers: null };

const clockOf = (time) => time.split(':').map(Number);
const spotsOn = (slot, date) => slot.spotsOn[date] ?? slot.capacity;

export const hasTimes = ({ from, to }) => typeof from === 'string' && typeof to === 'string';

/** An end that is not after the start is the next day's. */
export function minutesOf({ from, to }) {
  const [start, end] = [from, to].map(clockOf).map(([hour, minute]) => 60 * hour + minute);
  return end > start ? end - start : end - start + MINUTES_A_DAY;
}

export const isMistypedNight = (slot) =>
  slot.to <= slot.from && slot.to !== '00:00' && minutesOf(slot) > LONGEST_NIGHT_MINUTES;

export function timesOn(date, { from, to }, calendar) {
  const at = (day, time) => calendar.instantAt(day, ...clockOf(time)).toISOString();
  return { start: at(date, from), end: at(to > from ? date : shiftDate(date, 1), to) };
}

const { capacity } = ShiftTerms.shape;

export const WeekPlan = z.object({
  dates: z.array(z.string()).min(1),
  slots: z.array(
    ShiftTerms.extend({
      from: z.string(),
      to: z.string(),
      capacity: capacity.nullable(),
      spotsOn: z.record(z.string(), z.int().min(0).max(capacity.maxValue).nullable()),
    }),
  ),
});

/** A slot's errors that the schema cannot catch, as a message key for each field. */
export function slotProblems(slot, dates) {
  return {
    to: hasTimes(slot) && isMistypedNight(slot) && 'mistypedNight',
    capacity: dates.some((date) => spotsOn(slot, date) === null) && 'noSpots',
    conditions: !slot.conditions && 'noChoice',
    minAttendancePct: slot.conditions === 'set' && !hasConditions(slot) && 'noCondition',
  };
}

const isComplete = (plan) =>
  WeekPlan.safeParse(plan).success &&
  !plan.slots.some((slot) => Object.values(slotProblems(slot, plan.dates)).some(Boolean));

/** The plan's shifts that have not ended and whose times are not `published` yet, or null while it is unfinished. */
export function shiftsOf(plan, { calendar, now, published }) {
  if (!isComplete(plan)) return null;
  const shiftOf = (date, slot) => ({
    ...timesOn(date, slot, calendar),
    capacity: spotsOn(slot, date),
    guaranteedMinEgp: slot.guaranteedMinEgp,
    perTripBonusEgp: slot.perTripBonusEgp,
    minAttendancePct: slot.minAttendancePct,
    maxPassedOffers: slot.maxPassedOffers,
    ...(slot.conditions === 'none' && NO_CONDITIONS),
  });
  const taken = new Set(published.map(({ start, end }) => start + end));
  return plan.dates
    .flatMap((date) => plan.slots.map((slot) => shiftOf(date, slot)))
    .filter(
      ({ start, end, capacity }) =>
        capacity > 0 && Date.parse(end) > now && !taken.has(start + end) && taken.add(start + end),
    );
}

/**
 * `guaranteesEgp` is the most that the guarantees can cost: every spot is booked and nobody earns anything.
 * `bonusesEgp` is what the bonuses come to if instead every captain is kept busy.
 */
export function costOf(shifts, ordersPerCaptainHour) {
  const tripsOf = ({ start, end }) => Math.ceil((ordersPerCaptainHour * (Date.parse(end) - Date.parse(start))) / HOUR);
  return {
    guaranteesEgp: sumEgp(shifts.map((shift) => shift.capacity * shift.guaranteedMinEgp)),
    bonusesEgp: sumEgp(shifts.map((shift) => shift.capacity * tripsOf(shift) * shift.perTripBonusEgp)),
  };
}

/** The slots that give `dates` the shifts of seven days earlier, at the same times on Cairo's clock. */
export function slotsCopying(lastWeek, dates, calendar) {
  const timeOf = (instant) =>
    Object.values(calendar.timeOf(instant))
      .map((part) => String(part).padStart(2, '0'))
      .join(':');
  const slots = new Map();
  for (const shift of lastWeek) {
    const { start, end, guaranteedMinEgp, perTripBonusEgp, minAttendancePct, maxPassedOffers } = shift;
    const conditions = hasConditions(shift)
      ? { conditions: 'set', minAttendancePct, maxPassedOffers }
      : { conditions: 'none' };
    const terms = { from: timeOf(start), to: timeOf(end), guaranteedMinEgp, perTripBonusEgp, ...conditions };
    const key = JSON.stringify(terms);
    if (!slots.has(key))
      slots.set(key, { ...NEW_SLOT, ...terms, spotsOn: Object.fromEntries(dates.map((date) => [date, 0])) });
    slots.get(key).spotsOn[shiftDate(calendar.dateOf(start), 7)] = shift.capacity;
  }
  return [...slots.values()].sort((a, b) => a.from.localeCompare(b.from));
}

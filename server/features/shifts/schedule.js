import { inPiastres } from '@sekka/core/rules/money.js';
import { callOffBlocker, lastBookableStart } from '@sekka/core/rules/shifts/shifts.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { calledOff } from './messages.js';
import { presentShift, withTimes } from './present.js';
import { shiftQueries } from './queries.js';
import { refuseIf } from './refusals.js';

/** The shifts themselves. Times and pay never change once published: captains book on them. */
export function createSchedule({ db, clock, areas, captains }, bookings) {
  const queries = shiftQueries(db);
  const withShift = (id, work) => db.transaction(async () => presentShift(await work(found(await queries.lock(id)))));

  async function create({ start, end, ...terms }) {
    if (end <= clock.now()) throw new Refusal('shift_over');
    return presentShift(await queries.insert({ ...inPiastres(terms), startsAt: start, endsAt: end }));
  }

  /** Closing an area takes the same lock, so no shift slips in behind it. */
  const inOpenArea = (areaId, work) =>
    db.transaction(async () => {
      await db.lock(`shifts:${areaId}`);
      if (!(await areas.get(areaId)).open) throw new Refusal('shift_in_closed_area');
      return work();
    });

  const callOff = (id) =>
    withShift(id, async (shift) => {
      if (shift.cancelledAt) return shift;
      refuseIf(callOffBlocker(withTimes(shift), clock.now()));
      await bookings.release({ shiftId: id }, calledOff);
      return queries.update(id, { cancelledAt: clock.now() });
    });

  return {
    create: (shift) => inOpenArea(shift.areaId, () => create(shift)),
    callOff,
    list: (query) => queries.starting(query, presentShift),

    async openTo(captainId, paging) {
      const { areaId } = await captains.get(captainId);
      const now = clock.now();
      return queries.notEnded({ ...paging, areaId, now, lastStart: lastBookableStart(now) }, presentShift);
    },

    publish: ({ areaId, shifts }) =>
      inOpenArea(areaId, async () => {
        const items = [];
        for (const shift of shifts) {
          if (!(await queries.hasTimes(areaId, shift.start, shift.end))) items.push(await create({ ...shift, areaId }));
        }
        return { items, nextCursor: null };
      }),

    resize: (id, capacity) =>
      withShift(id, ({ booked }) => {
        if (capacity < booked) throw new Refusal('capacity_below_booked', { booked });
        return queries.update(id, { capacity });
      }),

    /** Calls off all of these shifts, or none if any of them is refused. */
    callOffMany: (ids) =>
      db.transaction(async () => {
        const items = [];
        for (const id of new Set(ids.toSorted())) items.push(await callOff(id));
        return { items, nextCursor: null };
      }),
  };
}

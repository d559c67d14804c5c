import { inPiastres } from '@sekka/core/rules/money.js';
import { checkInOpensAt, lastBookableStart } from '@sekka/core/rules/shifts.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { presentShift, withTimes } from './present.js';
import { shiftQueries } from './queries.js';

/** The shifts themselves. Times and pay never change once published: captains book on them. */
export function createSchedule({ db, clock, areas, captains }, bookings) {
  const queries = shiftQueries(db);
  const withShift = (id, work) => db.transaction(async () => presentShift(await work(found(await queries.lock(id)))));

  async function create({ start, end, ...terms }) {
    await areas.get(terms.areaId);
    if (end <= clock.now()) throw new Refusal('shift_over');
    return presentShift(await queries.insert({ ...inPiastres(terms), startsAt: start, endsAt: end }));
  }

  return {
    create,
    list: (query) => queries.starting(query, presentShift),

    async openTo(captainId, paging) {
      const { areaId } = await captains.get(captainId);
      const now = clock.now();
      return queries.notEnded({ ...paging, areaId, now, lastStart: lastBookableStart(now) }, presentShift);
    },

    publish: ({ areaId, shifts }) =>
      db.transaction(async () => {
        await db.lock(`shifts:${areaId}`);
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

    callOff: (id) =>
      withShift(id, async (shift) => {
        if (shift.booked && clock.now() >= checkInOpensAt(withTimes(shift))) throw new Refusal('shift_under_way');
        await bookings.callOff(id);
        return queries.update(id, { cancelledAt: clock.now() });
      }),
  };
}

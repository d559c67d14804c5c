import { bookingBlocker, cancelBlocker } from '@sekka/core/rules/shifts/shifts.js';
import { found } from '../../kernel/refusal.js';
import { calledOff } from './messages.js';
import { presentBooking, withTimes } from './present.js';
import { bookingQueries, shiftQueries } from './queries.js';
import { refusalNamingArea, refuseIf } from './refusals.js';

export function createBookings({ db, clock, events, hub, areas, captains, presence }, { checkIn, withProgress, tell }) {
  const shifts = shiftQueries(db);
  const queries = bookingQueries(db);

  const presentAll = async (rows) => (await withProgress(rows, clock.now())).map(presentBooking);
  const present = async (row) => (await presentAll([row]))[0];
  const presentPage = async (listed) => ({ ...listed, items: await presentAll(listed.items) });

  async function book(captain, shiftId) {
    presence.checkMayWork(captain);
    const shift = found(await shifts.lock(shiftId));
    if (shift.areaId !== captain.areaId) throw refusalNamingArea('shift_in_other_area', await areas.get(shift.areaId));
    const clash = await queries.overlapping(captain.id, shift);
    refuseIf(clash && (clash.shiftId === shiftId ? 'shift_already_booked' : 'shift_overlaps'));
    refuseIf(shift.cancelledAt ? 'shift_withdrawn' : bookingBlocker(withTimes(shift), clock.now()));
    await shifts.addBooked(shiftId, 1);
    const { startsAt, endsAt } = shift;
    const booking = await queries.insert({ captainId: captain.id, shiftId, startsAt, endsAt });
    await tell([booking]);
    return booking;
  }

  /** Cancels the matching bookings that are not checked in, and frees their spots. */
  async function release(where, textOf) {
    const released = await queries.cancel(where, clock.now());
    for (const { shiftId } of released) await shifts.addBooked(shiftId, -1);
    await tell(released, textOf);
    return released;
  }

  async function cancel(captain, id) {
    const booking = found(await queries.lock({ id, captainId: captain.id }));
    if (booking.status === 'cancelled') return booking;
    refuseIf(cancelBlocker(withTimes(booking), clock.now()));
    return (await release({ id }))[0];
  }

  const checkNotOnShift = async ({ captain }) =>
    refuseIf((await queries.anyCheckedIn(captain.id)) && 'shift_in_progress');

  events.on('captain.area_changing', checkNotOnShift);
  events.on('captain.erasure_checking', checkNotOnShift);
  events.on('captain.erasing', ({ captain }) => release({ captainId: captain.id }));
  events.on('captain.status_changed', async ({ captain }) => {
    if (captain.status !== 'approved') await release({ captainId: captain.id }, calledOff);
  });

  const asCaptain = (act) => async (captainId, id) => {
    const booking = await captains.withLock(captainId, (captain) => act(captain, id));
    hub.toStaff(['support', 'finance'], 'changed', { topic: 'shifts' });
    return present(booking);
  };

  return {
    book: asCaptain(book),
    cancel: asCaptain(cancel),
    checkIn: asCaptain(checkIn.byHand),
    release,
    get: async (captainId, id) => present(found(await queries.find({ id, captainId }))),
    ofCaptain: (captainId, query) => queries.ofCaptain(captainId, query).then(presentPage),

    async ofShift(shiftId, paging) {
      const { items, nextCursor } = await presentPage(await queries.ofShift(shiftId, paging));
      const ids = items.map(({ captainId }) => captainId);
      const named = await captains.byIds(ids, ['name']);
      return { nextCursor, items: items.map((item) => ({ ...item, captainName: named.get(item.captainId).name })) };
    },
  };
}

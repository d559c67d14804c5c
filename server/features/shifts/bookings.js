import { bookingBlocker, cancelBlocker, checkInBlocker, hasEnded } from '@sekka/core/rules/shifts.js';
import { max } from 'date-fns/max';
import { Refusal, found } from '../../kernel/refusal.js';
import { calledOff } from './messages.js';
import { presentBooking, withTimes } from './present.js';
import { bookingQueries, shiftQueries } from './queries.js';

function refuseIf(code) {
  if (code) throw new Refusal(code);
}

export function createBookings({ db, clock, events, areas, captains, orders, presence }, { withProgress, tell }) {
  const shifts = shiftQueries(db);
  const queries = bookingQueries(db);

  const presentAll = async (rows) => (await withProgress(rows, clock.now())).map(presentBooking);
  const present = async (row) => (await presentAll([row]))[0];
  const presentPage = async (listed) => ({ ...listed, items: await presentAll(listed.items) });

  async function refuseNamingArea(code, areaId) {
    const { nameAr, nameEn } = await areas.get(areaId);
    throw new Refusal(code, { areaAr: nameAr, areaEn: nameEn });
  }

  async function book(captain, shiftId) {
    presence.checkMayWork(captain);
    const shift = found(await shifts.lock(shiftId));
    if (shift.areaId !== captain.areaId) await refuseNamingArea('shift_in_other_area', shift.areaId);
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

  async function checkIn(captain, id) {
    const booking = found(await queries.lock({ id, captainId: captain.id }));
    if (booking.status === 'checked_in') return booking;
    refuseIf(checkInBlocker(withTimes(booking), clock.now()));
    refuseIf(booking.status !== 'booked' && 'booking_closed');
    refuseIf(captain.availability === 'offline' && 'check_in_needs_online');
    const [{ areaId }] = await shifts.many([booking.shiftId]);
    if (areaId !== captain.areaId) await refuseNamingArea('shift_in_other_area', areaId);
    const position = await presence.positions.latest(captain.id);
    refuseIf(!position && 'check_in_needs_position');
    if (!(await areas.holds(areaId, position))) await refuseNamingArea('check_in_outside_area', areaId);

    await captains.update(captain.id, {
      priorityUntil: max([booking.endsAt, captain.priorityUntil ?? 0]),
      checkedInTo: JSON.stringify([
        ...captain.checkedInTo.filter((other) => !hasEnded(other, clock.now())),
        { id, start: booking.startsAt, end: booking.endsAt },
      ]),
    });
    await tell([booking]);
    return queries.update(id, { status: 'checked_in', checkedInAt: clock.now() });
  }

  const checkNotOnShift = async ({ captain }) =>
    refuseIf((await queries.anyCheckedIn(captain.id)) && 'shift_in_progress');

  events.on('captain.area_changing', checkNotOnShift);
  events.on('captain.erasure_checking', checkNotOnShift);
  events.on('captain.erasing', ({ captain }) => release({ captainId: captain.id }));
  events.on('captain.status_changed', async ({ captain }) => {
    if (captain.status !== 'approved') await release({ captainId: captain.id }, calledOff);
  });
  events.on('order.status_changed', async ({ order }) => {
    const booking = order.status === 'accepted' && (await queries.holdCheckedInAt(order.captainId, order.acceptedAt));
    if (booking) await orders.setShiftBooking(order.id, booking.id);
  });

  const asCaptain = (act) => (captainId, id) =>
    captains.withLock(captainId, (captain) => act(captain, id)).then(present);

  return {
    book: asCaptain(book),
    cancel: asCaptain(cancel),
    checkIn: asCaptain(checkIn),
    callOff: (shiftId) => release({ shiftId }, calledOff),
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

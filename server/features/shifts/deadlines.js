import { bookingIdAt } from '@sekka/core/rules/shifts/shifts.js';
import { addMinutes } from 'date-fns/addMinutes';
import { reminder, settled } from './messages.js';
import { bookingQueries } from './queries.js';

const BATCH = 1000;

const ledgerRowsOf = ({ id, captainId, topUpPiastres, bonusPiastres }) =>
  Object.entries({ guaranteed_min: topUpPiastres, bonus: bonusPiastres }).map(([type, amountPiastres]) => ({
    captainId,
    type,
    amountPiastres,
    bookingId: id,
    sourceKey: `booking:${id}:${type}`,
  }));

export function createDeadlines(
  { db, clock, events, settings, captains, orders, wallet },
  { checkIn, withProgress, tell },
) {
  const queries = bookingQueries(db);

  /** Writes the statements of these bookings and pays them. A booking with a trip still open waits for that trip. */
  const settle = (bookings, now) =>
    db.transaction(async () => {
      const views = { trips: orders.tripsView(), captains: captains.view() };
      const ended = await withProgress(await queries.lockSettleable(bookings(), views, BATCH), now);
      const statements = ended
        .filter(({ hasOpenTrip }) => !hasOpenTrip)
        .map((booking) => ({ ...booking, status: booking.checkedInAt ? 'completed' : 'no_show' }));
      if (!statements.length) return 0;
      await queries.saveStatements(statements);
      await wallet.post(statements.flatMap(ledgerRowsOf));
      await tell(statements, settled);
      return statements.length;
    });

  const settleOne = (id, now = clock.now()) => settle(() => queries.overBy(now, id), now);

  // A shift that waited for its last trip is paid together with that trip.
  events.on('order.status_changed', async ({ order: { closedAt, shiftBookingId }, captain }) => {
    const isStillRunning = captain && bookingIdAt(captain, clock.now()) === shiftBookingId;
    if (closedAt && shiftBookingId && !isStillRunning) await settleOne(shiftBookingId);
  });

  return {
    settleOne,

    /**
     * Captains are checked in to their next shift first, because a settled one no longer shows who was present at its
     * end.
     */
    async settle(now) {
      if (!(await queries.anyEndingBy(addMinutes(now, 1)))) return 0;
      return (await checkIn.carryOn(now)) || settle(() => queries.endedBy(now), now);
    },

    remind: (now) =>
      db.transaction(async () => {
        const due = await queries.markReminded(addMinutes(now, settings.current().shiftReminderMinutes), BATCH);
        const notEnded = due.filter(({ endsAt }) => endsAt > now);
        await tell(notEnded, reminder);
        return due.length;
      }),
  };
}

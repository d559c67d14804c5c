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

export function createDeadlines({ db, clock, events, settings, orders, wallet }, { withProgress, tell }) {
  const queries = bookingQueries(db);
  const deadlines = {
    remind: (now) =>
      db.transaction(async () => {
        const due = await queries.markReminded(addMinutes(now, settings.current().shiftReminderMinutes), BATCH);
        const notEnded = due.filter(({ endsAt }) => endsAt > now);
        await tell(notEnded, reminder);
        return due.length;
      }),

    /** A booking with a trip still open waits for that trip. */
    settle: (now, where = {}) =>
      db.transaction(async () => {
        const ended = await withProgress(await queries.lockEnded(now, orders.openView(), BATCH).where(where), now);
        const statements = ended
          .filter(({ hasOpenTrip }) => !hasOpenTrip)
          .map((booking) => ({ ...booking, status: booking.checkedInAt ? 'completed' : 'no_show' }));
        if (!statements.length) return 0;
        await queries.saveStatements(statements);
        await wallet.post(statements.flatMap(ledgerRowsOf));
        await tell(statements, settled);
        return statements.length;
      }),
  };

  // A shift that waited for its last trip is paid together with that trip.
  events.on('order.status_changed', async ({ order: { closedAt, shiftBookingId } }) => {
    const booking = closedAt && shiftBookingId && (await queries.find({ id: shiftBookingId }));
    if (booking?.endsAt <= clock.now()) await deadlines.settle(clock.now(), { id: booking.id });
  });

  return deadlines;
}

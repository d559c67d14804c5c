import { createFormat } from '@sekka/core/format/index.js';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { checkInOpensAt } from '@sekka/core/rules/shifts/shifts.js';
import { calendarFromOffsets, MINUTE } from '@sekka/core/rules/time.js';
import { hashKey } from '@tanstack/query-core';
import { ignore } from '../../utils/ignore.js';

/** The request that Home makes too, so that one read serves both. */
export const LIVE_BOOKINGS = { query: { live: true, limit: LIMITS.pageRows } };

/** The phone's reminder comes this much later than the server's, so that an open app shows only the server's. */
const AFTER_SERVERS_MS = MINUTE;

/** Has the phone itself remind the captain of each booked shift, so that the reminder comes with the app closed. */
export function createShiftReminders({ adapters: { push }, api, clock, config, i18n, queries, realtime }) {
  const queryKey = ['listBookings', LIVE_BOOKINGS];

  function schedule() {
    const settings = config.store.getState().config;
    const bookings = queries.client.getQueryData(queryKey)?.items;
    if (!settings || !bookings) return;

    const format = createFormat({ language: i18n.language, calendar: calendarFromOffsets(settings.cairoOffsets) });
    const msUntilDue = ({ shift }) => Date.parse(shift.start) - settings.shiftReminderMinutes * MINUTE - clock.now();
    const reminderOf = (booking) => ({
      id: `reminder:${booking.id}`,
      title: i18n.t('closedApp:reminder.title', { time: format.time(booking.shift.start) }),
      body: i18n.t('closedApp:reminder.body', { time: format.time(checkInOpensAt(booking.shift)) }),
      link: { to: 'booking', id: booking.id },
      inMs: msUntilDue(booking) + AFTER_SERVERS_MS,
    });
    const ahead = bookings.filter((booking) => booking.status === 'booked' && msUntilDue(booking) > 0);
    push.schedule(ahead.map(reminderOf)).catch(ignore);
  }

  /** Reads the bookings even while no screen shows them. */
  const read = () => queries.client.prefetchQuery({ queryKey, queryFn: () => api.listBookings(LIVE_BOOKINGS) });
  const readAgain = () => queries.refresh(['listBookings']).then(read);

  queries.client.getQueryCache().subscribe(({ query, action }) => {
    if (action?.type === 'success' && query.queryHash === hashKey(queryKey)) schedule();
  });
  config.store.subscribe((now, before) => now.config !== before.config && schedule());
  i18n.on('languageChanged', schedule);
  realtime.on('shift', readAgain);
  api.onReply(({ name }) => ['bookShift', 'cancelBooking'].includes(name) && readAgain());

  return { close: ({ signedOut }) => signedOut && push.schedule([]) };
}

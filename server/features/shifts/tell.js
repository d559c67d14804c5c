import { withTimes } from './present.js';

/** A function that refreshes the phones of these bookings, with a notification if `textOf` is given. */
export const createTell =
  ({ hub, notifications }) =>
  async (bookings, textOf) => {
    for (const { id, captainId } of bookings) hub.toCaptain(captainId, 'shift', { bookingId: id });
    const noticeOf = (booking) => ({
      captainId: booking.captainId,
      kind: 'shift',
      text: textOf(withTimes(booking)),
      link: { to: 'booking', id: booking.id },
    });
    if (textOf) await notifications.send(bookings.map(noticeOf));
  };

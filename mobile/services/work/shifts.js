const BOOKINGS = ['listBookings', 'getBooking'];

export function createShifts({ queries }) {
  queries.refreshOn('shift', ['listShifts', ...BOOKINGS]);
  queries.refreshOn('schedule', ['listShifts']);
  // A trip's pay moves the progress toward the guarantee.
  queries.refreshOn('wallet', BOOKINGS);
  return {};
}

const BOOKINGS = ['listBookings', 'getBooking'];

export function createShifts({ queries, realtime }) {
  const isOnShift = () =>
    queries.client
      .getQueriesData({ queryKey: ['listBookings'] })
      .some(([, data]) => data?.items?.some(({ status }) => status === 'checked_in'));

  queries.refreshOn('shift', ['listShifts', ...BOOKINGS]);
  queries.refreshOn('schedule', ['listShifts']);
  // A trip's pay and a passed offer both move a running shift's figures.
  for (const frame of ['wallet', 'status', 'offer_expired'])
    realtime.on(frame, () => isOnShift() && queries.refresh(BOOKINGS));
  realtime.on('area_closed', () => queries.refresh(['getArea', 'listAreas', 'listShifts']));
  return {};
}

import { createAreaClosing } from './areaClosing.js';
import { WATCH_SECONDS, createAttendance } from './attendance.js';
import { createBookings } from './bookings.js';
import { createCheckIn } from './checkIn.js';
import { createDeadlines } from './deadlines.js';
import { createProgress } from './progress.js';
import { bookingsView } from './queries.js';
import { createSchedule } from './schedule.js';
import { createTell } from './tell.js';

export const needs = [
  ...['db', 'clock', 'bus', 'events', 'eachApart', 'hub'],
  ...['areas', 'captains', 'dispatch', 'notifications', 'orders', 'presence', 'settings', 'uptime', 'wallet'],
];

export function create(services) {
  const tell = createTell(services);
  const attendance = createAttendance(services, tell);
  const checkIn = createCheckIn(services, { attendance, tell });
  const shared = { checkIn, tell, withProgress: createProgress(services, attendance) };
  const bookings = createBookings(services, shared);
  const schedule = createSchedule(services, bookings);
  const deadlines = createDeadlines(services, shared);
  const areaClosing = createAreaClosing(services, { attendance, bookings, deadlines });

  const announced = (change) => async (call) => {
    const result = await change(call);
    const areaIds = new Set((result.items ?? [result]).map(({ areaId }) => areaId));
    for (const areaId of areaIds) services.hub.toAllCaptains('schedule', { areaId });
    return result;
  };

  return {
    service: { publish: schedule.publish, bookingOf: bookings.get, bookingsView: () => bookingsView(services.db) },
    routes: {
      listShifts: ({ caller, query }) => schedule.openTo(caller.id, query),
      listBookings: ({ caller, query }) => bookings.ofCaptain(caller.id, query),
      getBooking: ({ caller, params }) => bookings.get(caller.id, params.id),
      bookShift: ({ caller, body }) => bookings.book(caller.id, body.shiftId),
      cancelBooking: ({ caller, params }) => bookings.cancel(caller.id, params.id),
      checkIn: ({ caller, params }) => bookings.checkIn(caller.id, params.id),
      opsListShifts: ({ query }) => schedule.list(query),
      opsListShiftBookings: ({ params, query }) => bookings.ofShift(params.id, query),
      opsCreateShift: announced(({ body }) => schedule.create(body)),
      opsPublishShifts: announced(({ body }) => schedule.publish(body)),
      opsResizeShift: announced(({ params, body }) => schedule.resize(params.id, body.capacity)),
      opsCancelShift: announced(({ params }) => schedule.callOff(params.id)),
      opsCancelShifts: announced(({ body }) => schedule.callOffMany(body.ids)),
      opsGetClosingImpact: ({ query }) => areaClosing.impactOf(query.areaId),
    },
    due: [
      { name: 'watch-attendance', everySeconds: WATCH_SECONDS, run: attendance.watch },
      { name: 'settle-shifts', everySeconds: 5, run: deadlines.settle },
      { name: 'remind-of-shifts', everySeconds: 20, run: deadlines.remind },
    ],
  };
}

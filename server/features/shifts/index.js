import { createBookings } from './bookings.js';
import { createDeadlines } from './deadlines.js';
import { createProgress } from './progress.js';
import { createSchedule } from './schedule.js';
import { createTell } from './tell.js';

export const needs = [
  'db',
  'clock',
  'events',
  'hub',
  'areas',
  'captains',
  'notifications',
  'orders',
  'presence',
  'settings',
  'wallet',
];

export function create(services) {
  const shared = { withProgress: createProgress(services), tell: createTell(services) };
  const bookings = createBookings(services, shared);
  const schedule = createSchedule(services, bookings);
  const deadlines = createDeadlines(services, shared);

  const announced = (change) => async (call) => {
    const result = await change(call);
    services.hub.toAllCaptains('schedule', { areaId: result.areaId ?? call.body.areaId });
    return result;
  };

  return {
    service: { publish: schedule.publish, bookingOf: bookings.get },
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
    },
    due: [
      { name: 'settle-shifts', everySeconds: 5, run: deadlines.settle },
      { name: 'remind-of-shifts', everySeconds: 20, run: deadlines.remind },
    ],
  };
}

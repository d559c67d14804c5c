import * as z from 'zod';
import { LIMITS } from '../../rules/limits.js';
import { DAY } from '../../rules/time.js';
import { byId, dateInput, egpInput, id, instantInput, pageOf, pageQuery } from '../fields.js';
import { Booking, Shift } from '../shifts.js';

export const ShiftTerms = z.object({
  guaranteedMinEgp: egpInput,
  perTripBonusEgp: egpInput,
  capacity: z.int().min(1).max(100_000),
  minAttendancePct: z.int().min(0).max(100).nullish(),
  maxPassedOffers: z.int().min(0).max(1000).nullish(),
});

const timed = (fields) =>
  ShiftTerms.extend({ ...fields, start: instantInput, end: instantInput }).refine(
    ({ start, end }) => end > start && end - start <= DAY,
    { path: ['end'], message: 'invalid_shift_times' },
  );

const read = { method: 'get', auth: 'staff', roles: ['support', 'finance'] };
const write = { method: 'post', auth: 'staff', roles: ['support'], response: Shift };

export const routes = {
  opsListShifts: {
    ...read,
    path: '/ops/shifts',
    summary: "An area's shifts that start from `from` and before `to`",
    query: pageQuery.extend({ areaId: id, from: instantInput, to: instantInput }),
    response: pageOf(Shift),
  },
  opsListShiftBookings: {
    ...read,
    path: '/ops/shifts/:id/bookings',
    summary: "A shift's bookings, with attendance and pay",
    params: byId,
    query: pageQuery,
    response: pageOf(Booking.extend({ captainName: z.string().nullable() })),
  },
  opsCreateShift: {
    ...write,
    path: '/ops/shifts',
    summary: 'Publish a shift',
    status: 201,
    body: timed({ areaId: id }),
  },
  opsPublishShifts: {
    ...write,
    path: '/ops/shifts/week',
    summary: 'Publish several shifts, leaving out any whose times the area already has. Gives the new ones',
    status: 201,
    body: z.object({ areaId: id, shifts: z.array(timed()).min(1).max(LIMITS.pageRows) }),
    response: pageOf(Shift),
  },
  opsResizeShift: {
    ...write,
    method: 'patch',
    path: '/ops/shifts/:id',
    summary: "Change a shift's number of spots",
    params: byId,
    body: ShiftTerms.pick({ capacity: true }),
  },
  opsCancelShift: {
    ...write,
    path: '/ops/shifts/:id/cancel',
    summary: 'Call a shift off before its check-in opens, and tell its captains',
    params: byId,
  },
  opsCancelShifts: {
    ...write,
    path: '/ops/shifts/cancel',
    summary: 'Call several shifts off: all of them, or none if one is under way',
    body: z.object({ ids: z.array(id).min(1, 'required').max(LIMITS.pageRows) }),
    response: pageOf(Shift),
  },
  opsGetDemandGrid: {
    ...read,
    path: '/ops/demand',
    summary: 'The mean orders and captains online in each Cairo hour of each weekday from Sunday, both dates included',
    query: z.object({ from: dateInput, to: dateInput, areaId: id.optional() }),
    response: z.object({
      /** An hour is null if it has not come round in the range since the first order. */
      weekdays: z.array(z.array(z.object({ orders: z.number(), captains: z.number() }).nullable())),
      ordersPerCaptainHour: z.number(),
    }),
  },
  opsGetClosingImpact: {
    ...read,
    path: '/ops/shifts/coming',
    summary: 'What closing an area would call off: its shifts, their bookings, and the captains on a shift now',
    query: z.object({ areaId: id }),
    response: z.object({ shifts: z.int(), bookings: z.int(), onShift: z.int() }),
  },
};

export const errors = {
  shift_in_closed_area: {
    status: 409,
    en: 'That area is closed, so nobody could work a shift in it. Open it first.',
    ar: 'المنطقة دي مقفولة، فمحدش هيقدر يشتغل شيفت فيها. افتحها الأول.',
  },
  invalid_shift_times: {
    status: 400,
    en: 'A shift ends after it starts, and lasts 24 hours at most.',
    ar: 'الشيفت لازم يخلص بعد ما يبدأ، ومدته 24 ساعة بالكتير.',
  },
  capacity_below_booked: {
    status: 409,
    en: 'There cannot be fewer spots than bookings ({{booked}}).',
    ar: 'عدد الأماكن مينفعش يقل عن الحجوزات ({{booked}}).',
  },
  shift_under_way: {
    status: 409,
    en: 'Check-in has opened for a shift that captains booked, so it can no longer be called off.',
    ar: 'تسجيل الحضور فتح وفيه كباتن حاجزين، فمينفعش الشيفت يتلغي.',
  },
};

import * as z from 'zod';
import { ABSENCES, GUARANTEE_LOSSES } from '../rules/shifts/guarantee.js';
import { byId, egp, id, instant, pageOf, pageQuery } from './fields.js';

export const Shift = z.object({
  id,
  areaId: id,
  start: instant,
  end: instant,
  guaranteedMinEgp: egp,
  perTripBonusEgp: egp,
  capacity: z.int(),
  booked: z.int(),
  minAttendancePct: z.int().nullable(),
  maxPassedOffers: z.int().nullable(),
});

export const Booking = z.object({
  id,
  shiftId: id,
  captainId: id,
  status: z.enum(['booked', 'cancelled', 'checked_in', 'completed', 'no_show']),
  checkedInAt: instant.nullable(),
  /** When the area closed under the shift. The rest of it counts as attended. */
  cutShortAt: instant.nullable(),
  /** Why a checked-in captain's time is not counting as attendance now. */
  absence: z.enum(ABSENCES).nullable(),
  /**
   * The fields below are running figures while the captain is checked in, and final ones once the shift is completed.
   */
  tripsCount: z.int(),
  earnedEgp: egp,
  attendancePct: z.int(),
  minutesAway: z.int(),
  passedOffers: z.int(),
  /** Why the guarantee is not paid. While the shift runs, it supposes that the captain stays to the end. */
  guaranteeLoss: z.enum(GUARANTEE_LOSSES).nullable(),
  topUpEgp: egp,
  bonusEgp: egp,
  shift: Shift,
});

const ownBooking = { auth: 'captain', params: byId, response: Booking };

export const routes = {
  listShifts: {
    method: 'get',
    path: '/shifts',
    auth: 'captain',
    summary: "The shifts of the captain's area that start within 7 days and have not ended, soonest first",
    query: pageQuery,
    response: pageOf(Shift),
  },
  listBookings: {
    method: 'get',
    path: '/bookings',
    auth: 'captain',
    summary: "The captain's bookings, latest first. `live=true` gives the unsettled ones, soonest first",
    query: pageQuery.extend({ live: z.stringbool().optional() }),
    response: pageOf(Booking),
  },
  bookShift: {
    method: 'post',
    path: '/bookings',
    auth: 'captain',
    summary: 'Book a shift',
    status: 201,
    body: z.object({ shiftId: id }),
    response: Booking,
  },
  getBooking: { ...ownBooking, method: 'get', path: '/bookings/:id', summary: 'One booking' },
  cancelBooking: { ...ownBooking, method: 'post', path: '/bookings/:id/cancel', summary: 'Cancel, up to 12 h before' },
  checkIn: {
    ...ownBooking,
    method: 'post',
    path: '/bookings/:id/check-in',
    summary: 'Check in from the last position sent',
  },
};

export const framesToApp = {
  shift: z.object({ bookingId: id }),
  /** Operations changed an area's shifts. */
  schedule: z.object({ areaId: id }),
  area_closed: z.object({ areaId: id }),
};

const conflict = (en, ar) => ({ status: 409, en, ar });

export const errors = {
  shift_over: conflict('That shift has ended.', 'الشيفت ده خلص.'),
  shift_withdrawn: conflict('That shift has been called off.', 'الشيفت ده اتلغى.'),
  shift_too_far: conflict('Booking opens 7 days before a shift.', 'الحجز بيفتح قبل الشيفت بـ 7 أيام.'),
  shift_full: conflict('Every spot in that shift is taken.', 'كل الأماكن في الشيفت ده اتحجزت.'),
  shift_already_booked: conflict('You have already booked that shift.', 'انت حاجز الشيفت ده بالفعل.'),
  shift_overlaps: conflict('You have another shift booked at that time.', 'انت حاجز شيفت تاني في نفس الوقت.'),
  shift_in_other_area: conflict(
    'That shift is in {{areaEn}}. Change your area to it first.',
    'الشيفت ده في {{areaAr}}. غيّر منطقتك ليها الأول.',
  ),
  booking_closed: conflict('That booking is no longer open.', 'الحجز ده اتقفل.'),
  cancel_too_late: conflict(
    'A shift can be cancelled only until 12 hours before it starts.',
    'الإلغاء متاح لحد 12 ساعة قبل بداية الشيفت بس.',
  ),
  check_in_too_early: conflict(
    'Check-in opens 15 minutes before the shift.',
    'تسجيل الحضور بيفتح قبل الشيفت بربع ساعة.',
  ),
  check_in_needs_online: conflict('Go online first, then check in.', 'ابدأ الشغل الأول، وبعدها سجّل حضورك.'),
  check_in_needs_position: conflict(
    'We have no location from you in the last 2 minutes. Check that Location is on, and try again.',
    'موقعك موصلناش في آخر دقيقتين. اتأكد إن الموقع مفتوح وجرّب تاني.',
  ),
  check_in_mocked: conflict(
    'Your phone is giving a mock location. Switch off the app that changes it, then check in.',
    'موبايلك بيبعت موقع وهمي. اقفل البرنامج اللي بيغيّر الموقع، وبعدها سجّل حضورك.',
  ),
  check_in_outside_area: conflict(
    'You are outside {{areaEn}}. Check in once you get there.',
    'انت برّه {{areaAr}}. سجّل حضورك أول ما توصلها.',
  ),
  shift_in_progress: conflict(
    'That has to wait until the checked-in shift is over.',
    'ده لازم يستنى لحد ما الشيفت الشغّال يخلص.',
  ),
};

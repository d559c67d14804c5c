import { MINUTE, msOf } from '../time.js';
import { rideMinutes } from '../places/travel.js';

/** Who earns a shift's guarantee, and what the shift pays. */

export const ABSENCES = ['offline', 'mocked', 'outside'];
export const GUARANTEE_LOSSES = ['low_attendance', 'passed_offers', 'no_trip_low_attendance', 'no_trip_passed_offers'];

/** What the console's form starts from when staff choose to set conditions. */
export const USUAL_CONDITIONS = { minAttendancePct: 80, maxPassedOffers: 3 };

/** The conditions for a captain who made no trip in the shift. Where the shift states its own, those apply instead. */
const WITHOUT_A_TRIP = { minAttendancePct: 25, maxPassedOffers: 2 };

/** Streets are longer than the straight line, and a drop-off's pin is often wrong. */
const RIDE_BACK = { detour: 1.5, spareMinutes: 10 };

const lengthOf = (shift) => msOf(shift.end) - msOf(shift.start);

export const hasConditions = (shift) => shift.minAttendancePct > 0 || shift.maxPassedOffers != null;

/** Until when a captain counts as riding back from a trip that ended this far outside the area. */
export const ridingBackUntil = ({ closedAt, km, vehicleType }, settings) =>
  new Date(
    msOf(closedAt) + (rideMinutes(km * RIDE_BACK.detour, vehicleType, settings) + RIDE_BACK.spareMinutes) * MINUTE,
  );

/** Rounded down, so that the figure shown reaches a minimum only when the time does. */
export const attendanceOf = (shift, presentMs) =>
  Math.max(0, Math.min(100, Math.floor((100 * presentMs) / lengthOf(shift))));

/** The attendance that staying to the end would give, after this much absence. */
export const bestAttendance = (shift, absentMs) => attendanceOf(shift, lengthOf(shift) - absentMs);

/** The whole minutes of a shift that a captain can miss and still meet its least attendance. */
export const minutesAwayAllowed = (shift) =>
  Math.floor((lengthOf(shift) * (100 - shift.minAttendancePct)) / 100 / MINUTE);

/** Why these figures earn no guarantee, or null if they do. */
function guaranteeLoss({ minAttendancePct, maxPassedOffers }, { tripsCount, attendancePct, passedOffers }) {
  if (minAttendancePct && attendancePct < minAttendancePct) return 'low_attendance';
  if (maxPassedOffers != null && passedOffers > maxPassedOffers) return 'passed_offers';
  if (tripsCount > 0) return null;
  if (!minAttendancePct && attendancePct < WITHOUT_A_TRIP.minAttendancePct) return 'no_trip_low_attendance';
  return maxPassedOffers == null && passedOffers > WITHOUT_A_TRIP.maxPassedOffers ? 'no_trip_passed_offers' : null;
}

/** Whether one finished trip would bring the guarantee back. */
export const isMendedByATrip = (loss) => Boolean(loss?.startsWith('no_trip'));

/** Why a captain who checks in only now would not earn the guarantee, or null if they still could. */
export const lossIfJoiningAt = (shift, now) =>
  guaranteeLoss(shift, {
    tripsCount: 0,
    passedOffers: 0,
    attendancePct: attendanceOf(shift, msOf(shift.end) - msOf(now)),
  });

/**
 * Why passing one more offer would cost a running booking its guarantee. Null if it would not, or it is already lost.
 */
export function lossIfPassing(booking) {
  const { shift, tripsCount, passedOffers, guaranteeLoss: present } = booking;
  const next = guaranteeLoss(shift, { tripsCount, attendancePct: 100, passedOffers: passedOffers + 1 });
  return !present || (isMendedByATrip(present) && !isMendedByATrip(next)) ? next : null;
}

/** What a shift adds to the trips' own pay. The guarantee looks at earnings before commission. */
export function shiftPay(shift, figures) {
  const loss = guaranteeLoss(shift, figures);
  return {
    guaranteeLoss: loss,
    topUpPiastres: loss ? 0 : Math.max(0, shift.guaranteedMinPiastres - figures.earnedPiastres),
    bonusPiastres: shift.perTripBonusPiastres * figures.tripsCount,
  };
}

import { kmBetween } from './geo.js';
import { HOUR, MINUTE } from '../time.js';

/**
 * What is believed of the fixes that a phone reports. A fix is `{ lat, lng, accuracy, mocked, takenAt }`, with the
 * accuracy in metres and the time in milliseconds.
 */

const WORST_ACCURACY_METERS = 1000;
const JUMP = { km: 5, kmh: 200, confirmedWithinKm: 1 };
const TOP_KMH = { bicycle: 45, motorbike: 120, car: 140 };
/** Two honest fixes of one spot can be this far apart. */
const DRIFT_KM = 0.3;

export const CHECK_IN_FIX_MAX_AGE_MS = 2 * MINUTE;

/** A receiver that has no fix yet reports 0,0, and a cell tower's guess can be many kilometres wide. */
export const isVague = ({ lat, lng, accuracy }) =>
  accuracy > WORST_ACCURACY_METERS || (Math.abs(lat) < 0.001 && Math.abs(lng) < 0.001);

/**
 * Judges a fix against the last one that was believed, and against the jump that was doubted since, if there are any.
 * Gives 'believed', or why the fix is ignored: 'vague', 'superseded' or 'jump'. A mocked fix can be believed, in the
 * sense that it is stored as mocked, but it earns no offer and no check-in.
 */
export function judgeFix(fix, believed, doubted) {
  if (isVague(fix)) return 'vague';
  if (!believed) return 'believed';
  if (fix.takenAt < believed.takenAt) return 'superseded';
  const km = kmBetween(believed, fix);
  if (km <= JUMP.km || km <= (JUMP.kmh * (fix.takenAt - believed.takenAt)) / HOUR) return 'believed';
  return doubted && kmBetween(doubted, fix) <= JUMP.confirmedWithinKm ? 'believed' : 'jump';
}

/** Whether a straight line of `km` in `ms` is more than the vehicle can do, after allowing for drift. */
export const isTooFast = (km, ms, vehicleType) => km - DRIFT_KM > (TOP_KMH[vehicleType] * ms) / HOUR;

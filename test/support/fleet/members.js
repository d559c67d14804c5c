import { DAY } from '@sekka/core/rules/time.js';
import { systemClock } from '@sekka/server/adapters/systemClock.js';
import { createSecrets } from '@sekka/server/kernel/secrets.js';
import { DEV_SECRET } from '../../../dev/backend/logins.js';

// Long enough for any move of a test's clock.
const TOKEN_MS = 3650 * DAY;
// About 50 m, which is ten seconds of riding.
const STRIDE_DEGREES = 0.0005;

export const fleetSecrets = createSecrets({ secret: DEV_SECRET, clock: systemClock });

/** The members, each with an access `token`. */
export const signIn = (members) =>
  Promise.all(
    members.map(async (member) => ({
      ...member,
      token: await fleetSecrets.signToken({ ...member, kind: 'captain' }, TOKEN_MS),
    })),
  );

/** Moves a member one stride, and gives the fix as the app sends it. */
export function nextPosition(member) {
  const bearing = Math.random() * 2 * Math.PI;
  member.lat = Math.round((member.lat + Math.cos(bearing) * STRIDE_DEGREES) * 1e5) / 1e5;
  member.lng = Math.round((member.lng + Math.sin(bearing) * STRIDE_DEGREES) * 1e5) / 1e5;
  return { lat: member.lat, lng: member.lng, accuracy: 12, ageMs: 40 };
}

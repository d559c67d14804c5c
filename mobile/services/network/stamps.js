/**
 * Frames and replies can arrive out of order, so each is stamped with the server's time `at`, and with `askedAt` and
 * `heardAt` on the phone's monotonic timer. A frame is not asked for, so it has no real `askedAt`.
 */
export const stampOf = (at, askedAt = -Infinity) => ({ at, askedAt, heardAt: performance.now() });

/** A reply is newer if its server time is not earlier, or if it was requested after the known value arrived. */
export const isNewer = (stamp, known) => !known || stamp.at >= known.at || stamp.askedAt > known.heardAt;

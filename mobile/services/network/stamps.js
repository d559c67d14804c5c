/**
 * Frames and replies cross on the network, so each is stamped: with the server's time `at` and, on the phone's monotonic
 * timer, with when it was `askedAt` and `heardAt`. Nobody asks for a frame.
 */
export const stampOf = (at, askedAt = -Infinity) => ({ at, askedAt, heardAt: performance.now() });

/** What was asked for after the known value arrived is newer, whatever the server's clock did. */
export const isNewer = (stamp, known) => !known || stamp.at >= known.at || stamp.askedAt > known.heardAt;

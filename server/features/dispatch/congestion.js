import { SECOND } from '@sekka/core/rules/time.js';

const MOST_QUEUED_QUERIES = 100;
/** This many late answers in a row point to an overloaded server. Fewer may be phones with a poor signal. */
const LATE_IN_A_ROW = 5;
const QUIET_MS = 2 * SECOND;

/**
 * Knows when answers are waiting in a queue: for this process's database connections, or in front of it, such as in a
 * proxy, which shows as one late answer after another. Offers made then would expire before their answers got through,
 * and each expiry would bring another offer, so none are made until the queue has emptied.
 */
export function createCongestion({ db, clock }) {
  let lateInARow = 0;
  let lastLateAt = 0;

  return {
    answeredInTime() {
      lateInARow = 0;
    },
    answeredLate() {
      lateInARow += 1;
      lastLateAt = clock.now();
    },
    isBehind: () =>
      db.queueLength() > MOST_QUEUED_QUERIES || (lateInARow >= LATE_IN_A_ROW && clock.now() - lastLateAt < QUIET_MS),
  };
}

import { SECOND, shiftDate } from '@sekka/core/rules/time.js';
import { createTurns } from '@sekka/core/runtime/turns.js';
import { cairo } from '@sekka/server/kernel/cairo.js';
import { Refusal } from '@sekka/server/kernel/refusal.js';

// A time that was "now" when the caller read it is a little behind by the time it arrives.
const LATENESS_MS = 5 * SECOND;
// No order or booking lies further ahead than a week, so later days hold nothing to count.
const DAYS_WITH_WORK = 8;
const TIME_FOR_WORK_MS = 10 * SECOND;

/** The handler of `POST /dev/clock`. */
export function createMoveClock({ db, clock, idempotency, presence, sharedClock, wallet }, runDueWork) {
  const inTurn = createTurns();

  function aim({ body: { now, advanceSeconds } }) {
    const ms = now ? now - clock.now() : advanceSeconds * SECOND;
    if (ms < -LATENESS_MS) throw new Refusal('invalid_request', { detail: 'The clock only moves forward.' });
    return { target: clock.now().getTime() + ms };
  }

  /**
   * The times at which a move stops to do the due work, so that it ends as that much real time would. Idle time counts
   * from the end of a break, the weekly transfer takes the balance of its hour, and reports count by date.
   */
  async function stopsBefore(target) {
    const now = clock.now();
    const breakEnds = await db('breaks').where({ endedAt: null }).pluck('ends_at');
    const dayEnds = Array.from(
      { length: DAYS_WITH_WORK },
      (_, days) => cairo.instantAt(shiftDate(cairo.dateOf(now), days + 1)) - TIME_FOR_WORK_MS,
    );
    return [...breakEnds, wallet.nextPayout(now), ...dayEnds].filter((time) => time < target).sort((a, b) => a - b);
  }

  /** As if every phone had gone on sending its position, so that the jump sets nobody offline. */
  async function repeatPositions() {
    const { positions } = presence;
    for (const last of await positions.view().whereNotNull('lat')) positions.record(last.captainId, last);
    await positions.flush();
  }

  /** A repeat with the same Idempotency-Key has the same target, and so moves the clock no further. */
  async function moveClock(call) {
    const { target } = call.idempotencyKey ? (await idempotency.once('devMoveClock', call, aim)).result : aim(call);
    for (const time of [...(call.body.nonStop ? [] : await stopsBefore(target)), target]) {
      await runDueWork(async () => {
        await sharedClock.advance(Math.max(0, Math.round(time - clock.now())));
        if (call.body.keepPositions) await repeatPositions();
      });
    }
    return { now: clock.now() };
  }

  return (call) => inTurn('clock', () => moveClock(call));
}

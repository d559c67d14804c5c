import { createEmitter } from '@sekka/core/client/emitter.js';
import { SECOND } from '@sekka/core/rules/time.js';

/** The server's time, carried forward on the phone's monotonic timer, so that its wall clock and zone do not matter. */
export function createClock({ lifecycle, storage }) {
  const savedOffset = storage.cache('clockOffset', 1);
  const jumped = createEmitter();
  const anchorAt = (time) => ({ time, tick: performance.now(), wall: Date.now() });
  let anchor = anchorAt(Date.now());
  let offset = 0;

  const now = () => Math.round(anchor.time + performance.now() - anchor.tick);

  function moveTo(time) {
    const distance = Math.abs(time - now());
    anchor = anchorAt(time);
    if (Math.abs(time - anchor.wall - offset) > SECOND) {
      offset = time - anchor.wall;
      savedOffset.write(offset);
    }
    if (distance > SECOND / 2) jumped.emit();
  }

  // The monotonic timer stands still while the phone sleeps. Until the server is heard again, only the wall clock
  // can say how long that was.
  lifecycle.onHide(() => moveTo(now()));
  lifecycle.onResume(() => moveTo(Math.max(now(), anchor.time + Date.now() - anchor.wall)));

  return {
    /** Milliseconds since the epoch. */
    now,
    onJump: jumped.on,
    /** The server's time at a moment that a library stamped with the phone's own clock. */
    fromPhoneTime: (time) => time + now() - Date.now(),

    /** The server said `serverTime` at most `ageMs` ago. An estimate that agrees with that is left alone. */
    sync(serverTime, ageMs = Infinity) {
      moveTo(Math.min(Math.max(now(), serverTime), serverTime + ageMs));
    },

    async load() {
      offset = (await savedOffset.read()) ?? 0;
      anchor = anchorAt(Date.now() + offset);
    },
  };
}

/** A clock that can be moved forward, and runs on from there. */
export function createMovableClock(startAt) {
  const startOffsetMs = startAt ? new Date(startAt) - Date.now() : 0;
  let aheadMs = 0;
  return {
    now: () => new Date(Date.now() + startOffsetMs + aheadMs),
    runAhead(ms) {
      aheadMs = Math.max(aheadMs, ms);
    },
  };
}

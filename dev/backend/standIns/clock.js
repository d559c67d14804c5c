/** A clock that is set once, can then be moved forward, and runs on from there. */
export function createMovableClock() {
  let aheadMs = null;
  return {
    now: () => new Date(Date.now() + (aheadMs ?? 0)),
    runAhead(ms) {
      aheadMs = Math.max(aheadMs ?? ms, ms);
    },
  };
}

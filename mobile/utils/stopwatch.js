/**
 * Gives a function that says how many milliseconds have passed. The monotonic timer stands still while a phone sleeps,
 * and the wall clock can be set back, so whichever has moved further counts.
 */
export function startStopwatch() {
  const [tick, wall] = [performance.now(), Date.now()];
  return () => Math.max(performance.now() - tick, Date.now() - wall);
}

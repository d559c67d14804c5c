/**
 * Calls `act(turn)` `perSecond` times a second, evenly spread, without waiting for it. Gives a function that stops it
 * and tells how many turns there were.
 */
export function atRate(perSecond, act) {
  const startedAt = performance.now();
  let turns = 0;
  const catchUp = () => {
    const due = ((performance.now() - startedAt) * perSecond) / 1000;
    while (turns < due) act(turns++);
  };
  const timer = setInterval(catchUp, Math.max(1, 250 / perSecond));

  return () => {
    clearInterval(timer);
    return turns;
  };
}

/**
 * Runs `work(key)` at most once at a time for each key. Calls that come in meanwhile share one further run, so every
 * call is followed by a run that started after it.
 */
export function coalesce(work) {
  const lanes = new Map();

  function run(key) {
    const lane = { next: null };
    lanes.set(key, lane);
    lane.running = work(key).finally(() => {
      if (!lane.next) lanes.delete(key);
    });
    return lane.running;
  }

  return (key) => {
    const lane = lanes.get(key);
    if (!lane) return run(key);
    const again = () => run(key);
    return (lane.next ??= lane.running.then(again, again));
  };
}

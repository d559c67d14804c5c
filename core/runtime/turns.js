import pLimit from 'p-limit';

/** Gives `inTurn(key, work)`, which starts `work` once all the work given earlier under that key has ended. */
export function createTurns() {
  const lanes = new Map();

  return async function inTurn(key, work) {
    if (!lanes.has(key)) lanes.set(key, { limit: pLimit(1), users: 0 });
    const lane = lanes.get(key);
    lane.users += 1;
    try {
      return await lane.limit(work);
    } finally {
      if (--lane.users === 0) lanes.delete(key);
    }
  };
}

/** Gives `inTurn(key, work)`, which starts `work` once all the work given earlier under that key has ended. */
export function createTurns() {
  const lastOf = new Map();

  return async function inTurn(key, work) {
    const turn = Promise.resolve(lastOf.get(key)).then(work, work);
    lastOf.set(key, turn);
    try {
      return await turn;
    } finally {
      if (lastOf.get(key) === turn) lastOf.delete(key);
    }
  };
}

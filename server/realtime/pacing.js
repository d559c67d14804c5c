const BEAT_MS = 50;
const EACH_BEAT = 5;
/** An offer whose frame was lost must still be found before it expires. */
const LONGEST_MS = 20_000;

/**
 * Gives a function that takes sockets and calls `tell(socket)` for each of them, 100 a second, or faster where that would
 * take too long. A socket that is still waiting from an earlier call keeps its place, and is told once.
 */
export function paced(tell) {
  const waiting = new Set();
  let eachBeat = EACH_BEAT;
  let timer = null;

  function beat() {
    let told = 0;
    for (const socket of waiting) {
      waiting.delete(socket);
      tell(socket);
      if (++told >= eachBeat) break;
    }
    timer = waiting.size ? setTimeout(beat, BEAT_MS).unref() : null;
  }

  return (sockets) => {
    for (const socket of sockets) waiting.add(socket);
    eachBeat = Math.max(EACH_BEAT, (waiting.size * BEAT_MS) / LONGEST_MS);
    if (!timer) beat();
  };
}

const POSITION_START = '{"type":"location"';
const BATCH_MS = 50;

/**
 * Holds position frames for a moment, because reading many in a row costs far less than reading each as it comes.
 * Any other frame releases them first, so each socket's frames keep their order.
 */
export function batchPositions(onFrame) {
  let waiting = [];

  function release() {
    if (!waiting.length) return;
    const frames = waiting;
    waiting = [];
    for (const { socket, text } of frames) onFrame(socket, text);
  }

  return {
    release,
    take(socket, text) {
      if (!text.startsWith(POSITION_START)) {
        release();
        onFrame(socket, text);
      } else if (waiting.push({ socket, text }) === 1) setTimeout(release, BATCH_MS).unref();
    },
  };
}

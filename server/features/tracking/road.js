/** The drawing of the way from the store to the door. It is no map, so it says nothing of where the door is. */

const [WIDTH, MARGIN, MIDDLE, BEND, PIECES] = [300, 24, 40, 15, 36];

/** `share` is how much of the way is behind the captain, from 0 to 1. The road starts where the language does. */
export function roadOf(share, isRtl) {
  function pointAt(part) {
    const x = MARGIN + (WIDTH - 2 * MARGIN) * (isRtl ? 1 - part : part);
    return `${x.toFixed(1)},${(MIDDLE + BEND * Math.sin(2 * Math.PI * part)).toFixed(1)}`;
  }
  const lineTo = (end) => Array.from({ length: PIECES + 1 }, (_, piece) => pointAt((end * piece) / PIECES)).join(' ');
  return { whole: lineTo(1), behind: lineTo(share), store: pointAt(0), rider: pointAt(share), door: pointAt(1) };
}

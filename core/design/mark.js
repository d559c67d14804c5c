/** The mark on a square grid: a road that bends into an S, with its lane line, and the door that it leads to. */
export const mark = {
  grid: 96,
  corner: 28,
  road: { d: 'M27 70H56a11 11 0 0 0 0-22H40a11 11 0 0 1 0-22H50', width: 15 },
  lane: { width: 2.2, dashes: '4.4 5.6' },
  door: { cx: 69, cy: 26, r: 7.5 },
};

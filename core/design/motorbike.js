/** Ionicons has no motorbike, so this one is drawn on its 512 grid: a filled `body`, and `lines` that are stroked. */
export const MOTORBIKE = {
  viewBox: '0 0 512 512',
  body:
    'M30 178h92c22 0 38 22 66 22h14c16-34 46-50 84-50 22 0 44 6 62 16l22 62c-44 18-72 54-80 98-2 12-10 18-22 18h-44' +
    'c-10 0-17-6-18-16-4-44-34-82-76-96L26 204c-14-4-11-26 4-26z' +
    'M394 136h16c10 0 16 14 16 32s-6 32-16 32h-16c-22-8-30-20-30-32s8-24 30-32z',
  lines:
    'M28 344a68 68 0 1 0 136 0a68 68 0 1 0-136 0M348 344a68 68 0 1 0 136 0a68 68 0 1 0-136 0' +
    'M416 344L334 104h-50M96 344l124-30',
  stroke: { strokeWidth: 34, strokeLinecap: 'round', strokeLinejoin: 'round' },
};

import assert from 'node:assert/strict';
import { test } from 'node:test';
import { palettes } from './tokens.js';

/** Relative luminance and contrast as WCAG 2 defines them. */
function luminance(hex) {
  const [red, green, blue] = hex.match(/\w\w/g).map((pair) => {
    const channel = parseInt(pair, 16) / 255;
    return channel <= 0.04045 ? channel / 12.92 : ((channel + 0.055) / 1.055) ** 2.4;
  });
  return 0.2126 * red + 0.7152 * green + 0.0722 * blue;
}

function contrast(...pair) {
  const levels = pair.map((hex) => luminance(hex) + 0.05);
  return Math.max(...levels) / Math.min(...levels);
}

const SURFACES = ['page', 'card', 'inset', 'fill'];
const STATUSES = ['success', 'warning', 'danger', 'info'];
const WASHES = ['accent', ...STATUSES].map((tone) => `${tone}Wash`);

const TEXT_GROUNDS = {
  text: [...SURFACES, ...WASHES, 'track'],
  quiet: [...SURFACES, ...WASHES, 'track'],
  accentText: [...SURFACES, 'accentWash'],
  onAccent: ['accent'],
  onSecond: ['second', 'danger'],
  onHero: ['hero'],
  onHeroQuiet: ['hero'],
  ...Object.fromEntries(STATUSES.map((status) => [status, [...SURFACES, `${status}Wash`]])),
};
const SHAPE_GROUNDS = { outline: SURFACES, accentIcon: [...SURFACES, 'accentWash'] };

const pairsBelow = (least, groundsByInk, colors) =>
  Object.entries(groundsByInk).flatMap(([ink, grounds]) =>
    grounds.filter((ground) => contrast(colors[ink], colors[ground]) < least).map((ground) => `${ink} on ${ground}`),
  );

test('the measure agrees with known contrasts', () => {
  assert.equal(contrast('#000000', '#FFFFFF').toFixed(2), '21.00');
  assert.equal(contrast('#FFFFFF', '#767676').toFixed(2), '4.54');
});

for (const [theme, colors] of Object.entries(palettes)) {
  test(`${theme}: text has a contrast of 4.5 on each of its grounds`, () => {
    assert.deepEqual(pairsBelow(4.5, TEXT_GROUNDS, colors), []);
  });

  test(`${theme}: icons and outlines have a contrast of 3`, () => {
    assert.deepEqual(pairsBelow(3, SHAPE_GROUNDS, colors), []);
  });
}

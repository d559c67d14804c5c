// Makes the README's pictures from those of `npm run screenshots`: node dev/assets/makeShowcase.js
import { mkdir } from 'node:fs/promises';
import path from 'node:path';
import { brand } from '@sekka/core/design/tokens.js';
import sharp from 'sharp';
import { ROOT } from '../tools.js';

const PHONES = ['home/ar-light', 'offer/en-dark', 'delivery/ar-light', 'wallet/ar-dark', 'shifts/en-light'];
const GROUND = { width: 2000, height: 940, radius: 40 };
const SCREEN = { width: 342, height: 740, radius: 34 };
const BEZEL = 9;
const GAP = 26;
const STAGGER = 22;

const IMAGES = path.join(ROOT, 'docs/images');
const screenshot = (name) => sharp(path.join(ROOT, 'screenshots/showcase', `${name}.png`));
const save = (image, name) => image.webp({ quality: 88, smartSubsample: true }).toFile(path.join(IMAGES, name));

const svg = ({ width, height }, body) =>
  Buffer.from(`<svg xmlns="http://www.w3.org/2000/svg" width="${width}" height="${height}">${body}</svg>`);
const rounded = ({ left = 0, top = 0, width, height, radius }, paint = '') =>
  `<rect x="${left}" y="${top}" width="${width}" height="${height}" rx="${radius}" ${paint}/>`;

function placeOf(index) {
  const fromMiddle = index - (PHONES.length - 1) / 2;
  return {
    left: (GROUND.width - SCREEN.width) / 2 + fromMiddle * (SCREEN.width + 2 * BEZEL + GAP),
    top: (GROUND.height - SCREEN.height) / 2 + (index % 2 ? STAGGER : -STAGGER),
  };
}

function handset({ left, top }) {
  const size = { width: SCREEN.width + 2 * BEZEL, height: SCREEN.height + 2 * BEZEL, radius: SCREEN.radius + BEZEL };
  return rounded({ left: left - BEZEL, top: top - BEZEL, ...size }, 'fill="black" filter="url(#shadow)"');
}

async function screenOf(name, index) {
  const corners = { input: svg(SCREEN, rounded(SCREEN)), blend: 'dest-in' };
  const screen = screenshot(name).resize(SCREEN.width, SCREEN.height).composite([corners]);
  return { input: await screen.png().toBuffer(), ...placeOf(index) };
}

const ROAD = 'M-80 860C360 1020 560 560 1000 470S1640-80 2080 80';
const road = (paint) => `<path d="${ROAD}" fill="none" stroke-linecap="round" ${paint}/>`;

const screens = await Promise.all(PHONES.map(screenOf));
const ground = [
  '<filter id="shadow" x="-30%" width="160%" y="-20%" height="140%">',
  '<feDropShadow dy="16" stdDeviation="18" flood-opacity="0.3"/></filter>',
  `<clipPath id="ground">${rounded(GROUND)}</clipPath><g clip-path="url(#ground)">`,
  rounded(GROUND, `fill="${brand.orange}"`),
  road(`stroke="${brand.white}" stroke-opacity="0.14" stroke-width="220"`),
  ...screens.map(handset),
  '</g>',
];

await mkdir(IMAGES, { recursive: true });
await save(sharp(svg(GROUND, ground.join(''))).composite(screens), 'app.webp');
await save(screenshot('board/en-light').resize(GROUND.width), 'console.webp');

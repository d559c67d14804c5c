// Draws the icons and the splash image from the mark: node dev/assets/makeImages.js
import { fileURLToPath } from 'node:url';
import { mark } from '@sekka/core/design/mark.js';
import { brand } from '@sekka/core/design/tokens.js';
import sharp from 'sharp';

const { grid, corner, road, lane, door } = mark;

const line = (color, width, dashes = 'none') =>
  `<path d="${road.d}" fill="none" stroke="${color}" stroke-width="${width}" stroke-dasharray="${dashes}" stroke-linecap="round"/>`;
const dot = `<circle cx="${door.cx}" cy="${door.cy}" r="${door.r}" fill="${brand.white}"/>`;
const tile = (radius) => `<rect width="${grid}" height="${grid}" rx="${radius}" fill="${brand.orange}"/>`;
const glyph = line(brand.ink, road.width) + line(brand.white, lane.width, lane.dashes) + dot;

const images = {
  // The App Store rounds the corners itself, and refuses an alpha channel.
  icon: { pixels: 1024, body: tile(0) + glyph, opaque: true },
  // A launcher shows only the middle two thirds of this layer.
  'adaptive-icon': { pixels: 1024, body: glyph, margin: 28 },
  // The status bar uses the shape alone, at a size too small for the lane line.
  notification_icon: { pixels: 96, body: line(brand.white, road.width) + dot, margin: -14 },
  splash: { pixels: 768, body: tile(corner) + glyph },
  favicon: { pixels: 64, body: tile(corner) + glyph, folder: 'console/public' },
};

for (const [name, { pixels, body, margin = 0, opaque, folder = 'mobile/assets/images' }] of Object.entries(images)) {
  const side = grid + 2 * margin;
  const svg = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels}" height="${pixels}" viewBox="${-margin} ${-margin} ${side} ${side}">${body}</svg>`;
  const image = sharp(Buffer.from(svg));
  const file = fileURLToPath(new URL(`../../${folder}/${name}.png`, import.meta.url));
  await (opaque ? image.removeAlpha() : image).png({ compressionLevel: 9 }).toFile(file);
}

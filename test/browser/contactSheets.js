import { statSync } from 'node:fs';
import path from 'node:path';
import sharp from 'sharp';
import { glob } from 'tinyglobby';
import { ROOT } from '../../dev/tools.js';

export const PICTURES = path.join(ROOT, 'screenshots');

const ORDER = ['ar-light', 'ar-dark', 'en-light', 'en-dark', 'ar-compact', 'en-compact', 'ar-small', 'en-small'];
const GAP = 12;
const SHEET_WIDTH = 3060;

const changedAt = (file) => statSync(file, { throwIfNoEntry: false })?.mtimeMs ?? 0;

async function makeSheet(files, sheet) {
  const tiles = [];
  let [left, top, right, bottom] = [GAP, GAP, 0, 0];
  for (const file of files) {
    // The pictures are taken at twice the density of the sheet.
    const width = Math.round((await sharp(file).metadata()).width / 2);
    const { data, info } = await sharp(file).resize({ width }).toBuffer({ resolveWithObject: true });
    if (left + width > SHEET_WIDTH) [left, top] = [GAP, bottom];
    tiles.push({ input: data, left, top });
    left += width + GAP;
    [right, bottom] = [Math.max(right, left), Math.max(bottom, top + info.height + GAP)];
  }
  const ground = { width: right, height: bottom, channels: 3, background: '#85858E' };
  await sharp({ create: ground }).composite(tiles).toFile(sheet);
}

/** Puts the variants in screenshots/FEATURE/STATE/ side by side in screenshots/FEATURE/STATE.png. */
export default async function makeContactSheets() {
  for (const state of await glob('*/*', { cwd: PICTURES, onlyDirectories: true })) {
    const folder = path.resolve(PICTURES, state);
    const sheet = `${folder}.png`;
    const files = ORDER.map((variant) => path.join(folder, `${variant}.png`)).filter(changedAt);
    if (!files.some((file) => changedAt(file) > changedAt(sheet))) continue;
    await makeSheet(files, sheet);
    console.log(path.relative(ROOT, sheet));
  }
}

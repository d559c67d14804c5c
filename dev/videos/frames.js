import { readFileSync } from 'node:fs';
import { createRequire } from 'node:module';
import { brand } from '@sekka/core/design/tokens.js';
import { isRtlLanguage } from '@sekka/core/format/direction.js';
import sharp from 'sharp';

/** The phone over its caption makes a 9:16 picture. */
export const PHONE = { viewport: { width: 392, height: 572 }, deviceScaleFactor: 1.5 };
const CAPTION_HEIGHT = 124;

const { width, height } = PHONE.viewport;
const pixels = (points) => points * PHONE.deviceScaleFactor;
const FONTS = { ar: 'alexandria/700Bold/Alexandria_700Bold.ttf', en: 'montserrat/700Bold/Montserrat_700Bold.ttf' };

/** Gives what draws a caption as a picture. Chromium sets it, since Arabic needs shaping. */
export async function openCaptioner(browser, language) {
  const font = readFileSync(createRequire(import.meta.url).resolve(`@expo-google-fonts/${FONTS[language]}`), 'base64');
  const page = await browser.newPage({ ...PHONE, viewport: { width, height: CAPTION_HEIGHT } });
  await page.setContent(`<!doctype html>
    <style>
      @font-face { font-family: Caption; src: url(data:font/ttf;base64,${font}); }
      body {
        box-sizing: border-box; height: 100vh; margin: 0; padding: 0 16px; display: grid; align-items: center;
        border-top: 4px solid ${brand.orange}; background: ${brand.ink}; color: ${brand.white};
        font: 22px/1.45 Caption; text-align: center; text-wrap: balance;
      }
    </style>
    <body dir="${isRtlLanguage(language) ? 'rtl' : 'ltr'}"></body>`);

  return async (text) => {
    await page.evaluate(async (words) => {
      document.body.textContent = words;
      await document.fonts.load('22px Caption');
    }, text);
    return page.screenshot();
  };
}

/** A fingertip on `box`, `progress` of the way through its tap. */
export function tapMark(box, progress) {
  const at = `cx="${box.x + box.width / 2}" cy="${box.y + box.height / 2}"`;
  return `<circle ${at} r="${22 + 30 * progress}" fill="none" stroke="${brand.ink}" stroke-width="4" opacity="${1 - progress}"/>
    <circle ${at} r="20" fill="${brand.white}" fill-opacity=".55" stroke="${brand.ink}" stroke-width="3"/>`;
}

/** Dims all of the screen but `box`. */
export function spotlight(box) {
  const hole = `x="${box.x - 8}" y="${box.y - 8}" width="${box.width + 16}" height="${box.height + 16}" rx="20"`;
  return `<mask id="m"><rect width="${width}" height="${height}" fill="white"/><rect ${hole}/></mask>
    <rect width="${width}" height="${height}" opacity=".4" mask="url(#m)"/>
    <rect ${hole} fill="none" stroke="${brand.orange}" stroke-width="4"/>`;
}

/** Saves one frame: a `screen`, the SVG `marks` on it, and the `caption` under it. */
export function drawFrame({ screen, marks = '', caption }, file) {
  const overlay = `<svg xmlns="http://www.w3.org/2000/svg" width="${pixels(width)}" height="${pixels(height)}" viewBox="0 0 ${width} ${height}">${marks}</svg>`;
  return sharp(screen)
    .extend({ bottom: pixels(CAPTION_HEIGHT) })
    .composite([
      { input: Buffer.from(overlay), left: 0, top: 0 },
      { input: caption, left: 0, top: pixels(height) },
    ])
    .png({ compressionLevel: 1 })
    .toFile(file);
}

export const drawPoster = (screen, file) =>
  sharp(screen).resize(228, 288, { position: 'top' }).jpeg({ quality: 78 }).toFile(file);

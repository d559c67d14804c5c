import { LIMITS } from '@sekka/core/rules/limits.js';
import pLimit from 'p-limit';
import sharp from 'sharp';
import { Refusal } from '../../kernel/refusal.js';
import { bareJpeg } from './bareJpeg.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE = 2048;

// No image is read twice, so libvips's cache would only hold memory.
sharp.cache(false);
sharp.concurrency(1);

// One large image and one small one are decoded at a time, which bounds memory and keeps the small from waiting.
const lanes = { large: pLimit(1), small: pLimit(1) };

function notAnImage() {
  throw new Refusal('not_an_image');
}

const encodeAgain = (bytes, failOn) =>
  sharp(bytes, { autoOrient: true, failOn })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .timeout({ seconds: 20 })
    .toBuffer()
    .catch(notAnImage);

/** A camera's picture takes over two bytes for each block of 64 pixels, and some of its bytes are 0xff. */
const looksLikeAPicture = (scan, pixels) => scan.length > Math.max(pixels / 32, 8192) && scan.includes(0xff);

/** Reads the header alone, and refuses what is no image or too large a one. */
export async function inspectPhoto(bytes) {
  const facts = await Promise.resolve()
    .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
    .catch(notAnImage);
  if (!FORMATS.includes(facts.format)) notAnImage();
  if (facts.width * facts.height > LIMITS.photoPixels) throw new Refusal('too_many_pixels');
  return facts;
}

/** The upload as an upright JPEG that holds its pixels and nothing else. */
export async function cleanPhoto(bytes, { format, width, height, orientation = 1 }) {
  const isSmall = Math.max(width, height) <= LONGEST_SIDE;
  const bare = isSmall && format === 'jpeg' && orientation === 1 && bareJpeg(bytes);
  const isDoubtful = !looksLikeAPicture(bare ? bare.scan : bytes, width * height);
  // What the app sends is upright and small already, and decoding it would cost as much as the rest of its order.
  if (bare && !isDoubtful) return bare.file;

  // The decoder only warns of missing pixels, but it also warns of some cameras' harmless quirks.
  const encoded = await lanes[isSmall ? 'small' : 'large'](encodeAgain, bytes, isDoubtful ? 'warning' : 'error');
  return bare ? bare.file : encoded;
}

import { LIMITS } from '@sekka/core/rules/limits.js';
import sharp from 'sharp';
import { Refusal } from '../../kernel/refusal.js';
import { bareJpeg } from './bareJpeg.js';

const FORMATS = ['jpeg', 'png', 'webp'];
const LONGEST_SIDE = 2048;

// No image is read twice, so libvips's cache would only hold memory.
sharp.cache(false);

function notAnImage() {
  throw new Refusal('not_an_image');
}

const encodeAgain = (bytes) =>
  sharp(bytes, { autoOrient: true, failOn: 'error' })
    .resize(LONGEST_SIDE, LONGEST_SIDE, { fit: 'inside', withoutEnlargement: true })
    .flatten({ background: 'white' })
    .jpeg({ quality: 82 })
    .toBuffer()
    .catch(notAnImage);

/** The upload as an upright JPEG that holds its pixels and nothing else. */
export async function cleanPhoto(bytes) {
  const {
    format,
    width,
    height,
    orientation = 1,
  } = await Promise.resolve()
    .then(() => sharp(bytes, { limitInputPixels: false }).metadata())
    .catch(notAnImage);
  if (!FORMATS.includes(format)) notAnImage();
  if (width * height > LIMITS.photoPixels) throw new Refusal('too_many_pixels');

  // What the app sends is upright and small already, and encoding it again would cost more than the rest of its order.
  const isFit = format === 'jpeg' && orientation === 1 && Math.max(width, height) <= LONGEST_SIDE;
  return (isFit && bareJpeg(bytes)) || encodeAgain(bytes);
}

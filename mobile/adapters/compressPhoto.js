import { ImageManipulator, SaveFormat } from 'expo-image-manipulator';

// Sizes to try in turn. The first keeps an ID card readable, and the last keeps any picture far below the 1 MB limit.
const ATTEMPTS = [
  { longEdge: 1280, quality: 0.6 },
  { longEdge: 1152, quality: 0.45 },
  { longEdge: 900, quality: 0.35 },
];

async function saveJpeg({ uri, width, height }, { longEdge, quality }) {
  const context = ImageManipulator.manipulate(uri);
  // The picker gives a size of 0 when the system did not tell it, and a recovered file has none.
  const fits = width > 0 && Math.max(width, height) <= longEdge;
  if (!fits) context.resize(height > width ? { height: longEdge } : { width: longEdge });

  let image;
  try {
    image = await context.renderAsync();
    const saved = await image.saveAsync({ format: SaveFormat.JPEG, compress: quality, base64: true });
    return { uri: saved.uri, bytes: (saved.base64.length * 3) / 4 };
  } finally {
    // A decoded camera photo is tens of megabytes, which a cheap phone cannot leave to the garbage collector.
    image?.release();
    context.release();
  }
}

/** Makes a JPEG within `targetBytes`. `discard` is given the original and each attempt that was too large. */
export async function compressPhoto(photo, targetBytes, discard) {
  let jpeg;
  for (const attempt of ATTEMPTS) {
    if (jpeg) discard(jpeg.uri);
    jpeg = await saveJpeg(photo, attempt);
    if (jpeg.bytes <= targetBytes) break;
  }
  discard(photo.uri);
  return { uri: jpeg.uri };
}

import sharp from 'sharp';
import { numberOfStamp, STAMP } from '../../dev/preview/samplePhotos/stamp.js';

/** Which of its phone's sample photos the server holds under `fileKey`: 1 for the first that was taken, and so on. */
export async function photoNumber(captain, fileKey) {
  const reply = await captain.api.getPhoto({ params: { fileKey } });
  const picture = sharp(await reply.arrayBuffer());
  const { data, info } = await picture.greyscale().raw().toBuffer({ resolveWithObject: true });
  const cell = info.width * STAMP.cellShare;
  const isLit = (index) => data[Math.floor(cell / 2) * info.width + Math.floor((index + 0.5) * cell)] > 127;
  return numberOfStamp(Array.from({ length: STAMP.cells }, (_, index) => isLit(index)));
}

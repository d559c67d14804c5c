import sharp from 'sharp';

let made = 0;

/** A small JPEG, different at each call. */
export function samplePhoto() {
  made += 1;
  const background = { r: (made * 37) % 256, g: (made * 91) % 256, b: 120 };
  return sharp({ create: { width: 64 + (made % 251), height: 48, channels: 3, background } })
    .jpeg()
    .toBuffer();
}

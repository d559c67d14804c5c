const KB = 1024;
const MB = 1024 * KB;

export const LIMITS = {
  jsonBytes: 100 * KB,
  photoBytes: MB,
  photoPixels: 25_000_000,
  areaBytes: 10 * MB,
  videoBytes: 50 * MB,
  frameBytes: 16 * KB,
  noteLength: 2000,
  orderItems: 200,
  amountEgp: 1_000_000,
  pageRows: 100,
  batchTransfers: 10_000,
  payoutFileRows: 25_000,
  payoutFileBytes: 5 * MB,
};

/** Requests, or socket frames, that one caller may send in a window. Carriers put many phones behind one address. */
export const RATE = {
  windowSeconds: 10,
  captain: 200,
  frames: 200,
  staff: 600,
  platform: 5000,
  operator: 100,
  address: 1000,
};

/** What the app compresses a photo to. A document must be read; a day's 40 other photos are most of a captain's data. */
export const PHOTO_TARGET_BYTES = { document: 230 * KB, other: 130 * KB };

/** What one captain may upload in a day beside documents and the photos of order steps, and how many uploads at once. */
export const PHOTO_QUOTA = { photos: 60, bytes: 20 * MB, atOnce: 16 };

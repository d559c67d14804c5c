const START = Buffer.from([0xff, 0xd8]);
const END = 0xffd9;
const SCAN = 0xffda;
// A baseline frame, its Huffman and quantization tables, and the header of its scan.
const PICTURE = [0xffc0, 0xffc4, 0xffdb, SCAN];
// Adobe's segment says how to read the colours, so it cannot simply be left out.
const ADOBE = 0xffee;

const isMetadata = (marker) => (marker >> 4 === 0xffe && marker !== ADOBE) || marker === 0xfffe;

/**
 * A plain baseline JPEG as a `file` with nothing left but its picture, and the `scan` that holds the pixels. Gives null
 * for any other file. The pixels are copied as they are, which costs neither time nor quality.
 */
export function bareJpeg(bytes) {
  const wordAt = (at) => (bytes[at] << 8) | bytes[at + 1];
  const kept = [START];
  let at = START.length;
  for (let marker; marker !== SCAN;) {
    marker = wordAt(at);
    const end = at + 2 + wordAt(at + 2);
    if (PICTURE.includes(marker)) kept.push(bytes.subarray(at, end));
    else if (!isMetadata(marker)) return null;
    at = end;
  }
  if (!PICTURE.every((marker) => kept.some((segment) => segment.readUInt16BE() === marker))) return null;

  // Within the scan, each 0xff is followed by a zero.
  let end = bytes.indexOf(0xff, at);
  while (bytes[end + 1] === 0) end = bytes.indexOf(0xff, end + 2);
  if (wordAt(end) !== END) return null;
  return { file: Buffer.concat([...kept, bytes.subarray(at, end + 2)]), scan: bytes.subarray(at, end) };
}

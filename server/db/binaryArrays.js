/**
 * Arrays in PostgreSQL's binary form, which the driver sends for any Buffer. For a large batch of numbers this saves
 * Node printing each one and PostgreSQL parsing it again. No element may be null.
 */

const HEADER_BYTES = 20;

const arrayOf = (typeId, size, write) => (records, field) => {
  const bytes = Buffer.allocUnsafe(HEADER_BYTES + records.length * (4 + size));
  // One dimension, no nulls, the elements' type, their number and the first index.
  [1, 0, typeId, records.length, 1].forEach((value, at) => bytes.writeInt32BE(value, 4 * at));
  let offset = HEADER_BYTES;
  for (const record of records) {
    write(bytes, record[field], bytes.writeInt32BE(size, offset));
    offset += 4 + size;
  }
  return bytes;
};

/** A UUID as the four numbers that `uuidArray` takes. Pack an id once if it is sent many times. */
export function packUuid(id) {
  const bytes = Buffer.from(id.replaceAll('-', ''), 'hex');
  return [0, 4, 8, 12].map((at) => bytes.readInt32BE(at));
}

/** Each takes records, and the name of the field whose values make the array. */
export const uuidArray = arrayOf(2950, 16, (bytes, words, at) => {
  for (const word of words) at = bytes.writeInt32BE(word, at);
});
export const float8Array = arrayOf(701, 8, (bytes, number, at) => bytes.writeDoubleBE(number, at));
export const booleanArray = arrayOf(16, 1, (bytes, flag, at) => bytes.writeUInt8(flag ? 1 : 0, at));

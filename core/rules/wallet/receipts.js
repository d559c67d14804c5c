import { compact, tidy } from '../typing.js';

/** A receipt number's runs of letters and of digits, so that "ab-١٢٣" and "AB123" both read "AB 123". */
const partsOf = (receipt) =>
  tidy(receipt)
    .toUpperCase()
    .match(/\d+|\p{L}+/gu) ?? [];

/** Receipts that may be the same one share this key. */
export const receiptKey = (receipt) => compact(receipt).toUpperCase();

/**
 * Compares two receipts that share a key. "12-345" and "123-45" are `different`. "12345" could be either of them with
 * its dash left out, so that is `unclear`.
 */
export function compareReceipts(one, other) {
  const [ones, others] = [one, other].map(partsOf);
  if (ones.join() === others.join()) return 'same';
  return ones.length === others.length ? 'different' : 'unclear';
}

import { compact } from '../typing.js';

/** A delivery code in the form in which it is stored and compared, or null if the text cannot be one. */
export function parseDeliveryCode(text) {
  const code = compact(text).toUpperCase();
  return /^[A-Z\d]{2,12}$/.test(code) ? code : null;
}

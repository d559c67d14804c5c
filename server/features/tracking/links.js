import { timingSafeEqual } from 'node:crypto';

/** Sixteen bytes in base64url. */
const HALF = 22;
const TOKEN = /^[\w-]{44}$/;

/**
 * A token is an order's id followed by a signature of that id. So nothing is stored, and a captain, who knows the id,
 * cannot work the link out.
 */
export function createLinks({ secrets, options }) {
  function tokenOf(hexId) {
    const signature = secrets.keyedHash('tracking', hexId).slice(0, HALF);
    return Buffer.from(hexId, 'hex').toString('base64url') + signature;
  }

  return {
    urlOf: ({ id }) => new URL(`/track/${tokenOf(id.replaceAll('-', ''))}`, options.publicUrl).href,

    /** The id of a token's order, or null if the token is not one of ours. */
    orderIdOf(token) {
      if (!TOKEN.test(token)) return null;
      const hexId = Buffer.from(token.slice(0, HALF), 'base64url').toString('hex');
      return timingSafeEqual(Buffer.from(tokenOf(hexId)), Buffer.from(token)) ? hexId : null;
    },
  };
}

import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes } from 'node:crypto';
import { createSigner, createVerifier } from 'fast-jwt';
import { Refusal } from './refusal.js';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** For values too long to guess, such as tokens. Short ones take `keyedHash`. */
export const fingerprint = (value) => createHash('sha256').update(value).digest('base64url');

/** All that depends on the server's secret. Each use has a key of its own. */
export function createSecrets({ secret, clock }) {
  const keyFor = (use) => new Uint8Array(hkdfSync('sha256', secret, '', use, 32));
  const hashKey = keyFor('hash');
  const sealKey = keyFor('seal');
  // Tokens are checked on the main thread, so they never wait behind images or disks in Node's thread pool.
  const key = Buffer.from(keyFor('token'));
  const sign = createSigner({ key, algorithm: 'HS256', noTimestamp: true });
  const verify = createVerifier({ key, algorithms: ['HS256'], requiredClaims: ['exp'], ignoreExpiration: true });

  function claimsOf(token) {
    try {
      return verify(token);
    } catch {
      throw new Refusal('unauthorized');
    }
  }

  return {
    keyedHash: (...parts) => createHmac('sha256', hashKey).update(JSON.stringify(parts)).digest('base64url'),

    seal(value) {
      const iv = randomBytes(12);
      const cipher = createCipheriv('aes-256-gcm', sealKey, iv);
      const text = Buffer.concat([cipher.update(JSON.stringify(value)), cipher.final()]);
      return [iv, cipher.getAuthTag(), text].map((part) => part.toString('base64url')).join('.');
    },

    unseal(sealed) {
      const [iv, tag, text] = sealed.split('.').map((part) => Buffer.from(part, 'base64url'));
      const decipher = createDecipheriv('aes-256-gcm', sealKey, iv, { authTagLength: 16 }).setAuthTag(tag);
      return JSON.parse(Buffer.concat([decipher.update(text), decipher.final()]));
    },

    async signToken({ kind, id, session }, lifetimeMs) {
      const exp = Math.floor((clock.now().getTime() + lifetimeMs) / 1000);
      return sign({ sub: id, aud: kind, sid: session, jti: randomToken(6), exp });
    },

    /** Expiry is judged here, by the injected clock. */
    async readToken(token, kind) {
      const { aud, sub, sid, exp } = claimsOf(token);
      if (aud !== kind) throw new Refusal('unauthorized');
      if (exp * 1000 <= clock.now()) throw new Refusal('token_expired');
      return { kind, id: sub, session: sid, expiresAtMs: exp * 1000 };
    },
  };
}

import { createCipheriv, createDecipheriv, createHash, createHmac, hkdfSync, randomBytes, subtle } from 'node:crypto';
import { SignJWT, errors, jwtVerify } from 'jose';
import { Refusal } from './refusal.js';

export const randomToken = (bytes = 32) => randomBytes(bytes).toString('base64url');

/** For values too long to guess, such as tokens. Short ones take `keyedHash`. */
export const fingerprint = (value) => createHash('sha256').update(value).digest('base64url');

/** All that depends on the server's secret. Each use has a key of its own. */
export function createSecrets({ secret, clock }) {
  const keyFor = (use) => new Uint8Array(hkdfSync('sha256', secret, '', use, 32));
  const hashKey = keyFor('hash');
  const sealKey = keyFor('seal');
  const hmac = { name: 'HMAC', hash: 'SHA-256' };
  const tokenKey = subtle.importKey('raw', keyFor('token'), hmac, false, ['sign', 'verify']);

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

    signToken: async ({ kind, id, session }, lifetimeMs) =>
      new SignJWT({ sub: id, aud: kind, sid: session, jti: randomToken(6) })
        .setProtectedHeader({ alg: 'HS256' })
        .setExpirationTime(new Date(clock.now().getTime() + lifetimeMs))
        .sign(await tokenKey),

    async readToken(token, kind) {
      try {
        const checks = { algorithms: ['HS256'], audience: kind, currentDate: clock.now() };
        const { payload } = await jwtVerify(token, await tokenKey, checks);
        return { kind, id: payload.sub, session: payload.sid, expiresAtMs: payload.exp * 1000 };
      } catch (error) {
        throw new Refusal(error instanceof errors.JWTExpired ? 'token_expired' : 'unauthorized');
      }
    },
  };
}

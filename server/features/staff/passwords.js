import { scrypt, timingSafeEqual } from 'node:crypto';
import { promisify } from 'node:util';
import pLimit from 'p-limit';
import { randomToken } from '../../kernel/secrets.js';

const COST = { N: 2 ** 15, r: 8, p: 3 };

// Each hash takes 32 MB and one of Node's four threads, so a flood of guesses may have only one at a time.
const oneAtATime = pLimit(1);

const derive = (password, salt, cost) =>
  oneAtATime(promisify(scrypt), password.normalize('NFKC'), salt, 32, { ...cost, maxmem: 256 * cost.N * cost.r });

const stored = (salt, key) => ['scrypt', COST.N, COST.r, COST.p, salt, key.toString('base64url')].join(':');

export async function hashPassword(password) {
  const salt = randomToken(16);
  return stored(salt, await derive(password, salt, COST));
}

/** With no hash it takes as long and says no, so that timing does not show which addresses exist. */
export async function passwordMatches(password, hash = stored('', Buffer.alloc(32))) {
  const [, N, r, p, salt, key] = hash.split(':');
  const derived = await derive(password, salt, { N: Number(N), r: Number(r), p: Number(p) });
  return timingSafeEqual(derived, Buffer.from(key, 'base64url'));
}

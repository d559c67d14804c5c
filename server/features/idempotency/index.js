import { DAY } from '@sekka/core/rules/time.js';
import { Refusal } from '../../kernel/refusal.js';
import { fingerprint } from '../../kernel/secrets.js';
import { idempotencyQueries } from './queries.js';

const KEPT_MS = 7 * DAY;

export const needs = ['db', 'clock', 'secrets'];

export function create({ db, clock, secrets }) {
  const queries = idempotencyQueries(db);

  /**
   * Answers a write once for its Idempotency-Key. The answer commits with the write, sealed, since it may hold a token
   * or a customer's phone. Callers with no token share one space of keys, so there the request is part of the key.
   */
  function once(routeName, call, answer) {
    const { caller, idempotencyKey, params, query, body, file } = call;
    const requestHash = secrets.keyedHash(query, body, file && fingerprint(file));
    const key = secrets.keyedHash(caller?.id ?? requestHash, routeName, params, idempotencyKey);

    return db.transaction(async () => {
      const first = await queries.lockAndFind(key);
      if (first && first.requestHash !== requestHash) throw new Refusal('idempotency_mismatch');
      if (first) return { result: secrets.unseal(first.sealedAnswer), replayed: true };
      const result = await answer(call);
      await queries.insert({ key, requestHash, sealedAnswer: secrets.seal(result), createdAt: clock.now() });
      return { result };
    });
  }

  return {
    service: { once },
    due: [{ name: 'forget-answers', run: (now) => queries.deleteBefore(new Date(now - KEPT_MS)) }],
  };
}

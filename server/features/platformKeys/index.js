import { Refusal, found } from '../../kernel/refusal.js';
import { fingerprint, randomToken } from '../../kernel/secrets.js';
import { rememberUntilRevoked } from '../../realtime/untilRevoked.js';
import { platformKeyQueries } from './queries.js';

export const needs = ['db', 'clock', 'bus'];

export function create({ db, clock, bus }) {
  const queries = platformKeyQueries(db);
  const callers = rememberUntilRevoked(bus, 'platform_key.revoked');

  /** The key is in this answer alone; only its hash is stored. */
  async function create(name, key = `sekka_${randomToken()}`) {
    const row = { name, keyHash: fingerprint(key), ending: key.slice(-4), createdAt: clock.now() };
    return { ...(await queries.insert(row)), key };
  }

  async function callerOf(keyHash) {
    const live = await queries.findLive(keyHash);
    if (!live) throw new Refusal('unauthorized');
    return { kind: 'platform', id: live.id };
  }

  function authenticate(key) {
    const keyHash = fingerprint(key);
    return callers.known(keyHash) ?? callers.learn(keyHash, () => callerOf(keyHash));
  }

  async function revoke(id) {
    const revoked = found(await queries.revoke(id, clock.now()));
    await callers.revoke(revoked.keyHash);
    return revoked;
  }

  return {
    service: { create },
    authenticate: { platform: authenticate },
    routes: {
      opsListPlatformKeys: ({ query }) => queries.list(query),
      opsCreatePlatformKey: ({ body }) => create(body.name),
      opsRevokePlatformKey: ({ params }) => revoke(params.id),
    },
  };
}

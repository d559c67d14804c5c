import { Refusal, found } from '../../kernel/refusal.js';
import { fingerprint, randomToken } from '../../kernel/secrets.js';
import { platformKeyQueries } from './queries.js';

export const needs = ['db', 'clock'];

export function create({ db, clock }) {
  const queries = platformKeyQueries(db);

  /** The key is in this answer alone; only its hash is stored. */
  async function create(name, key = `sekka_${randomToken()}`) {
    const row = { name, keyHash: fingerprint(key), ending: key.slice(-4), createdAt: clock.now() };
    return { ...(await queries.insert(row)), key };
  }

  async function authenticate(key) {
    const live = await queries.findLive(fingerprint(key));
    if (!live) throw new Refusal('unauthorized');
    return { kind: 'platform', id: live.id };
  }

  return {
    service: { create },
    authenticate: { platform: authenticate },
    routes: {
      opsListPlatformKeys: ({ query }) => queries.list(query),
      opsCreatePlatformKey: ({ body }) => create(body.name),
      opsRevokePlatformKey: async ({ params }) => found(await queries.revoke(params.id, clock.now())),
    },
  };
}

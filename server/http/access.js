import { RATE } from '@sekka/core/rules/limits.js';
import { hasRole } from '@sekka/core/rules/accounts/roles.js';
import { RateLimiterMemory } from 'rate-limiter-flexible';
import { Refusal } from '../kernel/refusal.js';
import { networkOf } from './network.js';

export const bearerOf = (request) => /^Bearer +(\S+)$/i.exec(request.headers.authorization ?? '')?.[1];

/** Decides who is calling, whether they may, and whether they call too often. */
export function createAccess(authenticate) {
  const limiterOf = (kind) => [kind, new RateLimiterMemory({ points: RATE[kind], duration: RATE.windowSeconds })];
  const limiters = Object.fromEntries(['address', 'captain', 'staff', 'platform', 'operator'].map(limiterOf));

  const count = (kind, key) =>
    limiters[kind].consume(key).catch(({ msBeforeNext }) => {
      throw new Refusal('rate_limited', { retryAfterSeconds: Math.ceil(msBeforeNext / 1000) });
    });

  async function identify(kind, token) {
    if (!token) throw new Refusal('unauthorized');
    const caller = await authenticate[kind](token);
    await count(kind, caller.id);
    return caller;
  }

  /** Carriers put many phones behind one address, so a flood closes only that route, and never to a signed-in captain. */
  const countOpen = (route, request) =>
    count('address', `${route.path} ${networkOf(request.ip)}`).catch((refusal) =>
      identify('captain', bearerOf(request)).catch(() => Promise.reject(refusal)),
    );

  return {
    async forRoute(route, request) {
      if (route.auth === 'open') return route.unlimited ? null : countOpen(route, request).then(() => null);
      const caller = await identify(route.auth, bearerOf(request));
      if (route.auth === 'staff' && !hasRole(caller, route.roles)) throw new Refusal('forbidden');
      return caller;
    },

    forSocket: (token) =>
      identify('captain', token).catch((error) =>
        error.code === 'unauthorized' ? identify('staff', token) : Promise.reject(error),
      ),
  };
}

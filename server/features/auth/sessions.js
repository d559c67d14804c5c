import { DAY, MINUTE } from '@sekka/core/rules/time.js';
import { Refusal } from '../../kernel/refusal.js';
import { fingerprint, randomToken } from '../../kernel/secrets.js';
import { RESYNC } from '../../realtime/bus.js';
import { endSignIn } from '../../realtime/hub.js';
import { rememberUntilRevoked } from '../../realtime/untilRevoked.js';
import { sessionQueries } from './queries.js';

function live(session) {
  if (!session || session.endedAt) throw new Refusal(session?.endedAs ?? 'unauthorized');
  return session;
}

/** A captain has one sign-in at a time: the newest. */
export function createSessions({ db, clock, bus, hub, secrets, settings, captains }) {
  const queries = sessionQueries(db);
  const liveSessionOf = rememberUntilRevoked(bus, 'session.ended');
  const refreshLifetime = () => settings.current().refreshTokenDays * DAY;

  async function issueTokens(session, parentHash) {
    const refreshToken = randomToken();
    const expiresAt = new Date(clock.now().getTime() + refreshLifetime());
    await queries.insertToken({ hash: fingerprint(refreshToken), sessionId: session.id, parentHash, expiresAt });
    const caller = { kind: 'captain', id: session.captainId, session: session.id };
    const accessToken = await secrets.signToken(caller, settings.current().accessTokenMinutes * MINUTE);
    return { accessToken, refreshToken };
  }

  async function endSession(where, reason) {
    const ended = await queries.end(where, { endedAt: clock.now(), endedAs: reason });
    if (ended) await liveSessionOf.revoke(where.captainId);
    return ended;
  }

  bus.subscribe(RESYNC, async () => {
    const sockets = hub.local.allSockets('captain');
    const ended = await queries.endedAmong(sockets.map(({ caller }) => caller.session));
    const reasons = new Map(ended.map(({ id, endedAs }) => [id, endedAs]));
    for (const socket of sockets) {
      if (reasons.has(socket.caller.session)) endSignIn(socket, reasons.get(socket.caller.session));
    }
  });

  return {
    open: (captainId) =>
      captains.withLock(captainId, async () => {
        const reason = 'signed_in_elsewhere';
        const replaced = await endSession({ captainId }, reason);
        const session = await queries.insert({ captainId, createdAt: clock.now() });
        if (replaced) hub.signOut({ kind: 'captain', id: captainId, keepSession: session.id, reason });
        return issueTokens(session, null);
      }),

    /** Ends the running sign-in that matches `{ captainId, id? }`, and gives whether there was one. */
    async end(where, reason) {
      const ended = await db.transaction(() => endSession(where, reason));
      if (ended) hub.signOut({ kind: 'captain', id: where.captainId, reason });
      return ended > 0;
    },

    /** A token works until its successor is used, so a reply lost on the way signs nobody out. */
    refresh: (refreshToken) =>
      db.transaction(async () => {
        const token = await queries.findToken(fingerprint(refreshToken), clock.now());
        const session = live(token && (await queries.lock(token.sessionId)));
        // A successor may have been used while this waited, and going on would delete the token that the phone now holds.
        if (!(await queries.findToken(token.hash, clock.now()))) throw new Refusal('unauthorized');
        await queries.keepOnlyTokenAndSuccessors(token);
        return issueTokens(session, token.hash);
      }),

    async authenticate(token) {
      const caller = await secrets.readToken(token, 'captain');
      if (liveSessionOf.known(caller.id) === caller.session) return caller;
      await liveSessionOf.learn(caller.id, async () => live(await queries.find(caller.session)).id);
      return caller;
    },

    forgetEnded: (now) => queries.deleteEndedBefore(new Date(now - refreshLifetime())),
  };
}

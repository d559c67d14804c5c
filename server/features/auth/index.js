import { createCodes } from './codes.js';
import { createSessions } from './sessions.js';

export const needs = [
  'db',
  'clock',
  'events',
  'bus',
  'hub',
  'secrets',
  'captains',
  'me',
  'presence',
  'settings',
  'textMessages',
];
export const emits = ['captain.registered', 'captain.signed_in'];

export function create(services) {
  const { db, events, captains, presence, me } = services;
  const codes = createCodes(services);
  const sessions = createSessions(services);

  async function register(fields) {
    const captain = await captains.create(fields);
    await events.emit('captain.registered', { captain });
    return captain;
  }

  async function signIn(captain, language) {
    const tokens = await sessions.open(captain.id);
    await events.emit('captain.signed_in', { captain, language });
    return { ...tokens, captain: await me.present(await captains.get(captain.id)) };
  }

  const verify = ({ phone, ...proof }, language) =>
    db.transaction(async () => {
      const invitedBy = await codes.redeem({ phone, ...proof });
      return signIn((await captains.lockPhone(phone)) ?? (await register({ phone, invitedBy, language })), language);
    });

  // A sign-out that waited for a signal may cross a newer sign-in, which it must leave alone.
  const signOut = ({ id: captainId, session }) =>
    captains.withLock(captainId, async (captain) => {
      if (await sessions.end({ captainId, id: session }, 'unauthorized')) await presence.stopWorking(captain);
    });

  async function endSignIn(captain, reason) {
    await presence.stopWorking(captain);
    await sessions.end({ captainId: captain.id }, reason);
  }

  events.on('captain.erasing', ({ captain, signOutReason }) => endSignIn(captain, signOutReason));
  events.on('captain.phone_changed', ({ captain }) => endSignIn(captain, 'account_moved'));

  return {
    service: { signIn },
    authenticate: { captain: sessions.authenticate },
    routes: {
      requestCode: ({ body, language, address, idempotencyKey }) =>
        codes.send({ ...body, language, address, idempotencyKey }),
      verifyCode: ({ body, language }) => verify(body, language),
      refreshTokens: ({ body }) => sessions.refresh(body.refreshToken),
      signOut: ({ caller }) => signOut(caller),
    },
    due: [
      {
        name: 'forget-sign-ins',
        run: async (now) => (await codes.forgetOld(now)) + (await sessions.forgetEnded(now)),
      },
    ],
  };
}

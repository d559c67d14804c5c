import { createCodes } from './codes.js';
import { createSessions } from './sessions.js';

export const needs = [
  'db',
  'clock',
  'events',
  'bus',
  'hub',
  'secrets',
  'sms',
  'captains',
  'me',
  'presence',
  'settings',
];
export const emits = ['captain.registered'];

export function create(services) {
  const { db, events, captains, presence, me } = services;
  const codes = createCodes(services);
  const sessions = createSessions(services);

  async function register(fields) {
    const captain = await captains.create(fields);
    await events.emit('captain.registered', { captain });
    return captain;
  }

  const signIn = async (captain) => ({ ...(await sessions.open(captain.id)), captain: await me.present(captain) });

  const verify = ({ phone, code }, language) =>
    db.transaction(async () => {
      const invitedBy = await codes.redeem({ phone, code });
      return signIn((await captains.findByPhone(phone)) ?? (await register({ phone, invitedBy, language })));
    });

  const signOut = (captainId) =>
    captains.withLock(captainId, async (captain) => {
      await presence.stopWorking(captain);
      await sessions.end(captainId);
    });

  events.on('captain.erasing', ({ captain }) => signOut(captain.id));

  return {
    service: { signIn },
    authenticate: { captain: sessions.authenticate },
    routes: {
      requestCode: ({ body, language, address, idempotencyKey }) =>
        codes.send({ ...body, language, address, idempotencyKey }),
      verifyCode: ({ body, language }) => verify(body, language),
      refreshTokens: ({ body }) => sessions.refresh(body.refreshToken),
      signOut: ({ caller }) => signOut(caller.id),
    },
    due: [
      {
        name: 'forget-sign-ins',
        run: async (now) => (await codes.forgetOld(now)) + (await sessions.forgetEnded(now)),
      },
    ],
  };
}

import { HOUR } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { Refusal } from '../../kernel/refusal.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { staffQueries } from './queries.js';

const SIGN_IN = { tries: 5, lockMinutes: 15, lifetimeMs: 12 * HOUR };

export function createStaffService({ db, clock, secrets }) {
  const queries = staffQueries(db);

  const tokenFor = ({ id, session }) => secrets.signToken({ kind: 'staff', id, session }, SIGN_IN.lifetimeMs);

  return {
    tokenFor,
    emailsOf: queries.emailsOf,
    findByEmail: (email) => queries.find({ email }),
    forgetOldTries: queries.deleteOldTries,

    /** Gives nothing if the address is taken. */
    create: async ({ password, ...member }) =>
      queries.insert({ ...member, passwordHash: await hashPassword(password), createdAt: clock.now() }),

    async signIn({ email, password }) {
      const now = clock.now();
      const tries = await queries.countTry(email, now, addMinutes(now, SIGN_IN.lockMinutes));
      if (tries > SIGN_IN.tries) throw new Refusal('too_many_sign_ins');
      const member = await queries.find({ email, active: true });
      const matches = await passwordMatches(password, member?.passwordHash);
      if (!matches) throw new Refusal('wrong_password', {}, { keepsWrites: true });
      await queries.clearTries(email);
      return { accessToken: await tokenFor(member), staff: member };
    },

    async authenticate(token) {
      const caller = await secrets.readToken(token, 'staff');
      const member = await queries.find({ id: caller.id, session: caller.session, active: true });
      if (!member) throw new Refusal('unauthorized');
      return { ...caller, role: member.role, name: member.name };
    },
  };
}

import { HOUR } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { createTurns } from '@sekka/core/runtime/turns.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { endSignIn } from '../../realtime/hub.js';
import { hashPassword, passwordMatches } from './passwords.js';
import { staffQueries } from './queries.js';

const SIGN_IN = { tries: 5, triesOnOthers: 50, lockMinutes: 15, lifetimeMs: 12 * HOUR };

export function createStaffService({ db, clock, events, hub, secrets }) {
  const queries = staffQueries(db);
  const inTurn = createTurns();

  const get = async (id) => found(await queries.find({ id }));
  const tokenFor = ({ id, session }) => secrets.signToken({ kind: 'staff', id, session }, SIGN_IN.lifetimeMs);
  const browserKeyOf = (email) => secrets.keyedHash('known browser', email);
  const signInOf = async (member) => ({
    accessToken: await tokenFor(member),
    browserKey: browserKeyOf(member.email),
    staff: member,
  });

  /** Gives nothing if the address is taken. */
  const create = async ({ password, ...member }) =>
    queries.insert({ ...member, passwordHash: await hashPassword(password), createdAt: clock.now() });

  /** Guesses are counted by their `source`, so that those of a stranger lock out nobody else. */
  async function checkPassword({ email, password, source }, refusalCode) {
    const now = clock.now();
    const { tries, otherTries } = await queries.countTry({
      email,
      source,
      now,
      resetsAt: addMinutes(now, SIGN_IN.lockMinutes),
    });
    if (tries > SIGN_IN.tries || otherTries >= SIGN_IN.triesOnOthers) throw new Refusal('too_many_sign_ins');
    const member = await queries.find({ email, active: true });
    const matches = await passwordMatches(password, member?.passwordHash);
    if (!matches) throw new Refusal(refusalCode, {}, { keepsWrites: true });
    await queries.clearTries({ email, source });
    return member;
  }

  async function updateAndSignOut(id, changes) {
    const member = found(await queries.update(id, changes, { signsOut: true }));
    hub.signOut({ kind: 'staff', id, keepSession: member.session });
    return member;
  }

  /** It also lifts the lock that wrong tries put on the account. */
  async function setPassword(id, password) {
    const member = await updateAndSignOut(id, { passwordHash: await hashPassword(password) });
    await queries.clearTries({ email: member.email });
    return member;
  }

  return {
    get,
    create,
    setPassword,
    tokenFor,
    list: queries.list,
    emailsOf: queries.emailsOf,
    findByEmail: (email) => queries.find({ email }),
    forgetOldTries: queries.deleteOldTries,
    /** A subquery of ids and names, for another feature to join. */
    view: queries.names,

    async signIn({ email, password, browserKey }, address) {
      const isKnownBrowser = secrets.keyedHash(browserKey) === secrets.keyedHash(browserKeyOf(email));
      const source = secrets.keyedHash(isKnownBrowser ? browserKey : address);
      // Tries from one source take turns. Each counts as wrong until it is checked, so several at once could use up the
      // limit.
      const member = await inTurn(source, () => checkPassword({ email, password, source }, 'wrong_password'));
      await events.emit('staff.signed_in', member);
      return signInOf(member);
    },

    signOut: async (id) => void (await updateAndSignOut(id, {})),

    async add(fields) {
      const member = await create(fields);
      if (!member) throw new Refusal('email_taken');
      return member;
    },

    async changePassword(id, { currentPassword, password }) {
      const { email } = await get(id);
      await checkPassword({ email, password: currentPassword, source: id }, 'wrong_current_password');
      return signInOf(await setPassword(id, password));
    },

    update: (id, changes) =>
      db.transaction(async () => {
        // One change at a time, or two admins could each remove the other.
        await db.lock('staff');
        const before = await get(id);
        const member = await queries.update(id, changes, { signsOut: changes.active === false });
        if (!(await queries.find({ role: 'admin', active: true }))) throw new Refusal('last_admin');
        // A socket keeps the role that it connected with, so it must connect again.
        if (!member.active || member.role !== before.role) hub.signOut({ kind: 'staff', id });
        return member;
      }),

    /** Staff have no refresh token, so a sign-in ends with its token, on an open socket too. */
    closeExpiredSockets(now) {
      const expired = hub.local.allSockets('staff').filter(({ caller }) => caller.expiresAtMs <= now);
      for (const socket of expired) endSignIn(socket, 'token_expired');
    },

    async authenticate(token) {
      const caller = await secrets.readToken(token, 'staff');
      const member = await queries.find({ id: caller.id, session: caller.session, active: true });
      if (!member) throw new Refusal('unauthorized');
      return { ...caller, role: member.role, name: member.name };
    },
  };
}

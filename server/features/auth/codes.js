import { randomInt } from 'node:crypto';
import { CODE } from '@sekka/core/contract/auth.js';
import { DAY, HOUR, SECOND } from '@sekka/core/rules/time.js';
import { addMinutes } from 'date-fns/addMinutes';
import { addSeconds } from 'date-fns/addSeconds';
import { Refusal } from '../../kernel/refusal.js';
import { codeSms } from './messages.js';
import { codeQueries } from './queries.js';

const resendAt = (sent) => addSeconds(sent.createdAt, CODE.resendSeconds);

/** Sign-in codes. Their rows hold the number, the address and the code only as keyed hashes. */
export function createCodes({ db, clock, secrets, settings, captains, textMessages }) {
  const queries = codeQueries(db);

  /** Null for an empty invite code, and undefined for one that was left out, which keeps the one given earlier. */
  async function inviterOf(inviteCode) {
    if (inviteCode === undefined) return undefined;
    if (!inviteCode) return null;
    const inviter = await captains.findByInviteCode(inviteCode);
    if (!inviter) throw new Refusal('invalid_invite_code');
    return inviter.id;
  }

  async function checkLimits(sentToday, addressHash, now) {
    const { codesPerHour, codesPerDay, codesPerAddressHour } = settings.current();
    const hourAgo = new Date(now - HOUR);
    const wait = sentToday.length && resendAt(sentToday[0]) - now;
    if (wait > 0) throw new Refusal('resend_too_soon', { retryAfterSeconds: Math.ceil(wait / SECOND) });
    if (
      sentToday.length >= codesPerDay ||
      sentToday.filter(({ createdAt }) => createdAt > hourAgo).length >= codesPerHour ||
      (await queries.countFromAddress(addressHash, hourAgo)) >= codesPerAddressHour
    ) {
      throw new Refusal('too_many_codes');
    }
  }

  /** Stores the code before it is sent, so that no connection waits on the gateway. A repeat gets the first row. */
  const reserve = (row) =>
    db.transaction(async () => {
      await db.lock(row.phoneHash);
      const now = clock.now();
      const sentToday = await queries.sentSince(row.phoneHash, new Date(now - DAY));
      const first = row.requestKey && sentToday.find(({ requestKey }) => requestKey === row.requestKey);
      if (first) return { ...first, repeated: true };
      await checkLimits(sentToday, row.addressHash, now);
      const { invitedBy = sentToday[0]?.used ? null : sentToday[0]?.invitedBy } = row;
      const expiresAt = addMinutes(now, settings.current().codeMinutes);
      return queries.insert({ ...row, invitedBy, createdAt: now, expiresAt });
    });

  return {
    async send({ phone, inviteCode, language, address, idempotencyKey }) {
      const code = String(randomInt(10 ** CODE.length)).padStart(CODE.length, '0');
      const sent = await reserve({
        phoneHash: secrets.keyedHash(phone),
        addressHash: secrets.keyedHash(address),
        codeHash: secrets.keyedHash(phone, code),
        requestKey: idempotencyKey && secrets.keyedHash(idempotencyKey),
        invitedBy: await inviterOf(inviteCode),
      });
      try {
        if (!sent.repeated) await textMessages.send({ phone, text: codeSms[language](code) });
      } catch (error) {
        await queries.delete(sent.id);
        throw error;
      }
      return { phone, resendAt: resendAt(sent), expiresAt: sent.expiresAt };
    },

    /** Uses the code up, inside the caller's transaction. Gives the id of the inviter, if there was one. */
    async redeem({ phone, code, inviteCode }) {
      const sent = await queries.lockNewest(secrets.keyedHash(phone));
      if (sent?.tries >= CODE.tries) throw new Refusal('too_many_tries');
      if (!sent || sent.used || sent.expiresAt <= clock.now()) throw new Refusal('code_expired');
      if (sent.codeHash !== secrets.keyedHash(phone, code)) {
        await queries.update(sent.id, { tries: sent.tries + 1 });
        throw new Refusal('wrong_code', { triesLeft: CODE.tries - sent.tries - 1 }, { keepsWrites: true });
      }
      await queries.update(sent.id, { used: true });
      return typeof inviteCode === 'string' ? inviterOf(inviteCode) : sent.invitedBy;
    },

    forgetOld: (now) => queries.deleteBefore(new Date(now - DAY)),
  };
}

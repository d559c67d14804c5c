import { inEgp, toPiastres } from '@sekka/core/rules/money.js';
import { Refusal } from '../../kernel/refusal.js';
import { rewardPaid } from './messages.js';
import { referralQueries } from './queries.js';

const REWARD_SETTINGS = { captain: 'captainRewardEgp', partner: 'partnerRewardEgp' };

/** Whatever writes an invite holds its inviter's lock, so nothing is promised or paid to an account being erased. */
export function createReferralService({ db, clock, events, secrets, settings, captains, notifications, wallet }) {
  const queries = referralQueries(db);
  const hashOf = (phone) => secrets.keyedHash('invitee', phone);

  /** An invite keeps the reward that the settings gave when it was taken up. */
  const invite = (fields) =>
    queries.insert({
      ...fields,
      phoneHash: hashOf(fields.inviteePhone),
      rewardPiastres: toPiastres(settings.current()[REWARD_SETTINGS[fields.inviteeType]]),
      createdAt: clock.now(),
    });

  async function reward({ id, inviterId: captainId }) {
    const referral = await queries.markRewarded(id);
    if (!referral?.rewardPiastres) return;
    await wallet.post([
      {
        captainId,
        type: 'referral_reward',
        reason: referral.inviteeType,
        referralId: id,
        amountPiastres: referral.rewardPiastres,
        sourceKey: `referral:${id}`,
      },
    ]);
    await notifications.send({ captainId, kind: 'wallet', text: rewardPaid(inEgp(referral)), link: { to: 'invite' } });
  }

  events.on('captain.registered', async ({ captain: { id, phone, invitedBy } }) => {
    if (!invitedBy) return;
    await captains.withLock(invitedBy, async ({ erasedAt }) => {
      if (erasedAt) return;
      await invite({ inviterId: invitedBy, inviteeType: 'captain', inviteeId: id, inviteePhone: phone });
      wallet.announce([{ captainId: invitedBy }]);
    });
  });

  events.on('order.status_changed', async ({ order, captain }) => {
    if (order.status !== 'delivered' || !captain.invitedBy) return;
    const referral = await queries.pendingFor(order.captainId);
    if (referral) await captains.withLock(referral.inviterId, () => reward(referral));
  });

  events.on('captain.erasing', ({ captain }) => queries.erase(captain.id));

  return {
    listOf: async (inviterId, paging) => ({
      ...(await queries.list(inviterId, paging, inEgp)),
      ...inEgp(await queries.totals(inviterId)),
    }),

    /** Reporting the same partner again gives the first record. */
    async recordPartner({ phone, inviteCode }) {
      const owner = await captains.findByInviteCode(inviteCode);
      if (!owner) throw new Refusal('unknown_inviter');
      return captains.withLock(owner.id, async (inviter) => {
        if (inviter.erasedAt) throw new Refusal('unknown_inviter');
        if (inviter.phone === phone) throw new Refusal('self_invite');
        const partner = { inviterId: inviter.id, inviteeType: 'partner' };
        const invited = await invite({ ...partner, inviteePhone: phone });
        if (invited) await reward(invited);
        const referral = await queries.find({ ...partner, phoneHash: hashOf(phone) });
        if (!referral) throw new Refusal('partner_already_invited');
        return inEgp(referral);
      });
    },
  };
}

import * as z from 'zod';
import { inviteCode } from '../auth.js';
import { STAFF_ROLES } from '../enums.js';
import { phoneText } from '../fields.js';
import { Referral } from '../referrals.js';

const recordPartner = {
  method: 'post',
  summary: 'Report a partner store as onboarded, which rewards its inviter once',
  body: z.object({ phone: phoneText, inviteCode }),
  response: Referral,
};

export const routes = {
  platformRecordPartner: { ...recordPartner, path: '/platform/partners', auth: 'platform' },
  opsRecordPartner: { ...recordPartner, path: '/ops/partners', auth: 'staff', roles: STAFF_ROLES },
};

export const errors = {
  unknown_inviter: { status: 400, en: 'No captain has that invite code.', ar: 'مفيش كابتن بكود الدعوة ده.' },
  self_invite: {
    status: 409,
    en: "That is the inviter's own number. Nobody invites themselves.",
    ar: 'ده رقم صاحب الكود نفسه. محدش ينفع يدعي نفسه.',
  },
  partner_already_invited: {
    status: 409,
    en: 'Another captain has already been rewarded for that partner.',
    ar: 'فيه كابتن تاني خد مكافأة الشريك ده قبل كده.',
  },
};

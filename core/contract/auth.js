import * as z from 'zod';
import { compact } from '../rules/typing.js';
import { Captain } from './captain.js';
import { done, instant, mobile, typed } from './fields.js';

export const CODE = { length: 6, tries: 5, resendSeconds: 60 };

/** Why the server may end a sign-in. Each is an error whose message the captain should read. */
export const SIGN_OUT_REASONS = ['signed_in_elsewhere', 'account_deleted', 'account_moved'];

const matching = (pattern) => (value) => pattern.exec(compact(value).toUpperCase())?.[0] ?? null;
export const inviteCode = typed(matching(/^[A-Z0-9]*$/), 'invalid_invite_code');
export const code = typed(matching(/^\d{6}$/), 'malformed_code');

const Tokens = z.object({ accessToken: z.string(), refreshToken: z.string() });
export const SignedIn = Tokens.extend({ captain: Captain });

export const routes = {
  requestCode: {
    method: 'post',
    path: '/auth/otp',
    auth: 'open',
    summary: 'Send a sign-in code by SMS',
    ownIdempotency: true,
    body: z.object({ phone: mobile, inviteCode: inviteCode.nullish() }),
    response: z.object({ phone: z.string(), resendAt: instant, expiresAt: instant }),
  },
  verifyCode: {
    method: 'post',
    path: '/auth/verify',
    auth: 'open',
    summary:
      'Sign in with the code, creating the account the first time. An `inviteCode`, even an empty one, replaces the one that the code was asked for with',
    body: z.object({ phone: mobile, code, inviteCode: inviteCode.nullish() }),
    response: SignedIn,
  },
  refreshTokens: {
    method: 'post',
    path: '/auth/refresh',
    auth: 'open',
    summary: 'Exchange a refresh token for a new pair',
    // A token cannot be guessed, and a limit by address would let a stranger on the same carrier end sign-ins.
    unlimited: true,
    body: z.object({ refreshToken: z.string().max(200) }),
    response: Tokens,
  },
  signOut: { method: 'post', path: '/auth/sign-out', auth: 'captain', summary: 'End this sign-in', response: done },
};

export const errors = {
  invalid_invite_code: {
    status: 400,
    en: 'That invite code is not right. Check it, or leave it empty.',
    ar: 'كود الدعوة ده مش صح. راجعه أو سيبه فاضي.',
  },
  malformed_code: { status: 400, en: 'The code has 6 digits.', ar: 'الكود 6 أرقام.' },
  wrong_code: {
    status: 400,
    en: 'That code is not right. Tries left: {{triesLeft}}.',
    ar: 'الكود ده مش صح. المحاولات الباقية: {{triesLeft}}.',
  },
  code_expired: { status: 400, en: 'That code has expired. Ask for a new one.', ar: 'الكود انتهى. اطلب كود جديد.' },
  too_many_tries: {
    status: 429,
    en: 'Too many wrong tries. Ask for a new code.',
    ar: 'محاولات غلط كتير. اطلب كود جديد.',
  },
  resend_too_soon: {
    status: 429,
    en: 'This number got a code less than a minute ago, so we sent no new one. Try again in a minute.',
    ar: 'الرقم ده راح له كود من أقل من دقيقة، فمبعتناش غيره. جرّب تاني بعد دقيقة.',
  },
  too_many_codes: {
    status: 429,
    en: 'Too many codes were asked for. Try again later.',
    ar: 'طلبت أكواد كتير. جرّب تاني بعدين.',
  },
  sms_failed: { status: 503, en: 'We could not send the SMS. Try again.', ar: 'معرفناش نبعت الرسالة. جرّب تاني.' },
  sms_budget_spent: {
    status: 429,
    en: 'We cannot send codes just now, and our team has been told. Try again later.',
    ar: 'مش قادرين نبعت أكواد دلوقتي، وبلّغنا فريقنا. جرّب تاني بعدين.',
  },
  account_deleted: {
    status: 401,
    en: 'Your account has been deleted, as you asked. Thank you for riding with us.',
    ar: 'مسحنا حسابك زي ما طلبت. شكرًا على شغلك معانا.',
  },
  account_moved: {
    status: 401,
    en: 'Support has moved your account to your new number. Sign in with that one.',
    ar: 'الدعم نقل حسابك لرقمك الجديد. ادخل بيه.',
  },
  signed_in_elsewhere: {
    status: 401,
    en: 'You were signed out because your account was opened on another phone.',
    ar: 'خرجناك من هنا لأن حسابك اتفتح على موبايل تاني.',
  },
};

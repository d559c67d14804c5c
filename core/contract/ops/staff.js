import * as z from 'zod';
import { tidy } from '../../rules/typing.js';
import { STAFF_ROLES } from '../enums.js';
import { byId, done, id, instant, pageOf, pageQuery, text } from '../fields.js';

export const Staff = z.object({
  id,
  email: z.string(),
  name: z.string(),
  role: z.enum(STAFF_ROLES),
  active: z.boolean(),
  createdAt: instant,
});

export const email = z
  .string()
  .max(200)
  .overwrite((value) => tidy(value).toLowerCase())
  .regex(z.regexes.html5Email, 'invalid_email');

export const password = z.string().min(12, 'weak_password').max(200);

export const NewStaff = z.object({ email, name: text(80), role: Staff.shape.role, password });

const knownPassword = z.string().min(1, 'required').max(200);
const SignIn = z.object({
  accessToken: z.string(),
  /** Sent with a later sign-in, it keeps wrong guesses from the same network from counting against this browser. */
  browserKey: z.string(),
  staff: Staff,
});
const anyRole = { auth: 'staff', roles: STAFF_ROLES };
const admin = { auth: 'staff', roles: [] };

export const routes = {
  opsSignIn: {
    method: 'post',
    path: '/ops/sign-in',
    auth: 'open',
    summary: 'Sign in as staff',
    ownIdempotency: true,
    body: z.object({ email, password: knownPassword, browserKey: z.string().max(100).nullish() }),
    response: SignIn,
  },
  opsSignOut: {
    ...anyRole,
    method: 'post',
    path: '/ops/sign-out',
    summary: 'Sign out on every device',
    response: done,
  },
  opsGetMe: { ...anyRole, method: 'get', path: '/ops/me', summary: 'Who is signed in', response: Staff },
  opsChangePassword: {
    ...anyRole,
    method: 'post',
    path: '/ops/me/password',
    summary: "Change one's own password. Every token but the one in the answer stops working",
    body: z.object({ currentPassword: knownPassword, password }),
    response: SignIn,
  },
  opsListStaff: {
    ...admin,
    method: 'get',
    path: '/ops/staff',
    summary: 'All staff, oldest first',
    query: pageQuery,
    response: pageOf(Staff),
  },
  opsCreateStaff: {
    ...admin,
    method: 'post',
    path: '/ops/staff',
    summary: 'Add a member of staff',
    status: 201,
    body: NewStaff,
    response: Staff,
  },
  opsUpdateStaff: {
    ...admin,
    method: 'patch',
    path: '/ops/staff/:id',
    summary: 'Rename, deactivate or activate a member of staff, or change their role. It holds at once',
    params: byId,
    body: NewStaff.pick({ name: true, role: true }).extend({ active: z.boolean() }).partial(),
    response: Staff,
  },
  opsResetPassword: {
    ...admin,
    method: 'post',
    path: '/ops/staff/:id/password',
    summary: 'Set a new password for a member of staff, and sign them out',
    params: byId,
    body: z.object({ password }),
    response: Staff,
  },
};

export const errors = {
  invalid_email: { status: 400, en: 'Enter an e-mail address.', ar: 'اكتب بريد إلكتروني صحيح.' },
  wrong_password: {
    status: 401,
    en: 'The e-mail address or the password is not right.',
    ar: 'البريد الإلكتروني أو كلمة السر مش صح.',
  },
  wrong_current_password: { status: 400, en: 'The current password is not right.', ar: 'كلمة السر الحالية مش صح.' },
  weak_password: {
    status: 400,
    en: 'A password needs at least 12 characters.',
    ar: 'كلمة السر لازم تبقى 12 حرف على الأقل.',
  },
  email_taken: {
    status: 409,
    en: 'A member of staff already has that e-mail address.',
    ar: 'البريد الإلكتروني ده متسجّل لموظف تاني.',
  },
  last_admin: {
    status: 409,
    en: 'This is the only active admin. Make someone else an admin first.',
    ar: 'ده آخر مدير شغّال. خلّي حد تاني مدير الأول.',
  },
  too_many_sign_ins: {
    status: 429,
    en: 'Too many wrong tries. Try again in 15 minutes.',
    ar: 'محاولات غلط كتير. جرّب تاني بعد ربع ساعة.',
  },
};

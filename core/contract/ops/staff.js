import * as z from 'zod';
import { tidy } from '../../rules/typing.js';
import { STAFF_ROLES } from '../enums.js';
import { id, instant } from '../fields.js';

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

export const routes = {
  opsSignIn: {
    method: 'post',
    path: '/ops/sign-in',
    auth: 'open',
    summary: 'Sign in as staff',
    body: z.object({ email, password: z.string().max(200) }),
    response: z.object({ accessToken: z.string(), staff: Staff }),
  },
};

export const errors = {
  invalid_email: { status: 400, en: 'Enter an e-mail address.', ar: 'اكتب بريد إلكتروني صحيح.' },
  wrong_password: {
    status: 401,
    en: 'The e-mail address or the password is not right.',
    ar: 'البريد الإلكتروني أو كلمة السر مش صح.',
  },
  too_many_sign_ins: {
    status: 429,
    en: 'Too many wrong tries. Try again in 15 minutes.',
    ar: 'محاولات غلط كتير. جرّب تاني بعد ربع ساعة.',
  },
};

import * as z from 'zod';
import { instant } from './fields.js';

/** Every reply carries the server's clock in this header. */
export const SERVER_TIME_HEADER = 'x-server-time';

/** The app names its version in this header, and in the socket's address as `?version=`. */
export const APP_VERSION_HEADER = 'x-app-version';

/** Set on the answer to a repeated write, which tells how things were at the first one. */
export const REPLAYED_HEADER = 'idempotent-replayed';

/** The server closes a socket with this code when its sign-in has ended; the reason is an error code. */
export const SOCKET_SIGNED_OUT = 4001;

export const framesToServer = { ping: z.unknown().optional() };

export const framesToApp = {
  pong: z.object({ serverTime: instant }),
  /** Frames may have been missed: catch up over REST, as after a reconnect. */
  resync: z.object({}),
  /** A frame was refused. `ref` is its `clientId` or `offerId`. */
  error: z.object({ code: z.string(), message: z.string(), frame: z.string().optional(), ref: z.string().optional() }),
};

/** An error with `sentAs` is a more exact message for that other error, and goes out under its code. */
export const errors = {
  invalid_request: { status: 400, en: 'Check what was sent. {{detail}}', ar: 'راجع البيانات. {{detail}}' },
  malformed_json: { status: 400, en: 'The request is not valid JSON.', ar: 'الطلب مش مكتوب بصيغة JSON سليمة.' },
  malformed_request: { status: 400, en: 'The request could not be read.', ar: 'معرفناش نقرا الطلب.' },
  invalid_cursor: { status: 400, en: 'That page cursor is not valid.', ar: 'مؤشر الصفحة ده مش صحيح.' },
  invalid_frame: {
    status: 400,
    en: 'A frame is JSON with a known type and its data.',
    ar: 'الرسالة لازم تكون JSON فيها نوع معروف وبياناته.',
  },
  required: {
    status: 400,
    sentAs: 'invalid_request',
    en: 'This cannot be left empty.',
    ar: 'مينفعش تسيب الخانة دي فاضية.',
  },
  unstorable_text: {
    status: 400,
    sentAs: 'invalid_request',
    en: 'This text holds a NUL or a broken character. Type it again.',
    ar: 'الكلام ده فيه حرف بايظ. اكتبه تاني.',
  },
  invalid_time: {
    status: 400,
    sentAs: 'invalid_request',
    en: 'Write a time with its zone, such as 2027-03-01T14:30:00+02:00, in a year from 1 to 9999.',
    ar: 'اكتب الوقت ومعاه فرق التوقيت، زي \u20662027-03-01T14:30:00+02:00\u2069، في سنة من 1 لـ 9999.',
  },
  invalid_date: {
    status: 400,
    sentAs: 'invalid_request',
    en: 'Write a date such as 2027-03-01, in a year from 1900 to 2999.',
    ar: 'اكتب التاريخ زي \u20662027-03-01\u2069، في سنة من 1900 لـ 2999.',
  },
  invalid_phone: {
    status: 400,
    en: 'Enter an Egyptian mobile number: 11 digits starting 010, 011, 012 or 015.',
    ar: 'اكتب رقم موبايل مصري: 11 رقم بيبدأ بـ 010 أو 011 أو 012 أو 015.',
  },
  invalid_amount: {
    status: 400,
    en: 'Enter an amount in pounds, with two decimals at most.',
    ar: 'اكتب المبلغ بالجنيه، ورقمين بالكتير بعد العلامة.',
  },
  ambiguous_amount: {
    status: 400,
    en: 'Three digits after a dot could be thousands or piastres. Write the amount as 1250 or 1.25.',
    ar: 'تلات أرقام بعد النقطة ممكن تبقى آلاف أو قروش. اكتب المبلغ كده: 1250 أو 1.25.',
  },
  unauthorized: { status: 401, en: 'Sign in to continue.', ar: 'سجّل دخولك عشان تكمّل.' },
  token_expired: { status: 401, en: 'Your sign-in has expired.', ar: 'تسجيل دخولك انتهى.' },
  forbidden: { status: 403, en: 'Your role does not allow this.', ar: 'صلاحياتك متسمحش بده.' },
  not_found: { status: 404, en: 'We could not find that.', ar: 'ملقيناش اللي بتدوّر عليه.' },
  too_large: { status: 413, en: 'That is too large. The limit is {{limit}}.', ar: 'الحجم كبير. أقصى حجم {{limit}}.' },
  idempotency_mismatch: {
    status: 422,
    en: 'That Idempotency-Key was already used for a different request.',
    ar: 'مفتاح Idempotency-Key ده اتستخدم قبل كده مع طلب تاني.',
  },
  rate_limited: { status: 429, en: 'Too many requests. Wait a moment.', ar: 'طلبات كتير ورا بعض. استنى شوية.' },
  internal: {
    status: 500,
    en: 'Something went wrong on our side. Try again.',
    ar: 'حصلت مشكلة عندنا. جرّب تاني.',
  },
  unavailable: { status: 503, en: 'The service is not ready. Try again.', ar: 'الخدمة مش جاهزة دلوقتي. جرّب تاني.' },
};

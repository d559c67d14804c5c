import * as z from 'zod';
import { Captain } from '../captain.js';
import { CAPTAIN_STATUSES, VEHICLE_TYPES } from '../enums.js';
import { byId, egp, id, instant, mobile, optionalText, pageOf, pageQuery, text } from '../fields.js';
import { fullName } from '../me.js';
import { CaptainRecord } from '../record.js';

/** A sorted list holds only the captains who have that figure. */
export const CAPTAIN_SORTS = [...Object.keys(CaptainRecord.shape), 'debt'];

/** A captain as staff see one. An erased captain has no name and no phone. */
export const CaptainFile = Captain.omit({
  breakAllowanceMin: true,
  breakUsedTodayMin: true,
  theme: true,
  maxFrontEgp: true,
}).extend({
  phone: z.string().nullable(),
  balanceEgp: egp,
  submittedAt: instant.nullable(),
  erasedAt: instant.nullable(),
});

/** The captain reads it as it is written. */
export const reason = text(300);

export const support = { auth: 'staff', roles: ['support'] };
const lookUp = { method: 'get', auth: 'staff', roles: ['support', 'finance'] };
export const decision = (action, summary, body) => ({
  ...support,
  method: 'post',
  path: `/ops/captains/:id/${action}`,
  summary,
  params: byId,
  body,
  response: CaptainFile,
});

export const routes = {
  opsSuspendCaptain: decision(
    'suspend',
    'Suspend an approved captain, who still finishes the order in hand',
    z.object({ reason }),
  ),
  opsReinstateCaptain: decision('reinstate', 'End a suspension'),
  opsMoveCaptain: decision(
    'move',
    'Move an account to a new number. Its sign-in ends, and the old number is free to open a new account',
    z.object({
      phone: mobile,
      reason,
      /** Deletes a sign-up that was begun on the new number and never sent, as when the captain used it to reach support. */
      replacesSignUp: z.boolean().default(false),
    }),
  ),
  opsEraseCaptain: decision('erase', 'Complete a deletion request'),

  opsListCaptains: {
    ...lookUp,
    path: '/ops/captains',
    summary: 'Captains, newest first. `search` takes the starts of words of a name, or any part of a phone number',
    query: pageQuery.extend({
      search: optionalText(100).optional(),
      status: z.enum(CAPTAIN_STATUSES).optional(),
      areaId: id.optional(),
      deletionRequested: z.stringbool().optional(),
      sort: z.enum(CAPTAIN_SORTS).optional(),
    }),
    response: pageOf(CaptainFile.extend({ record: CaptainRecord })),
  },
  opsGetCaptain: { ...lookUp, path: '/ops/captains/:id', summary: 'One captain', params: byId, response: CaptainFile },
  opsUpdateCaptain: {
    ...support,
    method: 'patch',
    path: '/ops/captains/:id',
    summary: "Correct a name or a vehicle. A working captain's new vehicle is pending until its licence is accepted",
    params: byId,
    body: z.object({ name: fullName, vehicleType: z.enum(VEHICLE_TYPES) }).partial(),
    response: CaptainFile,
  },
};

export const errors = {
  captain_status_changed: {
    status: 409,
    en: "The captain's present status does not allow this. Someone may have acted before you.",
    ar: 'حالة الكابتن دلوقتي متسمحش بده. يمكن حد اتصرّف قبلك.',
  },
  captain_on_delivery: {
    status: 409,
    en: 'The captain is on a delivery. Try again when it has closed.',
    ar: 'الكابتن معاه طلب. جرّب تاني لما يخلص.',
  },
  same_number: { status: 409, en: 'The account already has that number.', ar: 'ده هو رقم الحساب دلوقتي.' },
  number_taken: {
    status: 409,
    en: 'Another account has that number. Search for it among the captains.',
    ar: 'الرقم ده عليه حساب تاني. دوّر عليه في الكباتن.',
  },
  number_has_sign_up: {
    status: 409,
    en: "A sign-up was begun on that number and never sent. If it is this captain's own, choose to delete it.",
    ar: 'فيه تسجيل بدأ بالرقم ده ومتبعتش. لو بتاع نفس الكابتن، اختار إنه يتمسح.',
  },
  captain_erased: { status: 409, en: 'That account has been deleted.', ar: 'الحساب ده اتمسح.' },
  deletion_not_requested: {
    status: 409,
    en: 'The captain has not asked for deletion, or has withdrawn the request.',
    ar: 'الكابتن مطلبش يمسح حسابه، أو رجع في طلبه.',
  },
  balance_not_zero: {
    status: 409,
    en: "The captain's balance is {{balanceEgp}} EGP. Settle it first.",
    ar: 'رصيد الكابتن \u2066{{balanceEgp}}\u2069 ج.م. صفّي حسابه الأول.',
  },
};

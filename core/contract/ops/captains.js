import * as z from 'zod';
import { Captain } from '../captain.js';
import { Document, documentKind } from '../documents.js';
import { CAPTAIN_STATUSES, VEHICLE_TYPES } from '../enums.js';
import { byId, egp, id, instant, optionalText, pageOf, pageQuery, text } from '../fields.js';
import { fullName } from '../me.js';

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

export const Application = CaptainFile.extend({ documents: z.array(Document) });

/** The captain reads it as it is written. */
export const reason = text(300);

const support = { auth: 'staff', roles: ['support'] };
const lookUp = { method: 'get', auth: 'staff', roles: ['support', 'finance'] };
const decision = (action, summary, body) => ({
  ...support,
  method: 'post',
  path: `/ops/captains/:id/${action}`,
  summary,
  params: byId,
  body,
  response: CaptainFile,
});

export const routes = {
  opsListApplications: {
    ...support,
    method: 'get',
    path: '/ops/applications',
    summary: 'The captains under review, oldest application first',
    query: pageQuery,
    response: pageOf(CaptainFile),
  },
  opsGetApplication: {
    ...support,
    method: 'get',
    path: '/ops/applications/:id',
    summary: "A captain of any status with their documents, by the captain's id",
    params: byId,
    response: Application,
  },
  opsReviewDocument: {
    ...support,
    method: 'put',
    path: '/ops/applications/:id/documents/:kind',
    summary: 'Approve or reject one document. The captain learns of it with the decision on the application',
    params: byId.extend({ kind: documentKind }),
    body: z.discriminatedUnion('status', [
      z.object({ status: z.literal('approved') }),
      z.object({ status: z.literal('rejected'), reason }),
    ]),
    response: Document,
  },
  opsApproveCaptain: decision('approve', 'Approve an application, and with it each document not yet reviewed'),
  opsRejectCaptain: decision(
    'reject',
    'Send an application back. It needs a reason or a rejected document',
    z.object({ reason: optionalText(300).optional() }),
  ),
  opsSuspendCaptain: decision(
    'suspend',
    'Suspend an approved captain, who still finishes the order in hand',
    z.object({ reason }),
  ),
  opsReinstateCaptain: decision('reinstate', 'End a suspension'),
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
    }),
    response: pageOf(CaptainFile),
  },
  opsGetCaptain: { ...lookUp, path: '/ops/captains/:id', summary: 'One captain', params: byId, response: CaptainFile },
  opsUpdateCaptain: {
    ...support,
    method: 'patch',
    path: '/ops/captains/:id',
    summary: 'Correct a name or a vehicle. A vehicle that needs a document not on file reopens the application',
    params: byId,
    body: z.object({ name: fullName, vehicleType: z.enum(VEHICLE_TYPES) }).partial(),
    response: CaptainFile,
  },
};

/** To staff: this captain joined or left the applications queue. */
export const framesToApp = { application: z.object({ captainId: id }) };

export const errors = {
  captain_status_changed: {
    status: 409,
    en: "The captain's present status does not allow this. Someone may have acted before you.",
    ar: 'حالة الكابتن دلوقتي متسمحش بده. يمكن حد اتصرّف قبلك.',
  },
  document_rejected: {
    status: 409,
    en: 'One of the documents is rejected. Approve it, or send the application back.',
    ar: 'فيه ورقة مرفوضة. اقبلها أو رجّع الطلب للكابتن.',
  },
  rejection_needs_reason: {
    status: 400,
    en: 'Reject a document or write a reason, so that the captain knows what to fix.',
    ar: 'ارفض ورقة أو اكتب سبب، عشان الكابتن يعرف يصلّح إيه.',
  },
  captain_on_delivery: {
    status: 409,
    en: 'The captain is on a delivery. Try again when it has closed.',
    ar: 'الكابتن معاه طلب. جرّب تاني لما يخلص.',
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

import * as z from 'zod';
import { parseNationalId, parsePlate } from '../../rules/accounts/identity.js';
import { Document, documentKind } from '../documents.js';
import { byId, dateInput, id, instant, optionalText, pageOf, pageQuery, typed } from '../fields.js';
import { CaptainFile, decision, reason, support } from './captains.js';

/** Another account that has something of this captain's. A deleted one matches only if it was suspended. */
const Match = CaptainFile.pick({
  id: true,
  name: true,
  phone: true,
  status: true,
  statusReason: true,
  erasedAt: true,
}).extend({
  on: z.array(z.enum(['national_id', 'payout_account', 'plate'])),
});

export const Application = CaptainFile.extend({
  /** `earlierFileKey` is the accepted photo that a retake would replace. */
  documents: z.array(Document.extend({ earlierFileKey: z.string().nullable() })),
  /** What the reviewer read from the photos. The ID number itself cannot be read back. */
  identity: z.object({
    hasNationalId: z.boolean(),
    idExpiresOn: z.iso.date().nullable(),
    plate: z.string().nullable(),
    licenceExpiresOn: z.iso.date().nullable(),
  }),
  matches: z.array(Match),
});

const WithDocuments = CaptainFile.extend({ kinds: z.array(documentKind) });

const list = (path, summary, row) => ({
  ...support,
  method: 'get',
  path,
  summary,
  query: pageQuery,
  response: pageOf(row),
});

export const routes = {
  opsListApplications: list('/ops/applications', 'The captains under review, oldest application first', CaptainFile),
  opsListRetakes: list(
    '/ops/applications/retakes',
    'The working captains who have a new photo of a document waiting for review, oldest first',
    WithDocuments.extend({ uploadedAt: instant }),
  ),
  opsListLapsed: list(
    '/ops/applications/lapsed',
    'The approved captains who have an expired document, longest expired first',
    WithDocuments.extend({ expiresOn: z.iso.date() }),
  ),
  opsGetApplication: {
    ...support,
    method: 'get',
    path: '/ops/applications/:id',
    summary: "A captain of any status with their documents and the accounts that match theirs, by the captain's id",
    params: byId,
    response: Application,
  },
  opsRecordIdentity: {
    ...support,
    method: 'patch',
    path: '/ops/applications/:id/identity',
    summary: 'Record what the documents say. A field that is left out stays, and null clears one',
    params: byId,
    body: z.object({
      nationalId: typed(parseNationalId, 'invalid_national_id').nullish(),
      idExpiresOn: dateInput.nullish(),
      plate: typed(parsePlate, 'invalid_plate').nullish(),
      licenceExpiresOn: dateInput.nullish(),
    }),
    response: Application,
  },
  opsReviewDocument: {
    ...support,
    method: 'put',
    path: '/ops/applications/:id/documents/:kind',
    summary:
      'Approve or reject one document. An applicant learns of it with the decision on the application, and a working captain at once',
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
    'Send an application back. It needs a reason, or a document that is rejected or missing',
    z.object({ reason: optionalText(300).optional() }),
  ),
};

/** To staff: this captain's application or retaken document joined or left its queue. */
export const framesToApp = { application: z.object({ captainId: id }) };

export const errors = {
  document_rejected: {
    status: 409,
    en: 'One of the documents is rejected. Approve it, or send the application back.',
    ar: 'فيه ورقة مرفوضة. اقبلها أو رجّع الطلب للكابتن.',
  },
  document_missing: {
    status: 409,
    en: 'The captain has not photographed a document that this needs.',
    ar: 'فيه ورقة مطلوبة الكابتن لسه مصوّرهاش.',
  },
  document_expired: {
    status: 409,
    en: 'By the date recorded, a document has expired. Correct the date, or reject the document.',
    ar: 'فيه ورقة منتهية حسب التاريخ المتسجّل. صحّح التاريخ أو ارفض الورقة.',
  },
  expiry_not_renewed: {
    status: 409,
    en: 'Record the new expiry date first. If the photo is of the old document, reject it.',
    ar: 'سجّل تاريخ الانتهاء الجديد الأول. ولو دي صورة الورقة القديمة، ارفضها.',
  },
  rejection_needs_reason: {
    status: 400,
    en: 'Reject a document or write a reason, so that the captain knows what to fix.',
    ar: 'ارفض ورقة أو اكتب سبب، عشان الكابتن يعرف يصلّح إيه.',
  },
  invalid_national_id: {
    status: 400,
    en: 'A national ID number has 14 digits: 2 or 3, the date of birth, then the governorate. Check it against the photo.',
    ar: 'الرقم القومي 14 رقم: 2 أو 3، وبعدها تاريخ الميلاد وكود المحافظة. راجعه على الصورة.',
  },
  under_age: {
    status: 400,
    en: 'By this number the captain was born on {{born}}, and is under 18.',
    ar: 'حسب الرقم ده الكابتن مواليد \u2066{{born}}\u2069، يعني أقل من 18 سنة.',
  },
  invalid_plate: {
    status: 400,
    en: "Type the plate's Arabic letters and its digits.",
    ar: 'اكتب حروف اللوحة بالعربي وأرقامها، زي: س ص ع 1234.',
  },
};

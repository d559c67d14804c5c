import * as z from 'zod';
import { DOCUMENT_KINDS } from '../rules/accounts/documents.js';
import { Captain } from './captain.js';
import { id, instant, pageOf, pageQuery } from './fields.js';
import { fileKey } from './media.js';

export const documentKind = z.enum(DOCUMENT_KINDS);

export const Document = z.object({
  /** Null, like the file and its time, while the document is missing. */
  id: id.nullable(),
  captainId: id,
  kind: documentKind,
  fileKey: z.string().nullable(),
  status: z.enum(['missing', 'uploaded', 'approved', 'rejected']),
  rejectReason: z.string().nullable(),
  uploadedAt: instant.nullable(),
  /** Why the photo before this one was rejected, until this one is accepted. */
  earlierRejectReason: z.string().nullable().default(null),
  /** The last day on which it is valid, where the reviewer recorded one. */
  expiresOn: z.iso.date().nullable().default(null),
});

export const routes = {
  listDocuments: {
    method: 'get',
    path: '/documents',
    auth: 'captain',
    summary: "The documents that the captain's vehicle needs",
    query: pageQuery,
    response: pageOf(Document),
  },
  putDocument: {
    method: 'put',
    path: '/documents/:kind',
    auth: 'captain',
    summary: 'Make an uploaded photo one of the documents',
    params: z.object({ kind: documentKind }),
    body: z.object({ fileKey }),
    response: Document,
  },
  submitDocuments: {
    method: 'post',
    path: '/documents/submit',
    auth: 'captain',
    summary: 'Send the application for review',
    response: Captain,
  },
};

export const errors = {
  document_locked: {
    status: 409,
    en: 'That document is under review or approved, so it cannot change.',
    ar: 'الورقة دي بتتراجع أو اتقبلت، فمينفعش تتغيّر.',
  },
  document_not_needed: {
    status: 409,
    en: 'Your vehicle does not need that document.',
    ar: 'مركبتك مش محتاجة الورقة دي.',
  },
  documents_incomplete: {
    status: 409,
    en: 'Photograph each missing or rejected document first.',
    ar: 'صوّر الأول كل ورقة ناقصة أو اترفضت.',
  },
  profile_incomplete: {
    status: 409,
    en: 'Add your name, vehicle and area first.',
    ar: 'كمّل اسمك ومركبتك ومنطقتك الأول.',
  },
  terms_not_accepted: { status: 409, en: 'Agree to the terms first.', ar: 'وافق على الشروط الأول.' },
};

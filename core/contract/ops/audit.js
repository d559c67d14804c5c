import * as z from 'zod';
import { dateInput, id, instant, pageOf, pageQuery, text } from '../fields.js';

const AuditEntry = z.object({
  id,
  staffId: id,
  staffName: z.string(),
  /** The name of a route, or `viewDocument`. */
  action: z.string(),
  /** The record that was acted on. */
  subjectId: z.string().nullable(),
  subjectName: z.string().nullable(),
  /** The captain whom it concerned. */
  captainId: id.nullable(),
  captainName: z.string().nullable(),
  details: z.record(z.string(), z.unknown()),
  createdAt: instant,
});

const filters = z.object({ staffId: id, captainId: id, action: text(80), date: dateInput }).partial();

export const routes = {
  opsListAudit: {
    method: 'get',
    path: '/ops/audit',
    auth: 'staff',
    roles: [],
    summary: 'Every sign-in, change and view of a document by staff, newest first. `date` is a Cairo date',
    query: pageQuery.extend(filters.shape),
    response: pageOf(AuditEntry),
  },
};

/** To staff: something that the console shows has changed. After a staff write, `topic` is the path's part after /ops. */
export const framesToApp = { changed: z.object({ topic: z.string().optional() }) };

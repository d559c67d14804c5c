import { cairo } from '../../kernel/cairo.js';
import { auditQueries } from './queries.js';

// Secrets, what is personal to a customer or a chat, and bulk.
const LEFT_OUT = /password|phone$|^drop|^(body|polygon|items|textAr|textEn)$/i;
const ABOUT_A_CAPTAIN = /^\/ops\/(captains|applications)\/:id/;

/** A captain's name is joined when the log is read, so that a deletion leaves no copy of it here. */
function subjectOf({ route, params, body, result }) {
  const subjectId = params?.id ?? result.id;
  if (ABOUT_A_CAPTAIN.test(route.path)) return { subjectId, captainId: subjectId };
  return {
    subjectId,
    subjectName: result.externalId ?? result.name ?? result.titleAr,
    captainId: body?.captainId ?? result.captainId ?? result.inviterId,
  };
}

export const needs = ['db', 'clock', 'events', 'captains', 'staff'];

export function create({ db, clock, events, captains, staff }) {
  const queries = auditQueries({ db, captains, staff });

  const record = ({ details = {}, ...entry }) =>
    queries.insert({
      ...entry,
      details: JSON.stringify(details, (key, value) => (LEFT_OUT.test(key) ? undefined : value)),
      createdAt: clock.now(),
    });

  events.on('staff.acted', (act) => {
    const details = { ...act.params, id: undefined, ...act.body };
    return record({ staffId: act.caller.id, action: act.action, ...subjectOf(act), details });
  });
  events.on('staff.signed_in', ({ id }) => record({ staffId: id, action: 'opsSignIn' }));
  events.on('captain.erasing', ({ captain }) => queries.eraseDetails(captain.id));

  return {
    service: { record },
    routes: {
      opsListAudit: ({ query: { date, ...query } }) => queries.list({ ...query, range: date && cairo.rangeOf(date) }),
    },
  };
}

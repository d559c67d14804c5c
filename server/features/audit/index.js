import { auditQueries } from './queries.js';

// Secrets, personal data that a deletion must be able to erase, and bulk.
const LEFT_OUT = /password|phone$|^(body|polygon|dropAddress|dropNote|items)$/i;

export function audit({ db, clock, events }) {
  const queries = auditQueries(db);

  const record = ({ staffId, action, subjectId, details = {} }) =>
    queries.insert({
      staffId,
      action,
      subjectId,
      details: JSON.stringify(details, (key, value) => (LEFT_OUT.test(key) ? undefined : value)),
      createdAt: clock.now(),
    });

  events.on('staff.acted', ({ caller, action, params, body, result }) =>
    record({ staffId: caller.id, action, subjectId: params?.id ?? result.id, details: { ...params, ...body } }),
  );

  return { service: { record } };
}

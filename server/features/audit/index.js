import { STAFF_ROLES } from '@sekka/core/contract/enums.js';
import { cairo } from '../../kernel/cairo.js';
import { describeAct } from './describe.js';
import { auditQueries } from './queries.js';

// The log leaves out secrets, a customer's details, chat messages and bulky fields.
const LEFT_OUT = /password|phone$|^drop|^customer|^(deliveryCode|nationalId|body|polygon|items|shifts|textAr|textEn)$/i;

export const needs = ['db', 'clock', 'events', 'hub', 'captains', 'staff'];

export function create({ db, clock, events, hub, captains, staff }) {
  const queries = auditQueries({ db, captains, staff });

  const record = ({ details = {}, ...entry }) =>
    queries.insert({
      ...entry,
      details: JSON.stringify(details, (key, value) => (LEFT_OUT.test(key) ? undefined : value)),
      createdAt: clock.now(),
    });

  events.on('staff.acted', (act) => {
    hub.toStaff(STAFF_ROLES, 'changed', { topic: act.route.path.split('/')[2] });
    return record({ staffId: act.caller.id, action: act.action, ...describeAct(act) });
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

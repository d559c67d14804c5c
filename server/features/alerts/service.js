import { ALERT_ROLES } from '@sekka/core/contract/ops/alerts.js';
import { hasRole } from '@sekka/core/rules/roles.js';
import { found } from '../../kernel/refusal.js';
import { alertMail } from './mail.js';
import { alertQueries } from './queries.js';

const KINDS = Object.keys(ALERT_ROLES);
const kindsOf = (member) => KINDS.filter((kind) => hasRole(member, [ALERT_ROLES[kind]]));

/** What needs a person in operations. */
export function createAlertService({ db, clock, events, hub, jobs, options, settings, captains, staff }) {
  const queries = alertQueries(db);
  const tell = (alert) => hub.toStaff([ALERT_ROLES[alert.kind]], 'alert', alert);

  async function recipients(kind) {
    const { alertEmails } = settings.current();
    return alertEmails.length ? alertEmails : staff.emailsOf(['admin', ALERT_ROLES[kind]]);
  }

  /** Closes the open alerts of these kinds that match, such as `{ orderId }`. */
  async function resolve(kinds, where) {
    (await queries.resolve(kinds, where, clock.now())).forEach(tell);
  }

  async function withCaptains(alerts) {
    const known = await captains.byIds(alerts.map(({ captainId }) => captainId).filter(Boolean), ['name', 'phone']);
    return alerts.map((alert) => {
      const { name = null, phone = null } = known.get(alert.captainId) ?? {};
      return { ...alert, captainName: name, captainPhone: phone };
    });
  }

  const getFor = async (member, id) => (await withCaptains([found(await queries.find(id, kindsOf(member)))]))[0];

  events.on('captain.erasing', ({ captain }) => queries.erasePositions(captain.id));

  return {
    resolve,

    /** Takes `{ kind, key, captainId?, orderId?, areaId?, lat?, lng?, positionAt? }`. One `key` raises one alert, ever. */
    raise: (fields) =>
      db.transaction(async () => {
        const alert = await queries.insert({ ...fields, urgency: KINDS.indexOf(fields.kind), createdAt: clock.now() });
        if (!alert) return;
        tell(alert);
        const mail = alertMail(alert, options.publicUrl);
        for (const to of await recipients(alert.kind)) await jobs.enqueue('mail', { to, ...mail });
      }),

    /** Makes an open alert ring again with newer facts, and sends no mail. Gives nothing if it has just been closed. */
    async raiseAgain(id, changes) {
      const alert = await queries.updateOpen(id, { ...changes, createdAt: clock.now() });
      if (alert) tell(alert);
      return alert;
    },

    /** A subquery of the open alerts, for another feature to join. */
    view: () => queries.open(KINDS),
    getFor,

    async listFor(member, paging) {
      const { items, nextCursor } = await queries.listOpen(kindsOf(member), paging);
      return { items: await withCaptains(items), nextCursor };
    },

    async resolveAs(member, id) {
      await resolve(kindsOf(member), { id });
      return getFor(member, id);
    },
  };
}

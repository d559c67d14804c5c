import { ALERT_ROLES, EMERGENCY_KINDS } from '@sekka/core/contract/ops/alerts.js';
import { hasRole } from '@sekka/core/rules/accounts/roles.js';
import { found } from '../../kernel/refusal.js';
import { alertQueries } from './queries.js';

const KINDS = Object.keys(ALERT_ROLES);
const kindsOf = (member) => KINDS.filter((kind) => hasRole(member, [ALERT_ROLES[kind]]));

/** What needs a person in operations. */
export function createAlertService({ db, clock, events, hub, captains }, mailing) {
  const queries = alertQueries(db);
  const tell = (alert) => hub.toStaff([ALERT_ROLES[alert.kind]], 'alert', alert);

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
        const createdAt = clock.now();
        const mailedAt = EMERGENCY_KINDS.includes(fields.kind) ? createdAt : null;
        const alert = await queries.insert({ ...fields, urgency: KINDS.indexOf(fields.kind), createdAt, mailedAt });
        if (!alert) return;
        tell(alert);
        if (mailedAt) await mailing.sendNow(alert);
      }),

    /** Makes an open alert ring again with newer facts, and sends no mail. Gives nothing if it has just been closed. */
    async raiseAgain(id, changes) {
      const alert = await queries.updateOpen(id, { ...changes, createdAt: clock.now() });
      if (alert) tell(alert);
      return alert;
    },

    /** A subquery of the open alerts, for another feature to join. */
    view: () => queries.view(KINDS),
    isOpen: async (kind) => Boolean(await queries.open([kind]).first('id')),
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

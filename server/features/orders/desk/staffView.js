import { inEgp } from '@sekka/core/rules/money.js';
import { hasRole } from '@sekka/core/rules/accounts/roles.js';
import { inFull } from '../present.js';

/** Finance reads an order to correct its money, and has no need to reach or follow the customer. */
const dealsWithCustomers = (member) => hasRole(member, ['support']);

/** Gives each `changed` event of a timeline the old and new values of its revision. */
function withChanges(events, { revisions }, member) {
  const shown = (values) => inEgp(dealsWithCustomers(member) ? values : { ...values, customerPhone: undefined });
  const changes = revisions.map(({ from, to }) => ({ from: shown(from), to: shown(to) }));
  return events.map((event) => ({
    ...inEgp(event),
    change: event.kind === 'changed' ? (changes.shift() ?? null) : null,
  }));
}

/** Orders as one member of staff may read them. */
export function createStaffView({ captains, dispatch, orders, presence, tracking }) {
  async function named(records) {
    const known = await captains.byIds(records.map(({ captainId }) => captainId).filter(Boolean), ['name']);
    return records.map((record) => ({ ...record, captainName: known.get(record.captainId)?.name ?? null }));
  }

  const summary = (order, member) => ({
    ...inFull(order),
    ...(dealsWithCustomers(member)
      ? { trackingUrl: tracking.urlOf(order) }
      : { trackingUrl: null, customerPhone: null }),
  });

  async function detail(order, member) {
    const captain = order.captainId && (await captains.get(order.captainId));
    const difference = await orders.cashDifferences.find(order.id);
    const captainName = captain?.name ?? null;
    return {
      ...summary(order, member),
      ...(await tracking.progressOf(order)),
      captain,
      captainName,
      hasCode: Boolean(order.deliveryCode),
      cashDifference: difference ? { ...difference, captainName } : null,
      timeline: await named(withChanges(await orders.timeline(order.id), order, member)),
      trips: await named(await orders.tripsOf(order)),
      offers: await named(await dispatch.offersOf(order.id)),
      trail: await presence.trailOf(order.id),
    };
  }

  return { named, summary, detail };
}

import { Order } from '@sekka/core/contract/orders.js';
import { isActive, isBoundForCustomer, isCompletion } from '@sekka/core/rules/orders/orderSteps.js';
import { isNewer } from '../network/stamps.js';
import { isAcknowledgement, laneOf, orderAfter } from './actions.js';
import { withKnownStatus } from './knownStatus.js';

const NO_TRIP = {
  /** The server's last copy of the order on screen. It outlasts the order's end, until the captain has seen that. */
  order: null,
  /** The server no longer has it as the captain's open order. */
  isOver: false,
  /** The server may know more of how it ended than this copy does. */
  isStale: false,
  /** Entries that the server has taken. The answer to a repeat is an old one, so `order` may not show them yet. */
  confirmed: [],
  /** The indexes of the items that were ticked off at the store. */
  ticked: [],
  /** The last revision that the server knows the captain to have seen. */
  seenRevision: 1,
};

/** All that the phone knows of the captain's orders. `present.js` turns it into what the screens show. */
export const NO_FACTS = {
  trip: NO_TRIP,
  /** The server's copies of closed orders whose news the captain has yet to acknowledge. */
  news: [],
  /** The outbox's entries. */
  queued: [],
  /** The server's copy of the captain's choice. */
  offlineAfterOrder: false,
  /** When the server last said which order is open (`open`), and when it last sent this trip's order (`copy`). */
  stamps: {},
};

const changeTrip = (facts, changes) => ({ ...facts, trip: { ...facts.trip, ...changes } });
const stamped = (facts, stamps) => ({ ...facts, stamps: { ...facts.stamps, ...stamps } });
const toggled = (list, item) => (list.includes(item) ? list.filter((other) => other !== item) : [...list, item]);

/** An order that was released and accepted again is a new trip. */
const isSameTrip = (order, known) => order.id === known?.id && order.acceptedAt === known.acceptedAt;

function withOrder(trip, order) {
  const seenRevision = order.changedFrom ? Math.max(trip.seenRevision, order.acceptedRevision) : order.revision;
  return { ...trip, order, seenRevision };
}

function takeOpenOrder(facts, order, stamp) {
  if (!isNewer(stamp, facts.stamps.open)) return facts;
  const trip = withOrder(isSameTrip(order, facts.trip.order) ? facts.trip : NO_TRIP, order);
  return stamped(changeTrip(facts, { ...trip, isOver: false, isStale: false }), { open: stamp, copy: stamp });
}

function takeClosedOrder(facts, order, stamp) {
  const { trip, stamps } = facts;
  if (order.id !== trip.order?.id || !isNewer(stamp, stamps.copy)) return facts;
  // The server withholds the number of a closed order, but a queued pickup may still have the captain delivering it.
  const { customerPhone } = isBoundForCustomer(orderAfter(order, facts.queued)) ? trip.order : order;
  const closed = changeTrip(facts, { order: { ...order, customerPhone }, isOver: true, isStale: false });
  return stamped(closed, { open: trip.isOver ? stamps.open : stamp, copy: stamp });
}

function takeState(before, { order, news }, stamp) {
  if (!isNewer(stamp, before.stamps.open)) return before;
  const facts = { ...before, news };
  if (order) return takeOpenOrder(facts, order, stamp);

  // A delivery or a return is final. Support may still settle an order that ended in any other way.
  const known = facts.trip.order;
  const ended = known ? changeTrip(facts, { isOver: true, isStale: !isCompletion(known.status) }) : facts;
  return news.reduce((soFar, each) => takeClosedOrder(soFar, each, stamp), stamped(ended, { open: stamp }));
}

function takeConfirmed(facts, entry) {
  const { trip } = facts;
  if (isAcknowledgement(entry)) {
    const acknowledged = (order) => orderAfter(order, [entry]);
    const news = facts.news.map(acknowledged);
    return { ...facts, news, trip: trip.order ? withOrder(trip, acknowledged(trip.order)) : trip };
  }
  if (!trip.order || entry.lane !== laneOf(trip.order)) return facts;
  return changeTrip(facts, { confirmed: [...trip.confirmed.filter(({ id }) => id !== entry.id), entry] });
}

/** An order that an earlier release saved gets the contract's defaults for the fields that it lacks. */
function restore(facts, { news = [], order = null, ...trip }) {
  return { ...facts, news, trip: { ...NO_TRIP, ...trip, order: Order.safeParse(order).data ?? order } };
}

const asReleased = (order) => ({
  ...order,
  status: 'cancelled',
  released: true,
  returnDue: false,
  customerPhone: null,
});

function takeOrder(facts, order, stamp) {
  if (!isActive(order)) return takeClosedOrder(facts, order, stamp);
  // The captain may also hold the goods of an earlier order. Only the state says when that one's turn has come.
  const { order: known, isOver } = facts.trip;
  return known && !isOver && order.acceptedAt < known.acceptedAt ? facts : takeOpenOrder(facts, order, stamp);
}

const REDUCERS = {
  restored: (facts, { saved }) => restore(facts, saved ?? {}),
  stateRead: (facts, { state, stamp }) => takeState(facts, { ...state, order: withKnownStatus(state.order) }, stamp),
  orderRead: (facts, { order, stamp }) => takeOrder(facts, withKnownStatus(order), stamp),
  captainRead: (facts, { captain }) => ({ ...facts, offlineAfterOrder: Boolean(captain?.offlineAfterOrder) }),
  queueChanged: (facts, { entries }) => ({ ...facts, queued: entries }),
  entryConfirmed: (facts, { entry }) => takeConfirmed(facts, entry),
  itemToggled: (facts, { index }) => changeTrip(facts, { ticked: toggled(facts.trip.ticked, index) }),
  dismissed: (facts) => ({ ...facts, trip: NO_TRIP }),

  /** The server will not show the order to this captain any more. */
  orderRefused(facts, { orderId }) {
    const { order, isStale } = facts.trip;
    if (!isStale || order.id !== orderId) return facts;
    return changeTrip(facts, { order: isActive(order) ? asReleased(order) : order, isStale: false });
  },
};

/** The facts after an event, which is `{ type, ...details }`. */
export const reduce = (facts, event) => REDUCERS[event.type](facts, event);

/** The part of the facts that outlasts a restart. */
export const savedPart = ({ trip, news }) => ({ ...trip, news });

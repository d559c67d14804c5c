import { isActive } from '@sekka/core/rules/orderSteps.js';
import { isNewer } from '../network/stamps.js';
import { laneOf } from './actions.js';
import { presentTrip } from './present.js';

/** All that the phone knows of the captain's orders. `present.js` turns it into what the screens show. */
export const NO_FACTS = {
  /** The last trip is the one on screen. An earlier one stays while it has news that the captain has not seen. */
  trips: [],
  /** The outbox's entries. */
  queued: [],
  /** The server's copy of the captain's choice. */
  offlineAfterOrder: false,
  /** The stamp of the server's last word on which order is open. */
  stamp: null,
};

const newTrip = (order) => ({
  /** The server's last copy, and its stamp. */
  order,
  stamp: null,
  /** The server no longer has it as the captain's open order. */
  isOver: false,
  /** The server knows more of how it ended than this copy does. */
  isStale: false,
  /** Entries that the server has taken. The answer to a repeat is an old one, so `order` may not show them yet. */
  confirmed: [],
  /** The indexes of the items that were ticked off at the store. */
  ticked: [],
  /** The last kind of news that the captain acknowledged. */
  seenNews: null,
});

const tripOf = ({ trips }, orderId) => trips.find(({ order }) => order.id === orderId);
const openTripOf = ({ trips }) => trips.find(({ isOver }) => !isOver);

const changeTrip = (facts, orderId, change) => ({
  ...facts,
  trips: facts.trips.map((trip) => (trip.order.id === orderId ? { ...trip, ...change(trip) } : trip)),
});

/** A delivery or a return is final. Any other ending may still be settled by support. */
const mayHaveMoved = ({ status, underReview }) => underReview || !['delivered', 'returned'].includes(status);
const endTrip = (trip) => ({ ...trip, isOver: true, isStale: mayHaveMoved(trip.order) });

function takeOpenOrder(facts, order, stamp) {
  if (!isNewer(stamp, facts.stamp)) return facts;
  if (!order) return { ...facts, stamp, trips: facts.trips.map(endTrip) };
  const known = tripOf(facts, order.id);
  const trip = known?.order.acceptedAt === order.acceptedAt ? known : newTrip(order);
  const earlier = facts.trips
    .filter((other) => other !== known)
    .map((other) => (other.isOver ? other : endTrip(other)));
  return { ...facts, stamp, trips: [...earlier, { ...trip, order, stamp, isOver: false, isStale: false }] };
}

function takeClosedOrder(facts, order, stamp) {
  const trip = tripOf(facts, order.id);
  if (!trip || !isNewer(stamp, trip.stamp)) return facts;
  const closed = changeTrip(facts, order.id, () => ({ order, stamp, isOver: true, isStale: false }));
  return trip === openTripOf(facts) ? { ...closed, stamp } : closed;
}

const toggled = (list, item) => (list.includes(item) ? list.filter((other) => other !== item) : [...list, item]);

const isDoneWith = (facts, trip) => {
  const { phase, news, entries } = presentTrip(facts, trip);
  return phase === 'closed' && !news && entries.every(({ state }) => state === 'confirmed');
};

const REDUCERS = {
  /** The first format of the saved value was a single trip. */
  restored: (facts, { saved }) => ({
    ...facts,
    trips: (saved?.trips ?? (saved?.order ? [saved] : [])).map((trip) => ({ ...newTrip(), ...trip, stamp: null })),
  }),

  /** The server's whole state arrived, with the open order or null. */
  stateRead: (facts, { order, stamp }) => takeOpenOrder(facts, order, stamp),
  orderRead: (facts, { order, stamp }) => (isActive(order) ? takeOpenOrder : takeClosedOrder)(facts, order, stamp),

  /** The server will not show the order to this captain any more. */
  orderRefused: (facts, { orderId }) =>
    changeTrip(facts, orderId, ({ order }) => ({
      order: isActive(order) ? { ...order, status: 'cancelled', released: true, customerPhone: null } : order,
      isStale: false,
    })),

  captainRead: (facts, { captain }) => ({ ...facts, offlineAfterOrder: Boolean(captain?.offlineAfterOrder) }),
  queueChanged: (facts, { entries }) => ({ ...facts, queued: entries }),

  entryConfirmed(facts, { entry }) {
    const trip = facts.trips.find(({ order }) => laneOf(order) === entry.lane);
    return changeTrip(facts, trip?.order.id, ({ confirmed }) => ({
      confirmed: [...confirmed.filter(({ id }) => id !== entry.id), entry],
    }));
  },

  itemToggled: (facts, { orderId, index }) =>
    changeTrip(facts, orderId, ({ ticked }) => ({ ticked: toggled(ticked, index) })),

  newsSeen: (facts, { orderId, kind }) => changeTrip(facts, orderId, () => ({ seenNews: kind })),

  /** The captain has left the screen of a finished order. */
  dismissed: (facts) => ({ ...facts, trips: facts.trips.filter((trip) => !isDoneWith(facts, trip)) }),
};

/** The facts after an event, which is `{ type, ...details }`. */
export function reduce(before, event) {
  const facts = REDUCERS[event.type](before, event);
  const isKept = (trip) => trip === facts.trips.at(-1) || !isDoneWith(facts, trip);
  return facts.trips.every(isKept) ? facts : { ...facts, trips: facts.trips.filter(isKept) };
}

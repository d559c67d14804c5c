import { isRtlLanguage } from '@sekka/core/format/direction.js';
import { kmBetween } from '@sekka/core/rules/places/geo.js';
import { toEgp } from '@sekka/core/rules/money.js';
import { dropOf, storeOf } from '@sekka/core/rules/orders/orderSteps.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { formats } from '../../kernel/formats.js';
import { roadOf } from './road.js';
import { WORDS } from './words.js';

const AT_THE_DOOR = ['at_customer', 'no_answer_wait', 'delivered'];
const NOT_COMING = ['returning', 'returned', 'cancelled'];

/** The rider's dot stays clear of the discs at both ends of the road. */
const CLEARANCE = 0.16;

function shareRidden(order, position) {
  if (!position) return AT_THE_DOOR.includes(order.status) ? 1 : 0;
  const left = kmBetween(position, dropOf(order)) / kmBetween(storeOf(order), dropOf(order)) || 0;
  return CLEARANCE + (1 - 2 * CLEARANCE) * Math.max(0, 1 - left);
}

/** All that the customer's page says of an order. The link may be passed on, so none of it is about the customer. */
export function viewOf(order, { captain, captainPosition, etaAt }, language, now) {
  const { status } = order;
  const [words, format] = [WORDS[language], formats[language]];
  const isCalledOff = NOT_COMING.includes(status);
  const isComing = !isCalledOff && !order.closedAt;
  // Once the captain is at the door, their position is the customer's address.
  const position = status === 'picked_up' && captainPosition;

  return {
    ...words.statuses[status],
    storeName: order.storeName,
    number: order.externalId,
    isOpen: !order.closedAt,
    tone: (isCalledOff && 'danger') || (status === 'delivered' && 'success') || 'accent',
    asOf: order.closedAt ? format.dateTime(order.closedAt, now) : words.updated(format.time(now)),
    road: !isCalledOff && roadOf(shareRidden(order, position), isRtlLanguage(language)),
    estimate: etaAt &&
      !AT_THE_DOOR.includes(status) && {
        wait: format.duration(Math.max(1, Math.ceil((etaAt - now) / MINUTE))),
        time: words.atTime(format.time(etaAt)),
      },
    cash: isComing && { amount: order.cashToCollectPiastres > 0 && format.money(toEgp(order.cashToCollectPiastres)) },
    needsCode: Boolean(order.deliveryCode),
    captain: isComing &&
      captain?.firstName && {
        name: captain.firstName,
        initial: [...captain.firstName][0],
        vehicle: words.vehicles[captain.vehicleType],
      },
    position: position && {
      coordinates: `${position.lat},${position.lng}`,
      seen: now - position.seenAt > 2 * MINUTE && words.lastSeen(format.time(position.seenAt)),
    },
  };
}

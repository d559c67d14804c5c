import { instructionOf } from '@sekka/core/rules/orders/orderSteps.js';
import { endingOf } from '../../services/delivery/cash.js';

const LOOKS = {
  delivered: { icon: 'checkmark-sharp', tone: 'success' },
  returned: { icon: 'arrow-undo', tone: 'success' },
  cancelled: { icon: 'close', tone: 'danger' },
  released: { icon: 'swap-horizontal', tone: 'info' },
  handedBack: { icon: 'swap-horizontal', tone: 'info' },
  inReview: { icon: 'headset', tone: 'info' },
  ending: { icon: 'hand-left', tone: 'warning' },
};
const UPLOADING = { icon: 'cloud-upload', tone: 'warning' };

function nameOf(order) {
  const ending = endingOf(order);
  if (instructionOf(order) === 'await_review') return 'inReview';
  if (ending !== 'cancelled') return ending in LOOKS ? ending : 'ending';
  if (order.handBackReason) return 'handedBack';
  return order.released ? 'released' : 'cancelled';
}

/** How an order that is no longer active is told: its `name` among the words, its icon and its tone. */
export function outcomeOf(order, phase) {
  const name = phase === 'ending' ? 'ending' : nameOf(order);
  const isOwnDoing = instructionOf(order) === 'none';
  return { name, ...(phase === 'uploading' && isOwnDoing ? UPLOADING : LOOKS[name]) };
}

import fc from 'fast-check';
import { cancelOrder } from '../support/orders.js';
import { FAULTS } from './unreliablePhone.js';

/** What the platform and operations do in the middle of a trip. Some need the server to have the taps so far. */
export const MISHAPS = {
  change: {
    cause: ({ platform }, params) =>
      platform.platformChangeOrder({ params, body: { dropAddress: '8 شارع الطيران', cashToCollectEgp: 300 } }),
  },
  cancel: { cause: (server, order) => cancelOrder(server, order) },
  cancelOnTheRoad: { needsTaps: true, cause: (server, order) => cancelOrder(server, order) },
  sendBack: { needsTaps: true, cause: ({ ops }, params) => ops.opsReturnOrder({ params, body: {} }) },
};

const DELIVERED = { earning: 4000, commission: -400, cash_adjust: -5000 };
const RETURNED = { earning: 4000, commission: -400 };

/** Each kind of trip: its taps and mishaps in order, and the sums of the ledger rows that it must leave, by type. */
const SCRIPTS = {
  clean: ['at_store picked_up at_customer delivered', DELIVERED],
  noAnswer: ['at_store picked_up at_customer call no_answer_wait call delivered', DELIVERED],
  changedUnseen: ['at_store picked_up change at_customer call delivered', DELIVERED],
  cancelledAtPickup: ['at_store picked_up cancel returned', RETURNED],
  cancelledAtTheDoor: ['at_store picked_up at_customer cancelOnTheRoad delivered', DELIVERED],
  sentBack: ['at_store picked_up sendBack returned', RETURNED],
};

const TRIP_KINDS = Object.keys(SCRIPTS);

const moveOf = (action) =>
  fc.record({
    action: fc.constant(action),
    faults: fc.array(fc.constantFrom(...Object.keys(FAULTS)), { maxLength: 2 }),
    afterwards: fc.constantFrom('carryOn', 'carryOn', 'carryOn', 'drain', 'restart'),
  });

/** The trips take the kinds in turn, each with faults of its own. */
export function tripNumber(number, seed) {
  const [script, ledger] = SCRIPTS[TRIP_KINDS[number % TRIP_KINDS.length]];
  const [moves] = fc.sample(fc.tuple(...script.split(' ').map(moveOf)), {
    seed: seed * 100_000 + number,
    numRuns: 1,
    unbiased: true,
  });
  return { moves, ledger };
}

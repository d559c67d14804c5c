import { applyCall, canStep, isBeforePickup, stageOf } from '@sekka/core/rules/orders/orderSteps.js';
import { handBackTerms, waitPayEgp } from '@sekka/core/rules/orders/storeWait.js';
import { SECOND } from '@sekka/core/rules/time.js';
import pLimit from 'p-limit';
import { ignore } from '../../utils/ignore.js';
import { callEntry, laneOf, offlineAfterEntry, orderEntry, stepEntry } from './actions.js';
import { createOrderStore } from './orderStore.js';

/** A customer is waiting at the door, so a slow line counts as none. */
const CODE_CHECK_MS = 5 * SECOND;

export const photoPurpose = (order, status) => `${laneOf(order)}:${status}`;

/** The order without the changes that the captain has yet to acknowledge. */
export const asLastSeen = (order) => ({ ...order, ...order.changedFrom });

/** An order that is called back from the customer's door may already be in the customer's hands. */
export const mayBeHandedOver = (order) =>
  stageOf(order) === 'returning' &&
  (order.sentBack || order.returnDue) &&
  order.steps.includes('at_customer') &&
  !order.steps.includes('returning');

/** The order in the captain's hands. Each action resolves once it is saved, and rejects if it could not be. */
export function createDelivery({ api, clock, config, connectivity, live, outbox, photos, storage }) {
  const { store, dispatch, open, close } = createOrderStore({ api, connectivity, live, outbox, storage });
  const inTurn = pLimit(1);
  const settings = () => config.store.getState().config;

  /**
   * Actions run one at a time, each on the order as the last one left it, so that two quick taps cannot save a step
   * twice.
   */
  function act(entryFor) {
    const tappedAt = new Date(clock.now()).toISOString();
    return inTurn(() => {
      const { order } = store.getState();
      const entry = order && entryFor(order, tappedAt);
      return entry && outbox.add(entry);
    });
  }

  function entryForStep(order, step) {
    if (!canStep(order, step.status) && !(step.status === 'delivered' && mayBeHandedOver(order))) return null;
    const seen = { ...asLastSeen(order), revision: store.getState().seenRevision };
    return stepEntry({ ...seen, waitPayEgp: waitPayEgp(order, settings(), step.occurredAt) || 0 }, step);
  }

  /** It never rejects. If the phone is too full to save it, it still applies, so the captain can get past the news. */
  function acknowledge(order, body) {
    const entry = orderEntry(order, 'acknowledgeOrder', body);
    return outbox.add(entry).catch(() => {
      dispatch({ type: 'entryConfirmed', entry });
      api.acknowledgeOrder(entry.request).catch(ignore);
    });
  }

  function discardUnusedPhotos(order) {
    const purposes = Object.keys(photos.store.getState().drafts);
    purposes.filter((purpose) => purpose.startsWith(laneOf(order))).forEach(photos.discard);
  }

  store.subscribe(({ order, phase }, before) => {
    if (phase === 'closed' && before.phase !== 'closed') discardUnusedPhotos(order);
  });

  return {
    /** `present.js` describes its fields. */
    store,
    open,
    close,

    /** `step` is `{ status, photoUri, cashEgp, note, code }`. One that does not come next does nothing. */
    takeStep: (step) => act((order, occurredAt) => entryForStep(order, { ...step, occurredAt })),

    recordCall: () => act((order, occurredAt) => applyCall(order) !== order && callEntry(order, occurredAt)),
    setOfflineAfterOrder: (isWanted) => act((order) => offlineAfterEntry(order, isWanted)),

    sayNotReady: () =>
      act((order, occurredAt) => !order.notReadyAt && orderEntry(order, 'sayNotReady', { occurredAt })),

    handBack: ({ reason, note }) =>
      act((order, occurredAt) => {
        const paidEgp = handBackTerms(order, settings(), occurredAt).payEgp;
        return isBeforePickup(order) && orderEntry(order, 'handBack', { reason, note, occurredAt }, { paidEgp });
      }),

    /** Resolves to 'matched' or 'wrong', or to null if the server could not be asked. It is never queued. */
    async checkCode({ id }, code) {
      if (!connectivity.store.getState().online) return null;
      const order = await api.checkCode({ params: { id }, body: { code }, timeoutMs: CODE_CHECK_MS }).catch(() => null);
      return order && order.codeResult;
    },

    /** These take the order as it was on screen, so that whatever has arrived since still has to be acknowledged. */
    acknowledgeChange: (order) => acknowledge(order, { revision: order.revision }),
    async acknowledgeNews(order) {
      await acknowledge(order, { news: order.news });
      // The server will ask for the return once the queued pickup reaches it, and the captain has just read that.
      if (order.returnDue && order.news !== 'sent_back') await acknowledge(order, { news: 'sent_back' });
    },

    /** Gives up a refused entry and, since they rest on it, the steps after it. */
    takeBack(refused) {
      const lane = outbox.store.getState().entries.filter((entry) => entry.lane === refused.lane);
      const later = lane.slice(lane.findIndex(({ id }) => id === refused.id) + 1);
      const steps = refused.route === 'takeStep' ? later.filter(({ route }) => route === 'takeStep') : [];
      return outbox.discard(refused.id, ...steps.map(({ id }) => id));
    },

    toggleItem: (index) => dispatch({ type: 'itemToggled', index }),

    /** Forgets a finished order, unless it has entries to send or news that was not acknowledged. */
    dismiss() {
      const { order, phase, entries, notices } = store.getState();
      const isSettled = phase === 'closed' && entries.every(({ state }) => state === 'confirmed');
      if (isSettled && notices.every(({ id }) => id !== order.id)) dispatch({ type: 'dismissed' });
    },
  };
}

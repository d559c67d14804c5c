import { createEmitter } from '@sekka/core/client/emitter.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { createAlarm } from '../../utils/retry.js';

const answerTo = ({ id }, response) => ({ params: { id }, body: { response } });

/** Answers the offer in `live`, or ends it when its time is up. */
export function createOffers({ api, clock, delivery, lifecycle, live, outbox, realtime }) {
  /** `error` is why the last try to accept got no verdict. */
  const store = createStore(() => ({ isAccepting: false, error: null }));
  const lost = createEmitter();
  const expiry = createAlarm();
  /** The current offer, until the captain has answered it or been told that it has ended. */
  let untold = null;

  function end(id, news) {
    if (untold?.id === id && news) lost.emit(news);
    if (untold?.id === id) untold = null;
    live.dropOffer(id);
  }

  const msLeftOf = (offer) => Date.parse(offer.expiresAt) - clock.now();

  function watchExpiry() {
    const { offer } = live.store.getState();
    const { isAccepting, error } = store.getState();
    expiry.clear();
    if (!offer || isAccepting) return;
    if (msLeftOf(offer) > 0) expiry.set(msLeftOf(offer), watchExpiry);
    else end(offer.id, { why: error ? 'unconfirmed' : 'missed' });
  }

  /** The server may offer an order before it has heard that the captain holds the goods of one that it closed. */
  function endIfBusy() {
    const { order, phase, isOpenOnServer } = delivery.store.getState();
    if (untold && phase === 'active' && (order.id === untold.orderId || !isOpenOnServer)) end(untold.id);
  }

  /** A refusal only says that the offer had ended by then, so it needs nothing from the captain. */
  function followDeclines({ entries }) {
    for (const { id, route, request, refusal } of entries) {
      if (route !== 'answerOffer') continue;
      live.dropOffer(request.params.id);
      if (refusal) outbox.discard(id).catch(ignore);
    }
  }

  live.store.subscribe(({ offer }, before) => {
    if (offer?.id === before.offer?.id) return;
    if (offer) untold = offer;
    store.setState(store.getInitialState());
    endIfBusy();
    watchExpiry();
  });
  delivery.store.subscribe(endIfBusy);
  outbox.store.subscribe(followDeclines);
  realtime.on('offer_expired', ({ id, missed }) => end(id, { why: missed ? 'missed' : 'withdrawn' }));
  clock.onJump(watchExpiry);
  lifecycle.onResume(watchExpiry);
  lifecycle.onWake(expiry.ringIfDue);

  return {
    store,
    /** `({ why, message })`, where `why` is 'missed', 'withdrawn', 'unconfirmed', or 'refused' with the server's message. */
    onLost: lost.on,

    /** An acceptance is never queued: the captain must know at once whether the order is theirs. */
    async accept() {
      const { offer } = live.store.getState();
      if (!offer || store.getState().isAccepting) return;
      store.setState({ isAccepting: true, error: null });
      try {
        await api.answerOffer({ ...answerTo(offer, 'accepted'), idempotencyKey: `${offer.id}:accepted` });
        end(offer.id);
      } catch (error) {
        if (!error.retryable) return end(offer.id, { why: 'refused', message: error.message });
        // It may have got through, and then the state has the order.
        live.refresh();
        if (live.store.getState().offer?.id !== offer.id) return;
        store.setState({ isAccepting: false, error });
        watchExpiry();
      }
    },

    /** A decline is queued, because an offer that gets no answer counts as missed, and comes back. */
    decline() {
      const { offer } = live.store.getState();
      if (!offer || store.getState().isAccepting) return;
      const request = answerTo(offer, 'declined');
      end(offer.id);
      outbox
        .add({ lane: `offer:${offer.id}`, route: 'answerOffer', request })
        .catch(() => api.answerOffer(request))
        .catch(ignore);
    },

    close: expiry.clear,
  };
}

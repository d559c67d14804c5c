import { createEmitter } from '@sekka/core/client/emitter.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { createAlarm } from '../../utils/retry.js';

/** Answers the offer in `live`, or ends it when its time is up. An answer is never queued: a late one is worth nothing. */
export function createOffers({ api, clock, lifecycle, live, realtime }) {
  /** `error` is why the last try to accept got no verdict. */
  const store = createStore(() => ({ isAccepting: false, error: null }));
  const lost = createEmitter();
  const expiry = createAlarm();
  /** The offer whose end the captain has neither chosen nor been told of. */
  let untold = null;

  const answer = ({ id }, response) =>
    api.answerOffer({ params: { id }, body: { response }, idempotencyKey: `${id}:${response}` });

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

  live.store.subscribe(({ offer, order }, before) => {
    if (order) untold = null;
    if (offer?.id === before.offer?.id) return;
    if (offer) untold = offer;
    store.setState(store.getInitialState());
    watchExpiry();
  });
  realtime.on('offer_expired', ({ id, missed }) => end(id, { why: missed ? 'missed' : 'withdrawn' }));
  clock.onJump(watchExpiry);
  lifecycle.onResume(watchExpiry);

  return {
    store,
    /** `({ why, message })`, where `why` is 'missed', 'withdrawn', 'unconfirmed', or 'refused' with the server's message. */
    onLost: lost.on,

    async accept() {
      const { offer } = live.store.getState();
      if (!offer || store.getState().isAccepting) return;
      store.setState({ isAccepting: true, error: null });
      try {
        await answer(offer, 'accepted');
      } catch (error) {
        if (!error.retryable) return end(offer.id, { why: 'refused', message: error.message });
        // It may have got through, and then the state has the order.
        live.refresh();
        if (live.store.getState().offer?.id !== offer.id) return;
        store.setState({ isAccepting: false, error });
        watchExpiry();
      }
    },

    /** A decline that does not arrive runs out on the server by itself. */
    decline() {
      const { offer } = live.store.getState();
      if (!offer || store.getState().isAccepting) return;
      end(offer.id);
      answer(offer, 'declined').catch(ignore);
    },

    close: expiry.clear,
  };
}

import { numberFormats } from '@sekka/core/format/numbers.js';
import { ignore } from '../../utils/ignore.js';

/** Makes an offer heard: by the app's own sound on screen, and by a notification on the offer channel off it. */
export function createOfferAlert({
  adapters: { appState, offerSound, push },
  clock,
  i18n,
  lifecycle,
  live,
  phoneCheck,
}) {
  let isSounding = false;
  let notifiedId = null;

  function notify({ id, expiresAt, order }) {
    const { money, km } = numberFormats(i18n.language);
    return push.show({
      id,
      offer: true,
      title: i18n.t('offer:notification.title', { amount: money(order.netEarningEgp) }),
      body: i18n.t('offer:notification.body', { store: order.storeName, distance: km(order.distanceKm) }),
      timeoutMs: Date.parse(expiresAt) - clock.now(),
    });
  }

  function alertFor(offer) {
    if (offer) phoneCheck.stopTest();
    const isOnScreen = appState.isActive();
    const shouldSound = Boolean(offer) && isOnScreen;
    if (shouldSound !== isSounding) offerSound[shouldSound ? 'play' : 'stop']();
    isSounding = shouldSound;

    const id = offer && !isOnScreen ? offer.id : null;
    if (id === notifiedId) return;
    if (notifiedId) push.dismiss(notifiedId).catch(ignore);
    if (id) notify(offer).catch(ignore);
    notifiedId = id;
  }

  function update() {
    const { offer } = live.store.getState();
    alertFor(offer && Date.parse(offer.expiresAt) > clock.now() ? offer : null);
  }

  live.store.subscribe(update);
  lifecycle.onHide(update);
  lifecycle.onResume(update);

  return { close: () => alertFor(null) };
}

import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';

/** The phone's own notifications: their channels, showing one, and the tap on one. */
export function createNotifier({ adapters: { appState, push }, i18n }) {
  /** A tap that starts the app comes before any screen exists, so it waits here as `tapped`. */
  const store = createStore(() => ({ tapped: null }));
  const shown = new Set();
  const topicsOnScreen = new Set();
  let stopListening = ignore;

  const nameChannels = () =>
    push
      .register({
        offerChannelName: i18n.t('inbox:channels.offers'),
        generalChannelName: i18n.t('inbox:channels.general'),
      })
      .catch(ignore);

  function dismiss(id) {
    shown.delete(id);
    push.dismiss(id).catch(ignore);
  }

  return {
    store,
    dismiss,

    /** Takes `{ id, title, body, link }`. It replaces an earlier one of the same id. */
    show(message) {
      if (appState.isActive() && topicsOnScreen.has(message.link.to)) return;
      shown.add(message.id);
      push.show(message).catch(ignore);
    },

    /** The captain is looking at this topic, so it needs no notifications. Gives the function that ends that. */
    mute(topic) {
      topicsOnScreen.add(topic);
      return () => void topicsOnScreen.delete(topic);
    },

    start() {
      nameChannels();
      i18n.on('languageChanged', nameChannels);
      stopListening = push.onOpen((tapped) => store.setState({ tapped }));
    },

    close({ signedOut }) {
      if (signedOut) [...shown].forEach(dismiss);
    },

    stop() {
      i18n.off('languageChanged', nameChannels);
      stopListening();
    },
  };
}

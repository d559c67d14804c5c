import { createEmitter } from '@sekka/core/client/emitter.js';
import { phone } from '../phone.js';
import { removeBanner, showBanner } from './banners.js';

const shown = createEmitter();
const opened = createEmitter();

let scheduled = [];

export const push = {
  register: async () => {},
  onMessage: shown.on,
  onOpen: opened.on,
  dismiss: async (id) => removeBanner(id),
  offersRing: async () => phone.get().offersRing,
  openOfferSettings: async () => phone.set({ offersRing: true }),

  async schedule(messages) {
    scheduled.forEach(clearTimeout);
    scheduled = messages.map((message) => setTimeout(push.show, message.inMs, message));
    phone.set({ scheduled: messages });
  },

  async show({ id, title, body, link = null, offer = false, timeoutMs }) {
    const { permissions, onScreen } = phone.get();
    if (permissions.notifications !== 'granted') return;

    const message = { id, title, body, link };
    function onTap() {
      phone.set({ onScreen: true });
      opened.emit(message);
    }
    phone.record('notifications', { ...message, offer });
    showBanner(message, { onTap, lastsMs: onScreen ? undefined : timeoutMs });
    shown.emit(message);
  },
};

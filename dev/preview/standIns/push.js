import icon from '@sekka/mobile/assets/images/icon.png';
import { phone } from '../phone.js';

const BANNER_MS = 5000;

const messageListeners = new Set();
const openListeners = new Set();
const banners = new Map();

const listenTo = (listeners) => (listener) => {
  listeners.add(listener);
  return () => void listeners.delete(listener);
};

async function dismiss(id) {
  banners.get(id)?.remove();
  banners.delete(id);
}

/** The words are drawn from attributes, so that a journey looking for text in the app never finds them here instead. */
function showBanner(message, lastsMs) {
  const banner = document.getElementById('notification').content.firstElementChild.cloneNode(true);
  banner.hidden = !phone.get().showsBanners;
  banner.querySelector('img').src = icon.uri;
  Object.assign(banner.querySelector('span').dataset, { title: message.title, body: message.body });
  banner.addEventListener('click', () => {
    dismiss(message.id);
    phone.set({ onScreen: true });
    openListeners.forEach((listener) => listener(message));
  });

  dismiss(message.id);
  banners.set(message.id, banner);
  document.getElementById('notifications').append(banner);
  setTimeout(() => (banner.hidden = true), lastsMs);
}

export const push = {
  register: async () => {},
  onMessage: listenTo(messageListeners),
  onOpen: listenTo(openListeners),
  dismiss,

  async show({ id, title, body, link = null, offer = false, timeoutMs }) {
    if (phone.get().permissions.notifications !== 'granted') return;
    const message = { id, title, body, link };
    phone.record('notifications', { ...message, offer });
    showBanner(message, phone.get().onScreen ? BANNER_MS : (timeoutMs ?? BANNER_MS));
    messageListeners.forEach((listener) => listener(message));
  },
};

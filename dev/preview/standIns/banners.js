import icon from '@sekka/mobile/assets/images/splash.png';
import { phone } from '../phone.js';

const banners = new Map();

export function removeBanner(id) {
  banners.get(id)?.remove();
  banners.delete(id);
}

/** Its words are drawn from attributes, so that a journey looking for text in the app never finds them here instead. */
export function showBanner({ id, title, body }, { onTap, lastsMs = 4000 } = {}) {
  const banner = document.getElementById('notification').content.firstElementChild.cloneNode(true);
  banner.hidden = !phone.get().showsBanners;
  banner.classList.toggle('opens-app', Boolean(onTap));
  banner.querySelector('img').src = icon.uri;
  Object.assign(banner.querySelector('span').dataset, { title, body });
  banner.addEventListener('click', () => {
    removeBanner(id);
    onTap?.();
  });

  removeBanner(id);
  banners.set(id, banner);
  document.getElementById('notifications').append(banner);
  setTimeout(() => (banner.hidden = true), lastsMs);
}

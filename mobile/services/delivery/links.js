import { formatMobile } from '@sekka/core/rules/typing.js';

/** Links to the phone's other apps, each with the `text` to copy if its `app` does not open. */

const dialled = (phone) => formatMobile(phone).replaceAll(' ', '');

export const callLink = (phone) => ({ app: 'phone', url: `tel:${phone}`, text: dialled(phone) });

export function whatsAppLink(phone, message) {
  const query = message ? `?text=${encodeURIComponent(message)}` : '';
  return { app: 'whatsapp', url: `https://wa.me/${phone.replace('+', '')}${query}`, text: dialled(phone) };
}

export function mapsLink({ lat, lng }, platform) {
  const place = `${lat},${lng}`;
  const url = platform === 'ios' ? `https://maps.apple.com/?daddr=${place}` : `geo:${place}?q=${place}`;
  return { app: 'maps', url, text: place };
}

/* global document, location, DOMParser */
const EVERY_MS = 15000;

async function refresh() {
  if (document.hidden || !document.querySelector('main[data-open]')) return;
  const reply = await fetch(location.href);
  const page = new DOMParser().parseFromString(await reply.text(), 'text/html');
  const main = page.querySelector('main[data-tracking]');
  if (!main) throw new Error(`The server answered ${reply.status}`);
  // Replacing an unchanged page would take the focus from someone who uses a keyboard or a screen reader.
  if (!main.isEqualNode(document.querySelector('main'))) document.querySelector('main').replaceWith(main);
}

const tryRefresh = () => refresh().catch(() => document.querySelector('.no-signal').removeAttribute('hidden'));
setInterval(tryRefresh, EVERY_MS);
document.addEventListener('visibilitychange', tryRefresh);

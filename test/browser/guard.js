const LOOPBACK = new Set(['127.0.0.1', 'localhost', '[::1]']);

// Chromium logs these by itself for a refusal or a lost connection, both of which the app is meant to meet.
const NETWORK_NOISE = [
  /^Failed to load resource: (the server responded with a status of 4\d\d|net::ERR_)/,
  /^WebSocket (connection to .* failed|is already in CLOSING or CLOSED state)/,
];
const BUILT_FILE = /\/(assets|_expo)\//;

/** Watches pages for console errors, uncaught errors, 5xx replies and requests that leave this machine. */
export function createGuard() {
  const faults = [];
  const allowed = [];

  function checkAddress(address) {
    const { protocol, hostname } = new URL(address);
    if (/^(http|ws)s?:$/.test(protocol) && !LOOPBACK.has(hostname)) faults.push(`A request left loopback: ${address}`);
  }

  function checkMessage(message) {
    const { url } = message.location();
    const isMissingFile = message.text().includes('status of 404') && BUILT_FILE.test(url);
    const isNoise = !isMissingFile && NETWORK_NOISE.some((pattern) => pattern.test(message.text()));
    if (message.type() === 'error' && !isNoise) faults.push(`Console error: ${message.text()} (${url})`);
  }

  const listeners = Object.entries({
    console: checkMessage,
    weberror: (event) => faults.push(`Uncaught: ${event.error().stack || event.error().message}`),
    request: (request) => checkAddress(request.url()),
  });

  return {
    /** Watches the page's whole context, and so any window that it opens, until the page is closed. */
    watch(page) {
      const context = page.context();
      const watchSockets = (each) => each.on('websocket', (socket) => checkAddress(socket.url()));
      watchSockets(page);
      for (const [event, listener] of [...listeners, ['page', watchSockets]]) {
        context.on(event, listener);
        page.once('close', () => context.off(event, listener));
      }
    },

    /** For a fault that the test causes on purpose, such as `/status of 503/`. */
    allow: (pattern) => void allowed.push(pattern),

    faults: () => faults.filter((fault) => !allowed.some((pattern) => pattern.test(fault))),
  };
}

import { framesToApp, framesToServer } from '@sekka/core/contract/app.js';

/** The server's end of the socket. Frames in both directions are checked by the contract. */
export function createScriptedSocket({ accepts, now }) {
  const open = new Set();

  const line = {
    /** What the app has sent, as `{ type, data }`. */
    sent: [],
    attempts: 0,
    /** A line that has died without closing: nothing gets through. */
    silent: false,
    isOpen: () => open.size > 0,
    sentOf: (type) => line.sent.filter((frame) => frame.type === type).map((frame) => frame.data),
    pushText: (text) => [...open].forEach((socket) => socket.onmessage?.({ data: text })),
    push: (type, data) => line.pushText(JSON.stringify({ type, data: framesToApp[type].parse(data) })),
    drop: (code = 1006, reason = '') => [...open].forEach((socket) => socket.close(code, reason)),

    openSocket(url, token) {
      const socket = {
        send(text) {
          if (line.silent) return;
          const { type, data } = JSON.parse(text);
          line.sent.push({ type, data: framesToServer[type].parse(data) });
          if (type === 'ping') Promise.resolve().then(() => line.push('pong', { serverTime: now() }));
        },
        close(code = 1000, reason = '') {
          socket.isClosed = true;
          open.delete(socket);
          socket.onclose?.({ code, reason });
        },
      };
      line.attempts += 1;
      Promise.resolve().then(() => {
        if (socket.isClosed) return;
        if (!accepts(token)) return socket.close(1006);
        open.add(socket);
        socket.onopen();
      });
      return socket;
    },
  };
  return line;
}

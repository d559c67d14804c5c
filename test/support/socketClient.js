import assert from 'node:assert/strict';
import { once } from 'node:events';
import { WebSocket } from 'ws';
import { eventually } from './eventually.js';

/** An open socket that keeps every frame it is sent. */
export async function openSocket(baseUrl, token) {
  const headers = { authorization: `Bearer ${token}`, 'accept-language': 'en' };
  const socket = new WebSocket(`${baseUrl.replace('http', 'ws')}/ws`, { headers });
  const frames = [];
  const taken = new Set();
  socket.on('message', (bytes) => frames.push(JSON.parse(bytes)));
  const closed = new Promise((resolve) => socket.on('close', (code, reason) => resolve({ code, reason: `${reason}` })));
  await once(socket, 'open');

  return {
    raw: socket,
    frames,
    closed,
    send: (type, data) => socket.send(JSON.stringify({ type, data })),
    close: () => socket.close(),

    /** The data of the oldest frame of this type that matches and was not taken before. Waits for one. */
    next: (type, matches = () => true) =>
      eventually(() => {
        const frame = frames.find((each) => each.type === type && !taken.has(each) && matches(each.data));
        assert.ok(frame, `No ${type} frame came; there were: ${frames.map((each) => each.type)}`);
        taken.add(frame);
        return frame.data;
      }),
  };
}

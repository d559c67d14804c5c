import { createEmitter } from '@sekka/core/client/emitter.js';
import { readFrame } from '@sekka/core/client/readFrame.js';
import { framesToApp } from '@sekka/core/contract/index.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { WebSocket as ReconnectingSocket } from 'partysocket';
import { refresh } from './queries.js';
import { session } from './session.js';

const PING_MS = 20 * SECOND;
const RETRY = { minReconnectionDelay: SECOND, maxReconnectionDelay: 10 * SECOND, connectionTimeout: 15 * SECOND };

const frames = createEmitter();
const statusChanged = createEmitter();
let line = null;
let status = 'connecting';

function setStatus(next) {
  status = next;
  statusChanged.emit();
}

/** Gives false, and keeps nothing, when the line is down. */
function send(type, data) {
  if (status === 'live') line.send(JSON.stringify({ type, data }));
  return status === 'live';
}

/** Opens the socket, reconnects it when it drops, and returns a function that closes it. */
function open() {
  const listening = new AbortController();
  const on = (event, listener) => line.addEventListener(event, listener, { signal: listening.signal });
  let heard = true;
  line = new ReconnectingSocket(
    `${location.origin.replace('http', 'ws')}/ws`,
    () => ['bearer', session.token()],
    RETRY,
  );

  on('open', () => {
    heard = true;
    setStatus('live');
    refresh();
  });
  on('message', ({ data }) => {
    heard = true;
    const frame = readFrame(framesToApp, data);
    if (frame?.type === 'resync') refresh();
    else if (frame) frames.emit(frame);
  });
  on('close', () => {
    setStatus('lost');
    // A closed socket gives no reason, so a REST call finds out whether the sign-in has ended or the role has changed.
    refresh(['opsGetMe']);
  });

  // A line that died silently would keep an emergency from the screen.
  const watchdog = setInterval(() => {
    if (status !== 'live') return;
    if (heard) send('ping', {});
    else line.reconnect();
    heard = false;
  }, PING_MS);

  return () => {
    clearInterval(watchdog);
    listening.abort();
    line.close();
    setStatus('connecting');
  };
}

export const socket = {
  open,
  send,
  on: (types, listener) => frames.on(({ type, data }) => types.includes(type) && listener(data)),
  status: () => status,
  onStatus: statusChanged.on,
};

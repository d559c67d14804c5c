import { createEmitter } from '@sekka/core/client/emitter.js';
import { readFrame } from '@sekka/core/client/readFrame.js';
import { framesToApp } from '@sekka/core/contract/app.js';
import { SOCKET_SIGNED_OUT } from '@sekka/core/contract/general.js';
import { SECOND } from '@sekka/core/rules/time.js';
import { createStore } from 'zustand/vanilla';
import { ignore } from '../../utils/ignore.js';
import { backoffMs, createAlarm } from '../../utils/retry.js';
import { startStopwatch } from '../../utils/stopwatch.js';

const HANDSHAKE_MS = 15 * SECOND;
const QUIET_MS = 25 * SECOND;
const PONG_MS = 8 * SECOND;
/** A server that restarts closes every socket at once, with this code, so the phones spread their return. */
const RESTART = { code: 1012, spreadMs: 5 * SECOND };
const LONGEST_WAIT_MS = 15 * SECOND;
/** A line that drops sooner than this still counts as a failure, so a server that accepts and closes is not hammered. */
const STEADY_MS = 5 * SECOND;

/** The socket, kept open while a captain is signed in. */
export function createRealtime({ adapters, api, clock, connectivity, lifecycle, session }) {
  const { apiUrl, appVersion } = adapters.settings;
  const url = `${apiUrl.replace(/^http/, 'ws').replace(/\/$/, '')}/ws?version=${appVersion}`;
  const store = createStore(() => ({ connected: false }));
  const frames = createEmitter();
  const catchUp = createEmitter();
  const alarm = createAlarm();
  let wanted = false;
  let socket = null;
  let token = null;
  let sinceOpened = null;
  let failures = 0;

  const isConnected = () => store.getState().connected;

  function send(type, data) {
    if (isConnected()) socket.send(JSON.stringify({ type, data }));
    return isConnected();
  }

  function ping() {
    alarm.set(PONG_MS, onLost);
    send('ping', {});
  }

  function hangUp() {
    alarm.clear();
    if (!socket) return;
    Object.assign(socket, { onopen: null, onmessage: null, onclose: null }).close();
    socket = null;
    store.setState({ connected: false });
  }

  function connect() {
    token = session.accessToken();
    if (!wanted || !token) return;
    alarm.set(HANDSHAKE_MS, onLost);
    socket = adapters.openSocket(url, token);
    Object.assign(socket, { onopen: onOpen, onmessage: onMessage, onclose: onLost, onerror: ignore });
  }

  function onOpen() {
    sinceOpened = startStopwatch();
    alarm.set(QUIET_MS, ping);
    connectivity.heardFromServer();
    store.setState({ connected: true });
    catchUp.emit();
  }

  function onMessage(event) {
    connectivity.heardFromServer();
    alarm.set(QUIET_MS, ping);
    const frame = readFrame(framesToApp, event.data);
    if (frame) frames.emit(frame);
  }

  async function onLost(event) {
    const wasOpen = isConnected();
    if (wasOpen && sinceOpened() > STEADY_MS) failures = 0;
    hangUp();
    const turnMs = event?.code === RESTART.code ? Math.random() * RESTART.spreadMs : 0;
    alarm.set(turnMs + backoffMs(failures++, LONGEST_WAIT_MS), connect);
    if (wasOpen && event?.code !== SOCKET_SIGNED_OUT) return;

    // A refused socket gives no reason, so a REST call is made: it renews the token, signs out, or finds no network.
    await api.getMe().catch(ignore);
    if (!socket && session.accessToken() !== token) connect();
  }

  function checkLine() {
    if (isConnected()) ping();
    else if (!socket) connect();
  }

  const on = (wantedType, listener) => frames.on(({ type, data }) => type === wantedType && listener(data));

  on('resync', () => catchUp.emit());
  on('pong', ({ serverTime }) => clock.sync(Date.parse(serverTime)));
  connectivity.onOnline(checkLine);
  lifecycle.onResume(checkLine);
  lifecycle.onWake(alarm.ringIfDue);

  return {
    store,
    /** `on('wallet', (data) => ...)`: frames of one type, checked by the contract. */
    on,
    /** Frames may have been missed, so read the truth over REST. It fires on every connection, the first too. */
    onCatchUp: catchUp.on,
    catchUp: catchUp.emit,
    /** Gives false, and keeps nothing, when the socket is down. */
    send,
    /** Tests an open socket, or opens a closed one without waiting. */
    checkLine,

    run() {
      wanted = true;
      failures = 0;
      connect();
    },

    close() {
      wanted = false;
      hangUp();
    },
  };
}

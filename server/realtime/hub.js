import { SOCKET_SIGNED_OUT } from '@sekka/core/contract/general.js';
import { framesToApp } from '@sekka/core/contract/index.js';
import { hasRole } from '@sekka/core/rules/accounts/roles.js';
import { conform } from '../kernel/conform.js';
import { RESYNC } from './bus.js';
import { paced } from './pacing.js';

const MOST_UNSENT_BYTES = 512 * 1024;
const MOST_SOCKETS_EACH = 10;

/** The text of a frame, holding only the fields that the contract names. */
export const encodeFrame = (type, data) => JSON.stringify({ type, data: conform(framesToApp[type], data) });

/** A client that has stopped reading is dropped; it catches up when it reconnects. */
export function sendText(socket, text) {
  if (socket.bufferedAmount > MOST_UNSENT_BYTES) socket.terminate();
  else socket.send(text);
}

/** Frames that arrive while the client drags out the closing handshake are refused. */
export function endSignIn(socket, reason) {
  socket.signedOut = true;
  socket.close(SOCKET_SIGNED_OUT, reason);
}

/** Knows this process's sockets, and reaches those of every process. Frames leave after the commit. */
export function createHub({ bus }) {
  const connected = { captain: new Map(), staff: new Map() };
  const socketsOf = (kind, id) => connected[kind].get(id) ?? [];
  const allSockets = (kind) => [...connected[kind].values()].flat();
  const sendAll = (sockets, text) => sockets.forEach((socket) => sendText(socket, text));

  bus.subscribe('frame.captain', ({ id, text }) => sendAll(socketsOf('captain', id), text));
  bus.subscribe('frame.captains', ({ text }) => sendAll(allSockets('captain'), text));
  bus.subscribe('frame.staff', ({ roles, text }) => {
    const allowed = allSockets('staff').filter(({ caller }) => hasRole(caller, roles));
    sendAll(allowed, text);
  });
  bus.subscribe('sign-out', ({ kind, id, keepSession, reason }) => {
    const ended = socketsOf(kind, id).filter(({ caller }) => caller.session !== keepSession);
    for (const socket of ended) endSignIn(socket, reason);
  });
  // Each phone answers this frame with a request, so the frames are spread over time.
  const resync = encodeFrame('resync', {});
  const askToCatchUp = paced((socket) => sendText(socket, resync));
  bus.subscribe(RESYNC, () => askToCatchUp([...allSockets('staff'), ...allSockets('captain')]));

  return {
    /** If the captain has a socket here, the other processes can hear of the frame with the next batch. */
    toCaptain(id, type, data) {
      const publish = connected.captain.has(id) ? bus.publishSoon : bus.publish;
      publish('frame.captain', { id, text: encodeFrame(type, data) });
    },
    toAllCaptains: (type, data) => bus.publish('frame.captains', { text: encodeFrame(type, data) }),
    /** To admins and the given roles. */
    toStaff: (roles, type, data) => bus.publishSoon('frame.staff', { roles, text: encodeFrame(type, data) }),
    /** Closes a caller's sockets, but for those of `keepSession`. `reason` is an error code. */
    signOut: ({ kind, id, keepSession, reason = 'unauthorized' }) =>
      bus.publish('sign-out', { kind, id, keepSession, reason }),

    /** These reach only the sockets of this process. */
    local: {
      allSockets,
      hasCaptain: (id) => connected.captain.has(id),
      toCaptain: (id, type, data) => sendAll(socketsOf('captain', id), encodeFrame(type, data)),
      add(socket) {
        const { kind, id } = socket.caller;
        const sockets = socketsOf(kind, id).concat(socket);
        if (sockets.length > MOST_SOCKETS_EACH) sockets.shift().terminate();
        connected[kind].set(id, sockets);
      },
      remove(socket) {
        const { kind, id } = socket.caller;
        const others = socketsOf(kind, id).filter((other) => other !== socket);
        if (others.length) connected[kind].set(id, others);
        else connected[kind].delete(id);
      },
    },
  };
}

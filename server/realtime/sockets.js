import { STATUS_CODES } from 'node:http';
import { LIMITS } from '@sekka/core/rules/limits.js';
import { WebSocketServer } from 'ws';
import { bearerOf } from '../http/access.js';
import { languageOf } from '../http/language.js';
import { Refusal, refusalFor } from '../kernel/refusal.js';
import { createFrameListener } from './frames.js';
import { batchPositions } from './positionBatches.js';

const HEARTBEAT_MS = 45_000;
const CLOSING_MS = 1000;
const SERVICE_RESTART = 1012;

/** A browser cannot set a header, so it sends the subprotocol pair `bearer, TOKEN`. */
const tokenOf = (request) =>
  bearerOf(request) ?? /^bearer, *(\S+)$/.exec(request.headers['sec-websocket-protocol'] ?? '')?.[1];

function refuseUpgrade(connection, refusal, language) {
  const body = JSON.stringify({ error: refusal.describe(language) });
  const head = [
    `HTTP/1.1 ${refusal.status} ${STATUS_CODES[refusal.status]}`,
    'Connection: close',
    'Content-Type: application/json; charset=utf-8',
    `Content-Length: ${Buffer.byteLength(body)}`,
  ];
  connection.end(`${head.join('\r\n')}\r\n\r\n${body}`, () => connection.destroy());
}

// A connection that errs is closed by Node or by ws, with the reason in the close code.
const ignore = () => {};

/** Serves /ws on `httpServer`. Listeners are shared, so a socket costs no closures. */
export function serveSockets(httpServer, { access, appVersions, hub, handlers, clock, logger }) {
  const server = new WebSocketServer({
    noServer: true,
    clientTracking: false,
    maxPayload: LIMITS.frameBytes,
    closeTimeout: CLOSING_MS,
    handleProtocols: (protocols) => protocols.has('bearer') && 'bearer',
  });
  const frames = batchPositions(createFrameListener({ handlers, clock, logger }));
  // A request, such as a check-in, must find the positions that were sent before it.
  httpServer.prependListener('request', frames.release);
  const everySocket = () => [...hub.local.allSockets('captain'), ...hub.local.allSockets('staff')];

  function onPong() {
    this.heard = true;
  }
  function onMessage(bytes) {
    this.heard = true;
    frames.take(this, bytes.toString());
  }
  function onClose() {
    hub.local.remove(this);
  }

  httpServer.on('upgrade', async (request, connection, head) => {
    connection.on('error', ignore);
    try {
      const [path, search] = request.url.split('?');
      if (path !== '/ws') throw new Refusal('not_found');
      const caller = await access.forSocket(tokenOf(request));
      appVersions.note(caller, new URLSearchParams(search).get('version'));
      connection.off('error', ignore);
      server.handleUpgrade(request, connection, head, (socket) => {
        Object.assign(socket, { caller, language: languageOf(request), heard: true });
        socket.on('message', onMessage).on('pong', onPong).on('close', onClose).on('error', ignore);
        hub.local.add(socket);
      });
    } catch (error) {
      refuseUpgrade(connection, refusalFor(error, logger), languageOf(request));
    }
  });

  // Only a quiet socket is pinged: positions already show that a working captain is there.
  const heartbeat = setInterval(() => {
    for (const socket of everySocket()) {
      if (!socket.heard && socket.pinged) socket.terminate();
      else if (!socket.heard) socket.ping();
      socket.pinged = !socket.heard;
      socket.heard = false;
    }
  }, HEARTBEAT_MS).unref();

  return {
    close() {
      clearInterval(heartbeat);
      server.close();
      for (const socket of everySocket()) socket.close(SERVICE_RESTART);
    },
  };
}

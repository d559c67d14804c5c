import { randomUUID } from 'node:crypto';
import { createListener } from './listener.js';

const CHANNEL = 'sekka';
const RETRY_MS = 1000;
const LINGER_MS = 100;
// A NOTIFY payload must stay under 8,000 bytes.
const PIECE_LENGTH = 7900;

/** Heard when messages may have been lost: whoever keeps state from them must read it again. */
export const RESYNC = 'resync';

/**
 * Messages to every process, this one included, sent after the commit. They leave in batches: a NOTIFY inside each
 * business transaction would queue all commits behind one lock.
 */
export function createBus({ db, logger }) {
  const origin = randomUUID();
  const subscribers = new Map();
  let outgoing = [];
  let incoming = '';
  let sending = false;
  let retry;
  let lingering = null;
  let stopped = false;

  function deliver([topic, message, local]) {
    for (const subscriber of subscribers.get(topic) ?? []) db.afterCommit(() => subscriber(message, local));
  }

  // One transaction's notifications arrive together and in order, so pieces of two batches never mix.
  function receive(payload) {
    const [sender, piecesLeft, piece] = payload.split(' ');
    if (sender === origin) return;
    incoming += piece;
    if (piecesLeft !== '0') return;
    const batch = Buffer.from(incoming, 'base64');
    incoming = '';
    JSON.parse(batch).forEach(deliver);
  }

  const sendPieces = db.prepare((pieces) =>
    db.raw('select pg_notify(?, piece) from unnest(?::text[]) piece', [CHANNEL, pieces]),
  );

  function notify(batch, sender = origin) {
    const text = Buffer.from(JSON.stringify(batch)).toString('base64');
    const count = Math.ceil(text.length / PIECE_LENGTH);
    const piece = (_, at) => `${sender} ${count - at - 1} ${text.slice(at * PIECE_LENGTH, (at + 1) * PIECE_LENGTH)}`;
    return sendPieces(Array.from({ length: count }, piece));
  }

  async function send(...messages) {
    outgoing.push(...messages);
    clearTimeout(lingering);
    lingering = null;
    if (sending) return;
    sending = true;
    try {
      await new Promise(setImmediate);
      while (outgoing.length) await notify(outgoing.splice(0, 1000));
    } catch (err) {
      logger.warn({ err }, 'could not tell the other processes; they will be asked to resync');
      outgoing = [];
      clearTimeout(retry);
      if (!stopped) retry = setTimeout(() => send([RESYNC]), RETRY_MS);
    }
    sending = false;
  }

  function onReconnect() {
    incoming = '';
    deliver([RESYNC]);
  }
  const listener = createListener({ connection: db.connection, channel: CHANNEL, receive, onReconnect, logger });

  return {
    subscribe: (topic, subscriber) => subscribers.set(topic, [...(subscribers.get(topic) ?? []), subscriber]),
    publish: (topic, message) =>
      db.afterCommit(() => {
        deliver([topic, message]);
        return send([topic, message]);
      }),

    /**
     * For a rare message that must not be late or lost: PostgreSQL sends it as part of the commit. This process hears it
     * twice, at once and again from PostgreSQL, in case the answer to its commit was lost.
     */
    async publishWithCommit(topic, message) {
      await notify([[topic, message]], 'commit');
      deliver([topic, message]);
    },

    /**
     * For the many messages of each order that another process can hear a moment later, with the next batch. Only this
     * process's subscribers get `local`, as their second argument.
     */
    publishSoon: (topic, message, local) =>
      db.afterCommit(() => {
        deliver([topic, message, local]);
        outgoing.push([topic, message]);
        lingering ??= setTimeout(db.afterCommit, LINGER_MS, send);
      }),

    isListening: listener.isListening,
    start: listener.start,
    async stop() {
      stopped = true;
      clearTimeout(retry);
      await Promise.all([send(), listener.stop()]);
    },
  };
}

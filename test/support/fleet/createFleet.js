import { randomUUID } from 'node:crypto';
import { EventEmitter } from 'node:events';
import { setTimeout as sleep } from 'node:timers/promises';
import { isActive, needsPhoto, nextSteps } from '@sekka/core/rules/orders/orderSteps.js';
import { WebSocket } from 'ws';
import { atRate } from './atRate.js';
import { nextPosition, signIn } from './members.js';
import { post } from './post.js';

const HANDSHAKES_AT_ONCE = 50;
const RETRY_MS = 500;

const aMoment = () => sleep(RETRY_MS * (0.5 + Math.random()));
const isRefusal = ({ status }) => status < 500 && ![408, 429].includes(status);

/**
 * The phones of `seedFleet`'s members, spread over the servers at `urls`. Each keeps a socket open, accepts every offer
 * and delivers it with `photo`, waiting `stepMs`, or for `pause(order)`, before each step. Like the app, it repeats a
 * write under one Idempotency-Key until it is answered, and catches up after a reconnection. A failure sends it to the
 * next server. Each answer first waits for `beforeAnswer()`, if that is given.
 *
 * `events` tells of each 'offer' `(offer, phone)`, each 'acknowledged' acceptance or step `(order, phone)`, each
 * write that was 'refused' or 'retried' `(error, phone)`, and each 'position' `(phone)`.
 */
export async function createFleet({ urls, members, photo, stepMs = 0, pause = () => sleep(stepMs), beforeAnswer }) {
  const events = new EventEmitter();
  const phones = (await signIn(members)).map((member, server) => ({ ...member, server, socket: null, offerId: null }));
  const trips = new Set();
  const urlOf = (phone) => urls[phone.server % urls.length];
  let isClosed = false;
  let positionTurn = 0;

  async function write(phone, path, content) {
    const request = { ...content, token: phone.token, idempotencyKey: randomUUID() };
    for (let { server } = phone; ; server++) {
      try {
        return await post(urlOf({ server }) + path, request);
      } catch (error) {
        if (isClosed || isRefusal(error)) throw error;
        events.emit('retried', error, phone);
        await aMoment();
      }
    }
  }

  async function deliver(phone, offer) {
    await beforeAnswer?.();
    let { order } = await write(phone, `/offers/${offer.id}/response`, { body: { response: 'accepted' } });
    events.emit('acknowledged', order, phone);
    while (isActive(order)) {
      await pause(order);
      const [status] = nextSteps(order);
      const upload = needsPhoto(status) && (await write(phone, '/media', { file: photo }));
      order = await write(phone, `/orders/${order.id}/steps`, { body: { status, ...upload } });
      events.emit('acknowledged', order, phone);
    }
  }

  function onOffer(phone, offer) {
    if (!offer || offer.id === phone.offerId) return;
    phone.offerId = offer.id;
    events.emit('offer', offer, phone);
    const trip = deliver(phone, offer)
      .catch((error) => events.emit('refused', error, phone))
      .finally(() => trips.delete(trip));
    trips.add(trip);
  }

  const catchUp = (phone, socket) =>
    fetch(`${urlOf(phone)}/me/state`, { headers: { authorization: `Bearer ${phone.token}` } })
      .then((reply) => (reply.ok ? reply.json() : Promise.reject()))
      .then(({ offer }) => onOffer(phone, offer))
      .catch(() => socket.terminate());

  /** Resolves once a socket is open, however many tries that takes. */
  function connect(phone, { isAgain } = {}) {
    const headers = { authorization: `Bearer ${phone.token}` };
    const socket = new WebSocket(`${urlOf(phone)}/ws`, { headers, perMessageDeflate: false });
    phone.socket = socket;
    socket.on('error', () => socket.terminate());
    socket.on('message', (bytes) => {
      const { type, data } = JSON.parse(bytes);
      if (type === 'offer') onOffer(phone, data);
      if (type === 'status') onOffer(phone, data.offer);
      if (type === 'resync') catchUp(phone, socket);
    });
    if (isAgain) socket.on('open', () => catchUp(phone, socket));

    return new Promise((resolve) => {
      socket.on('open', resolve).on('close', async () => {
        if (!isClosed) await aMoment();
        phone.server += 1;
        resolve(isClosed || connect(phone, { isAgain: true }));
      });
    });
  }

  function sendPosition() {
    const phone = phones[positionTurn++ % phones.length];
    if (phone.socket.readyState !== WebSocket.OPEN) return;
    phone.socket.send(JSON.stringify({ type: 'location', data: nextPosition(phone) }));
    events.emit('position', phone);
  }

  return {
    events,
    phones,

    /** Opens the sockets of the first `count` phones, or of all. */
    async connect(count) {
      const unconnected = phones.slice(0, count).filter(({ socket }) => !socket);
      const lane = async () => {
        while (unconnected.length) await connect(unconnected.pop());
      };
      await Promise.all(Array.from({ length: HANDSHAKES_AT_ONCE }, lane));
    },

    /** Each phone sends a position every `everyMs`. Gives a function that stops them and tells how many they sent. */
    sharePositions: (everyMs) => atRate((phones.length * 1000) / everyMs, sendPosition),

    /** Resolves when no phone is in the middle of an order. */
    async finishTrips() {
      while (trips.size) await Promise.all(trips);
    },

    close() {
      isClosed = true;
      for (const { socket } of phones) socket?.terminate();
    },
  };
}

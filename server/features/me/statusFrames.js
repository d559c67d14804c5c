import { inEgp } from '@sekka/core/rules/money.js';
import { isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { HOUR } from '@sekka/core/rules/time.js';
import { RESYNC } from '../../realtime/bus.js';

const hourOf = (time) => Math.floor(time / HOUR);

/** Sends a `status` frame after each change to a captain. The process that holds their socket does it. */
export function sendStatusFrames({ clock, bus, hub }, read) {
  const reading = new Map();
  // For each captain on a delivery, the last `state` sent, and when this process `heardAt` last of a change to them.
  const lastSent = new Map();

  function send(captainId, state, heardAt) {
    if (state.order) lastSent.set(captainId, { state, heardAt });
    if (!state.captain.erasedAt) hub.local.toCaptain(captainId, 'status', state);
  }

  function overtake(captainId) {
    if (reading.has(captainId)) reading.get(captainId).isOvertaken = true;
  }

  /**
   * Reads the state and sends it. If a change or an offer comes during the read, it reads again, so as not to send old
   * data.
   */
  async function readAndSend(captainId) {
    const attempt = {};
    reading.set(captainId, attempt);
    try {
      // One commit may bring several changes.
      await new Promise(setImmediate);
      let state;
      do {
        Object.assign(attempt, { isOvertaken: false, startedAt: performance.now() });
        state = await read(captainId);
      } while (attempt.isOvertaken);
      send(captainId, state, attempt.startedAt);
    } finally {
      reading.delete(captainId);
    }
  }

  /**
   * The last state, updated with the rows that the caller already had. It is null if the state must be read instead:
   * another change came after those rows were loaded, the order closed with news, or a new hour has begun, which may
   * have renewed the day's break allowance.
   */
  function patched({ state, heardAt }, { loadedAt, captain, order }) {
    const at = clock.now();
    const isEnough = state.order.id === order.id && (isActive(order) || !order.news);
    if (!isEnough || heardAt > loadedAt || hourOf(at) !== hourOf(state.at)) return null;
    return { ...state, at, captain: { ...state.captain, ...inEgp(captain) }, order: isActive(order) ? order : null };
  }

  bus.subscribe(RESYNC, () => lastSent.clear());
  bus.subscribe('offer.sent', (captainId) => {
    lastSent.delete(captainId);
    overtake(captainId);
  });
  bus.subscribe('captain.changed', (captainId, inHand) => {
    const last = lastSent.get(captainId);
    lastSent.delete(captainId);
    if (reading.has(captainId)) return overtake(captainId);
    if (!hub.local.hasCaptain(captainId)) return undefined;
    const state = last && inHand && patched(last, inHand);
    return state ? send(captainId, state, performance.now()) : readAndSend(captainId);
  });
}

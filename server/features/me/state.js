import { inEgp } from '@sekka/core/rules/money.js';

/** What the phone needs to know of its captain right now, over REST and as the `status` frame. */
export function createState({ clock, bus, hub, captains, breaks, orders, dispatch }) {
  const present = async (captain) => ({ ...inEgp(captain), ...(await breaks.allowance(captain.id)) });

  async function read(captainId) {
    const at = clock.now();
    const captain = await present(await captains.get(captainId));
    const during = async (availability, find) =>
      (captain.availability === availability && (await find(captainId))) || null;
    return {
      at,
      captain,
      offer: await during('online', dispatch.pendingFor),
      ...(await orders.currentFor(captainId)),
      break: await during('on_break', breaks.running),
    };
  }

  // The process that holds the socket reads the state, one read at a time. A read that a change or an offer overtook is
  // made again, or it could wipe a newer offer from the screen.
  const reading = new Map();

  function overtake(captainId) {
    if (reading.has(captainId)) reading.get(captainId).isOvertaken = true;
  }

  async function push(captainId) {
    const attempt = {};
    reading.set(captainId, attempt);
    try {
      // One commit may bring several changes.
      await new Promise(setImmediate);
      let state;
      do {
        attempt.isOvertaken = false;
        state = await read(captainId);
      } while (attempt.isOvertaken);
      if (!state.captain.erasedAt) hub.local.toCaptain(captainId, 'status', state);
    } finally {
      reading.delete(captainId);
    }
  }

  bus.subscribe('offer.sent', overtake);
  bus.subscribe('captain.changed', (captainId) => {
    if (reading.has(captainId)) return overtake(captainId);
    return hub.local.hasCaptain(captainId) && push(captainId);
  });

  return { present, read };
}

import { coalesce } from '../../kernel/coalesce.js';

/** What the phone needs to know of its captain right now, over REST and as the `status` frame. */
export function createState({ clock, bus, hub, captains, breaks, orders, dispatch }) {
  const present = async (captain) => ({ ...captain, ...(await breaks.allowance(captain.id)) });

  async function read(captainId) {
    const at = clock.now();
    const captain = await present(await captains.get(captainId));
    const during = async (availability, find) =>
      (captain.availability === availability && (await find(captainId))) || null;
    return {
      at,
      captain,
      offer: await during('online', dispatch.pendingFor),
      order: await during('on_delivery', orders.activeFor),
      break: await during('on_break', breaks.running),
    };
  }

  // The process that holds the socket reads the state, one read at a time. A read that a change overtook is dropped for
  // the one that follows it, or it could wipe a newer offer from the screen.
  const changed = new Set();
  const push = coalesce(async (captainId) => {
    changed.delete(captainId);
    const state = await read(captainId);
    if (!changed.has(captainId) && !state.captain.erasedAt) hub.local.toCaptain(captainId, 'status', state);
  });

  bus.subscribe('captain.changed', (captainId) => {
    if (!hub.local.hasCaptain(captainId)) return;
    changed.add(captainId);
    return push(captainId);
  });

  return { present, read };
}

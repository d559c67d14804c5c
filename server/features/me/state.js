import { coalesce } from '../../kernel/coalesce.js';

/** What the phone needs to know of its captain right now, over REST and as the `status` frame. */
export function createState({ clock, bus, hub, captains, breaks }) {
  const present = async (captain) => ({ ...captain, ...(await breaks.allowance(captain.id)) });

  async function read(captainId) {
    const at = clock.now();
    const captain = await present(await captains.get(captainId));
    const during = async (availability, find) =>
      (captain.availability === availability && (await find(captainId))) || null;
    return { at, captain, offer: null, order: null, break: await during('on_break', breaks.running) };
  }

  // The process that holds the socket reads the state, one read at a time, so the last frame is never a stale one.
  const push = coalesce(async (captainId) => {
    const state = await read(captainId);
    if (!state.captain.erasedAt) hub.local.toCaptain(captainId, 'status', state);
  });
  bus.subscribe('captain.changed', (captainId) => hub.local.hasCaptain(captainId) && push(captainId));

  return { present, read };
}

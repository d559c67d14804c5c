import { inEgp } from '@sekka/core/rules/money.js';

/** What the phone needs to know of its captain right now, over REST and as the `status` frame. */
export function createState({ clock, captains, breaks, orders, dispatch }) {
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

  return { present, read };
}

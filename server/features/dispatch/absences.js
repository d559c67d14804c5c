import { addMinutes } from 'date-fns/addMinutes';
import { isEqual } from 'date-fns/isEqual';
import { Refusal } from '../../kernel/refusal.js';
import { onlineAgain, setOfflineForMisses } from './messages.js';

/** Sets offline the captains who have stopped answering, and takes it back if their answer was only on its way. */
export function createAbsences({ clock, eachApart, settings, captains, notifications, presence }, queries) {
  const tell = (captainId, text) => notifications.send({ captainId, kind: 'system', text, link: { to: 'home' } });
  const absentAmong = (captainIds) => queries.absentAmong(captainIds, settings.current().missedOffersLimit);

  async function setOfflineIfAbsent(captain) {
    const [absent] = await absentAmong([captain.id]);
    if (!absent) return;
    const { availabilitySince } = await presence.stopWorking(captain);
    await queries.update(absent.offerIds, { setOfflineAt: availabilitySince });
    await tell(captain.id, setOfflineForMisses);
  }

  return {
    check: async (captainIds) =>
      eachApart(await absentAmong(captainIds), ({ id }) => captains.withLock(id, setOfflineIfAbsent)),

    /** Puts a captain back online if they were lately set offline for missing this offer. Their row must be locked. */
    async pardon(captain, { setOfflineAt }) {
      const isOfflineForIt = captain.availability === 'offline' && isEqual(captain.availabilitySince, setOfflineAt);
      if (!isOfflineForIt || addMinutes(setOfflineAt, settings.current().idleMinutes) < clock.now()) return;
      try {
        await presence.set(captain.id, 'online');
        await tell(captain.id, onlineAgain);
      } catch (error) {
        // A captain who has since been suspended, or whose area has closed, is refused and stays offline.
        if (!(error instanceof Refusal)) throw error;
      }
    },
  };
}

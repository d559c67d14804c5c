import { URGENT_CATEGORIES } from '@sekka/core/contract/support.js';
import { MINUTE } from '@sekka/core/rules/time.js';

/** While a captain's alert is open and this new, a repeat rings it again instead of sending more mail. */
const SAME_ALERT_MS = 5 * MINUTE;

/** The alerts behind emergencies and accidents. Several tickets may share one. */
export function createAlarms({ clock, alerts }) {
  async function ringAgain({ category: kind, captainId, orderId, position, positionAt }) {
    const since = new Date(clock.now() - SAME_ALERT_MS);
    const recent = await alerts.view().where({ kind, captainId }).where('createdAt', '>', since).first();
    if (!recent) return null;
    const place = position && positionAt >= recent.positionAt && { ...position, positionAt };
    return alerts.raiseAgain(recent.id, { orderId: orderId ?? recent.orderId, ...place });
  }

  return {
    /** Gives the key of the alert that now rings for the ticket. */
    async ring(ticket, areaId) {
      const earlier = await ringAgain(ticket);
      if (earlier) return earlier.key;
      const { id, category: kind, captainId, orderId, position, positionAt } = ticket;
      const key = `ticket:${id}`;
      await alerts.raise({ kind, key, captainId, orderId, areaId, ...position, positionAt });
      return key;
    },

    end: (key) => alerts.resolve(URGENT_CATEGORIES, { key }),
  };
}

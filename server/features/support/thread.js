import { messageQueries, ticketQueries } from './queries.js';

export const AGENT_ROLES = ['support'];
const PREVIEW_LENGTH = 120;

/** A captain's one thread, in which all their tickets run. */
export function createThread({ db, clock, hub, captains }) {
  const tickets = ticketQueries(db, captains);
  const messages = messageQueries(db);

  return {
    findSent: messages.findSent,

    /**
     * Adds a message, moves its ticket on and tells both sides. The caller holds the captain's lock, so messages commit
     * in the order of their `seq`, and a phone that asks for what came after one misses none.
     */
    async append(before, { sender, kind, body = '', ...fields }) {
      const { id: ticketId, captainId } = before;
      const now = clock.now();
      const isCaptains = sender === 'captain';
      const ticket = await tickets.update(ticketId, {
        ticketStatus: kind === 'resolved' ? 'resolved' : 'open',
        waitingSince: isCaptains ? (before.waitingSince ?? now) : null,
        preview: [...body].slice(0, PREVIEW_LENGTH).join('') || before.preview,
        updatedAt: now,
      });
      const row = { ...fields, captainId, ticketId, sender, kind, body, read: isCaptains, createdAt: now };
      const message = { ...(await messages.insert(row)), ticket: kind === 'text' ? null : ticket };
      hub.toCaptain(captainId, 'chat', message);
      hub.toStaff(AGENT_ROLES, 'chat', message);
      hub.toStaff([...AGENT_ROLES, 'finance'], 'ticket', ticket);
      return message;
    },

    async list(captainId, paging) {
      const { items, nextCursor } = await messages.list(captainId, paging);
      const cards = items.filter(({ kind }) => kind !== 'text');
      const shown = cards.length ? await tickets.many(cards.map(({ ticketId }) => ticketId)) : [];
      for (const card of cards) card.ticket = shown.find(({ id }) => id === card.ticketId);
      return { items, nextCursor };
    },
  };
}

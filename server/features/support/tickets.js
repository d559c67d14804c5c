import { TICKET_CATEGORIES, Ticket, URGENT_CATEGORIES } from '@sekka/core/contract/support.js';
import { hasRole } from '@sekka/core/rules/accounts/roles.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { ticketQueries } from './queries.js';
import { AGENT_ROLES } from './thread.js';

const NO_PLACE = { position: null, positionAt: null };

const MONEY_CATEGORIES = ['question', 'cash_difference', 'late_step'];
const categoriesFor = (member) => (hasRole(member, AGENT_ROLES) ? TICKET_CATEGORIES : MONEY_CATEGORIES);

/** A preview is the last thing said in the chat, which only agents read. */
const asSeenBy = (member, ticket) => (hasRole(member, AGENT_ROLES) ? ticket : { ...ticket, preview: ticket.note });

const sourceKeyOf = (captain, clientId) => clientId && `${captain.id}:${clientId}`;

export function createTickets({ db, clock, events, captains, presence }, thread, alarms) {
  const queries = ticketQueries(db, captains);
  const get = async (id) => found(await queries.findWithCaptain(id));

  async function lastPlace(captainId) {
    const seen = await presence.positions.latest(captainId);
    return seen ? { position: { lat: seen.lat, lng: seen.lng }, positionAt: seen.seenAt } : NO_PLACE;
  }

  /** `captain` is the row that `captains.withLock` gave. `about` may hold whole records. */
  async function create(captain, { about = {}, position, positionAt, ...fields }) {
    const now = clock.now();
    const occurredAt = fields.occurredAt > captain.createdAt && fields.occurredAt < now ? fields.occurredAt : now;
    const isUrgent = URGENT_CATEGORIES.includes(fields.category);
    const toldPlace = position && { position, positionAt: positionAt < occurredAt ? positionAt : occurredAt };
    const ticket = await queries.insert({
      ...fields,
      ...(isUrgent && (toldPlace ?? (await lastPlace(captain.id)))),
      captainId: captain.id,
      about: Ticket.shape.about.parse(about),
      urgency: isUrgent ? URGENT_CATEGORIES.indexOf(fields.category) : URGENT_CATEGORIES.length,
      occurredAt,
      createdAt: now,
      updatedAt: now,
    });
    return isUrgent ? queries.update(ticket.id, { alertKey: await alarms.ring(ticket, captain.areaId) }) : ticket;
  }

  /** The caller holds the captain's lock. An alarm ends with the last of the tickets that it rings for. */
  async function close({ id }) {
    const ticket = found(await queries.update(id, NO_PLACE));
    const { captainId, alertKey } = ticket;
    if (ticket.ticketStatus === 'open') await thread.append(ticket, { sender: 'agent', kind: 'resolved' });
    if (alertKey && !(await queries.find({ captainId, alertKey, ticketStatus: 'open' }))) await alarms.end(alertKey);
  }

  events.on('captain.erasing', ({ captain }) => queries.deleteAll(captain.id));

  return {
    async listFor(member, query) {
      const { items, nextCursor } = await queries.list(categoriesFor(member), query);
      return { items: items.map((ticket) => asSeenBy(member, ticket)), nextCursor };
    },

    async getFor(member, id) {
      const ticket = await get(id);
      return found(categoriesFor(member).includes(ticket.category) && asSeenBy(member, ticket));
    },

    /** Makes a ticket and puts its card in the thread. One `sourceKey`, or one `clientId`, opens one ticket. */
    async open(captain, { clientId, sourceKey = sourceKeyOf(captain, clientId), ...fields }) {
      const earlier = sourceKey && (await queries.find({ sourceKey }));
      if (earlier) return earlier;
      if (clientId && (await thread.findSent(captain.id, clientId))) throw new Refusal('idempotency_mismatch');
      const ticket = await create(captain, { ...fields, sourceKey });
      return (await thread.append(ticket, { clientId, sender: 'captain', kind: 'opened', body: ticket.note })).ticket;
    },

    /** The ticket that a message names, else the open one that was last spoken of, else a new one for general chat. */
    async forMessage(captain, { ticketId, ticketClientId }) {
      if (ticketId) return found(await queries.find({ id: ticketId, captainId: captain.id }));
      // The captain may have given up the report that the message followed.
      const reported = ticketClientId && (await queries.find({ sourceKey: sourceKeyOf(captain, ticketClientId) }));
      return reported ?? (await queries.lastOpen(captain.id)) ?? create(captain, { category: 'general' });
    },

    resolve: async (id) => captains.withLock((await get(id)).captainId, () => close({ id }).then(() => get(id))),

    /** Resolves the ticket that `sourceKey` opened, if there is one. The key can then open another. */
    async resolveSource(sourceKey) {
      const ticket = await queries.find({ sourceKey });
      if (!ticket) return;
      await captains.withLock(ticket.captainId, async () =>
        close(await queries.update(ticket.id, { sourceKey: null })),
      );
    },
  };
}

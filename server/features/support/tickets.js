import { Ticket, URGENT_CATEGORIES } from '@sekka/core/contract/support.js';
import { MINUTE } from '@sekka/core/rules/time.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { ticketQueries } from './queries.js';

/** While a captain's alert is open and this new, another like it would only fill the staff's mail. */
const SAME_ALERT_MS = 5 * MINUTE;

const alertKey = (ticket) => `ticket:${ticket.id}`;

export function createTickets({ db, clock, events, alerts, captains, presence }, thread) {
  const queries = ticketQueries(db, captains);
  const get = async (id) => found(await queries.findWithCaptain(id));

  async function lastPosition(captainId) {
    const seen = await presence.positions.latest(captainId);
    return seen && { lat: seen.lat, lng: seen.lng };
  }

  async function raiseAlert(ticket, { id: captainId, areaId }) {
    const { category: kind, orderId, position, createdAt } = ticket;
    const since = new Date(createdAt - SAME_ALERT_MS);
    if (await alerts.view().where({ kind, captainId }).where('createdAt', '>', since).first()) return;
    await alerts.raise({ kind, key: alertKey(ticket), captainId, orderId, areaId, ...position });
  }

  /** `captain` is the row that `captains.withLock` gave. `about` may hold whole records. */
  async function create(captain, { about = {}, position, occurredAt, ...fields }) {
    const now = clock.now();
    const isUrgent = URGENT_CATEGORIES.includes(fields.category);
    const ticket = await queries.insert({
      ...fields,
      captainId: captain.id,
      about: Ticket.shape.about.parse(about),
      urgency: isUrgent ? URGENT_CATEGORIES.indexOf(fields.category) : URGENT_CATEGORIES.length,
      position: isUrgent ? (position ?? (await lastPosition(captain.id))) : null,
      occurredAt: occurredAt > captain.createdAt && occurredAt < now ? occurredAt : now,
      createdAt: now,
      updatedAt: now,
    });
    if (isUrgent) await raiseAlert(ticket, captain);
    return ticket;
  }

  events.on('captain.erasing', ({ captain }) => queries.deleteAll(captain.id));

  return {
    get,
    list: queries.list,

    /** Makes a ticket and puts its card in the thread. One `sourceKey`, or one `clientId`, opens one ticket, ever. */
    async open(captain, { clientId, sourceKey = clientId && `${captain.id}:${clientId}`, ...fields }) {
      const earlier = sourceKey && (await queries.find({ sourceKey }));
      if (earlier) return earlier;
      if (clientId && (await thread.findSent(captain.id, clientId))) throw new Refusal('idempotency_mismatch');
      const ticket = await create(captain, { ...fields, sourceKey });
      return (await thread.append(ticket, { clientId, sender: 'captain', kind: 'opened', body: ticket.note })).ticket;
    },

    /** The ticket that a message names, else the open one that was last spoken of, else a new one for general chat. */
    async forMessage(captain, ticketId) {
      if (ticketId) return found(await queries.find({ id: ticketId, captainId: captain.id }));
      return (await queries.lastOpen(captain.id)) ?? create(captain, { category: 'general' });
    },

    resolve: async (id) =>
      captains.withLock((await get(id)).captainId, async () => {
        const ticket = found(await queries.update(id, { position: null }));
        if (ticket.ticketStatus === 'open') await thread.append(ticket, { sender: 'agent', kind: 'resolved' });
        await alerts.resolve(URGENT_CATEGORIES, { key: alertKey(ticket) });
        return get(id);
      }),
  };
}

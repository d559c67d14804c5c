import { hasRole } from '@sekka/core/rules/accounts/roles.js';
import { Refusal } from '../../kernel/refusal.js';
import { messageQueries } from './queries.js';
import { AGENT_ROLES } from './thread.js';

export function createChat({ db, hub, captains }, thread, tickets) {
  const messages = messageQueries(db);
  const unread = async (captainId) => ({ unreadCount: await messages.unreadCount(captainId) });

  async function write(captain, { ticketId, ticketClientId, ...message }) {
    if (captain.erasedAt) throw new Refusal('not_found');
    const ticket = await tickets.forMessage(captain, { ticketId, ticketClientId });
    return thread.append(ticket, { ...message, kind: 'text' });
  }

  return {
    summaryView: messages.summaryView,
    history: async (captainId, paging) => ({ ...(await thread.list(captainId, paging)), ...(await unread(captainId)) }),

    fromCaptain: (captainId, message) =>
      captains.withLock(captainId, async (captain) => {
        const sent = await thread.findSent(captainId, message.clientId);
        if (!sent) return write(captain, { ...message, sender: 'captain' });
        // The message is echoed even for a repeat, because the echo is the phone's only receipt and the first may have
        // been lost.
        hub.toCaptain(captainId, 'chat', sent);
        return sent;
      }),

    fromAgent: (agent, captainId, message) =>
      captains.withLock(captainId, (captain) => write(captain, { ...message, sender: 'agent', agentName: agent.name })),

    async markRead(captainId, upTo) {
      await messages.markRead(captainId, upTo);
      return unread(captainId);
    },

    captainTypes: (captainId) => hub.toStaff(AGENT_ROLES, 'typing', { captainId, sender: 'captain' }),

    agentTypes(agent, captainId) {
      if (!hasRole(agent, AGENT_ROLES)) throw new Refusal('forbidden');
      if (!captainId) throw new Refusal('invalid_frame');
      hub.toCaptain(captainId, 'typing', { captainId, sender: 'agent' });
    },
  };
}

import { randomUUID } from 'node:crypto';

export const captainWrites = (captain, body, fields) =>
  captain.api.sendChatMessage({ body: { clientId: randomUUID(), body, ...fields } });

export const agentWrites = (server, { id }, body) => server.ops.opsSendChatMessage({ params: { id }, body: { body } });

export const resolveTicket = (server, { id }) => server.ops.opsResolveTicket({ params: { id } });

/** The captain's chat messages, oldest first. */
export const threadOf = async (captain) => (await captain.api.listChatMessages()).items.reverse();

export const ticketsOf = async (server, captain, status) =>
  (await server.ops.opsListTickets({ query: { captainId: captain.id, status } })).items;

export const alertsOf = async (server, captain) =>
  (await server.ops.opsListAlerts()).items.filter(({ captainId }) => captainId === captain.id);

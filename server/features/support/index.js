import { createAlarms } from './alarms.js';
import { createChat } from './chat.js';
import { createReports } from './reports.js';
import { createThread } from './thread.js';
import { createTickets } from './tickets.js';

export const needs = [
  'db',
  'clock',
  'events',
  'hub',
  'alerts',
  'captains',
  'media',
  'orders',
  'presence',
  'shifts',
  'wallet',
];

export function create(services) {
  const thread = createThread(services);
  const tickets = createTickets(services, thread, createAlarms(services));
  const reports = createReports(services, tickets);
  const chat = createChat(services, thread, tickets);
  return {
    service: { chatSummaryView: chat.summaryView, openTicket: tickets.open },
    routes: {
      createReport: ({ caller, body }) => reports.create(caller.id, body),
      listChatMessages: ({ caller, query }) => chat.history(caller.id, query),
      sendChatMessage: ({ caller, body }) => chat.fromCaptain(caller.id, body),
      readChat: ({ caller, body }) => chat.markRead(caller.id, body.upTo),
      opsListTickets: ({ caller, query }) => tickets.listFor(caller, query),
      opsGetTicket: ({ caller, params }) => tickets.getFor(caller, params.id),
      opsResolveTicket: ({ params }) => tickets.resolve(params.id),
      opsListChatMessages: ({ params, query }) => thread.list(params.id, query),
      opsSendChatMessage: ({ caller, params, body }) => chat.fromAgent(caller, params.id, body),
    },
    frames: {
      chat_send: { captain: ({ caller, data }) => chat.fromCaptain(caller.id, data) },
      typing: {
        immediate: true,
        captain: ({ caller }) => chat.captainTypes(caller.id),
        staff: ({ caller, data }) => chat.agentTypes(caller, data.captainId),
      },
    },
  };
}

import * as z from 'zod';
import { CAPTAIN_STATUSES } from '../enums.js';
import { byId, id, instant, pageOf, pageQuery } from '../fields.js';
import { ChatInput, ChatMessage, Ticket } from '../support.js';

export const TICKET_QUEUES = ['waiting', 'open', 'resolved'];

export const OpsTicket = Ticket.extend({
  captainName: z.string().nullable(),
  captainPhone: z.string().nullable(),
  captainStatus: z.enum(CAPTAIN_STATUSES),
  /** Where an emergency or an accident was, until the ticket is resolved. */
  position: z.object({ lat: z.number(), lng: z.number() }).nullable(),
  positionAt: instant.nullable(),
  /** The start of the last thing that was written. */
  preview: z.string(),
  /** When the captain made the report. This is earlier than `createdAt` if the phone had no signal. */
  occurredAt: instant,
  /** Since when the captain has had no answer. */
  waitingSince: instant.nullable(),
  updatedAt: instant,
});

const support = { auth: 'staff', roles: ['support'] };
// Finance reads only the tickets about money, and none of the chat.
const readers = { auth: 'staff', roles: ['support', 'finance'] };
const thread = { ...support, path: '/ops/captains/:id/messages', params: byId };

export const routes = {
  opsListTickets: {
    ...readers,
    method: 'get',
    path: '/ops/tickets',
    summary: 'Tickets, the last to change first. Those `waiting` for an answer come urgent first, then oldest first',
    query: pageQuery.extend({ status: z.enum(TICKET_QUEUES).optional(), captainId: id.optional() }),
    response: pageOf(OpsTicket),
  },
  opsGetTicket: {
    ...readers,
    method: 'get',
    path: '/ops/tickets/:id',
    summary: 'One ticket',
    params: byId,
    response: OpsTicket,
  },
  opsResolveTicket: {
    ...support,
    method: 'post',
    path: '/ops/tickets/:id/resolve',
    summary: 'Resolve a ticket, and the alert that it raised',
    params: byId,
    response: OpsTicket,
  },
  opsListChatMessages: {
    ...thread,
    method: 'get',
    summary: "A captain's whole thread, newest first",
    query: pageQuery,
    response: pageOf(ChatMessage),
  },
  opsSendChatMessage: {
    ...thread,
    method: 'post',
    summary: 'Write to a captain. Writing on a resolved ticket opens it again',
    status: 201,
    body: ChatInput.omit({ clientId: true, ticketClientId: true }),
    response: ChatMessage,
  },
};

/** A ticket was opened, written on or resolved. */
export const framesToApp = { ticket: Ticket.pick({ id: true, captainId: true }) };

import * as z from 'zod';
import { LIMITS } from '../rules/limits.js';
import { TRANSACTION_TYPES } from './enums.js';
import { egp, id, instant, instantInput, latitude, longitude, note, text } from './fields.js';
import { fileKey } from './media.js';
import { feedOf, feedQuery, Unread } from './notifications.js';

export const PROBLEM_CATEGORIES = [
  'store_closed',
  'item_missing',
  'accident',
  'vehicle_issue',
  'address_wrong',
  'other',
];
export const TICKET_CATEGORIES = [
  ...PROBLEM_CATEGORIES,
  'question',
  'general',
  'cash_difference',
  'late_step',
  'emergency',
];
/** These raise an alert of the same name, and go to the front of support's queue. */
export const URGENT_CATEGORIES = ['emergency', 'accident'];

export const Ticket = z.object({
  id,
  /** What the captain and support call it. */
  number: z.int(),
  captainId: id,
  category: z.enum(TICKET_CATEGORIES),
  note: z.string(),
  orderId: id.nullable(),
  transactionId: id.nullable(),
  bookingId: id.nullable().default(null),
  photoKey: z.string().nullable(),
  ticketStatus: z.enum(['open', 'resolved']),
  /** Its subject, as it was when the ticket was opened. */
  about: z
    .object({
      order: z.object({ externalId: z.string(), storeName: z.string() }),
      transaction: z.object({ type: z.enum(TRANSACTION_TYPES), amountEgp: egp, createdAt: instant }),
      shift: z.object({ id, areaId: id, start: instant, end: instant }),
      cash: z.object({ expectedEgp: egp, confirmedEgp: egp }),
    })
    .partial(),
  createdAt: instant,
});

export const ChatMessage = z.object({
  id,
  /** Rises along a captain's thread. */
  seq: z.int(),
  captainId: id,
  ticketId: id,
  clientId: z.string().nullable(),
  sender: z.enum(['captain', 'agent']),
  agentName: z.string().nullable(),
  /** Words, or the place in the thread where `ticket` was opened or resolved. */
  kind: z.enum(['text', 'opened', 'resolved']),
  body: z.string(),
  ticket: Ticket.nullable().default(null),
  /** Whether the captain has seen it. */
  read: z.boolean(),
  createdAt: instant,
});

const clientId = text(100);

/** A request may wait on the phone for a signal, so it says when and where it was made. Its card bears `clientId`. */
export const Circumstances = z
  .object({
    clientId,
    orderId: id,
    occurredAt: instantInput,
    position: z.object({ lat: latitude, lng: longitude }),
    /** When the phone was last known to be at `position`. With the GPS off that may be long ago. */
    positionAt: instantInput,
  })
  .partial();

export const ReportInput = Circumstances.extend({
  category: z.enum([...PROBLEM_CATEGORIES, 'question']),
  note: note.default(''),
  orderId: id.nullish(),
  transactionId: id.nullish(),
  bookingId: id.nullish(),
  photoKey: fileKey.nullish(),
}).refine((report) => report.note || !needsNote(report.category), { message: 'required', path: ['note'] });

/** These categories do not say what the problem is, so the captain has to describe it. */
export const needsNote = (category) => ['other', 'question'].includes(category);

export const ChatInput = z.object({
  clientId,
  body: text(LIMITS.noteLength),
  ticketId: id.nullish(),
  /** Names a ticket by the `clientId` of its report, for a message written before the report had a ticket. */
  ticketClientId: clientId.optional(),
});

export const routes = {
  createReport: {
    method: 'post',
    path: '/reports',
    auth: 'captain',
    summary: 'Report a problem, or question a trip, a shift or a wallet row. It opens a ticket',
    status: 201,
    body: ReportInput,
    response: Ticket,
  },
  listChatMessages: {
    method: 'get',
    path: '/chat/messages',
    auth: 'captain',
    summary: "The captain's thread with support, newest first",
    query: feedQuery,
    response: feedOf(ChatMessage),
  },
  sendChatMessage: {
    method: 'post',
    path: '/chat/messages',
    auth: 'captain',
    summary: 'The twin of the `chat_send` frame. One `clientId` makes one message, whichever way it comes',
    status: 201,
    body: ChatInput,
    response: ChatMessage,
  },
  readChat: {
    method: 'post',
    path: '/chat/read',
    auth: 'captain',
    summary: 'Mark the thread as read up to a `seq`',
    body: z.object({ upTo: z.int() }),
    response: Unread,
  },
};

export const framesToServer = {
  chat_send: ChatInput,
  /** Staff name the captain that they are writing to. */
  typing: z.object({ captainId: id.optional() }).default({}),
};

export const framesToApp = { chat: ChatMessage, typing: ChatMessage.pick({ captainId: true, sender: true }) };

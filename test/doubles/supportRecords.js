import { randomUUID } from 'node:crypto';
import { aCaptain, inSeconds } from './records.js';

let seq = 0;
const stamp = () => ({ id: randomUUID(), seq: (seq += 1), captainId: aCaptain().id, createdAt: inSeconds(0) });

export const aTicket = (fields) => ({
  ...stamp(),
  number: 1001,
  category: 'other',
  note: '',
  orderId: null,
  transactionId: null,
  photoKey: null,
  ticketStatus: 'open',
  about: {},
  ...fields,
});

export const aChatMessage = ({ sender = 'agent', ticket, ...fields } = {}) => ({
  ...stamp(),
  ticketId: ticket?.id ?? randomUUID(),
  ticket,
  clientId: null,
  sender,
  agentName: sender === 'agent' ? 'Mona' : null,
  kind: 'text',
  body: '',
  read: sender === 'captain',
  ...fields,
});

export const aNotification = (fields) => ({
  ...stamp(),
  kind: 'system',
  title: 'News',
  body: 'Something happened',
  link: null,
  read: false,
  ...fields,
});

/** The handlers of a list with read state and of its read route, over `items`, oldest first, which a test may add to. */
export function feedHandlers(listRoute, readRoute, items) {
  const unread = () => ({ unreadCount: items.filter(({ read }) => !read).length });
  return {
    [listRoute]({ query: { after, cursor = Infinity, limit } }) {
      const wanted = items.filter((item) => item.seq > after && item.seq < cursor).reverse();
      const nextCursor = wanted.length > limit ? String(wanted[limit - 1].seq) : null;
      return { items: wanted.slice(0, limit), nextCursor, ...unread() };
    },
    [readRoute]({ body: { ids, upTo = Infinity } }) {
      for (const item of items) item.read ||= ids ? ids.includes(item.id) : item.seq <= upTo;
      return unread();
    },
  };
}

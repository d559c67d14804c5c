import { isInThread, isQueuedMessage } from '../../services/messages/chat.js';

/** What still waits in the outbox, in the shape that it will have in the thread. */
function queuedRow(entry, at, queued) {
  const { id, lane, request, meta, createdAt } = entry;
  const content = isQueuedMessage(entry)
    ? { kind: 'text', body: request.body.body }
    : { kind: 'opened', ticket: meta.ticket };
  const isBehindReport = queued.slice(0, at).some((earlier) => earlier.lane === lane && earlier.meta.ticket);
  return { ...content, clientId: id, sender: 'captain', createdAt, entry, isBehindReport };
}

/**
 * The thread, newest first: the outbox's `entries`, then the server's `messages`. What is in both shows once.
 * A row `startsDay` where `dayOf` its time differs from that of the row before it.
 */
export function threadRows(messages, entries, dayOf) {
  const arrived = new Set(messages.map(({ clientId }) => clientId));
  const queued = entries.filter((entry) => isInThread(entry) && !arrived.has(entry.id));
  // A card may have been read long ago, but its ticket's newest message always tells where the ticket stands.
  const lastKinds = new Map(messages.map(({ ticketId, kind }) => [ticketId, kind]).reverse());

  return [...queued.map(queuedRow).reverse(), ...messages].map((row, at, rows) => ({
    ...row,
    key: row.clientId ?? row.id,
    isResolved: lastKinds.get(row.ticketId) === 'resolved',
    startsDay: at === rows.length - 1 || dayOf(row.createdAt) !== dayOf(rows[at + 1].createdAt),
  }));
}

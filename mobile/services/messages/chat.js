import { TYPING } from '@sekka/core/rules/chat.js';
import { ignore } from '../../utils/ignore.js';
import { createFeed } from './feed.js';

/** The chat's lane in the outbox, its topic in a link, and the id of its one notification. */
export const CHAT = 'chat';

export const isQueuedMessage = ({ route }) => route === 'sendChatMessage';

/** Whether a request in the outbox will be part of the thread: a message, a report or an emergency. */
export const isInThread = (queued) => isQueuedMessage(queued) || Boolean(queued.meta.ticket);

/** A message waits behind whatever was last added to the thread and is still unsent, and joins the same ticket. */
function placeBehind(entries) {
  const last = entries.filter(isInThread).pop();
  if (!last) return { lane: CHAT };
  return { lane: last.lane, ticketClientId: last.meta.ticket ? last.id : last.request.body.ticketClientId };
}

export function createChat(services) {
  const { adapters, i18n, notifier, outbox, queries, realtime } = services;
  let toldTypingAt = -Infinity;

  function announce({ kind, body, ticket }) {
    const words = kind === 'text' ? body : i18n.t('support:chat.resolved', { number: ticket.number });
    notifier.show({ id: CHAT, title: i18n.t('support:chat.title'), body: words, link: { to: CHAT } });
  }

  const feed = createFeed(services, {
    listRoute: 'listChatMessages',
    readRoute: 'readChat',
    frame: 'chat',
    summary: 'chat',
    announce,
  });

  outbox.onConfirmed(({ entry, reply }) => {
    if (isQueuedMessage(entry) && reply) feed.keep(reply);
    // A ticket's card comes as a frame, where there is a socket.
    else if (isInThread(entry) && !realtime.store.getState().connected) queries.refresh(['listChatMessages']);
  });

  return {
    store: feed.store,

    /** Resolves once the message is saved on the phone. The outbox sees it through; the frame only makes it prompt. */
    async send(body) {
      const { lane, ticketClientId } = placeBehind(outbox.store.getState().entries);
      const message = { clientId: adapters.newId(), body, ticketClientId };
      await outbox.add({ id: message.clientId, lane, route: 'sendChatMessage', request: { body: message } });
      const next = outbox.store.getState().entries.find((queued) => queued.lane === lane);
      if (next?.id === message.clientId) realtime.send('chat_send', message);
      toldTypingAt = -Infinity;
    },

    tellTyping() {
      if (performance.now() - toldTypingAt < TYPING.everyMs) return;
      toldTypingAt = performance.now();
      realtime.send('typing', {});
    },

    markRead(upTo) {
      notifier.dismiss(CHAT);
      return feed.markRead({ upTo }, ({ seq }) => seq <= upTo).catch(ignore);
    },

    close: feed.reset,
  };
}

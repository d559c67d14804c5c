import { ignore } from '../../utils/ignore.js';
import { createFeed } from './feed.js';

export const INBOX_LINK = { to: 'inbox' };

export function createInbox(services) {
  const { notifier, queries } = services;
  const announced = new Set();
  /** The id of the last notification about each order. Only that one stays up, as an older instruction may be wrong now. */
  const latestOfOrder = new Map();

  function announce({ id, kind, title, body, link }) {
    if (link?.to === 'documents') queries.refresh(['listDocuments']);
    if (kind === 'order' && link?.id) {
      if (latestOfOrder.has(link.id)) notifier.dismiss(latestOfOrder.get(link.id));
      latestOfOrder.set(link.id, id);
    }
    announced.add(id);
    notifier.show({ id, title, body, link: link ?? INBOX_LINK });
  }

  const names = { listRoute: 'listNotifications', readRoute: 'readNotifications', frame: 'notification' };
  const feed = createFeed(services, { ...names, summary: 'notifications', announce });

  return {
    store: feed.store,

    /** With no signal it stays unread, which loses nothing. */
    markRead(id) {
      notifier.dismiss(id);
      return feed.markRead({ ids: [id] }, (item) => item.id === id).catch(ignore);
    },

    async markAllRead() {
      await feed.markRead({}, () => true);
      announced.forEach((id) => notifier.dismiss(id));
      announced.clear();
    },

    close: feed.reset,
  };
}

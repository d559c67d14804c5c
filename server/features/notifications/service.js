import { randomUUID } from 'node:crypto';
import { DAY } from '@sekka/core/rules/time.js';
import { notificationQueries } from './queries.js';

const inLanguage = (row, language) => ({ ...row, ...row.text[language] });

export function createNotificationService({ db, clock, events, hub, settings, captains }) {
  const queries = notificationQueries(db, captains);

  events.on('captain.erasing', ({ captain }) => queries.deleteAll(captain.id));

  return {
    /**
     * Stores one notice or many, then tells the phones.
     * A notice is `{ captainId, kind, text: { ar: { title, body }, en }, link?: { to, id? } }`.
     */
    async send(oneOrMany) {
      const notices = [oneOrMany].flat().map((notice) => ({ ...notice, id: randomUUID() }));
      if (!notices.length) return;
      await queries.insert(JSON.stringify(notices), clock.now());
      db.afterCommit(async () => {
        const stored = await queries.withLanguage(notices.map(({ id }) => id));
        for (const row of stored) hub.toCaptain(row.captainId, 'notification', inLanguage(row, row.language));
      });
    },

    summaryView: queries.summaryView,

    deleteOld: (now) => queries.deleteBefore(new Date(now - settings.current().notificationDays * DAY)),

    async inbox(captainId, paging) {
      const { language } = await captains.get(captainId);
      const inbox = await queries.list(captainId, paging, (row) => inLanguage(row, language));
      return { ...inbox, unreadCount: await queries.unreadCount(captainId) };
    },

    async markRead(captainId, ids) {
      await queries.markRead(captainId, ids);
      return { unreadCount: await queries.unreadCount(captainId) };
    },
  };
}

import { ALERT_ROLES } from '@sekka/core/contract/ops/alerts.js';
import { subMinutes } from 'date-fns/subMinutes';
import { alertMail } from './mail.js';
import { alertQueries } from './queries.js';

const DIGEST_MINUTES = 5;

/** Alerts by mail. An emergency leaves at once, in a queue of its own. The rest go as one digest for a kind and area. */
export function createMailing({ db, jobs, mail, options, areas, settings, staff }) {
  const queries = alertQueries(db);

  async function enqueue(queue, alerts) {
    const [{ kind, areaId }] = alerts;
    const { alertEmails } = settings.current();
    const recipients = alertEmails.length ? alertEmails : await staff.emailsOf(['admin', ALERT_ROLES[kind]]);
    const message = alertMail(alerts, areaId && (await areas.get(areaId)), options.publicUrl);
    for (const to of recipients) await jobs.enqueue(queue, { to, ...message });
  }

  async function sendDigests(now) {
    const quietSince = subMinutes(now, DIGEST_MINUTES);
    for (const group of await queries.groupsToMail(quietSince)) {
      await db.transaction(async () => {
        const alerts = await queries.markMailed(group, quietSince, now);
        if (alerts.length) await enqueue('mail', alerts);
      });
    }
  }

  const oneAtATime = { concurrency: 1, run: (message) => mail.send(message) };
  return {
    sendNow: (alert) => enqueue('emergency-mail', [alert]),
    sendDigests,
    queues: { mail: oneAtATime, 'emergency-mail': oneAtATime },
  };
}

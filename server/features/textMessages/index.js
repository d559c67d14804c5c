import { cairo } from '../../kernel/cairo.js';
import { Refusal } from '../../kernel/refusal.js';
import { budgetQueries } from './queries.js';

const WARNING_SHARE = 0.8;

export const needs = ['db', 'clock', 'logger', 'sms', 'alerts', 'settings'];

/** Every SMS goes through here, so that all of them count against one daily budget. */
export function create({ db, clock, logger, sms, alerts, settings }) {
  const queries = budgetQueries(db);

  async function spend(date) {
    const budget = settings.current().smsPerDay;
    // The alert's key includes the budget, so a budget that is raised during the day can alert again.
    const alert = (kind) => alerts.raise({ kind, key: `${kind}:${date}:${budget}` });
    const sent = await queries.spend(date, budget);
    if (sent === 1) await alerts.resolve(['sms_budget_low', 'sms_budget_spent'], {});
    if (!sent || sent === budget) await alert('sms_budget_spent');
    else if (sent >= budget * WARNING_SHARE) await alert('sms_budget_low');
    if (!sent) throw new Refusal('sms_budget_spent');
  }

  /**
   * Rejects only when the message surely did not leave. A gateway that is slow to answer has usually sent it, so an
   * unknown outcome counts as sent. It waits for the gateway: call it outside any transaction.
   */
  async function send(message) {
    const date = cairo.dateOf(clock.now());
    await spend(date);
    try {
      await sms.send(message);
    } catch (cause) {
      if (cause.maybeSent) return logger.warn({ err: cause }, 'the SMS gateway did not say whether it sent a message');
      await queries.refund(date);
      throw new Refusal('sms_failed', {}, { cause });
    }
  }

  return { service: { send } };
}

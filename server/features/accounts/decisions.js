import { isApplying } from '@sekka/core/rules/accounts/documents.js';
import { Refusal } from '../../kernel/refusal.js';
import * as messages from './messages.js';

/** What operations decides about a captain's status. */
export function createDecisions({ events, captains, presence, notifications }) {
  /** Runs `work` on the locked captain, if the status is still the one that staff were looking at. */
  const whileIn = (status, captainId, work) =>
    captains.withAccount(captainId, (captain) => {
      if (captain.status !== status) throw new Refusal('captain_status_changed');
      return work(captain);
    });

  async function change(before, { status, reason, text }) {
    let captain = await captains.update(before.id, { status, statusReason: reason || null });
    if (status !== 'approved') captain = await presence.stopWorking(captain);
    await events.emit('captain.status_changed', { captain, from: before.status });
    const link = { to: isApplying(captain) ? 'documents' : 'home' };
    await notifications.send({ captainId: captain.id, kind: 'system', text, link });
    return captain;
  }

  return {
    whileIn,
    change,

    suspend: (captainId, reason) =>
      whileIn('approved', captainId, (captain) =>
        change(captain, { status: 'suspended', reason, text: messages.suspended(reason) }),
      ),

    reinstate: (captainId) =>
      whileIn('suspended', captainId, (captain) => change(captain, { status: 'approved', text: messages.reinstated })),
  };
}

import { isApplying } from '@sekka/core/rules/documents.js';
import { Refusal } from '../../kernel/refusal.js';
import * as messages from './messages.js';

/** What operations decides about a captain. */
export function createStanding({ events, captains, documents, presence, notifications }) {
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

  async function needsNewDocument(before, after) {
    const neededBefore = (await documents.of(before)).map(({ kind }) => kind);
    return (await documents.of(after)).some(({ kind, status }) => !neededBefore.includes(kind) && status === 'missing');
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

    correct: (captainId, changes) =>
      captains.withAccount(captainId, async (before) => {
        const captain = await captains.update(captainId, changes);
        if (captain.vehicleType === before.vehicleType || isApplying(captain)) return captain;
        if (captain.availability === 'on_delivery') throw new Refusal('captain_on_delivery');
        if (!(await needsNewDocument(before, captain))) return captain;
        // Reopening the application would end the suspension.
        if (captain.status === 'suspended') throw new Refusal('captain_status_changed');
        return change(captain, { status: 'pending_docs', text: messages.licenceNeeded });
      }),
  };
}

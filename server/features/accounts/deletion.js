import { toEgp } from '@sekka/core/rules/money.js';
import { Refusal } from '../../kernel/refusal.js';

const NO_IDENTITY = { phone: null, name: null, statusReason: null, deletionRequestedAt: null };

export function createDeletion({ clock, events, captains, alerts, wallet }) {
  const closeAlert = (captainId) => alerts.resolve(['deletion_request'], { captainId });

  /** Takes the locked captain. The row stays, with no identity: its id is the pseudonym under which the ledger is kept. */
  async function erase(captain, signOutReason) {
    await events.emit('captain.erasure_checking', { captain });
    await events.emit('captain.erasing', { captain, signOutReason });
    // The balance is read last, so that it includes anything that a listener has just paid or settled.
    const balance = await wallet.balanceOf(captain.id);
    if (balance !== 0) throw new Refusal('balance_not_zero', { balanceEgp: toEgp(balance) });
    await closeAlert(captain.id);
    return captains.update(captain.id, { ...NO_IDENTITY, erasedAt: clock.now() });
  }

  return {
    erase,

    request: (captainId) =>
      captains.withAccount(captainId, async (captain) => {
        if (captain.deletionRequestedAt) return captain;
        const now = clock.now();
        await alerts.raise({ kind: 'deletion_request', key: `deletion:${captainId}:${now.getTime()}`, captainId });
        return captains.update(captainId, { deletionRequestedAt: now });
      }),

    withdraw: (captainId) =>
      captains.withAccount(captainId, async () => {
        await closeAlert(captainId);
        return captains.update(captainId, { deletionRequestedAt: null });
      }),

    complete: (captainId) =>
      captains.withAccount(captainId, (captain) => {
        if (!captain.deletionRequestedAt) throw new Refusal('deletion_not_requested');
        return erase(captain, 'account_deleted');
      }),
  };
}

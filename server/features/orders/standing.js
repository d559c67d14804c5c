import { isCompletion } from '@sekka/core/rules/orderSteps.js';

/** Where a captain stands with an order, from their own entries of its timeline. */
export function standingOf(entries) {
  const paidInFull = entries.some(({ kind, status }) => kind !== 'late_step' && isCompletion(status));
  const lastReview = entries.findLast(({ kind }) => kind === 'late_step' || kind === 'settled');
  return {
    paidInFull,
    acceptance: entries[0],
    /** The first change that someone else made, of which a phone with no signal knows nothing. */
    interruption: entries.find(({ kind, actor }) => kind === 'status' && actor !== 'captain'),
    earnedPiastres: entries.findLast((entry) => entry.earnedPiastres !== null)?.earnedPiastres ?? 0,
    underReview: !paidInFull && lastReview?.kind === 'late_step',
  };
}

/** Starting a return that someone else has already ordered is a repeat too. */
export const isRepeat = (entries, step) =>
  entries.some(({ status, actor }) => status === step.status && (actor === 'captain' || status === 'returning'));

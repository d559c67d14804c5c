import { isApplying, needsPhoto } from '@sekka/core/rules/documents.js';
import { Refusal } from '../../kernel/refusal.js';
import * as messages from './messages.js';

export function createApplications({ clock, events, hub, captains, documents }, standing) {
  const tellStaff = (captainId) => hub.toStaff(['support'], 'application', { captainId });
  const underReview = (captainId, work) => standing.whileIn('under_review', captainId, work);
  const hasRejected = async (captain) => (await documents.of(captain)).some(({ status }) => status === 'rejected');

  events.on('captain.status_changed', ({ captain, from }) => from === 'under_review' && tellStaff(captain.id));

  return {
    submit: (captainId) =>
      captains.withLock(captainId, async (captain) => {
        if (!isApplying(captain)) return captain;
        if (!captain.termsVersion) throw new Refusal('terms_not_accepted');
        if (!captain.name || !captain.vehicleType || !captain.areaId) throw new Refusal('profile_incomplete');
        if ((await documents.of(captain)).some(needsPhoto)) throw new Refusal('documents_incomplete');
        await documents.dropUnneeded(captain);
        tellStaff(captainId);
        return captains.update(captainId, { status: 'under_review', statusReason: null, submittedAt: clock.now() });
      }),

    review: (captainId, kind, verdict) => underReview(captainId, () => documents.review(captainId, kind, verdict)),

    approve: (captainId) =>
      underReview(captainId, async (captain) => {
        if (await hasRejected(captain)) throw new Refusal('document_rejected');
        await documents.approveAll(captainId);
        return standing.change(captain, { status: 'approved', text: messages.approved(captain) });
      }),

    reject: (captainId, reason) =>
      underReview(captainId, async (captain) => {
        if (!reason && !(await hasRejected(captain))) throw new Refusal('rejection_needs_reason');
        return standing.change(captain, { status: 'rejected', reason, text: messages.rejected });
      }),
  };
}

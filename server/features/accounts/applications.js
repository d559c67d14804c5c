import { hasJoined, hasLapsed, isApplying, needsPhoto } from '@sekka/core/rules/accounts/documents.js';
import { cairo } from '../../kernel/cairo.js';
import { Refusal } from '../../kernel/refusal.js';
import * as messages from './messages.js';

export function createApplications({ clock, events, hub, jobs, captains, documents, textMessages }, decisions) {
  const tellStaff = (captainId) => hub.toStaff(['support'], 'application', { captainId });
  const underReview = (captainId, work) => decisions.whileIn('under_review', captainId, work);

  function checkValid(document) {
    if (hasLapsed(document, cairo.dateOf(clock.now()))) throw new Refusal('document_expired');
  }

  /** An applicant has usually closed the app by now, so the decision goes by SMS too. */
  async function decide(captain, decision) {
    const { id: captainId, submittedAt } = captain;
    await jobs.enqueue('sms', { captainId, submittedAt, status: decision.status });
    return decisions.change(captain, decision);
  }

  events.on('captain.status_changed', ({ captain, from }) => from === 'under_review' && tellStaff(captain.id));
  events.on('document.retaken', ({ captain }) => tellStaff(captain.id));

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

    review: (captainId, kind, verdict) =>
      captains.withAccount(captainId, async (captain) => {
        if (isApplying(captain)) throw new Refusal('captain_status_changed');
        const document = await documents.find(captain, kind);
        if (verdict.status === 'approved') checkValid(document);
        return hasJoined(captain)
          ? documents.retakes.review(captain, document, verdict)
          : documents.judge(document, verdict);
      }),

    approve: (captainId) =>
      underReview(captainId, async (captain) => {
        for (const document of await documents.of(captain)) {
          if (document.status === 'rejected') throw new Refusal('document_rejected');
          checkValid(document);
          await documents.judge(document, { status: 'approved' });
        }
        await documents.dropUnneeded(captain);
        return decide(captain, { status: 'approved', text: messages.approved(captain) });
      }),

    reject: (captainId, reason) =>
      underReview(captainId, async (captain) => {
        if (!reason && !(await documents.of(captain)).some(needsPhoto)) throw new Refusal('rejection_needs_reason');
        return decide(captain, { status: 'rejected', reason, text: messages.rejected });
      }),

    /** A message that waited for the gateway is dropped if its news is no longer true. */
    async sendDecision({ captainId, submittedAt, status }) {
      const captain = await captains.get(captainId);
      if (captain.erasedAt || captain.status !== status || captain.submittedAt > new Date(submittedAt)) return;
      await textMessages.send({ phone: captain.phone, text: messages.decisionSms[status][captain.language] });
    },
  };
}

import { LICENCE, RENEWAL_DAYS, hasJoined, hasLapsed, isDueForRenewal } from '@sekka/core/rules/accounts/documents.js';
import { shiftDate } from '@sekka/core/rules/time.js';
import { cairo } from '../../kernel/cairo.js';
import { Refusal } from '../../kernel/refusal.js';
import * as messages from './messages.js';
import { documentQueries } from './queries.js';

const notice = (captainId, text) => ({ captainId, kind: 'system', text, link: { to: 'documents' } });

/**
 * New photos from captains who are already working, because a document is about to expire or their vehicle is changing.
 * None of it stops their work. A `captain` here is the row that `captains.withLock` gave.
 */
export function createRetakes({ db, clock, captains, notifications }, documents) {
  const queries = documentQueries(db, captains);
  const today = () => cairo.dateOf(clock.now());

  /** The reviewer has the photo in front of them, and is correcting what the applicant chose. */
  async function relabelLicence({ id: captainId, vehicleType: before }, vehicleType) {
    await queries.update(
      { captainId, kind: LICENCE, vehicleType: before },
      { vehicleType, status: 'uploaded', rejectReason: null },
    );
  }

  return {
    /** Subqueries of `captainId` and `kinds`, with the oldest `uploadedAt` or `expiresOn`. */
    waiting: queries.retakes,
    lapsed: () => queries.lapsed(today()),

    /** A working captain stays on their present vehicle until the new one's licence is accepted. */
    async changeVehicle(before, vehicleType) {
      const changed = { vehicleType, pendingVehicleType: null };
      const licence = (await documents.of({ ...before, ...changed })).find(({ kind }) => kind === LICENCE);
      if (before.status === 'under_review' && licence?.status === 'missing') await relabelLicence(before, vehicleType);
      if (!hasJoined(before)) return captains.update(before.id, changed);

      const isLicensed = !licence || licence.status === 'approved' || vehicleType === before.vehicleType;
      const captain = await captains.update(before.id, isLicensed ? changed : { pendingVehicleType: vehicleType });
      await documents.dropUnneeded(captain);
      await notifications.send(
        notice(captain.id, isLicensed ? messages.vehicleSet(vehicleType) : messages.licenceNeeded(captain)),
      );
      return captain;
    },

    async review(captain, photographed, verdict) {
      if (photographed.status !== 'uploaded') throw new Refusal('captain_status_changed');
      const isAccepted = verdict.status === 'approved';
      // A new photo needs a later expiry date, or the captain would be asked for the same document again at once.
      if (isAccepted && photographed.earlierFileKey && isDueForRenewal(photographed, today())) {
        throw new Refusal('expiry_not_renewed');
      }
      const document = await documents.judge(photographed, verdict);
      const vehicleType = isAccepted && document.kind === LICENCE && captain.pendingVehicleType;
      if (vehicleType) await captains.update(captain.id, { vehicleType, pendingVehicleType: null });
      const verdictText = isAccepted ? messages.retakeAccepted : messages.retakeRejected;
      await notifications.send(
        notice(captain.id, vehicleType ? messages.vehicleAccepted(vehicleType) : verdictText(document)),
      );
      return document;
    },

    /** Tells each captain once when a document has 30 days left, and once when it has expired. */
    remind: (now) =>
      db.transaction(async () => {
        const date = cairo.dateOf(now);
        const due = await queries.takeDueReminders(date, shiftDate(date, RENEWAL_DAYS));
        // The two sides of an ID share one date, and get one notification.
        const cards = due.filter(({ kind }) => kind !== 'id_back');
        const textOf = (document) => (hasLapsed(document, date) ? messages.expired : messages.expiresSoon)(document);
        await notifications.send(cards.map((document) => notice(document.captainId, textOf(document))));
        return due.length;
      }),
  };
}

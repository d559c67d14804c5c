import { LICENCE, hasJoined, mayReplace, requiredDocuments } from '@sekka/core/rules/accounts/documents.js';
import { cairo } from '../../kernel/cairo.js';
import { Refusal } from '../../kernel/refusal.js';
import { documentQueries } from './queries.js';

const UNREVIEWED = { status: 'uploaded', rejectReason: null };
const NOTHING_RECORDED = { plate: null, expiresOn: null, remindedOn: null };
const NO_EARLIER_PHOTO = { earlierFileKey: null, earlierRejectReason: null };
const MISSING = {
  ...NOTHING_RECORDED,
  ...NO_EARLIER_PHOTO,
  id: null,
  fileKey: null,
  status: 'missing',
  rejectReason: null,
  uploadedAt: null,
};

export function createDocumentService({ db, clock, events, captains, media }) {
  const queries = documentQueries(db, captains);

  /** One record for each document that the captain's vehicle needs, or the vehicle that they are changing to. */
  async function of(captain) {
    const vehicle = captain.pendingVehicleType ?? captain.vehicleType;
    const onFile = await queries.of(captain.id);
    return requiredDocuments(vehicle).map((kind) => {
      const vehicleType = kind === LICENCE ? vehicle : null;
      const isIt = (document) => document.kind === kind && document.vehicleType === vehicleType;
      return onFile.find(isIt) ?? { ...MISSING, captainId: captain.id, kind, vehicleType };
    });
  }

  async function find(captain, kind) {
    const document = (await of(captain)).find((each) => each.kind === kind);
    if (!document) throw new Refusal('document_not_needed');
    return document;
  }

  async function drop(captainId, isUnwanted) {
    for (const { id, fileKey, earlierFileKey } of (await queries.of(captainId)).filter(isUnwanted)) {
      await queries.delete(id);
      for (const key of [fileKey, earlierFileKey].filter(Boolean)) await media.discard(key);
    }
  }

  /** A working captain's accepted photo, and what was read from it, stand until the new one is accepted. */
  async function replacePhoto(captain, current, fileKey) {
    const wasAccepted = current.status === 'approved';
    const earlierFileKey = wasAccepted ? current.fileKey : current.earlierFileKey;
    if (current.fileKey && !wasAccepted) await media.discard(current.fileKey);
    const document = await queries.save({
      ...current,
      ...UNREVIEWED,
      ...(!earlierFileKey && NOTHING_RECORDED),
      id: current.id ?? undefined,
      fileKey,
      earlierFileKey,
      earlierRejectReason: current.rejectReason ?? current.earlierRejectReason,
      uploadedAt: clock.now(),
    });
    await events.emit(hasJoined(captain) ? 'document.retaken' : 'document.photographed', { captain, document });
    return document;
  }

  events.on('captain.erasing', ({ captain }) => drop(captain.id, () => true));

  // Accepted documents go back for review, because they were checked against the old name.
  events.on('applicant.renamed', ({ captain }) =>
    queries.update({ captainId: captain.id, status: 'approved' }, UNREVIEWED),
  );

  // A licence that was photographed before any vehicle was chosen is for the first one.
  events.on('applicant.chose_vehicle', async ({ captain, vehicleType }) => {
    if (!captain.vehicleType) await queries.update({ captainId: captain.id, kind: LICENCE }, { vehicleType });
  });

  return {
    of,
    find,

    /** A subquery of `captainId` and `plate`. */
    plates: queries.plates,

    /** Deletes the licences of other vehicles that were never accepted. */
    dropUnneeded: (captain) =>
      drop(
        captain.id,
        ({ vehicleType, status, earlierFileKey }) =>
          ![null, captain.vehicleType, captain.pendingVehicleType].includes(vehicleType) &&
          status !== 'approved' &&
          !earlierFileKey,
      ),

    /** Staff may change their mind on a document until they decide on the application, so it shows no verdict yet. */
    async asSeenBy(captainId) {
      const captain = await captains.get(captainId);
      const documents = await of(captain);
      const undecided = (document) => captain.status === 'under_review' && document.status === 'rejected';
      return documents.map((document) => (undecided(document) ? { ...document, ...UNREVIEWED } : document));
    },

    put: (captainId, kind, fileKey) =>
      captains.withAccount(captainId, async (captain) => {
        const current = await find(captain, kind);
        if (current.fileKey === fileKey && current.status !== 'rejected') return current;
        if ([current.fileKey, current.earlierFileKey].includes(fileKey)) throw new Refusal('photo_already_used');
        if (!mayReplace(captain, current, cairo.dateOf(clock.now()))) throw new Refusal('document_locked');
        await media.claim({ key: fileKey, captainId, usedFor: kind, document: true });
        return replacePhoto(captain, current, fileKey);
      }),

    async judge(document, { status, reason = null }) {
      if (!document.id) throw new Refusal('document_missing');
      const isAccepted = status === 'approved';
      if (isAccepted && document.earlierFileKey) await media.discard(document.earlierFileKey);
      const verdict = { status, rejectReason: reason, ...(isAccepted && NO_EARLIER_PHOTO) };
      return (await queries.update({ id: document.id }, verdict))[0];
    },

    /** Keeps the `plate` and `expiresOn` that a reviewer read. What is left out stays as it is. */
    async record(document, { plate = document.plate, expiresOn = document.expiresOn }) {
      if (plate === document.plate && expiresOn === document.expiresOn) return;
      if (!document.id) throw new Refusal('document_missing');
      const remindedOn = expiresOn === document.expiresOn ? document.remindedOn : null;
      await queries.update({ id: document.id }, { plate, expiresOn, remindedOn });
    },
  };
}

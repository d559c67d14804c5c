import { mayReplace, requiredDocuments } from '@sekka/core/rules/documents.js';
import { Refusal, found } from '../../kernel/refusal.js';
import { documentQueries } from './queries.js';

const MISSING = { id: null, fileKey: null, status: 'missing', rejectReason: null, uploadedAt: null };
const UNREVIEWED = { status: 'uploaded', rejectReason: null };

export function createDocumentService({ db, clock, events, captains, media }) {
  const queries = documentQueries(db);

  /** One entry for each document that the captain's vehicle needs. */
  async function of({ id: captainId, vehicleType }) {
    const onFile = await queries.of(captainId);
    return requiredDocuments(vehicleType).map(
      (kind) => onFile.find((document) => document.kind === kind) ?? { ...MISSING, captainId, kind },
    );
  }

  async function keepOnly(captainId, kinds) {
    for (const { fileKey } of await queries.deleteAllBut(captainId, kinds)) await media.discard(fileKey);
  }

  events.on('captain.erasing', ({ captain }) => keepOnly(captain.id, []));

  return {
    of,
    dropUnneeded: (captain) => keepOnly(captain.id, requiredDocuments(captain.vehicleType)),
    approveAll: (captainId) => queries.update({ captainId }, { status: 'approved' }),

    /** Staff may change their mind on a document until they decide on the application, so it shows no verdict yet. */
    async asSeenBy(captainId) {
      const captain = await captains.get(captainId);
      const documents = await of(captain);
      const undecided = (document) => captain.status === 'under_review' && document.status === 'rejected';
      return documents.map((document) => (undecided(document) ? { ...document, ...UNREVIEWED } : document));
    },

    put: (captainId, kind, fileKey) =>
      captains.withAccount(captainId, async (captain) => {
        const current = (await of(captain)).find((document) => document.kind === kind);
        if (!current) throw new Refusal('document_not_needed');
        if (current.fileKey === fileKey) {
          if (current.status === 'rejected') throw new Refusal('photo_already_used');
          return current;
        }
        if (!mayReplace(captain, current)) throw new Refusal('document_locked');
        await media.claim({ key: fileKey, captainId, usedFor: kind, document: true });
        if (current.fileKey) await media.discard(current.fileKey);
        return queries.save({ captainId, kind, fileKey, ...UNREVIEWED, uploadedAt: clock.now() });
      }),

    async review(captainId, kind, { status, reason = null }) {
      const [document] = await queries.update({ captainId, kind }, { status, rejectReason: reason });
      return found(document);
    },
  };
}

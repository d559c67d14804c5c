import { shiftDate } from '../time.js';

export const ID_SIDES = ['id_front', 'id_back'];
export const LICENCE = 'vehicle_licence';
export const DOCUMENT_KINDS = [...ID_SIDES, LICENCE, 'personal_photo'];

/** A captain is asked for a new photo of a document this many days before it expires. */
export const RENEWAL_DAYS = 30;

/** The statuses of a captain whose application was approved. */
export const JOINED_STATUSES = ['approved', 'suspended'];

export const requiredDocuments = (vehicleType) =>
  DOCUMENT_KINDS.filter((kind) => kind !== LICENCE || vehicleType !== 'bicycle');

/** The application is in the captain's hands, not in those of operations. */
export const isApplying = ({ status }) => status === 'pending_docs' || status === 'rejected';

export const hasJoined = ({ status }) => JOINED_STATUSES.includes(status);

export const needsPhoto = ({ status }) => status === 'missing' || status === 'rejected';

/** A document is valid to the end of its expiry date. `today` is a Cairo date. */
export const hasLapsed = ({ expiresOn }, today) => Boolean(expiresOn) && expiresOn < today;

export const isDueForRenewal = ({ expiresOn }, today) =>
  Boolean(expiresOn) && expiresOn <= shiftDate(today, RENEWAL_DAYS);

/** Whether a captain who has joined is being asked for a new photo of this document. They keep working meanwhile. */
export function isRetakeWanted(captain, document, today) {
  if (!hasJoined(captain)) return false;
  if (document.status === 'missing') return document.kind === LICENCE && Boolean(captain.pendingVehicleType);
  return document.status === 'rejected' || (document.status === 'approved' && isDueForRenewal(document, today));
}

export const mayReplace = (captain, document, today) =>
  isApplying(captain) ? document.status !== 'approved' : isRetakeWanted(captain, document, today);

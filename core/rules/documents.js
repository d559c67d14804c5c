export const DOCUMENT_KINDS = ['id_front', 'id_back', 'vehicle_licence', 'personal_photo'];

export const requiredDocuments = (vehicleType) =>
  DOCUMENT_KINDS.filter((kind) => kind !== 'vehicle_licence' || vehicleType !== 'bicycle');

/** The application is in the captain's hands, not in those of operations. */
export const isApplying = ({ status }) => status === 'pending_docs' || status === 'rejected';

export const needsPhoto = ({ status }) => status === 'missing' || status === 'rejected';

export const mayReplace = (captain, document) => isApplying(captain) && document.status !== 'approved';

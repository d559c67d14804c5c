import { requiredDocuments } from '@sekka/core/rules/accounts/documents.js';
import { drawDocument } from './drawDocument.js';
import { makeCaptain } from './makeCaptain.js';

/** A captain under review, with drawn documents. */
export async function makeApplicant(services, fields) {
  const { accounts, documents, media } = services;
  const { id, vehicleType } = await makeCaptain(services, { trainingPassed: false, ...fields, status: 'pending_docs' });
  for (const kind of requiredDocuments(vehicleType)) {
    const { fileKey } = await media.upload(id, await drawDocument(kind));
    await documents.put(id, kind, fileKey);
  }
  return accounts.submit(id);
}

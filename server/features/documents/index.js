import { pageOfList } from '../../db/paging.js';
import { createDocumentService } from './service.js';

export const needs = ['db', 'clock', 'events', 'captains', 'media'];

export function create(services) {
  const service = createDocumentService(services);
  return {
    service,
    routes: {
      listDocuments: async ({ caller, query }) => pageOfList(await service.asSeenBy(caller.id), query, 'kind'),
      putDocument: ({ caller, params, body }) => service.put(caller.id, params.kind, body.fileKey),
    },
  };
}

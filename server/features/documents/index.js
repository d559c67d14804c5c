import { pageOfList } from '../../db/paging.js';
import { createRetakes } from './retakes.js';
import { createDocumentService } from './service.js';

export const needs = ['db', 'clock', 'events', 'captains', 'media', 'notifications'];
export const emits = ['document.photographed', 'document.retaken'];

export function create(services) {
  const service = createDocumentService(services);
  const retakes = createRetakes(services, service);
  return {
    service: { ...service, retakes },
    routes: {
      listDocuments: async ({ caller, query }) => pageOfList(await service.asSeenBy(caller.id), query, 'kind'),
      putDocument: ({ caller, params, body }) => service.put(caller.id, params.kind, body.fileKey),
    },
    due: [{ name: 'remind-of-expiries', run: retakes.remind }],
  };
}

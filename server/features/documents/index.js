import { createDocumentService } from './service.js';

export function documents(services) {
  const service = createDocumentService(services);
  return {
    service,
    routes: {
      listDocuments: async ({ caller }) => ({ items: await service.asSeenBy(caller.id), nextCursor: null }),
      putDocument: ({ caller, params, body }) => service.put(caller.id, params.kind, body.fileKey),
    },
  };
}

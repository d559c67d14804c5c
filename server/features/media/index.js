import { createMediaService } from './service.js';

export const needs = ['db', 'clock', 'events', 'eachApart', 'secrets', 'fileStore', 'audit', 'settings'];

export function create(services) {
  const service = createMediaService(services);
  return {
    service,
    routes: {
      uploadPhoto: ({ caller, file, idempotencyKey }) => service.upload(caller.id, file, idempotencyKey),
      getPhoto: ({ caller, params }) => service.readOwn(caller.id, params.fileKey),
      opsGetPhoto: ({ caller, params }) => service.readAsStaff(caller.id, params.fileKey),
    },
    due: [{ name: 'delete-old-photos', run: service.deleteExpired }],
  };
}

import { createMediaService } from './service.js';
import { createStraySweep } from './strayFiles.js';
import { createUploads } from './uploads.js';

export const needs = ['db', 'clock', 'events', 'eachApart', 'secrets', 'fileStore', 'audit', 'settings'];

export function create(services) {
  const service = createMediaService(services);
  const upload = createUploads(services);
  return {
    service: { ...service, upload },
    routes: {
      uploadPhoto: ({ caller, file, idempotencyKey }) => upload(caller.id, file, idempotencyKey),
      getPhoto: ({ caller, params }) => service.readOwn(caller.id, params.fileKey),
      opsGetPhoto: ({ caller, params }) => service.readAsStaff(caller.id, params.fileKey),
    },
    due: [{ name: 'delete-old-photos', run: service.deleteExpired }, createStraySweep(services)],
  };
}

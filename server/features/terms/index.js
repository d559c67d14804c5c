import { createTermsService } from './service.js';

export const needs = ['db', 'clock', 'hub', 'captains', 'me'];

export function create(services) {
  const { me } = services;
  const service = createTermsService(services);
  return {
    service,
    routes: {
      getTerms: service.current,
      getTermsVersion: async () => ({ version: await service.currentVersion() }),
      acceptTerms: ({ caller, body }) => service.accept(caller.id, body.version).then(me.present),
      opsListTerms: ({ query }) => service.list(query),
      opsPublishTerms: ({ body }) => service.publish(body),
    },
  };
}

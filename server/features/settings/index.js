import { createSettingsService } from './service.js';

export const needs = ['db', 'clock', 'bus', 'hub'];

export function create(services) {
  const service = createSettingsService(services);
  return {
    service,
    start: service.reload,
    routes: {
      getConfig: () => service.appConfig(),
      opsGetSettings: service.current,
      opsUpdateSettings: ({ body }) => service.update(body),
    },
  };
}

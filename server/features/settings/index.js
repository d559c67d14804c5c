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
      opsUpdateSettings({ body, note }) {
        note({ was: Object.fromEntries(Object.keys(body).map((name) => [name, service.current()[name]])) });
        return service.update(body);
      },
    },
  };
}

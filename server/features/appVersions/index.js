import { createAppVersions } from './service.js';

export const needs = ['db', 'clock', 'events'];

export function create(services) {
  const { note, save, count } = createAppVersions(services);
  return {
    service: { note },
    routes: { opsListAppVersions: async () => ({ versions: await count() }) },
    due: [{ name: 'save-app-versions', everySeconds: 5, run: save }],
  };
}

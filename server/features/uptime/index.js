import { BEAT_SECONDS, createUptimeService } from './service.js';

export const needs = ['db', 'clock'];

export function create(services) {
  const { beat, ...service } = createUptimeService(services);
  return { service, start: beat, due: [{ name: 'heartbeat', everySeconds: BEAT_SECONDS, run: beat }] };
}

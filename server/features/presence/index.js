import { createPositions } from './positions.js';
import { createPresenceService } from './service.js';

export const needs = ['db', 'clock', 'events', 'eachApart', 'areas', 'captains', 'notifications', 'settings', 'uptime'];
export const emits = ['availability.changed', 'positions.resumed', 'positions.mocked'];

export function create(services) {
  const service = createPresenceService(services);
  const positions = createPositions(services);
  return {
    service: { ...service, positions },
    frames: { location: { immediate: true, captain: ({ caller, data }) => positions.record(caller.id, data) } },
    due: [
      // A position must count for dispatch and check-in within a second.
      { name: 'save-positions', everySeconds: 0.8, run: () => positions.flush() },
      { name: 'forget-silent-fixes', everySeconds: 60, run: positions.forgetSilent },
      { name: 'set-idle-offline', everySeconds: 15, run: service.setIdleOffline },
      { name: 'sum-online-time', run: service.sumOnlineTime },
      { name: 'delete-old-trails', run: service.deleteOldTrails },
    ],
  };
}

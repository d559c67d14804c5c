import { createProfile } from './profile.js';
import { createState } from './state.js';
import { sendStatusFrames } from './statusFrames.js';

export const needs = ['clock', 'events', 'bus', 'hub', 'areas', 'breaks', 'captains', 'dispatch', 'orders', 'presence'];
export const emits = ['applicant.chose_vehicle', 'applicant.renamed', 'captain.area_changing'];

export function create(services) {
  const { captains, presence } = services;
  const { present, read } = createState(services);
  const profile = createProfile(services);
  sendStatusFrames(services, read);
  return {
    service: { present, read },
    routes: {
      getMe: ({ caller }) => captains.get(caller.id).then(present),
      updateMe: ({ caller, body }) => profile.update(caller.id, body).then(present),
      setAvailability: ({ caller, body }) => presence.set(caller.id, body.availability).then(present),
      getState: ({ caller }) => read(caller.id),
    },
  };
}

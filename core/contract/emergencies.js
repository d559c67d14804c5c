import { Circumstances, Ticket } from './support.js';

export const routes = {
  raiseEmergency: {
    method: 'post',
    path: '/emergencies',
    auth: 'captain',
    summary: 'Alert operations. The last known position and the active order stand in for any that are left out',
    status: 201,
    body: Circumstances,
    response: Ticket,
  },
};

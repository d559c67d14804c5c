import { done } from '../fields.js';

export const routes = {
  getHealth: { method: 'get', path: '/healthz', auth: 'open', summary: 'The process is up', response: done },
  getReadiness: {
    method: 'get',
    path: '/readyz',
    auth: 'open',
    summary: 'The process reaches its database and hears the other processes',
    response: done,
  },
};

import { done } from '../fields.js';

export const routes = {
  getHealth: {
    method: 'get',
    path: '/healthz',
    auth: 'open',
    unlimited: true,
    summary: 'The process is up',
    response: done,
  },
  getReadiness: {
    method: 'get',
    path: '/readyz',
    auth: 'open',
    summary: 'The process reaches its database and hears the other processes',
    response: done,
  },
  getOpenApi: {
    method: 'get',
    path: '/openapi.json',
    auth: 'open',
    summary: 'This API, as an OpenAPI document',
    produces: 'application/json',
  },
  getMetrics: {
    method: 'get',
    path: '/metrics',
    auth: 'operator',
    summary: "This process's Prometheus metrics, for the metrics token or an admin",
    produces: 'text/plain; version=0.0.4',
  },
};

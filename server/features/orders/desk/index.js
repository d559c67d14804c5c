import { platformRoutes } from './platformRoutes.js';
import { staffRoutes } from './staffRoutes.js';

export const needs = ['captains', 'dispatch', 'orders', 'presence'];

/** Orders as the platform and staff reach them. This is wired apart because it reads dispatch, which needs orders. */
export function create(services) {
  return { routes: { ...platformRoutes(services), ...staffRoutes(services) } };
}

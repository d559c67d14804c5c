import { createCustomerErasure } from './customerErasure.js';
import { createListing } from './listing.js';
import { platformRoutes } from './platformRoutes.js';
import { staffRoutes } from './staffRoutes.js';

export const needs = ['db', 'captains', 'dispatch', 'media', 'orders', 'presence', 'settings', 'tracking'];

/** Orders as the platform and staff reach them. This is wired apart because it reads dispatch, which needs orders. */
export function create(services) {
  const list = createListing(services);
  return {
    service: { list },
    routes: { ...platformRoutes(services, list), ...staffRoutes(services, list) },
    due: [{ name: 'erase-old-customers', run: createCustomerErasure(services) }],
  };
}

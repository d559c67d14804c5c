import { firstNameOf } from '@sekka/core/format/firstName.js';
import { isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { expectedTimes } from '@sekka/core/rules/orders/orderTimes.js';
import { DAY } from '@sekka/core/rules/time.js';
import { fontFile } from '../../pages/definePage.js';
import { createLinks } from './links.js';
import { renderPage } from './page.js';
import { viewOf } from './view.js';

export const needs = ['clock', 'options', 'secrets', 'captains', 'orders', 'settings'];

const NOBODY = { captain: null, captainPosition: null, etaAt: null };

/** Answers "Where is my order?" for the platform, for staff, and on the customer's own page. */
export function create(services) {
  const { clock, captains, orders, settings } = services;
  const links = createLinks(services);

  /** Who has an active order, where they are, and when they should reach the customer. */
  async function progressOf(order) {
    if (!isActive(order)) return NOBODY;
    const { name, phone, vehicleType } = await captains.get(order.captainId);
    const position = await orders.captainPosition(order);
    const { atDoor } = expectedTimes(order, { position, vehicleType }, settings.current(), clock.now());
    return {
      captain: { firstName: firstNameOf(name), phone, vehicleType },
      captainPosition: position,
      etaAt: order.status === 'returning' ? null : new Date(atDoor),
    };
  }

  async function pageOf(token, language) {
    const id = links.orderIdOf(token);
    const [order] = id ? (await orders.byIds([id])).values() : [];
    const now = clock.now();
    const isOver = !order || (order.closedAt && now - order.closedAt >= DAY);
    return renderPage(language, isOver ? null : viewOf(order, await progressOf(order), language, now));
  }

  return {
    service: { progressOf, urlOf: links.urlOf },
    routes: {
      getTrackingPage: ({ params, query }) => pageOf(params.token, query.lang),
      getTrackingFont: ({ params }) => fontFile(params.script),
    },
  };
}

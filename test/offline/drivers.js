import { randomUUID } from 'node:crypto';
import { instructionOf } from '@sekka/core/rules/orders/orderSteps.js';
import { createI18n } from '@sekka/mobile/locales/i18n.js';
import { createServices } from '@sekka/mobile/services/createServices.js';
import { callEntry, stepEntry } from '@sekka/mobile/services/delivery/actions.js';
import * as factories from '@sekka/mobile/services/registry.js';
import { ignore } from '@sekka/mobile/utils/ignore.js';
import { orderBody, postOrder } from '../support/orders.js';

/** A driver builds what runs on the phone, gets it an order, and saves a tap: 'call', or the status of a step. */

/** These captains never acknowledge a change, so they collect what the offer said. */
const stepOf = (status, photoUri) => ({ status, photoUri, cashEgp: status === 'delivered' ? 250 : undefined });

/** Every service of the app, with its socket. Orders come as offers. */
export const wholeApp = {
  build: createServices,

  async takeOrder(server, phone) {
    const order = await postOrder(server, { at: phone.position });
    await phone.until(async ({ delivery, offers }) => {
      await offers.accept();
      return delivery.store.getState().order?.id === order.id;
    });
    return order;
  },

  save: ({ delivery }, _order, action, photoUri) =>
    action === 'call' ? delivery.recordCall() : delivery.takeStep(stepOf(action, photoUri)),

  showsReturn: ({ delivery }) => instructionOf(delivery.store.getState().order) === 'take_back',
  showsPaid: ({ delivery }) => delivery.store.getState().phase === 'closed',
};

const i18n = createI18n('en');
const SILENT = {
  connectivity: { onOnline: ignore },
  realtime: { onCatchUp: ignore },
};

/** The queue, the API client and the session alone, which is several times cheaper. Orders are handed over directly. */
export const queueAlone = {
  build(adapters) {
    const services = { adapters, i18n, ...SILENT };
    for (const name of ['lifecycle', 'storage', 'clock', 'http', 'session', 'api', 'outbox']) {
      services[name] = factories[name](services);
    }
    return { outbox: services.outbox, start: services.session.restore, stop: services.outbox.close };
  },

  takeOrder: ({ services: { captains, orders, settings } }, phone, { id }) =>
    captains.withLock(id, async (captain) => {
      const order = await orders.create(orderBody({ at: phone.position, externalId: randomUUID() }), 'platform');
      await orders.assign(order, captain, settings.current().commissionPct);
      return order;
    }),

  save({ outbox }, order, action, photoUri) {
    const occurredAt = new Date().toISOString();
    return outbox.add(
      action === 'call' ? callEntry(order, occurredAt) : stepEntry(order, { ...stepOf(action, photoUri), occurredAt }),
    );
  },
};

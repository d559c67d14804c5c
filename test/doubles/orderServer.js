import { Order } from '@sekka/core/contract/orders.js';
import { applyCall, applyStep, isActive } from '@sekka/core/rules/orders/orderSteps.js';
import { createMemoryServer } from './memoryServer.js';
import { anOrder } from './records.js';

export const RIGHT_CODE = '4827';

/** The in-memory server of a captain on a delivery. `server.order` follows the steps, and `setOrder` changes it. */
export function serverWithOrder(fields, config) {
  const server = createMemoryServer({ config });

  server.setOrder = (changes) => {
    const order = (server.order = { ...server.order, ...changes });
    const afterwards = server.state.captain.offlineAfterOrder ? 'offline' : 'online';
    server.change({
      order: isActive(order) ? order : null,
      news: order.news && !isActive(order) ? [order] : [],
      captain: { availability: isActive(order) ? 'on_delivery' : afterwards },
    });
    return order;
  };

  /** Changes the order's details, as the platform would. */
  server.revise = (changes) => {
    const { order } = server;
    const from = Object.fromEntries(Object.keys(changes).map((field) => [field, order[field]]));
    return server.setOrder({
      ...changes,
      revision: order.revision + 1,
      changedFrom: { ...from, ...order.changedFrom },
    });
  };

  server.on('getOrder', () => server.order);
  server.on('uploadPhoto', ({ file }) => ({ fileKey: file.name }));
  server.on('recordCall', () => server.setOrder(applyCall(server.order)));
  server.on('takeStep', ({ body }) => server.setOrder(applyStep(server.order, body)));
  server.on('sayNotReady', ({ body }) => server.setOrder({ notReadyAt: body.occurredAt }));
  server.on('handBack', ({ body }) =>
    server.setOrder({ status: 'cancelled', released: true, handBackReason: body.reason, paidEgp: 0 }),
  );
  server.on('acknowledgeOrder', ({ body }) => server.setOrder(body.news ? { news: null } : { changedFrom: null }));
  server.on('checkCode', ({ body }) =>
    server.setOrder(
      body.code === RIGHT_CODE
        ? { codeResult: 'matched' }
        : { codeResult: 'wrong', codeTriesLeft: server.order.codeTriesLeft - 1 },
    ),
  );
  server.setOrder(Order.parse(anOrder(fields)));
  return server;
}

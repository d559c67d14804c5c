import { applyCall, applyStep, isActive } from '@sekka/core/rules/orderSteps.js';
import { createMemoryServer } from './memoryServer.js';
import { anOrder } from './records.js';

/** The in-memory server of a captain on a delivery. `server.order` follows the steps, and `setOrder` changes it. */
export function serverWithOrder(fields) {
  const server = createMemoryServer();

  server.setOrder = (changes) => {
    const order = (server.order = { ...server.order, ...changes });
    const afterwards = server.state.captain.offlineAfterOrder ? 'offline' : 'online';
    server.change({
      order: isActive(order) ? order : null,
      captain: { availability: isActive(order) ? 'on_delivery' : afterwards },
    });
    return order;
  };

  server.on('getOrder', () => server.order);
  server.on('uploadPhoto', ({ file }) => ({ fileKey: file.name }));
  server.on('recordCall', () => server.setOrder(applyCall(server.order)));
  server.on('takeStep', ({ body }) => server.setOrder(applyStep(server.order, body)));
  server.setOrder(anOrder(fields));
  return server;
}

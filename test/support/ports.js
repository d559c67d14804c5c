import { once } from 'node:events';
import net from 'node:net';
import { eventually } from './eventually.js';

/** Listens on loopback, on a free port unless one is given, and resolves with the port. */
export async function listen(server, port = 0) {
  await once(server.listen(port, '127.0.0.1'), 'listening');
  return server.address().port;
}

/** For programs that must be told their ports. */
export async function freePorts(count) {
  const holders = Array.from({ length: count }, () => net.createServer());
  const ports = await Promise.all(holders.map((holder) => listen(holder)));
  await Promise.all(holders.map((holder) => once(holder.close(), 'close')));
  return ports;
}

export const untilListening = (port) =>
  eventually(async () => {
    const probe = net.connect(port, '127.0.0.1');
    await once(probe, 'connect').finally(() => probe.destroy());
  }, 60_000);

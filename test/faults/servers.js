import { startServerProcess } from '../support/serverProcess.js';
import { openDatabaseLink } from './databaseLink.js';

export const HEAP_CAP_MB = 192;

/** A server process under a memory cap, that can be killed and started again at the same address. */
export async function startServer(databaseUrl, name, options) {
  process.env.NODE_OPTIONS = `--max-old-space-size=${HEAP_CAP_MB}`;
  const link = await openDatabaseLink(databaseUrl, name);
  const start = (port) =>
    startServerProcess({ databaseUrl: link.url, port, poolSize: 10, showsErrors: false, ...options });
  let running = await start();
  const { url, port } = running;

  return {
    name,
    url,
    link,
    api: running.platform,
    memory: () => running.memory(),
    kill: () => running.kill(),
    async restart() {
      running = await start(port);
    },
  };
}

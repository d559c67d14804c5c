import { stopOnSignal } from '@sekka/server/kernel/stopOnSignal.js';
import { startDevServer } from './backend/startDevServer.js';
import { failToStart } from './launcher/failToStart.js';

try {
  const server = await startDevServer({ port: Number(process.env.PORT ?? 4000), host: process.env.HOST || undefined });
  stopOnSignal(server.stop);
  console.log(`Sekka Captain's dev server is at ${server.url}`);
} catch (error) {
  failToStart(error);
}

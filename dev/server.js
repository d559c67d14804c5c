import { stopOnSignal } from '@sekka/server/kernel/stopOnSignal.js';
import { PostgresUnreachable } from './backend/postgres.js';
import { startDevServer } from './backend/startDevServer.js';

try {
  const server = await startDevServer({ port: Number(process.env.PORT ?? 4000), host: process.env.HOST || undefined });
  stopOnSignal(server.stop);
  console.log(`Sekka Captain's dev server is at ${server.url}`);
} catch (error) {
  if (error.code === 'EADDRINUSE') console.error(`Port ${error.port} is taken. Set PORT to another.`);
  else console.error(error instanceof PostgresUnreachable ? error.message : error);
  process.exit(1);
}

import { fileURLToPath } from 'node:url';
import { createDiskStore } from '@sekka/server/adapters/diskStore.js';
import { createLogger } from '@sekka/server/adapters/logger.js';
import { createServer } from '@sekka/server/createServer.js';
import { openDatabase } from '@sekka/server/db/database.js';
import { devFeature, devRoutes } from './devRoutes.js';
import { DEV_SECRET } from './logins.js';
import { createDatabaseIfMissing, devDatabaseUrl } from './postgres.js';
import { seedBasics } from './seeds/basics.js';
import * as sampleSeeds from './seeds/registry.js';
import { sharedClockFrom } from './sharedClock.js';
import { createMovableClock } from './standIns/clock.js';
import { createRecorder } from './standIns/recorder.js';

const FILES = fileURLToPath(new URL('../../.data/dev-files', import.meta.url));

/**
 * The real server with stand-ins for the clock, SMS and mail, and with the /dev routes, on a database that it creates,
 * migrates and seeds. `adapters` replaces any of them; `middleware` sees each request first.
 */
export async function startDevServer({
  databaseUrl = devDatabaseUrl(),
  port = 0,
  host = '127.0.0.1',
  samples = true,
  logger = createLogger('warn'),
  poolSize,
  startAt,
  webhook,
  adapters,
  middleware,
} = {}) {
  await createDatabaseIfMissing(databaseUrl);
  const db = openDatabase({ url: databaseUrl, poolSize, logger });
  const options = { webhook, secret: DEV_SECRET, publicUrl: `http://127.0.0.1:${port}` };
  const server = createServer({
    db,
    logger,
    options,
    clock: createMovableClock(),
    sms: createRecorder(),
    mail: createRecorder(),
    media: createDiskStore(FILES),
    ...adapters,
    extension: {
      routes: devRoutes,
      features: { sharedClock: sharedClockFrom(startAt), dev: devFeature((move) => server.runDueWork(move)) },
      middleware,
    },
  });

  async function seed() {
    for (const plant of [seedBasics, ...(samples ? Object.values(sampleSeeds) : [])]) {
      await db.transaction(() => db.lock('dev.seed').then(() => plant(server.services)));
    }
  }

  const stop = () => server.stop().finally(db.close);
  try {
    await db.migrate();
    const boundPort = await server.start({ port, host, beforeListening: seed });
    options.publicUrl = `http://${host === '0.0.0.0' ? '127.0.0.1' : host}:${boundPort}`;
    return { ...server, port: boundPort, url: options.publicUrl, stop };
  } catch (error) {
    await stop();
    throw error;
  }
}

import path from 'node:path';
import { coalesce } from '@sekka/server/kernel/coalesce.js';
import { stopOnSignal } from '@sekka/server/kernel/stopOnSignal.js';
import { createDatabaseIfMissing, devDatabaseUrl } from './backend/postgres.js';
import { stopChildren } from './launcher/children.js';
import { failToStart } from './launcher/failToStart.js';
import { createFrontDoor } from './launcher/frontDoor.js';
import { startApi, startConsole, startMetro } from './launcher/parts.js';
import { ROOT } from './tools.js';

const SERVER_SOURCES = ['core', 'server', 'dev/backend', 'dev/simulators'].map((folder) => path.join(ROOT, folder));

function restartOnEdit(api, watcher) {
  const restart = coalesce(api.restart);
  watcher.add(SERVER_SOURCES).on('change', (file) => {
    if (!SERVER_SOURCES.some((folder) => file.startsWith(folder)) || file.endsWith('.test.js')) return;
    console.log(`${path.relative(ROOT, file)} changed. Restarting the server.`);
    restart();
  });
}

try {
  await createDatabaseIfMissing(devDatabaseUrl());
  stopOnSignal(stopChildren);
  console.log('Starting the server and bundling the app. The first time takes about a minute.');

  const parts = { api: await startApi(), metro: await startMetro(), opsConsole: await startConsole() };
  const { PORT, HOST } = process.env;
  const frontDoor = await createFrontDoor({ ...parts, port: PORT ? Number(PORT) : undefined, host: HOST || undefined });
  await Promise.all(Object.values(parts).map((part) => part.ready()));
  await frontDoor.listen();
  restartOnEdit(parts.api, frontDoor.watcher);

  const { local, network } = frontDoor.resolvedUrls;
  console.log(`\nSekka Captain is at ${new URL(local[0] ?? network[0]).origin}\nCtrl-C stops it.\n`);
} catch (error) {
  failToStart(error);
}

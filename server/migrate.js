import { createLogger } from './adapters/logger.js';
import { openDatabase } from './db/database.js';
import { DATABASE_SETTINGS, readSettings } from './environment.js';
import { runCommand } from './kernel/runCommand.js';

await runCommand(async () => {
  const env = readSettings(DATABASE_SETTINGS, process.env);
  const db = openDatabase({ url: env.DATABASE_URL, logger: createLogger('error') });
  const ran = await db.migrate();
  await db.close();
  console.log([...ran.map((name) => `Ran ${name}`), 'The database is up to date.'].join('\n'));
});

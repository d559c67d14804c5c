import { email } from '@sekka/core/contract/ops/staff.js';
import { createLogger } from './adapters/logger.js';
import { systemClock } from './adapters/systemClock.js';
import { openDatabase } from './db/database.js';
import { DATABASE_SETTINGS, readSettings } from './environment.js';
import { createStaffService } from './features/staff/service.js';
import { runCommand } from './kernel/runCommand.js';
import { randomToken } from './kernel/secrets.js';

await runCommand(async () => {
  const [address, ...name] = process.argv.slice(2);
  const typed = email.safeParse(address);
  if (!typed.success || !name.length) throw new Error('Usage: npm run create-admin -- you@example.com "Your Name"');

  const env = readSettings(DATABASE_SETTINGS, process.env);
  const db = openDatabase({ url: env.DATABASE_URL, logger: createLogger('error') });
  await db.checkMigrated();
  // The password is generated here, so that it never appears in a shell's history.
  const password = randomToken(15);
  const staff = createStaffService({ db, clock: systemClock });
  const admin = await staff.create({ email: typed.data, name: name.join(' '), role: 'admin', password });
  await db.close();
  if (!admin)
    throw new Error(`${typed.data} already has a login. Another admin can reset its password in the console.`);
  console.log(`Created the admin ${admin.email}. Change this password in the console:\n${password}`);
});

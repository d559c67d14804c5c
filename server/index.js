import { createDiskStore } from './adapters/diskStore.js';
import { createKannelSms } from './adapters/kannelSms.js';
import { createLogger } from './adapters/logger.js';
import { openS3Store } from './adapters/s3Store.js';
import { createSmtpMail } from './adapters/smtpMail.js';
import { systemClock } from './adapters/systemClock.js';
import { createServer } from './createServer.js';
import { openDatabase } from './db/database.js';
import { SERVER_SETTINGS, readSettings } from './environment.js';
import { runCommand } from './kernel/runCommand.js';
import { stopOnSignal } from './kernel/stopOnSignal.js';

const openFileStore = (env) =>
  env.S3_URL
    ? openS3Store({
        url: env.S3_URL,
        bucket: env.S3_BUCKET,
        accessKey: env.S3_ACCESS_KEY,
        secretKey: env.S3_SECRET_KEY,
        region: env.S3_REGION,
      })
    : createDiskStore(env.FILES_DIR);

await runCommand(async () => {
  const env = readSettings(SERVER_SETTINGS, process.env);
  const logger = createLogger(env.LOG_LEVEL);
  const db = openDatabase({ url: env.DATABASE_URL, poolSize: env.DATABASE_POOL_SIZE, logger });
  await db.checkMigrated();

  const mail = createSmtpMail({ url: env.SMTP_URL, from: env.MAIL_FROM });
  const server = createServer({
    db,
    logger,
    clock: systemClock,
    sms: createKannelSms({
      url: env.SMS_GATEWAY_URL,
      username: env.SMS_USERNAME,
      password: env.SMS_PASSWORD,
      from: env.SMS_SENDER,
    }),
    mail,
    media: await openFileStore(env),
    options: {
      secret: env.SERVER_SECRET,
      publicUrl: env.PUBLIC_URL,
      trustProxy: env.TRUST_PROXY,
      metricsToken: env.METRICS_TOKEN,
      webhook: env.WEBHOOK_URL && { url: env.WEBHOOK_URL, secret: env.WEBHOOK_SECRET },
    },
  });

  const port = await server.start({ port: env.PORT, host: env.HOST });
  stopOnSignal(async () => {
    await server.stop();
    mail.close();
    await db.close();
    logger.info('stopped');
  });
  logger.info({ host: env.HOST, port }, 'listening');
});

import { once } from 'node:events';
import { routes } from '@sekka/core/contract/index.js';
import * as features from './features/index.js';
import { createAccess } from './http/access.js';
import { createApp } from './http/createApp.js';
import { createHttpServer, drain } from './http/httpServer.js';
import { createDueWork } from './jobs/dueWork.js';
import { createJobQueue } from './jobs/queue.js';
import { composeFeatures } from './kernel/compose.js';
import { createEachApart } from './kernel/eachApart.js';
import { createMetrics } from './kernel/metrics.js';
import { createSecrets } from './kernel/secrets.js';
import { createVitals } from './kernel/vitals.js';
import { createBus } from './realtime/bus.js';
import { createHub } from './realtime/hub.js';
import { serveSockets } from './realtime/sockets.js';

/**
 * The composition root. An entry point hands in the adapters and `options` (secret, publicUrl, trustProxy,
 * metricsToken, webhook), and may add routes, features and a middleware of its own as `extension`. It also closes `db`.
 */
export function createServer({ db, clock, sms, mail, media, logger, options, extension = {} }) {
  const metrics = createMetrics();
  const bus = createBus({ db, logger });
  const hub = createHub({ bus });
  const jobs = createJobQueue({ db, logger, metrics });
  const secrets = createSecrets({ secret: options.secret, clock });
  const vitals = createVitals(clock);
  const eachApart = createEachApart({ db, logger, vitals });
  const adapters = {
    sms: vitals.watched('sms', sms, ['send']),
    mail: vitals.watched('mail', mail, ['send']),
    fileStore: vitals.watched('files', media, ['put', 'read', 'remove']),
  };
  const { services, parts, merged, due } = composeFeatures(
    { ...extension.features, ...features },
    { ...adapters, db, clock, logger, options, bus, hub, jobs, metrics, secrets, eachApart, vitals },
  );

  const access = createAccess(merged('authenticate'));
  const app = createApp({
    routes: { ...routes, ...extension.routes },
    handlers: merged('routes'),
    middleware: extension.middleware,
    trustProxy: options.trustProxy ?? false,
    access,
    services,
  });
  const httpServer = createHttpServer(app);
  const sockets = serveSockets(httpServer, { ...services, access, handlers: merged('frames') });
  const dueWork = createDueWork([...due, ...jobs.due], { clock, db, logger, vitals });

  return {
    services,
    runDueWork: dueWork.runAll,

    /** Resolves with the port. `beforeListening` runs once the services work and before any caller is let in. */
    async start({ port, host, beforeListening }) {
      await bus.start();
      jobs.start(merged('queues'));
      for (const part of parts) await part.start?.();
      await beforeListening?.();
      dueWork.start();
      await once(httpServer.listen({ port, host, backlog: 4096 }), 'listening');
      return httpServer.address().port;
    },

    async stop() {
      sockets.close();
      await Promise.all([drain(httpServer), dueWork.stop()]);
      for (const part of parts.toReversed()) await part.stop?.();
      await db.settled();
      await Promise.all([jobs.stop(), bus.stop()]);
    },
  };
}

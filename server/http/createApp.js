import { SERVER_TIME_HEADER } from '@sekka/core/contract/general.js';
import { tileSourceOf } from '@sekka/core/rules/places/mapTiles.js';
import compression from 'compression';
import express from 'express';
import helmet from 'helmet';
import { Refusal } from '../kernel/refusal.js';
import { consolePages } from './consolePages.js';
import { errorExit } from './errorExit.js';
import { requestLog } from './requestLog.js';
import { serveRoute } from './serveRoute.js';

// The console shows private photos from blobs, and map tiles from the one host that is set. TLS is the proxy's business.
function consolePolicy(settings) {
  const tileHost = () => URL.parse(tileSourceOf(settings.current())?.url)?.origin ?? '';
  return { directives: { imgSrc: ["'self'", 'data:', 'blob:', tileHost], upgradeInsecureRequests: null } };
}

// A phone pays for every header of every reply, and those left out here govern only pages.
const API_HEADERS = {
  contentSecurityPolicy: { useDefaults: false, directives: { defaultSrc: ["'none'"], frameAncestors: ["'none'"] } },
  crossOriginOpenerPolicy: false,
  originAgentCluster: false,
  referrerPolicy: false,
  xDnsPrefetchControl: false,
  xDownloadOptions: false,
  xFrameOptions: false,
  xPermittedCrossDomainPolicies: false,
  xXssProtection: false,
};

const firstSegmentOf = (path) => path.split('/')[1]?.toLowerCase();

/** One router for each first segment of a path, because Express tries a router's routes one by one. */
function routersFor(routes, handlers, services) {
  const routers = new Map();
  // A fixed segment must be tried before a parameter in the same place.
  const parameters = ([, route]) => route.path.split(':').length;
  for (const [name, route] of Object.entries(routes).sort((a, b) => parameters(a) - parameters(b))) {
    if (!handlers[name]) throw new Error(`No feature handles the route ${name}`);
    const segment = firstSegmentOf(route.path);
    if (!routers.has(segment)) routers.set(segment, express.Router());
    routers.get(segment)[route.method](route.path, serveRoute(name, route, handlers[name], services));
  }
  return routers;
}

export function createApp({ routes, handlers, access, services, trustProxy, middleware }) {
  const { clock, logger } = services;
  const app = express().set('trust proxy', trustProxy).set('etag', false);

  if (middleware) app.use(middleware);
  app.use(helmet(API_HEADERS), compression());
  app.get('/', (_request, response) => response.redirect('/console/'));
  app.use('/console', helmet({ contentSecurityPolicy: consolePolicy(services.settings) }), consolePages());

  app.use(requestLog(logger), (_request, response, next) => {
    response.setHeader(SERVER_TIME_HEADER, clock.now().toISOString()).setHeader('Cache-Control', 'no-store');
    next();
  });
  const routers = routersFor(routes, handlers, { ...services, access });
  app.use((request, response, next) => {
    const router = routers.get(firstSegmentOf(request.path));
    return router ? router(request, response, next) : next();
  });

  app.use((_request, _response, next) => next(new Refusal('not_found')));
  return app.use(errorExit(logger));
}

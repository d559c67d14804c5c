import path from 'node:path';
import react from '@vitejs/plugin-react';
import { createLogger, createServer } from 'vite';
import { ROOT } from '../tools.js';
import { LOOPBACK } from './children.js';

const PANEL = '/panel/';

const panelAtRoot = {
  name: 'panel-at-root',
  configureServer({ middlewares }) {
    middlewares.use((request, _response, next) => {
      request.url = request.url.replace(/^\/(?=$|\?)/, PANEL);
      next();
    });
  },
};

/** Vite's logger without the proxy errors that a restarting server or a reloading page causes. */
function quietLogger() {
  const logger = createLogger('warn', { allowClearScreen: false });
  return { ...logger, error: (text, options) => /proxy (socket )?error/.test(text) || logger.error(text, options) };
}

/**
 * The one address: Vite serves the dev panel and passes the rest on to the parts. With no `port` it takes 4000, or the
 * next that is free.
 */
export const createFrontDoor = ({ api, metro, opsConsole, port, host = LOOPBACK }) =>
  createServer({
    configFile: false,
    root: path.join(ROOT, 'dev/panel'),
    base: PANEL,
    plugins: [react(), panelAtRoot],
    customLogger: quietLogger(),
    server: {
      host,
      port: port ?? 4000,
      strictPort: port !== undefined,
      cors: false,
      proxy: {
        '^/console': { target: opsConsole.url, ws: true },
        '^/((app|assets|hot|message|symbolicate|_expo)\\b|[^?]*\\.(bundle|map)\\b)': { target: metro.url, ws: true },
        [`^(?!${PANEL})`]: { target: api.url, ws: true },
      },
    },
  });

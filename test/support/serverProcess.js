import { createLogger } from '@sekka/server/adapters/logger.js';
import { PLATFORM_KEY } from '../../dev/backend/logins.js';
import { apiClient } from './apiClient.js';
import { startProcess } from './processes.js';
import { startTestServer } from './server.js';

const IS_ERROR = /^{"level":[56]0/;

export async function start({ showsErrors = true, ...options }) {
  // Every line is made, as in production, so that its cost is measured. Only errors are shown.
  const logger = createLogger('info', {
    write: (line) => showsErrors && IS_ERROR.test(line) && process.stderr.write(line),
  });
  const { url, port, stop } = await startTestServer({ logger, ...options });
  return { url, port, stop };
}

/** The real server in a process of its own, on the database of a test server. Takes `startTestServer`'s options. */
export async function startServerProcess(options) {
  const running = await startProcess(import.meta.url, options);
  return { ...running, api: apiClient(running.url), platform: apiClient(running.url, { token: () => PLATFORM_KEY }) };
}

import { EXPO, ROOT, VITE } from '../tools.js';
import { firstAnswer, freePort, LOOPBACK, startChild, stopChild } from './children.js';

const METRO_CHATTER = [
  // Metro's own address is hidden, because developers should use the shared one.
  /localhost:/,
  /^(Starting|Networking|Skipping|Logs for|Expo Autolinking|Web .*%|Web Bundled|› Stopped)/,
  // What the page logs, short of an error, is in the browser's console.
  /^(Web)? +(LOG|INFO|WARN) |"rootTag"|^Development-level|^Performance optimizations/,
];

export async function startApi() {
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  let switches;
  const start = () =>
    startChild([`${ROOT}/dev/launcher/serverProcess.js`, JSON.stringify({ port, switches })]).on(
      'message',
      (changed) => (switches = changed),
    );

  let child = start();
  return {
    url,
    ready: () => firstAnswer(child, `${url}/healthz`),
    async restart() {
      await stopChild(child);
      child = start();
    },
  };
}

export async function startMetro() {
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  const child = startChild([EXPO, 'start', '--localhost', '--port', port], {
    cwd: 'dev/preview',
    // Headless, Expo does not download its debugger.
    env: { EXPO_UNSTABLE_HEADLESS: '1' },
    mute: METRO_CHATTER,
  });

  /** Asks for the bundle as a browser would, so that it is built before the first visit. */
  async function ready() {
    const [, bundle] = /<script src="([^"]+)"/.exec(await firstAnswer(child, `${url}/app`));
    await firstAnswer(child, url + bundle);
  }
  return { url, ready };
}

export async function startConsole() {
  const port = await freePort();
  const url = `http://${LOOPBACK}:${port}`;
  const child = startChild([VITE, '--host', LOOPBACK, '--port', port, '--logLevel', 'warn'], { cwd: 'console' });
  return { url, ready: () => firstAnswer(child, `${url}/console/`) };
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { networkInterfaces } from 'node:os';
import path from 'node:path';
import { stopOnSignal } from '@sekka/server/kernel/stopOnSignal.js';
import { TEST_CAPTAINS } from './backend/logins.js';
import { createRecorder } from './backend/standIns/recorder.js';
import { failToStart } from './launcher/failToStart.js';
import { startSimulatedServer } from './simulators/startSimulatedServer.js';
import { EXPO, EXPO_ENV, ROOT, runTool, VITE } from './tools.js';

function addressOnLocalNetwork() {
  const addresses = Object.values(networkInterfaces()).flat();
  const found = addresses.find(({ family, internal }) => family === 'IPv4' && !internal);
  if (!found) failToStart('This computer is on no network. Join the Wi-Fi that the phone is on, or set HOST.');
  return found.address;
}

/** A phone has no dev panel beside it, so each SMS is printed. */
function printedSms() {
  const recorder = createRecorder();
  return {
    ...recorder,
    send(message) {
      console.log(`SMS to ${message.phone}: ${message.text}`);
      return recorder.send(message);
    },
  };
}

const host = process.env.HOST || addressOnLocalNetwork();
const port = Number(process.env.PORT ?? 4000);
const server = await startSimulatedServer({ host, port, adapters: { sms: printedSms() } }).catch(failToStart);
await runTool([VITE, 'build'], { cwd: 'console' }).catch(failToStart);
console.log(`The dev server and its console are at ${server.url}, open to everyone on this network.`);
for (const { phone, label } of TEST_CAPTAINS) console.log(`  ${phone}  ${label}`);

const metro = spawn(process.execPath, [EXPO, 'start', '--dev-client', ...process.argv.slice(2)], {
  cwd: path.join(ROOT, 'mobile'),
  env: { ...process.env, ...EXPO_ENV, API_URL: server.url, REACT_NATIVE_PACKAGER_HOSTNAME: host },
  stdio: 'inherit',
});
const ended = once(metro, 'exit').then(server.stop);
stopOnSignal(() => {
  metro.kill();
  return ended;
});
await ended;
process.exit(metro.exitCode ?? 0);

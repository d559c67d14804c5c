import { fork } from 'node:child_process';
import { once } from 'node:events';
import net from 'node:net';
import path from 'node:path';
import { createInterface } from 'node:readline';
import { setTimeout as sleep } from 'node:timers/promises';
import { stripVTControlCharacters } from 'node:util';
import { EXPO_ENV, ROOT } from '../tools.js';

export const LOOPBACK = '127.0.0.1';
const PATIENCE_MS = 5000;

const running = new Set();
process.on('exit', () => running.forEach((child) => child.kill('SIGKILL')));

export async function freePort() {
  const probe = net.createServer();
  await once(probe.listen(0, LOOPBACK), 'listening');
  const { port } = probe.address();
  await once(probe.close(), 'close');
  return port;
}

/** Starts a Node program in a folder of the project, and passes on what it prints, other than lines that match `mute`. */
export function startChild([program, ...args], { cwd = '.', env, mute = [] } = {}) {
  const child = fork(program, args, {
    cwd: path.join(ROOT, cwd),
    env: { ...process.env, ...EXPO_ENV, ...env },
    silent: true,
  });
  const isMuted = (line) => !line.trim() || mute.some((pattern) => pattern.test(line));
  for (const input of [child.stdout, child.stderr]) {
    createInterface({ input }).on('line', (line) => isMuted(stripVTControlCharacters(line)) || console.log(line));
  }
  running.add(child.on('exit', () => running.delete(child)));
  return child;
}

export async function stopChild(child) {
  if (!running.has(child)) return;
  const deadline = setTimeout(() => child.kill('SIGKILL'), PATIENCE_MS);
  child.kill();
  await once(child, 'exit');
  clearTimeout(deadline);
}

export const stopChildren = () => Promise.all([...running].map(stopChild));

/** Resolves with the body once `child` answers at `url`, and rejects if it ends first. */
export async function firstAnswer(child, url) {
  while (running.has(child)) {
    const reply = await fetch(url).catch(() => sleep(150));
    if (reply) return reply.text();
  }
  throw new Error(`${path.relative(ROOT, child.spawnargs[1])} ended before it was ready.`);
}

import { spawn } from 'node:child_process';
import { once } from 'node:events';
import { mkdtemp, rm } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';

/** A folder that is deleted after the test `t`. */
export async function scratchFolder(t) {
  const folder = await mkdtemp(path.join(tmpdir(), 'sekka-'));
  t.after(() => rm(folder, { recursive: true, force: true, maxRetries: 5 }));
  return folder;
}

/** Starts a program that is killed after the test `t`. `output()` is all that it has printed. */
export async function startProgram(t, command, args, options) {
  const child = spawn(command, args, options);
  const printed = [];
  for (const stream of [child.stdout, child.stderr]) stream.on('data', (chunk) => printed.push(chunk));
  await once(child, 'spawn');
  const exited = once(child, 'close').then(([code]) => code);
  t.after(() => {
    child.kill('SIGKILL');
    return exited;
  });
  return { child, exited, output: () => Buffer.concat(printed).toString() };
}

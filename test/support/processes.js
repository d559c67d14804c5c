import { fork } from 'node:child_process';
import { once } from 'node:events';

const MAIN = new URL('processMain.js', import.meta.url);

/**
 * Runs a module's `start(options)` in a process of its own, which ends when this one does. Gives what `start` gave,
 * with each function called across the boundary, and also `cpuMicros()`, `memory()`, `child` and `kill()`.
 */
export async function startProcess(moduleUrl, options) {
  const child = fork(MAIN, { execArgv: ['--expose-gc'], serialization: 'advanced', stdio: ['ignore', 2, 2, 'ipc'] });
  const waiting = new Map();
  let calls = 0;

  const call = (name, ...values) =>
    new Promise((resolve, reject) => {
      waiting.set(++calls, { resolve, reject });
      child.send({ id: calls, name, values }, (error) => error && reject(error));
    });

  child.on('message', ({ id, result, error }) => {
    waiting.get(id)[error ? 'reject' : 'resolve'](error ?? result);
    waiting.delete(id);
  });
  const exited = once(child, 'exit').then(() => {
    for (const { reject } of waiting.values()) reject(new Error(`The process of ${moduleUrl} has ended`));
  });

  function kill() {
    child.kill('SIGKILL');
    return exited;
  }

  const { fields, functions } = await call('start', String(moduleUrl), options).catch(async (error) => {
    await kill();
    throw error;
  });
  const remote = functions.map((name) => [name, (...values) => call(name, ...values)]);
  return { ...fields, ...Object.fromEntries(remote), child, kill };
}

import { execFile } from 'node:child_process';
import { createRequire } from 'node:module';
import path from 'node:path';
import { promisify } from 'node:util';

const require = createRequire(import.meta.url);

export const ROOT = path.resolve(import.meta.dirname, '..');

const binOf = (name, file) => path.join(path.dirname(require.resolve(`${name}/package.json`)), file);
export const EXPO = binOf('expo', 'bin/cli');
export const VITE = binOf('vite', 'bin/vite.js');

/** Keeps Expo's command line from calling Expo's servers. */
export const EXPO_ENV = { EXPO_OFFLINE: '1', EXPO_NO_TELEMETRY: '1' };

/** Runs a Node program in a folder of the project. A failure carries all that it printed. */
export async function runTool(args, { cwd, env }) {
  const options = { cwd: path.resolve(ROOT, cwd), env: { ...process.env, ...EXPO_ENV, ...env }, maxBuffer: 2 ** 26 };
  try {
    return (await promisify(execFile)(process.execPath, args, options)).stdout;
  } catch ({ message, stdout }) {
    throw new Error(`${message}\n${stdout}`);
  }
}

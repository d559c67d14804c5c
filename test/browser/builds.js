import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { EXPO, ROOT, runTool, VITE } from '../../dev/tools.js';
import { fingerprintOf } from '../support/fingerprint.js';

export const PREVIEW_BUILD = path.join(ROOT, 'dev/preview/dist');

/** Builds a workspace into its dist folder, unless that already holds a build of the same sources. */
async function buildIfChanged({ workspace, sources, command }) {
  const folder = path.join(ROOT, workspace, 'dist');
  const stamp = path.join(folder, '.sources');
  const fingerprint = await fingerprintOf([`${workspace}/**`, 'core/**', ...sources]);
  if ((await readFile(stamp, 'utf8').catch(() => null)) !== fingerprint) {
    await runTool(command, { cwd: workspace, env: { NODE_ENV: 'production' } });
    await writeFile(stamp, fingerprint);
  }
}

export const buildPreview = () =>
  buildIfChanged({
    workspace: 'dev/preview',
    sources: ['mobile/**', 'dev/simulators/geometry.js'],
    // Left readable, so that an error's stack names the function.
    command: [EXPO, 'export', '--platform', 'web', '--no-minify'],
  });

export const buildConsole = () => buildIfChanged({ workspace: 'console', sources: [], command: [VITE, 'build'] });

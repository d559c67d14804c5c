import { readFile, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { EXPO, ROOT, runTool, VITE } from '../../dev/tools.js';
import { fingerprintOf } from '../support/fingerprint.js';

export const PREVIEW_BUILD = path.join(ROOT, 'dev/preview/dist');

/** Builds a workspace into its dist folder, unless that already holds a build of the same sources. */
async function buildIfChanged({ workspace, sources, command, finish }) {
  const folder = path.join(ROOT, workspace, 'dist');
  const stamp = path.join(folder, '.sources');
  const fingerprint = await fingerprintOf([`${workspace}/**`, 'core/**', ...sources]);
  if ((await readFile(stamp, 'utf8').catch(() => null)) !== fingerprint) {
    await runTool(command, { cwd: workspace, env: { NODE_ENV: 'production' } });
    await finish?.();
    await writeFile(stamp, fingerprint);
  }
}

/**
 * Every test loads the script afresh, so a smaller one saves time. Vite's minifier takes a second where Metro's takes
 * many. Names are kept, so that an error's stack can be read.
 */
async function minifyPreview() {
  const { minify } = await import('vite');
  const options = { compress: false, mangle: { keepNames: true }, codegen: { asciiOnly: true } };
  for (const file of await glob('_expo/**/*.js', { cwd: PREVIEW_BUILD, absolute: true })) {
    await writeFile(file, (await minify(file, await readFile(file, 'utf8'), options)).code);
  }
}

export const buildPreview = () =>
  buildIfChanged({
    workspace: 'dev/preview',
    sources: ['mobile/**', 'dev/simulators/geometry.js'],
    command: [EXPO, 'export', '--platform', 'web', '--no-minify', '--max-workers', '2'],
    finish: minifyPreview,
  });

export const buildConsole = () => buildIfChanged({ workspace: 'console', sources: [], command: [VITE, 'build'] });

import { mkdtemp, readFile, rm, stat } from 'node:fs/promises';
import { tmpdir } from 'node:os';
import path from 'node:path';
import { EXPO, runTool } from '../../dev/tools.js';

// The Hermes compiler that npm installs for Linux is built for x64 alone.
const CAN_COMPILE = process.platform !== 'linux' || process.arch === 'x64';

/**
 * Exports the production entry for 'android' or 'ios'. Gives the files that went into the bundle, as paths from the
 * project's root, and its size as bytecode in megabytes, which is null on a machine that cannot compile it.
 */
export async function exportBundle(platform) {
  const folder = await mkdtemp(path.join(tmpdir(), 'sekka-bundle-'));
  const readJson = async (file) => JSON.parse(await readFile(path.join(folder, file), 'utf8'));
  try {
    // Each further worker warms Babel up again, which takes time from the checks that run beside this one.
    const options = ['--platform', platform, '--source-maps', '--max-workers', '1', '--output-dir', folder];
    if (!CAN_COMPILE) options.push('--no-bytecode');
    await runTool([EXPO, 'export', ...options], {
      cwd: 'mobile',
      env: { API_URL: 'https://api.example.com', NODE_ENV: 'production' },
    });

    const { bundle } = (await readJson('metadata.json')).fileMetadata[platform];
    const { sources } = await readJson(`${bundle}.map`);
    const { size } = await stat(path.join(folder, bundle));
    return { sources: sources.map((source) => source.replace(/^\//, '')), bytecodeMb: CAN_COMPILE ? size / 1e6 : null };
  } finally {
    await rm(folder, { recursive: true, force: true });
  }
}

import { createHash } from 'node:crypto';
import { readFileSync } from 'node:fs';
import path from 'node:path';
import { glob } from 'tinyglobby';
import { ROOT } from '../../dev/tools.js';

const NOT_SOURCES = ['**/{node_modules,dist,android,ios}/**', '**/*.test.js'];

/** A hash that changes when one of these files or an installed package does. */
export async function fingerprintOf(patterns) {
  const files = await glob([...patterns, 'package-lock.json'], { cwd: ROOT, ignore: NOT_SOURCES });
  const hash = createHash('sha1');
  for (const file of files.sort()) hash.update(file).update(readFileSync(path.join(ROOT, file)));
  return hash.digest('hex');
}

import { mkdirSync } from 'node:fs';
import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

const { claims, files } = JSON.parse(process.env.TEST_RUN);

for (const [index, file] of files.entries()) {
  const isFirstToClaim = mkdirSync(`${claims}/${index}`, { recursive: true });
  // Each file is a suite, so its `after` hooks have run before the next file is loaded.
  if (isFirstToClaim) await describe(file, () => import(pathToFileURL(file)));
}

setTimeout(() => {
  console.error('A test file left a server or a timer running.');
  process.exit(1);
}, 60_000).unref();

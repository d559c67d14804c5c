import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

// Each file is a suite, so its `after` hooks have run before the next file is loaded.
for (const file of JSON.parse(process.env.TEST_FILES)) await describe(file, () => import(pathToFileURL(file)));

setTimeout(() => {
  console.error('A test file left a server or a timer running.');
  process.exit(1);
}, 60_000).unref();

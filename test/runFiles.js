import { describe } from 'node:test';
import { pathToFileURL } from 'node:url';

// Each file is a suite, so its `after` hooks have run before the next file is loaded.
for (const file of process.argv.slice(2)) await describe(file, () => import(pathToFileURL(file)));

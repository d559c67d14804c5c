import { spawnSync } from 'node:child_process';
import { globSync } from 'tinyglobby';

// Node 20's runner takes no patterns. Four files at a time stay within PostgreSQL's default 100 connections.
const folders = process.argv.slice(2);
const files = folders.length
  ? globSync(folders.map((folder) => `${folder}/**/*.test.js`))
  : globSync('{core,server,console,dev,bench,test}/**/*.test.js', {
      ignore: ['**/node_modules', 'test/{services,faults}'],
    });

const flags = ['--test', '--test-concurrency=4', '--test-reporter=spec'];
if (!files.length) throw new Error(`No tests under ${folders.join(', ')}`);
process.exitCode = spawnSync(process.execPath, [...flags, ...files.sort()], { stdio: 'inherit' }).status ?? 1;

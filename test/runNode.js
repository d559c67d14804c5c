import { mkdtempSync, rmSync } from 'node:fs';
import { tmpdir } from 'node:os';
import path from 'node:path';
import concurrently from 'concurrently';
import { globSync } from 'tinyglobby';

// `node --test` starts a process for each file, and loading the server into it takes longer than most files' tests.
// So a few processes share the files. Four stay within PostgreSQL's default 100 connections.
const PROCESSES = 4;

const folders = process.argv.slice(2);
const files = folders.length
  ? globSync(folders.map((folder) => `${folder}/**/*.test.js`))
  : globSync('{core,server,console,dev,bench,test}/**/*.test.js', {
      ignore: ['**/node_modules', 'test/{outsideServices,faults}'],
    });
if (!files.length) throw new Error(`No tests under ${folders.join(', ')}`);

// The longest files are under test/, so the reversed order starts them first.
const claims = mkdtempSync(path.join(tmpdir(), 'sekka-tests-'));
const command = {
  command: 'node --test-reporter=spec test/runFiles.js',
  env: { TEST_RUN: JSON.stringify({ claims, files: files.sort().reverse() }) },
};
const { result } = concurrently(Array(Math.min(PROCESSES, files.length)).fill(command), {
  group: true,
  prefix: 'none',
});
await result.catch(() => (process.exitCode = 1));
rmSync(claims, { recursive: true });

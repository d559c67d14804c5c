import concurrently from 'concurrently';
import { globSync } from 'tinyglobby';
import './support/quickCommits.js';

// `node --test` starts a process for each file, and loading the server into it takes longer than most files' tests.
// So the files are dealt out to a few processes, which also stay within PostgreSQL's default 100 connections.
const PROCESSES = 4;

const folders = process.argv.slice(2);
const files = folders.length
  ? globSync(folders.map((folder) => `${folder}/**/*.test.js`))
  : globSync('{core,server,console,dev,bench,test}/**/*.test.js', {
      ignore: ['**/node_modules', 'test/{outsideServices,faults}'],
    });
if (!files.length) throw new Error(`No tests under ${folders.join(', ')}`);

const hands = [];
files.sort().forEach((file, at) => (hands[at % PROCESSES] ??= []).push(file));
const commands = hands.map((hand) => ({
  command: 'node --test-reporter=spec test/runFiles.js',
  env: { TEST_FILES: JSON.stringify(hand) },
}));
await concurrently(commands, { group: true, prefix: 'none' }).result.catch(() => (process.exitCode = 1));

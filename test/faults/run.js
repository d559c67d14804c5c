import { spawnSync } from 'node:child_process';
import { parseArgs } from 'node:util';
import { globSync } from 'tinyglobby';

// Runs every file in scenarios/, or those that are named: `npm run test:faults -- --quick webhooks`.
const options = { quick: { type: 'boolean' }, soak: { type: 'boolean' } };
const { values, positionals } = parseArgs({ options, allowPositionals: true });
const mode = Object.keys(values)[0] ?? 'full';
const names = positionals.length ? positionals : [mode === 'soak' ? 'fleet' : '*'];
const files = globSync(names.map((name) => `test/faults/scenarios/${name}.test.js`));
if (!files.length) throw new Error(`No scenario is named ${names.join(' or ')}`);

// A quick scenario mostly waits, so several run side by side. A full one needs the machine to itself.
const flags = ['--test', '--test-force-exit', `--test-concurrency=${mode === 'quick' ? 3 : 1}`, '--test-reporter=spec'];
const env = { ...process.env, FAULTS_MODE: mode };
process.exitCode = spawnSync(process.execPath, [...flags, ...files], { env, stdio: 'inherit' }).status ?? 1;

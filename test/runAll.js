import concurrently from 'concurrently';

// Compiling and testing make much short-lived garbage, and a larger young heap collects it with less CPU.
const env = { NODE_OPTIONS: `--max-semi-space-size=64 ${process.env.NODE_OPTIONS ?? ''}` };
const suites = ['node', 'app', 'browser'].map((name) => ({ name, env, command: `npm run test:${name}` }));

await concurrently(suites, { group: true, timings: true }).result.catch(() => (process.exitCode = 1));

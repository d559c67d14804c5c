import { fileURLToPath } from 'node:url';
import { PLATFORM_KEY } from '../../dev/backend/logins.js';
import { apiClient } from './apiClient.js';
import { eventually } from './eventually.js';
import { startProgram } from './programs.js';

const PROGRAM = `
  import { startTestServer } from './server.js';
  console.log((await startTestServer({ databaseUrl: process.env.DATABASE_URL })).url);
`;

/** Another server on a test server's database, in a process of its own that is killed after the test `t`. */
export async function startSecondServer(t, { databaseUrl }) {
  const program = await startProgram(t, process.execPath, ['--input-type=module', '--eval', PROGRAM], {
    cwd: fileURLToPath(new URL('.', import.meta.url)),
    env: { ...process.env, DATABASE_URL: databaseUrl },
  });
  const url = await eventually(() => /^(http\S+)\n/m.exec(program.output())[1], 60_000);
  return { ...program, url, api: apiClient(url), platform: apiClient(url, { token: () => PLATFORM_KEY }) };
}

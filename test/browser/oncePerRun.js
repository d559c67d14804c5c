import { existsSync } from 'node:fs';
import { mkdir, readFile, rename, writeFile } from 'node:fs/promises';
import path from 'node:path';
import { setTimeout as sleep } from 'node:timers/promises';

/**
 * A worker fixture whose work is done by the first worker that asks for it, while the others wait for the outcome.
 * They meet in the output folder, which Playwright empties before each run.
 */
export function oncePerRun(name, work) {
  // eslint-disable-next-line no-empty-pattern -- Playwright reads what a fixture needs from this pattern.
  async function fixture({}, provide, { project }) {
    const [claim, draft, outcome] = ['claim', 'draft', 'json'].map((end) =>
      path.join(project.outputDir, `.${name}.${end}`),
    );
    await mkdir(project.outputDir, { recursive: true });
    const isFirst = await mkdir(claim, { recursive: true });
    if (isFirst) {
      const [{ reason }] = await Promise.allSettled([work()]);
      await writeFile(draft, JSON.stringify({ failure: reason?.message }));
      await rename(draft, outcome);
    }
    while (!existsSync(outcome)) await sleep(200);

    const { failure } = JSON.parse(await readFile(outcome, 'utf8'));
    if (failure) throw new Error(failure);
    await provide();
  }
  return [fixture, { scope: 'worker', timeout: 600_000 }];
}

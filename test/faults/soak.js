import assert from 'node:assert/strict';
import { setTimeout as sleep } from 'node:timers/promises';
import { MINUTE } from '@sekka/core/rules/time.js';
import { OUTAGES } from './faults.js';

const MB = 2 ** 20;
const PAUSE_MS = 20_000;
const MOST_GROWTH = { live: 1.1, resident: 1.25 };

const mean = (values) => values.reduce((sum, value) => sum + value, 0) / values.length;

/** Plays the outages in turn, and compares each process's memory in the last quarter with the second, once it is warm. */
export async function soak(t, world, traffic, minutes) {
  const outages = Object.values(OUTAGES);
  const samples = [];
  for (const end = Date.now() + minutes * MINUTE; Date.now() < end;) {
    await outages[samples.length % outages.length](world, traffic);
    await sleep(PAUSE_MS);
    samples.push(await Promise.all(world.servers.map((server) => server.memory())));
  }

  const quarter = (number) => samples.slice(((number - 1) * samples.length) / 4, (number * samples.length) / 4);
  const figures = world.servers.flatMap(({ name }, at) =>
    Object.keys(MOST_GROWTH).map((kind) => {
      const [warm, last] = [2, 4].map((number) => mean(quarter(number).map((sample) => sample[at][kind])) / MB);
      t.diagnostic(`${name} server, ${kind} memory: ${warm.toFixed(1)} MB, then ${last.toFixed(1)} MB`);
      return { name, kind, growth: last / warm };
    }),
  );
  assert.deepEqual(
    figures.filter(({ kind, growth }) => !(growth <= MOST_GROWTH[kind])),
    [],
  );
}

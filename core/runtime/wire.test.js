import assert from 'node:assert/strict';
import { test } from 'node:test';
import { wire } from './wire.js';

test('each service is built once, in whatever order they are listed', () => {
  const services = wire({ b: ({ a }) => ({ a }), a: ({ tool }) => ({ tool }) }, { tool: 1 });
  assert.deepEqual(services.a, { tool: 1 });
  assert.equal(services.b.a, services.a);
});

test('a misspelt name, a name used twice and a cycle each stop the start', () => {
  assert.throws(() => wire({ a: ({ clok }) => clok }, { clock: 1 }), /a needs "clok"/);
  assert.throws(() => wire({ clock: () => 2 }, { clock: 1 }), /Two services are named "clock"/);
  assert.throws(() => wire({ a: ({ b }) => b, b: ({ a }) => a }, {}), /a -> b -> a/);
});

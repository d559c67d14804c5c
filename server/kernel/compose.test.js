import assert from 'node:assert/strict';
import { test } from 'node:test';
import { composeFeatures } from './compose.js';

const feature = (needs, create, emits) => ({ needs, emits, create });
const compose = (features) => composeFeatures(features, { clock: 'the clock', db: 'the database' });

test('a feature is handed what it lists, and nothing else', () => {
  const { services } = compose({ a: feature(['clock'], (needed) => ({ service: { ...needed } })) });
  assert.deepEqual(services.a, { clock: 'the clock' });
  assert.throws(() => compose({ a: feature(['clock'], ({ db }) => db) }), /a does not list "db"/);
  assert.throws(() => compose({ a: feature(['clok'], () => ({})) }), /a needs "clok"/);
});

test('an unknown event stops the start, and a feature emits only its own', async () => {
  const emitter = feature(['events'], ({ events }) => ({ service: events }), ['a.happened']);
  const listener = (name) => feature(['events'], ({ events }) => (events.on(name, () => {}), { service: events }));
  assert.throws(() => compose({ b: listener('a.hapened'), a: emitter }), /No feature emits "a.hapened"/);
  assert.throws(() => compose({ a: emitter, b: emitter }), /Two features emit/);
  await assert.rejects(compose({ b: listener('a.happened'), a: emitter }).services.b.emit('a.happened'), /not among/);
});

test('two handlers of one name stop the start', () => {
  const routed = feature([], () => ({ routes: { getMe() {} } }));
  assert.throws(() => compose({ a: routed, b: routed }).merged('routes'), /"getMe" among their routes/);
  const timed = feature([], () => ({ due: [{ name: 'sweep' }] }));
  assert.throws(() => compose({ a: timed, b: timed }), /"sweep" among their due work/);
});

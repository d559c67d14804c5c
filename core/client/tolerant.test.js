import assert from 'node:assert/strict';
import { test } from 'node:test';
import * as z from 'zod';
import { pageOf } from '../contract/fields.js';
import { framesToApp, routes } from '../contract/index.js';
import { readFrame } from './readFrame.js';
import { tolerant } from './tolerant.js';

const kind = z.enum(['earning', 'bonus']);
const Row = z.object({ kind, amountEgp: z.number(), about: z.object({ kind }).partial().nullable().default(null) });

test('an unknown field is dropped, an unknown value is marked, and a bad row costs only itself', () => {
  const items = [
    { kind: 'earning', amountEgp: 40, colour: 'red' },
    { kind: 'cashback', amountEgp: 5, about: { kind: 'lottery' } },
    { kind: 'bonus', amountEgp: 'ten' },
  ];
  assert.deepEqual(tolerant(pageOf(Row)).parse({ items, nextCursor: 'next', total: 3 }), {
    items: [
      { kind: 'earning', amountEgp: 40, about: null },
      { kind: 'unknown-cashback', amountEgp: 5, about: { kind: 'unknown-lottery' } },
    ],
    nextCursor: 'next',
  });
});

test('the schema that the server checks with stays strict', () => {
  tolerant(Row);
  assert.equal(Row.safeParse({ kind: 'cashback', amountEgp: 5 }).success, false);
});

test('a frame is read in the same way', () => {
  const frame = readFrame({ row: Row }, '{"type":"row","data":{"kind":"cashback","amountEgp":5},"sentBy":"server"}');
  assert.deepEqual(frame, { type: 'row', data: { kind: 'unknown-cashback', amountEgp: 5, about: null } });
});

test('no enum anywhere in the contract is left strict', () => {
  const replies = Object.entries(routes).map(([name, { response }]) => [name, response]);
  for (const [name, schema] of [...replies, ...Object.entries(framesToApp)].filter(([, each]) => each)) {
    const described = JSON.stringify(z.toJSONSchema(tolerant(schema), { io: 'input', unrepresentable: 'any' }));
    assert.doesNotMatch(described, /"enum":\["/, name);
  }
});

import assert from 'node:assert/strict';
import { readFileSync } from 'node:fs';
import { test } from 'node:test';
import { openApiDocument } from '@sekka/server/features/health/openApi.js';

const committed = JSON.parse(readFileSync(new URL('../../openapi.json', import.meta.url)));
const current = JSON.parse(JSON.stringify(openApiDocument()));

/** Each field and enum value in a schema, as a path such as `reply.items.status=paid`. */
function namesIn(schema, at) {
  if (!schema) return [];
  const { properties = {}, enum: values = [], anyOf = [], oneOf = [], allOf = [], items } = schema;
  return [
    at,
    ...values.map((value) => `${at}=${value}`),
    ...[...anyOf, ...oneOf, ...allOf, items].flatMap((part) => namesIn(part, at)),
    ...Object.entries(properties).flatMap(([name, field]) => namesIn(field, `${at}.${name}`)),
  ];
}

const schemaOf = (message) => Object.values(message?.content ?? {})[0]?.schema;

const operationsOf = ({ paths }) =>
  Object.entries(paths).flatMap(([path, methods]) =>
    Object.entries(methods).map(([method, operation]) => [`${method} ${path}`, operation]),
  );

/** Everything in a document that a client may rely on. */
const promisesOf = (document) => [
  ...namesIn(document.components.schemas.Refusal, 'refusal'),
  ...operationsOf(document).flatMap(([route, { parameters = [], requestBody, responses }]) => [
    ...parameters.flatMap(({ name, schema }) => namesIn(schema, `${route} ${name}`)),
    ...namesIn(schemaOf(requestBody), `${route} body`),
    ...Object.entries(responses).flatMap(([status, reply]) => namesIn(schemaOf(reply), `${route} ${status}`)),
  ]),
];

function lostBetween(before, now) {
  const kept = new Set(promisesOf(now));
  return [...new Set(promisesOf(before))].filter((promise) => !kept.has(promise));
}

test('no documented route, field, enum value or error code has disappeared', () => {
  assert.deepEqual(lostBetween(committed, current), []);
});

test('no documented route requires a field that it did not', () => {
  const before = new Map(operationsOf(committed));
  const requiredBy = (operation) => schemaOf(operation.requestBody)?.required ?? [];
  const added = operationsOf(current)
    .filter(([route]) => before.has(route))
    .flatMap(([route, operation]) =>
      requiredBy(operation).flatMap((name) => (requiredBy(before.get(route)).includes(name) ? [] : `${route} ${name}`)),
    );
  assert.deepEqual(added, []);
});

test('a field that disappears is noticed', () => {
  const without = structuredClone(committed);
  delete schemaOf(without.paths['/wallet'].get.responses[200]).properties.balanceEgp;
  assert.deepEqual(lostBetween(committed, without), ['get /wallet 200.balanceEgp']);
});

test('the committed document is up to date', () => {
  assert.deepEqual(lostBetween(current, committed), [], 'Run `npm run openapi`');
});

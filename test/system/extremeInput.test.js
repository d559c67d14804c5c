import assert from 'node:assert/strict';
import { after, test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import * as z from 'zod';
import { startTestServer } from '../support/server.js';

const server = await startTestServer();
after(server.stop);

const OUT_OF_RANGE = {
  'date-time': ['9999-12-31T23:59:59-23:59', '0000-01-01T00:00:00+23:59', '0000-06-01T00:00:00Z'],
  date: ['9999-12-31', '0000-01-01'],
};
const blames = (field) => (error) => error.status === 400 && field in error.fields;

test('no time or date of any request takes a year that cannot be stored', () => {
  const refused = {};
  for (const [name, { query, body }] of Object.entries(routes)) {
    // A refined schema is visited once for each of its layers, and one refusal among them is enough.
    function override({ zodSchema, jsonSchema, path }) {
      for (const value of OUT_OF_RANGE[jsonSchema.format] ?? []) {
        refused[`${name} ${path.join('.')} ${value}`] ||= !z.safeParse(zodSchema, value).success;
      }
    }
    for (const schema of [query, body].filter(Boolean)) {
      z.toJSONSchema(schema, { io: 'input', unrepresentable: 'any', override });
    }
  }
  const tries = Object.keys(refused);
  assert.ok(tries.length > 20);
  assert.deepEqual(
    tries.filter((each) => !refused[each]),
    [],
    'Use instantInput or dateInput',
  );
});

test('a time past the year 9999 is refused by name, and the last one before it is kept', async () => {
  const [never] = OUT_OF_RANGE['date-time'];
  const last = '9999-12-31T23:59:59.000Z';
  const set = (maintenanceUntil) => server.ops.opsUpdateSettings({ body: { maintenanceUntil } });
  await assert.rejects(set(never), blames('maintenanceUntil'));
  assert.equal((await set(last)).maintenanceUntil, last);

  const words = { titleAr: 'عرض', titleEn: 'Bonus', textAr: 'عرض', textEn: 'Bonus', art: 'coins' };
  const publish = (endsAt) =>
    server.ops.opsCreatePromotion({ body: { ...words, startsAt: '0001-01-01T00:00:00Z', endsAt } });
  await assert.rejects(publish(never), blames('endsAt'));
  assert.equal((await publish(last)).endsAt, last);
});

test('text that the database cannot store is refused by name', async () => {
  for (const broken of ['\0', '\ud83d']) {
    const body = { androidStoreUrl: `https://play.example.com/a${broken}b` };
    await assert.rejects(server.ops.opsUpdateSettings({ body }), blames('androidStoreUrl'));
  }
});

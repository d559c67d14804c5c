import assert from 'node:assert/strict';
import { test } from 'node:test';
import { routes } from '@sekka/core/contract/index.js';
import { DEFAULT_SETTINGS } from '@sekka/core/contract/ops/settings.js';
import { audit, settings } from '../locales/en/index.js';
import { GROUPS } from './settings/groups.js';

test('the Settings page has a field, with its words, for every setting', () => {
  const fields = Object.values(GROUPS).flatMap(Object.keys).sort();
  assert.deepEqual([...fields, 'maintenance', 'maintenanceUntil'].sort(), Object.keys(DEFAULT_SETTINGS).sort());
  assert.deepEqual(Object.keys(settings.fields).sort(), fields);
});

test('the audit log has words for every write that staff can make', () => {
  const isWordless = (name) => routes[name].auth === 'staff' && routes[name].method !== 'get' && !audit.did[name];
  assert.deepEqual(Object.keys(routes).filter(isWordless), []);
});

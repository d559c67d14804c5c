import assert from 'node:assert/strict';
import { test } from 'node:test';
import { runTool } from '../../dev/tools.js';

const FORMS = ['zero', 'one', 'two', 'few', 'many', 'other'];

// It has a process of its own, because the app's modules must first be loaded after the global has gone.
const PROGRAM = `
  delete Intl.PluralRules;
  const i18n = (await import('./locales/i18n.js')).createI18n('ar');
  for (const form of ${JSON.stringify(FORMS)}) i18n.addResource('ar', 'common', 'form_' + form, form);
  console.log(JSON.stringify([0, 1, 2, 3, 11, 100].map((count) => i18n.t('form', { count }))));`;

test('Arabic plurals are chosen where, as in Hermes, Intl has no PluralRules', async () => {
  const printed = await runTool(['--input-type=module', '--eval', PROGRAM], { cwd: 'mobile' });
  assert.deepEqual(JSON.parse(printed), FORMS);
});

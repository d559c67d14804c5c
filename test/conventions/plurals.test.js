import assert from 'node:assert/strict';
import { test } from 'node:test';

test('Arabic plurals are chosen where, as in Hermes, Intl has no PluralRules', async () => {
  delete Intl.PluralRules;
  const { createI18n } = await import('../../mobile/locales/i18n.js');
  const i18n = createI18n('ar');
  const forms = ['zero', 'one', 'two', 'few', 'many', 'other'];
  for (const form of forms) i18n.addResource('ar', 'common', `form_${form}`, form);

  assert.deepEqual(
    [0, 1, 2, 3, 11, 100].map((count) => i18n.t('form', { count })),
    forms,
  );
});

import assert from 'node:assert/strict';
import { test } from 'node:test';

/** Each folder holds `ar/index.js` and `en/index.js`, which export their namespaces. */
const LOCALE_FOLDERS = ['mobile/locales', 'console/locales'];

const LANGUAGES = ['ar', 'en'];
const PLURAL_KEY = /^(.*)_(zero|one|two|few|many|other)$/;

const leaves = (node, path = []) =>
  typeof node === 'string'
    ? [[path.join('.'), node]]
    : Object.entries(node).flatMap(([key, child]) => leaves(child, [...path, key]));

/** Each key's texts by plural form. A phrase that counts nothing has the one form `plain`. */
async function phrasesOf(folder, language) {
  const phrases = {};
  for (const [path, text] of leaves(await import(`../../${folder}/${language}/index.js`))) {
    const [, key = path, form = 'plain'] = PLURAL_KEY.exec(path) ?? [];
    phrases[key] = { ...phrases[key], [form]: text };
  }
  return phrases;
}

/** The forms for none, one and two may say their number in a word. */
function placeholdersOf([form, text]) {
  const names = new Set(Array.from(text.matchAll(/{{\s*([\w.]+)/g), ([, name]) => name));
  if (['zero', 'one', 'two'].includes(form)) names.add('count');
  return [...names].sort().join();
}

const keysWhere = (phrases, isWrong) => Object.keys(phrases).filter((key) => isWrong(phrases[key], key));

for (const folder of LOCALE_FOLDERS) {
  const [ar, en] = await Promise.all(LANGUAGES.map((language) => phrasesOf(folder, language)));

  for (const [language, phrases] of Object.entries({ ar, en })) {
    test(`${folder}: ${language} has a text for every key`, () => {
      const isMissing = (_, key) => !phrases[key] || Object.values(phrases[key]).some((text) => !text.trim());
      assert.deepEqual(keysWhere({ ...ar, ...en }, isMissing), []);
    });

    test(`${folder}: ${language} has every plural form of what it counts`, () => {
      const { pluralCategories } = new Intl.PluralRules(language).resolvedOptions();
      const counts = (forms) => forms.plain === undefined || forms.plain.includes('{{count}}');
      const lacksForm = (forms) => counts(forms) && pluralCategories.some((form) => !forms[form]);
      assert.deepEqual(keysWhere(phrases, lacksForm), []);
    });
  }

  test(`${folder}: every form of a phrase has the same placeholders in both languages`, () => {
    const differs = (forms, key) =>
      new Set([forms, en[key] ?? {}].flatMap(Object.entries).map(placeholdersOf)).size > 1;
    assert.deepEqual(keysWhere(ar, differs), []);
  });
}

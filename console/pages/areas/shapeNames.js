import { hasArabic } from '@sekka/core/format/direction.js';

/** How likely a property is to hold the names, from its own name. The first pattern that fits decides. */
const LIKELIHOODS = [
  [/code|iso$|(^|[^a-z]|shape|object|global)id$|type|style|stroke|fill|icon|colou?r|url|wiki|date|source/i, 0],
  [/(^|[^a-z])(alt|var|ref|old)|\dalt|\dref|descr|note/i, 0.01],
  [/(^|[^a-z]|name)(en|eng|english|ar|ara|arabic)$/i, 3],
  // This is a name in some other language, as OpenStreetMap writes it.
  [/^name[:_][a-z]{2,3}([-_]\w+)?$/i, 0.01],
  [/name|title|label|district|ward|zone|area|qism|اسم|قسم|حي|منطق/i, 2.5],
  [/^/, 1],
];

const textOf = (value) =>
  ['string', 'number'].includes(typeof value)
    ? String(value)
        .normalize()
        .replace(/[\s\p{Cc}]+/gu, ' ')
        .trim()
    : '';

/** Each property that holds text in any of the features, with the different values that it takes. */
export function propertiesOf(features) {
  const values = new Map();
  for (const [key, value] of features.flatMap(({ properties }) => Object.entries(properties ?? {}))) {
    if (textOf(value)) values.set(key, (values.get(key) ?? new Set()).add(textOf(value)));
  }
  return [...values].map(([key, different]) => ({ key, values: [...different] }));
}

/**
 * The properties that most likely hold the names, as `{ nameAr, nameEn }`, each '' if none does. One that tells more
 * shapes apart is preferred, so a district's name comes before its governorate's. In a tie, NAME_2 comes before NAME_1.
 */
export function guessNameKeys(properties) {
  function likeliest(inArabic) {
    const isName = (value) =>
      /\p{L}{2}|^\p{L}\d*$/u.test(value) && !/\d{4}/.test(value) && hasArabic(value) === inArabic;
    const scoreOf = ({ key, values }) =>
      LIKELIHOODS.find(([pattern]) => pattern.test(key))[1] * values.filter(isName).length;
    return (
      properties.filter(scoreOf).sort((a, b) => scoreOf(b) - scoreOf(a) || b.key.localeCompare(a.key))[0]?.key ?? ''
    );
  }
  return { nameAr: likeliest(true), nameEn: likeliest(false) };
}

/** Adds `nameAr`, `nameEn` and a `name` to list it by. One property may hold both languages' names. */
export function withNames(shape, keys) {
  function nameUnder(key, inArabic) {
    const name = textOf(shape.properties?.[key]);
    return keys.nameAr !== keys.nameEn || hasArabic(name) === inArabic ? name : '';
  }
  const [nameAr, nameEn] = [nameUnder(keys.nameAr, true), nameUnder(keys.nameEn, false)];
  return { ...shape, nameAr, nameEn, name: [nameEn, nameAr].filter(Boolean).join(' · ') || `#${shape.id}` };
}
